import { readFileSync } from 'node:fs';

import { ExportPage } from './pages/exportPage';
import { LinksPage } from './pages/linksPage';
import { RecordsPage } from './pages/recordsPage';
import { startSheet } from './pages/startSheet';
import { expect, test } from './support/test';

test('a client’s acknowledgement of a link reaches the handover log', async ({ page, context }) => {
  const records = new RecordsPage(page);
  const links = new LinksPage(page);
  const exportPage = new ExportPage(page);
  await records.launchWithSamples();
  await links.connectServer();
  await records.openSheet('MCC-1');
  await exportPage.openFromEditor();
  const url = await links.shareAsLink();
  const issuedPdf = await exportPage.shareAgain(/Revision 1/);

  const recipient = await context.newPage();
  await recipient.goto(url);
  const pdfPath = await recipient.getByRole('link', { name: /PDF/ }).first().getAttribute('href');
  const download = await recipient.request.get(new URL(pdfPath!, url).href);
  expect((await download.body()).equals(readFileSync(issuedPdf.path))).toBe(true);
  await recipient.getByLabel('Your name').fill('Dana Whitlock');
  await recipient.getByLabel(/^Company/).fill('Acme Foods');
  await recipient.getByRole('radio', { name: /^Changes requested/ }).check();
  await recipient.getByLabel(/^Comment/).fill('Relabel the <b>isolator</b>');
  await recipient.getByRole('button', { name: 'Send acknowledgement' }).tap();
  await expect(recipient.getByText('This acknowledgement is final')).toBeVisible();
  await recipient.close();

  await exportPage.tapButton('Back');
  await exportPage.tapButton('Back');
  await records.tapButton('Handover log');
  const entry = exportPage.getLogEntry(/^MCC-1.*Revision 1/);
  await expect(entry).toContainText('Changes requested');
  await expect(entry).toContainText('Dana Whitlock · Acme Foods');
  await expect(entry).toContainText('Relabel the <b>isolator</b>');
});

test('Export offers to revoke the link to a superseded revision', async ({ page, request }) => {
  const records = new RecordsPage(page);
  const links = new LinksPage(page);
  const exportPage = new ExportPage(page);
  await records.launchWithSamples();
  await links.connectServer();
  const editor = await records.openSheet('MCC-1');
  await exportPage.openFromEditor();
  const url = await links.shareAsLink();
  await exportPage.tapButton('Back');
  await editor.openTab('Labels');
  await editor.chooseOption('Label status', 'Missing');
  await editor.tapButton('Edit as Draft');
  await exportPage.openFromEditor();
  await exportPage.createPdf();
  const warning = page.getByText(/which revision 2 has replaced/);
  await expect(warning).toBeVisible();

  await exportPage.getButton('Revoke').first().tap();
  await exportPage.tapButton('Revoke link');

  await expect(warning).toBeHidden();
  expect((await request.get(url)).status()).toBe(410);
});

test('deleting a pack closes its link', async ({ page, request }) => {
  const links = new LinksPage(page);
  await links.launchWithSamples();
  await links.connectServer();
  for (const name of ['Select sheets', 'Select all', 'Create pack']) await links.tapButton(name);
  const url = await links.shareAsLink();
  expect((await request.get(url)).status()).toBe(200);

  for (const name of [/^Actions for/, 'Delete pack', 'Delete']) await links.tapButton(name);

  await expect(links.getText('Pack deleted')).toBeVisible();
  expect((await request.get(url)).status()).toBe(410);
});

test('with no server set, a whole sheet makes no API request', async ({ page, baseURL }) => {
  const requestUrls: URL[] = [];
  page.context().on('request', (request) => requestUrls.push(new URL(request.url())));
  const exportPage = new ExportPage(page);

  const { records, editor } = await startSheet(page);
  await editor.completeSheet();
  await exportPage.openFromEditor();
  await exportPage.createPdf();
  await expect(exportPage.getButton('Share as link')).toHaveCount(0);
  await exportPage.tapButton('Back');
  await exportPage.tapButton('Back');
  await records.tapButton('Handover log');
  await expect(exportPage.getLogEntry(/Revision 1/)).toBeVisible();
  for (const name of ['Back', 'Actions for DB-03', 'Delete']) await records.tapButton(name);
  await records.getDialog().getByRole('button', { name: 'Delete' }).tap();
  await expect(records.getText('No test sheets yet')).toBeVisible();

  expect([...new Set(requestUrls.map((url) => url.origin))]).toEqual([baseURL]);
  expect(requestUrls.filter((url) => url.pathname.startsWith('/api'))).toEqual([]);
});

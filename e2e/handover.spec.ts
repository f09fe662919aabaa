import { readFileSync } from 'node:fs';

import { PDF_ROUTE } from '../dev/server/pdfRoute';
import { ExportPage } from './pages/exportPage';
import { RecordsPage } from './pages/recordsPage';
import { listStoredFiles } from './support/listStoredFiles';
import { expect, test } from './support/test';

test('an edit after a signed export gives an unsigned revision 2 and keeps revision 1', async ({
  page,
}) => {
  const records = new RecordsPage(page);
  const exportPage = new ExportPage(page);
  await records.launchWithSamples();
  const editor = await records.openSheet('MCC-1');
  await editor.signSheet('Witness', 'Dana Whitlock');
  await exportPage.openFromEditor();
  const first = await exportPage.createPdf();
  const firstBytes = readFileSync(first.path);

  await exportPage.tapButton('Back');
  await editor.openTab('Labels');
  await editor.chooseOption('Label status', 'Missing');
  await editor.tapButton('Edit as Draft');
  await exportPage.openFromEditor();
  const second = await exportPage.createPdf();
  const firstAgain = await exportPage.shareAgain(/Revision 1/, { isSuperseded: true });

  expect(first.pageTexts.join()).toContain('Witness Dana Whitlock');
  expect(second.pageTexts[0]).toContain('Revision 2');
  expect(second.pageTexts.join()).not.toMatch(/Signatures|Dana Whitlock/);
  expect(readFileSync(firstAgain.path).equals(firstBytes)).toBe(true);
});

test('the index of a 12-sheet pack gives the page on which each sheet starts', async ({ page }) => {
  test.slow();
  const records = new RecordsPage(page);
  await records.launchWithSamples();
  for (let number = 11; number <= 18; number += 1) {
    const editor = await records.createSheet({ board: `DB-${number}` });
    await editor.tapButton('Back');
  }
  await records.tapButton('Select sheets');
  await records.tapButton('Select all');
  await records.tapButton('Create pack');
  await expect(records.getText('10 sheets are incomplete')).toBeVisible();

  const { pageTexts } = await new ExportPage(page).createPdf();

  const actualPages = pageTexts.flatMap((text, index) => {
    const number = /Sheet (TS-\S+) · Revision 1/.exec(text)?.[1];
    return number ? [{ number, page: index + 1 }] : [];
  });
  const indexRows = pageTexts
    .slice(0, actualPages[0]!.page - 1)
    .join(' ')
    .matchAll(/(TS-\S+) rev 1 .*?(?:Accept|conditions|Incomplete) (\d+)/g);
  expect(actualPages).toHaveLength(12);
  expect([...indexRows].map(([, number, page]) => ({ number, page: Number(page) }))).toEqual(
    actualPages,
  );
  for (const [index, text] of pageTexts.entries()) {
    expect(text).toContain(`Pack page ${index + 1} of ${pageTexts.length}`);
  }
});

test('cancelling a pack midway leaves no file, log entry or changed status', async ({ page }) => {
  const records = new RecordsPage(page);
  await records.launchWithSamples();
  const initialFiles = await listStoredFiles(page);
  // The request that renders the last sheet never gets a response.
  await page.route(`**${PDF_ROUTE}`, async (route) => {
    if (!route.request().postData()?.includes('MCC-1')) await route.continue();
  });
  await records.tapButton('Select sheets');
  await records.tapButton('Select all');
  await records.tapButton('Create pack');
  await records.tapButton('Create PDF');
  await expect(records.getControl('progressbar', 'Adding sheet 4 of 4')).toBeVisible();

  await records.tapButton('Cancel');

  await expect(records.getButton('Create PDF')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual(initialFiles);
  await page.reload();
  await expect(records.getButton(/, (Draft|Ready),/)).toHaveCount(4);
  await records.tapButton('Handover log');
  await expect(records.getText('Nothing handed over yet')).toBeVisible();
});

import { statSync } from 'node:fs';

import { ExportPage } from './pages/exportPage';
import { RecordsPage } from './pages/recordsPage';
import { createNoisyPhotos } from './support/createNoisyPhotos';
import { expect, test } from './support/test';

test('accents, CJK, emoji and markup reach the summary and the PDF as text', async ({ page }) => {
  const site = 'Café Zürich 配电室 ⚡ <b>&"';
  const records = new RecordsPage(page);
  const exportPage = new ExportPage(page);
  await records.launchFresh();
  await records.createSheet({ site, board: 'DB/1' });
  await exportPage.openFromEditor();

  const summary = await exportPage.copySummary();
  const pdf = await exportPage.createPdf();

  expect(summary).toContain(`Site: ${site}`);
  for (const word of site.split(' ')) expect(pdf.pageTexts[0]).toContain(word);
  expect(pdf.fileName).toMatch(/^Cafe-Zurich-b_DB-1_TS-\d{6}-\w{4}_rev1\.pdf$/);
});

test('every page of an unfinished board is numbered and says Incomplete', async ({ page }) => {
  const records = new RecordsPage(page);
  const exportPage = new ExportPage(page);
  await records.launchWithSamples();
  await records.openSheet('DB-07');
  await exportPage.openFromEditor();

  const { pageTexts } = await exportPage.createPdf();

  expect(pageTexts.at(-1)).toContain('Schedule of test results');
  for (const [index, text] of pageTexts.entries()) {
    expect(text).toMatch(/^Incomplete/);
    expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
  }
});

test('a sheet with 200 photos exports complete, in at most 30 MB', async ({
  persistentBrowser,
}) => {
  test.setTimeout(600_000);
  // An incognito context keeps every blob in memory, and 200 photos exceed its limit.
  const page = await persistentBrowser.launch();
  const records = new RecordsPage(page);
  const exportPage = new ExportPage(page);
  await records.launchFresh();
  const editor = await records.createSheet();
  await editor.openTab('Photos');
  // Playwright passes at most 50 MB to a file chooser.
  for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
    await editor.pickImages('Choose from library', await createNoisyPhotos(page, 40));
    await editor.getControl('progressbar', /^Adding photo/).waitFor();
    await editor.getControl('progressbar', /^Adding photo/).waitFor({ state: 'hidden' });
  }
  await exportPage.openFromEditor();

  const pdf = await exportPage.createPdf();

  const captions = pdf.pageTexts.join(' ').match(/Photo \d+/g);
  expect(captions).toEqual(Array.from({ length: 200 }, (_, index) => `Photo ${index + 1}`));
  expect(pdf.images).toHaveLength(200);
  expect(statSync(pdf.path).size).toBeLessThanOrEqual(30_000_000);
});

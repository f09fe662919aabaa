import { ExportPage } from './pages/exportPage';
import { RecordsPage } from './pages/recordsPage';
import { listStoredFiles } from './support/listStoredFiles';
import { expect, test } from './support/test';

test('Delete all data leaves no sheet, photo or PDF', async ({ page }) => {
  const records = new RecordsPage(page);
  await records.launchWithSamples();
  await records.openSheet('MCC-1');
  const exportPage = new ExportPage(page);
  await exportPage.openFromEditor();
  await exportPage.createPdf();
  await exportPage.tapButton('Back');
  await exportPage.tapButton('Back');

  await records.tapButton('Settings');
  await records.tapButton('Delete all data');
  await records.fillField('Type DELETE to confirm', 'DELETE');
  await records.tapButton('Delete all data');
  await records.tapButton('I understand');

  await expect(records.getText('No test sheets yet')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
});

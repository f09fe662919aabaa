import { ExportPage } from './pages/exportPage';
import { RecordsPage } from './pages/recordsPage';
import { startSheet } from './pages/startSheet';
import { createNoisyPhotos } from './support/createNoisyPhotos';
import { listStoredFiles } from './support/listStoredFiles';
import { expect, test } from './support/test';

test('1. first launch leads from the disclaimer to the empty list', async ({ page }) => {
  const records = new RecordsPage(page);
  await records.launchFresh();

  await expect(records.getText('No test sheets yet')).toBeVisible();
  await expect(records.getButton('New test sheet')).toBeVisible();
});

test('2. a new sheet survives a killed app', async ({ persistentBrowser }) => {
  const { editor, records } = await startSheet(await persistentBrowser.launch());
  await editor.tapButton('Back');
  await expect(records.getRows()).toHaveAccessibleName(/^DB-03, Plant B, .*Draft/);

  await persistentBrowser.kill();
  const reopened = new RecordsPage(await persistentBrowser.launch());
  await reopened.page.goto('/');

  await expect(reopened.getRows()).toHaveAccessibleName(/^DB-03, Plant B, .*Draft/);
});

test('3. Readings warns while zero energy is not verified', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.proveIsolation();
  await editor.openTab('Readings');
  await expect(editor.getButton('Add reading')).toBeVisible();
  await expect(editor.getText('Isolation not proven')).toBeHidden();

  await editor.openTab('Safety');
  await editor.getControl('switch', /^Zero-energy/).tap();
  await editor.openTab('Readings');

  await expect(editor.getText('Isolation not proven')).toBeVisible();
});

test('4. insulation of 0.4 MΩ fails and 250 MΩ passes', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.startReading('Insulation resistance');

  await editor.tapKeys('0.4');
  await expect(editor.getText('Fail')).toBeVisible();

  await editor.fillField('Measured value', '250');
  await expect(editor.getText('Pass')).toBeVisible();
});

test('5. an RCD trip of 35 ms passes', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.startReading('RCD trip');

  await editor.tapKeys('35');

  await expect(editor.getText('Pass')).toBeVisible();
  await expect(editor.getText('Within the 300 ms maximum')).toBeVisible();
});

test('6. the estimate totals labour and parts', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.openTab('Estimate');

  await editor.fillField('Labour hours', '3');
  await editor.fillField('Labour rate', '90');
  await editor.fillField('Add a part', 'Cable gland');
  await editor.fillField('Quantity', '2');
  await editor.fillField('Unit cost', '12.50');

  await expect(editor.getControl('group', 'Labour $270.00')).toContainText('270.00');
  await expect(editor.getControl('group', 'Parts $25.00')).toContainText('25.00');
  await expect(editor.getControl('group', 'Total $295.00')).toContainText('295.00');
});

test('7. Mark ready is blocked by an unanswered QA item', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.proveIsolation();
  await editor.addReading('Insulation resistance', '250');
  await editor.answerChecklist(6);
  await editor.chooseOption('Recommendation', 'Accept');

  await editor.tapButton('Mark ready');

  await expect(editor.getText("This sheet can't be marked ready yet")).toBeVisible();
  await expect(editor.getButton('Answer “Work area left safe”')).toBeInViewport();
  await expect(editor.getText('Draft · Plant B')).toBeVisible();
});

test('8. Accept is refused after a failed reading', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.addReading('Insulation resistance', '0.4');
  await editor.openTab('QA');

  await editor.chooseOption('Recommendation', 'Accept');

  await expect(editor.getDialog().getByRole('button')).toHaveText(['Hold', 'Reject', 'Cancel']);
  await editor.tapButton('Cancel');
  await expect(editor.getControl('radio', 'Accept')).not.toBeChecked();
});

test('9. the PDF holds the photos, readings and recommendation', async ({ page }) => {
  const { editor } = await startSheet(page);
  const captions = ['Board front', 'Lockout applied', 'Earth bar'];
  await editor.openTab('Photos');
  await editor.pickImages('Choose from library', await createNoisyPhotos(page, 3));
  for (const [index, caption] of captions.entries()) {
    await editor.tapButton(`Photo ${index + 1}`);
    await editor.fillField('Caption', caption);
    await editor.tapButton('Done');
  }
  await editor.completeSheet();
  const exportPage = new ExportPage(page);
  await exportPage.openFromEditor();

  const pdf = await exportPage.createPdf();

  const text = pdf.pageTexts.join(' ');
  expect(pdf.images).toHaveLength(3);
  for (const caption of captions) expect(text).toContain(caption);
  expect(text).toMatch(/Insulation resistance L–E 500 V 250 MΩ .*Pass/);
  expect(text).toMatch(/QA recommendation .*Accept/);
  await exportPage.tapButton('Back');
  await expect(editor.getText('Exported · Plant B')).toBeVisible();
});

test('10. editing an exported sheet warns and returns it to Draft', async ({ page }) => {
  const { editor } = await startSheet(page);
  const exportPage = new ExportPage(page);
  await exportPage.openFromEditor();
  await exportPage.createPdf();
  await exportPage.tapButton('Back');
  await expect(editor.getText('Exported · Plant B')).toBeVisible();

  await editor.openTab('Labels');
  await editor.chooseOption('Label status', 'Missing');
  await expect(editor.getDialog()).toContainText('Return this sheet to Draft?');
  await editor.tapButton('Edit as Draft');

  await expect(editor.getText('Draft · Plant B')).toBeVisible();
  await expect(editor.getControl('radio', 'Missing')).toBeChecked();
});

test('11. Copy puts the summary on the clipboard', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.completeSheet();
  const exportPage = new ExportPage(page);
  await exportPage.openFromEditor();

  const summary = await exportPage.copySummary();

  expect(summary).toContain('Site: Plant B');
  expect(summary).toContain('Board: DB-03');
  expect(summary).toContain('Results: 1 reading, 1 pass, 0 fail');
  expect(summary).toContain('Recommendation: Accept');
});

test('12. a denied camera is explained and the library still works', async ({ page }) => {
  const { editor } = await startSheet(page, '?simulate=camera-denied');
  await editor.openTab('Photos');

  await editor.tapButton('Add photo');
  await expect(editor.getDialog()).toContainText('Camera access is off');
  await editor.pickImages('Choose from library', await createNoisyPhotos(page, 1));

  await expect(editor.getButton('Photo 1')).toBeVisible();
});

test('13. deleting a sheet removes its row and its photo files', async ({ page }) => {
  const { editor, records } = await startSheet(page);
  await editor.openTab('Photos');
  await editor.pickImages('Choose from library', await createNoisyPhotos(page, 2));
  await expect(editor.getButton('Photo 2')).toBeVisible();
  await editor.tapButton('Back');
  expect(await listStoredFiles(page)).toHaveLength(2);

  await records.swipeRow(records.getRows(), 'Delete');
  await records.tapButton('Delete');

  await expect(records.getText('No test sheets yet')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
});

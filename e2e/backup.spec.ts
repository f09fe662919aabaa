import { BackupPage } from './pages/backupPage';
import { RecordsPage } from './pages/recordsPage';
import { listStoredFiles } from './support/listStoredFiles';
import { expect, test } from './support/test';

async function backUpSamples(backup: BackupPage) {
  await backup.launchWithSamples();
  await backup.openFromRecords();
  return backup.receiveFile('Back up');
}

async function listFiles({ page }: BackupPage, prefix: string) {
  return (await listStoredFiles(page)).filter((path) => path.startsWith(prefix));
}

test('a backup brings back every sheet and photo after all data is deleted', async ({ page }) => {
  const backup = new BackupPage(page);
  const file = await backUpSamples(backup);
  const photoPaths = await listFiles(backup, 'documents/');
  await backup.tapButton('Back');
  await backup.tapButton('Delete all data');
  await page.getByRole('textbox', { name: /DELETE/ }).fill('DELETE');
  await backup.tapButton('Delete all data');
  await backup.tapButton('I understand');

  await backup.openFromRecords();
  await backup.restoreBackup(file);

  await backup.returnToRecords();
  await expect(new RecordsPage(page).getRows()).toHaveCount(4);
  expect(photoPaths).toHaveLength(3);
  expect(await listFiles(backup, 'documents/')).toEqual(photoPaths);
});

test('a shared sheet that has since changed is added once, as a copy', async ({ page }) => {
  const records = new RecordsPage(page);
  const backup = new BackupPage(page);
  await records.launchFresh();
  await (await records.createSheet()).tapButton('Back');
  await records.tapButton('Select sheets');
  await records.tapButton('Select all');
  const file = await backup.receiveFile('Share as file');
  await page.reload();
  const editor = await records.openSheet('DB-03');
  await editor.fillField('Board', 'DB-04');
  await editor.tapButton('Back');

  await backup.openFromRecords();
  await backup.restoreBackup(file);
  await backup.pickBackup(file);

  await expect(backup.getText('Nothing new in this file')).toBeVisible();
  await page.reload();
  await expect(records.getRows()).toHaveText([/DB-04/, /DB-03.*Restored copy of TS-/]);
});

test('a database with overwritten pages can be shared and then restored', async ({ page }) => {
  const backup = new BackupPage(page);
  const file = await backUpSamples(backup);
  await expect(backup.getText('Backup file made')).toBeVisible();
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  // The file stays locked until the previous page's SQLite worker has stopped.
  await expect(() =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const entry of pool.values()) {
        if (entry.kind !== 'file' || (await entry.getFile()).size < 100_000) continue;
        const stream = await entry.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: 8192, data: 'DAMAGED!'.repeat(10_000) });
        await stream.close();
      }
    }),
  ).toPass();

  await page.goto('/');
  await expect(backup.getText('Your records file is damaged')).toBeVisible();
  expect((await backup.receiveFile('Share the records file')).includes('DAMAGED!')).toBe(true);
  await backup.restoreBackup(file);
  await backup.tapButton('I understand');

  await expect(new RecordsPage(page).getRows()).toHaveCount(4);
  expect(await listFiles(backup, 'documents/recovery/')).toHaveLength(4);
  expect(await listFiles(backup, 'documents/photos/')).toHaveLength(3);
});

test('a newer database is left as it is', async ({ page }) => {
  const records = new RecordsPage(page);
  await page.goto('/?samples=1&simulate=newer-database');
  await expect(records.getText('Update Megohm to open your records')).toBeVisible();

  await page.goto('/');

  await expect(records.getRows()).toHaveCount(4);
});

test('the reminder appears 30 days after a change, also if the clock was set back', async ({
  page,
}) => {
  const records = new RecordsPage(page);
  const reminder = records.getButton('Time for a backup');
  await page.clock.setFixedTime('2030-01-01T09:00:00Z');
  await records.launchFresh();
  await (await records.createSheet()).tapButton('Back');
  await expect(records.getRows()).toHaveCount(1);

  await page.clock.setFixedTime('2027-01-01T09:00:00Z');
  await page.reload();
  const editor = await records.openSheet('DB-03');
  await editor.fillField('Site', 'Plant C');
  await editor.tapButton('Back');
  await expect(records.getRows()).toHaveText([/Plant C/]);
  await expect(reminder).toBeHidden();

  await page.clock.setFixedTime('2027-01-31T09:00:00Z');
  await page.reload();
  await expect(reminder).toBeVisible();
});

import { render, screen, waitFor } from '@testing-library/react-native';

import { createBackupOf, createPhone, mockPickedFile } from '../../../test/backupFixture';
import { buildPhoto, buildSheet } from '../../../test/builders';
import { pressButton } from '../../../test/renderApp';
import { createTestServices, type TestServices } from '../../../test/services/createTestServices';
import { App } from '../../App';
import { DATABASE_FILE_NAME } from '../../storage/storage';

const NEWER_VERSION = 'PRAGMA user_version = 999';

/** The database still opens, and reading the list of sheets finds the corruption. */
const CORRUPT_SHEETS = `PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET rootpage = (SELECT rootpage FROM sqlite_master WHERE name = 'qa_items')
  WHERE name = 'sheets_search'`;

const RECOVERED_FILES = [
  expect.stringMatching(/^documents\/recovery\/.+\/megohm\.db$/),
  expect.stringMatching(/^documents\/recovery\/.+\/photos\/a\.jpg$/),
];

async function runScript({ sqlite }: TestServices, script: string) {
  await (await sqlite.openConnection(DATABASE_FILE_NAME)).executeScript(script);
}

async function launchAfterScript(script: string) {
  const sheet = buildSheet({ photos: [buildPhoto({ fileUri: 'photos/a.jpg' })] });
  const { services } = await createPhone({
    sheets: [sheet],
    settings: { disclaimerAccepted: true },
  });
  await runScript(services, script);
  render(<App services={services} />);
  await screen.findByText('Restore from a file');
  return services;
}

function listDocuments({ fileSystem }: TestServices) {
  return fileSystem.listAllFiles().filter((path) => path.startsWith('documents/'));
}

it.each([
  ['Update Megohm to open your records', NEWER_VERSION],
  ['Your records file is damaged', CORRUPT_SHEETS],
  ["Couldn't open your records", 'DROP TABLE settings'],
])('shows "%s" and deletes no file', async (title, script) => {
  const services = await launchAfterScript(script);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(listDocuments(services)).toEqual(['documents/photos/a.jpg']);
});

it('shows that the database is missing if photos exist without it', async () => {
  const services = createTestServices();
  await services.fileSystem.documents.writeBytes('photos/a.jpg', new Uint8Array(1));

  render(<App services={services} />);

  expect(await screen.findByText('Your records file is missing')).toBeOnTheScreen();
});

it('opens the records on Try again once the cause is gone', async () => {
  const services = await launchAfterScript('ALTER TABLE settings RENAME TO hidden');
  await runScript(services, 'ALTER TABLE hidden RENAME TO settings');

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /^DB-03/ })).toBeOnTheScreen();
});

it('shares the raw database file in a ZIP archive', async () => {
  const { fileSystem, sharing } = await launchAfterScript(CORRUPT_SHEETS);

  await pressButton('Share the records file');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
  const bytes = await fileSystem.cache.readBytes(sharing.shareFile.mock.lastCall![0].cachePath);
  expect(Buffer.from(bytes).toString('latin1')).toMatch(/^PK.*megohm\.dbSQLite format 3.*Plant B/s);
});

it('moves the damaged database and its files, and then restores', async () => {
  const backup = await createBackupOf({ sheets: [buildSheet({ board: 'MSB-1' })] });
  const services = await launchAfterScript(CORRUPT_SHEETS);
  mockPickedFile(services, backup);

  await pressButton('Restore');
  await pressButton('Add to this phone');
  await pressButton('Done');
  await pressButton('I understand');

  expect(await screen.findByRole('button', { name: /^MSB-1/ })).toBeOnTheScreen();
  expect(listDocuments(services)).toEqual(RECOVERED_FILES);
});

it('includes the settings by default', async () => {
  mockPickedFile(await launchAfterScript(CORRUPT_SHEETS), await createBackupOf({}));

  await pressButton('Restore');

  expect(await screen.findByRole('switch', { name: 'Also restore settings' })).toBeChecked();
});

it('moves nothing for an invalid backup', async () => {
  const services = await launchAfterScript(NEWER_VERSION);
  mockPickedFile(services, Buffer.from('Not a backup'));

  await pressButton('Restore');

  expect(await screen.findByText("This isn't a Megohm backup")).toBeOnTheScreen();
  expect(listDocuments(services)).toEqual(['documents/photos/a.jpg']);
});

it('starts with no sheets after confirmation, and keeps the old files', async () => {
  const services = await launchAfterScript(CORRUPT_SHEETS);

  await pressButton('Start again with no sheets');
  await pressButton('Set aside and start again');
  await pressButton('I understand');

  expect(await screen.findByText('No test sheets yet')).toBeOnTheScreen();
  expect(listDocuments(services)).toEqual(RECOVERED_FILES);
});

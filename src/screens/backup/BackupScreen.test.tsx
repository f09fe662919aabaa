import { act, screen, waitFor } from '@testing-library/react-native';

import { createBackupOf, mockPickedFile, type Records } from '../../../test/backupFixture';
import { buildPhoto, buildSheet } from '../../../test/builders';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { createTestServices, type TestServices } from '../../../test/services/createTestServices';

const SHEET = buildSheet();

async function openBackupScreen(options: Parameters<typeof renderApp>[0] = { sheets: [SHEET] }) {
  const services = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Backup and restore');
  await screen.findByText('Total');
  return services;
}

async function pickBackup(services: TestServices, records: Records) {
  mockPickedFile(services, await createBackupOf(records));
  await pressButton('Restore');
  await screen.findByText(/^File made/);
}

it('deletes at launch the backup that an earlier launch shared', async () => {
  const services = createTestServices();
  await services.fileSystem.cache.writeBytes('outgoing/backup/a/old.megohm', new Uint8Array(1));

  await renderApp({ services });

  expect(services.fileSystem.listAllFiles()).toEqual([]);
});

it('shares the records that were set aside', async () => {
  const services = createTestServices();
  await services.fileSystem.documents.writeBytes('recovery/a/megohm.db', new Uint8Array(1));
  await openBackupScreen({ services });

  await pressButton('Share records set aside');

  await waitFor(() =>
    expect(services.sharing.shareFile.mock.calls).toMatchObject([
      [{ cachePath: expect.stringMatching(/\/Megohm-records\.zip$/) }],
    ]),
  );
});

describe('Back up', () => {
  it('shares one file and records the time', async () => {
    const { sharing } = await openBackupScreen();

    await pressButton('Back up');

    expect(await screen.findByText('Backup file made')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Last backup' })).toBeOnTheScreen();
    expect(sharing.shareFile.mock.calls).toMatchObject([
      [{ cachePath: expect.stringMatching(/\/Megohm-backup_[\d-]{10}_\d\d-\d\d\.megohm$/) }],
    ]);
  });

  it('records no backup if the share sheet fails', async () => {
    const { sharing } = await openBackupScreen();
    sharing.shareFile.mockRejectedValue(new Error('No activity'));

    await pressButton('Back up');

    expect(await screen.findByText("Couldn't make the backup")).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
  });

  it('says that a missing photo was left out', async () => {
    await openBackupScreen({ sheets: [buildSheet({ photos: [buildPhoto()] })] });

    await pressButton('Back up');

    expect(await screen.findByText(/^1 photo or PDF is no longer on this phone/)).toBeOnTheScreen();
  });

  it('keeps the user on the screen until it is cancelled', async () => {
    const { fileSystem, sharing } = await openBackupScreen();
    let resumeBackup = () => {};
    const freeByteCount = new Promise<null>((resolve) => (resumeBackup = () => resolve(null)));
    fileSystem.getFreeByteCount = () => freeByteCount;
    await pressButton('Back up');
    await screen.findByRole('progressbar', { name: 'Making the backup', value: { now: 30 } });

    await pressButton('Back');
    await screen.findByText('Wait for this to finish, or tap Cancel.');
    await pressButton('Cancel');
    await act(async () => resumeBackup());

    expect(await screen.findByRole('button', { name: 'Back up' })).toBeOnTheScreen();
    expect(sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('Restore', () => {
  it('shows what it will add', async () => {
    const identical = buildSheet();
    const services = await openBackupScreen({ sheets: [SHEET, identical] });
    const added = buildSheet({ photos: [buildPhoto(), buildPhoto()] });

    await pickBackup(services, { sheets: [{ ...SHEET, site: 'Plant C' }, identical, added] });

    expect(screen.getByLabelText('New sheets: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sheets that differ: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sheets already here: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 2')).toBeOnTheScreen();
  });

  it('adds the sheets to Records', async () => {
    await pickBackup(await openBackupScreen(), { sheets: [buildSheet({ board: 'MSB-1' })] });

    await pressButton('Add to this phone');
    await pressButton('Done');

    await pressButton('Back');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /^MSB-1/ })).toBeOnTheScreen();
  });

  it('leaves the settings unless asked', async () => {
    const records = { sheets: [buildSheet()], settings: { currency: '£' } };
    await pickBackup(await openBackupScreen(), records);

    await pressButton('Add to this phone');
    await pressButton('Done');

    await pressButton('Back');
    expect(screen.getByDisplayValue('$')).toBeOnTheScreen();
  });

  it('restores the settings when asked', async () => {
    await pickBackup(await openBackupScreen(), { settings: { currency: '£' } });

    await pressControl('switch', 'Also restore settings');
    await pressButton('Restore settings');
    await pressButton('Done');

    await pressButton('Back');
    expect(await screen.findByDisplayValue('£')).toBeOnTheScreen();
  });

  it('deletes its copy of the file on Cancel', async () => {
    const services = await openBackupScreen();
    await pickBackup(services, { sheets: [buildSheet({ photos: [buildPhoto()] })] });

    await pressButton('Cancel');

    await screen.findByText('Total');
    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });

  it.each([
    ["This isn't a Megohm backup", (bytes: Buffer) => bytes.fill('x', 0, 6)],
    ['This file is empty', (bytes: Buffer) => bytes.subarray(0, 0)],
    ['This file is incomplete', (bytes: Buffer) => bytes.subarray(0, 5000)],
    ['This file is damaged', (bytes: Buffer) => bytes.fill('x', 5000, 5010)],
    ['This file is from a newer version of Megohm', (bytes: Buffer) => bytes.fill('9', 14, 17)],
  ])('names the cause: %s', async (title, damageBytes) => {
    const services = await openBackupScreen();
    mockPickedFile(services, damageBytes(Buffer.from(await createBackupOf({}))));

    await pressButton('Restore');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });
});

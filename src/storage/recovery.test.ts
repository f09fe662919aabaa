import { buildRevision, createPhone } from '../../test/backupFixture';
import { buildPhoto, buildSheet } from '../../test/builders';
import { injectFault, sweepFaults } from '../../test/faultInjection';
import { createTestServices, type TestServices } from '../../test/services/createTestServices';
import { deleteAllRecords, deleteOrphanedFiles } from './deletion';
import { MissingDatabaseError, moveStorageToRecovery, verifyDatabaseExists } from './recovery';
import { openStorage } from './storage';

const SHEET = buildSheet({ photos: [buildPhoto({ fileUri: 'photos/a.jpg' })] });
const RECORDS = {
  sheets: [SHEET],
  handovers: [{ ...buildRevision(SHEET), filePath: 'handovers/a.pdf' }],
};

async function launchStorage(services: TestServices) {
  await verifyDatabaseExists(services);
  const storage = await openStorage(services);
  await deleteOrphanedFiles(storage);
  return storage;
}

/** Returns the bytes, as text, of the app's database and of each one in the recovery directory. */
async function readDatabaseTexts({ databaseFiles, fileSystem }: TestServices) {
  await databaseFiles.copyToCache('megohm.db', 'current');
  const paths = fileSystem.listAllFiles().filter((path) => path.endsWith('/megohm.db'));
  return paths.map((path) =>
    Buffer.from(fileSystem.readFile(`file:///${path}`)).toString('latin1'),
  );
}

it('refuses every launch while photos exist and the database does not', async () => {
  const services = createTestServices();
  await services.fileSystem.documents.writeBytes('photos/a.jpg', new Uint8Array(1));

  await expect(launchStorage(services)).rejects.toThrow(MissingDatabaseError);
  await expect(launchStorage(services)).rejects.toThrow(MissingDatabaseError);

  expect(services.fileSystem.listAllFiles()).toEqual(['documents/photos/a.jpg']);
});

it('keeps the moved database and its files through the clean-up of the next launch', async () => {
  const { services } = await createPhone(RECORDS);
  services.cryptography.createId = () => 'first';

  await moveStorageToRecovery(services);
  await launchStorage(services);

  expect(services.fileSystem.listAllFiles()).toEqual([
    'documents/recovery/first/handovers/a.pdf',
    'documents/recovery/first/megohm.db',
    'documents/recovery/first/photos/a.jpg',
  ]);
});

it('loses no file if the app is killed at any step of the move', () =>
  sweepFaults('kill', async (fault) => {
    const { services } = await createPhone(RECORDS);
    const injected = injectFault(services, fault);
    injected.state.isArmed = true;

    await Promise.allSettled([moveStorageToRecovery(injected.services)]);
    await Promise.allSettled([launchStorage(services)]);

    const fileNames = services.fileSystem.listAllFiles().map((path) => path.split('/').at(-1));
    expect(fileNames).toEqual(expect.arrayContaining(['a.jpg', 'a.pdf']));
    expect(await readDatabaseTexts(services)).toContainEqual(expect.stringContaining(SHEET.id));
    return injected.state.hasFired;
  }));

it('deletes the recovery directory with all data', async () => {
  const { services } = await createPhone(RECORDS);
  await moveStorageToRecovery(services);

  await deleteAllRecords(await launchStorage(services));

  expect(services.fileSystem.listAllFiles()).toEqual([]);
});

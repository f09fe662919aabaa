import { strFromU8, unzipSync } from 'fflate';

import { createPhone } from '../../test/backupFixture';
import { buildPhoto, buildSheet } from '../../test/builders';
import type { TestServices } from '../../test/services/createTestServices';
import { moveStorageToRecovery } from '../storage/recovery';
import { shareDatabaseFiles, shareRecoveryFiles } from './rawFileSharing';

const RECORDS = { sheets: [buildSheet({ photos: [buildPhoto({ fileUri: 'photos/a.jpg' })] })] };
const DATABASE_TEXT = expect.stringMatching(/^SQLite format 3.*Plant B/s);

async function readSharedZip({ fileSystem, sharing }: TestServices) {
  const zip = await fileSystem.cache.readBytes(sharing.shareFile.mock.lastCall![0].cachePath);
  return Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, strFromU8(bytes, true)]),
  );
}

it('shares the database together with its write-ahead log', async () => {
  const { services } = await createPhone(RECORDS);
  const { copyToCache } = services.databaseFiles;
  services.databaseFiles.copyToCache = async (fileName, directory) => {
    await copyToCache(fileName, directory);
    await services.fileSystem.cache.writeBytes(`${directory}/${fileName}-wal`, Buffer.from('rows'));
  };

  await shareDatabaseFiles(services);

  expect(await readSharedZip(services)).toEqual({
    'megohm.db': DATABASE_TEXT,
    'megohm.db-wal': 'rows',
  });
});

it('shares the recovery directory with its photos', async () => {
  const { services, job } = await createPhone(RECORDS);
  services.cryptography.createId = () => 'first';
  await moveStorageToRecovery(services);

  await shareRecoveryFiles(job);

  expect(await readSharedZip(services)).toEqual({
    'first/megohm.db': DATABASE_TEXT,
    'first/photos/a.jpg': 'photos/a.jpg',
  });
});

it('refuses a recovery directory of more than 4 GB', async () => {
  const { services, job } = await createPhone();
  services.fileSystem.documents.getDirectoryByteCount = async () => 4_000_000_001;

  await expect(shareRecoveryFiles(job)).rejects.toMatchObject({ reason: 'tooLarge' });
});

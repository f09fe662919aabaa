import type { Services } from '../services/services';
import { readVersion } from './migrate';
import { DATABASE_FILE_NAME, listDocumentFiles, openStorage, RECOVERY_DIRECTORY } from './storage';
import type { Storage } from './storage';

export class MissingDatabaseError extends Error {
  override name = 'MissingDatabaseError';
}

/**
 * Throws if the database file is missing or empty while photos or PDFs exist. Call it before
 * `openStorage`, which would create an empty database in which all those files are orphans.
 */
export async function verifyDatabaseExists({ sqlite, fileSystem }: Services): Promise<void> {
  const connection = await sqlite.openConnection(DATABASE_FILE_NAME);
  const version = await readVersion(connection).finally(() => connection.close());
  if (version > 0) return;
  const { length: fileCount } = await listDocumentFiles(fileSystem.documents);
  if (fileCount > 0) throw new MissingDatabaseError(`user_version is 0 with ${fileCount} files`);
}

/** The database goes last, so after an interruption the next launch throws `MissingDatabaseError`. */
async function moveStorageFromRecovery(services: Services, directory: string): Promise<void> {
  const { documents } = services.fileSystem;
  const prefix = `${directory}/`;
  for (const path of await listDocumentFiles(documents, prefix)) {
    await documents.importFile(await documents.getUri(path), path.slice(prefix.length));
  }
  await services.databaseFiles.moveFromDocuments(DATABASE_FILE_NAME, directory);
}

/**
 * Moves the closed database and all its files to a new directory in `RECOVERY_DIRECTORY`, which it
 * returns. On failure it moves them back. The database goes first, so a kill leaves no row without
 * its file, and the next launch throws `MissingDatabaseError`.
 */
export async function moveStorageToRecovery(services: Services): Promise<string> {
  const { documents } = services.fileSystem;
  const directory = `${RECOVERY_DIRECTORY}/${services.cryptography.createId()}`;
  try {
    await services.databaseFiles.moveToDocuments(DATABASE_FILE_NAME, directory);
    for (const path of await listDocumentFiles(documents)) {
      await documents.importFile(await documents.getUri(path), `${directory}/${path}`);
    }
  } catch (error) {
    await moveStorageFromRecovery(services, directory);
    throw error;
  }
  return directory;
}

/**
 * Moves the closed storage to `RECOVERY_DIRECTORY` and calls `populateStorage` with an empty one.
 * If that throws, it deletes the new storage and moves the old one back.
 */
export async function replaceStorage(
  services: Services,
  populateStorage: (storage: Storage) => Promise<void>,
): Promise<void> {
  const directory = await moveStorageToRecovery(services);
  try {
    const storage = await openStorage(services);
    await populateStorage(storage).finally(() => storage.database.close());
  } catch (error) {
    const discardedDirectory = await moveStorageToRecovery(services);
    await moveStorageFromRecovery(services, directory);
    await services.fileSystem.documents.deleteDirectory(discardedDirectory);
    throw error;
  }
}

/** Returns the path of every file in `RECOVERY_DIRECTORY`. */
export async function listRecoveryFiles(services: Services): Promise<string[]> {
  const { documents } = services.fileSystem;
  const pathLists: string[][] = [];
  for (const directory of await services.databaseFiles.listDirectories(RECOVERY_DIRECTORY)) {
    pathLists.push(await documents.listFiles(directory));
    pathLists.push(await listDocumentFiles(documents, `${directory}/`));
  }
  return pathLists.flat();
}

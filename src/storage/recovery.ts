import type { Services } from '../services/services';
import { readVersion } from './migrate';
import { DATABASE_FILE_NAME, listDocumentFiles, RECOVERY_DIRECTORY } from './storage';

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

/**
 * Moves the closed database and all its files to a new directory in `RECOVERY_DIRECTORY`. The
 * database goes first, so an interruption leaves no row without its file, and the next launch
 * throws `MissingDatabaseError`.
 */
export async function moveStorageToRecovery(services: Services): Promise<void> {
  const { documents } = services.fileSystem;
  const directory = `${RECOVERY_DIRECTORY}/${services.cryptography.createId()}`;
  await services.databaseFiles.moveToDocuments(DATABASE_FILE_NAME, directory);
  for (const path of await listDocumentFiles(documents)) {
    await documents.importFile(await documents.getUri(path), `${directory}/${path}`);
  }
}

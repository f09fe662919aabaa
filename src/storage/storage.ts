import type { FileStore } from '../services/fileSystem/fileSystem';
import type { Services } from '../services/services';
import { openDatabase, type Database } from './database';

export const DATABASE_FILE_NAME = 'megohm.db';

/** The directories, in the documents directory, whose files belong to database rows. */
export const DIRECTORIES = { photos: 'photos', handovers: 'handovers', logos: 'logos' } as const;

/** Holds the databases that could not be opened, with their files. No row refers to it. */
export const RECOVERY_DIRECTORY = 'recovery';

/** The database and the files that its rows refer to. */
export interface Storage {
  database: Database;
  /** Write the files of rows through this store, so that they enter `newFilePaths`. */
  documents: FileStore;
  /** Files written since launch. Their rows may still be on the way, so they are not orphans. */
  newFilePaths: ReadonlySet<string>;
}

/** Returns the path of every file in `DIRECTORIES`, or in those under the path `prefix`. */
export async function listDocumentFiles(documents: FileStore, prefix = ''): Promise<string[]> {
  const directories = Object.values(DIRECTORIES);
  return (await Promise.all(directories.map((name) => documents.listFiles(prefix + name)))).flat();
}

/** SQLite finds a corrupt page only when a statement reaches it, and then `onCorruption` is called. */
export async function openStorage(
  { sqlite, fileSystem }: Services,
  onCorruption?: (error: unknown) => void,
): Promise<Storage> {
  const connection = await sqlite.openConnection(DATABASE_FILE_NAME);
  const database = await openDatabase(connection, onCorruption);
  const newFilePaths = new Set<string>();
  const documents: FileStore = {
    ...fileSystem.documents,
    writeBytes(path, bytes) {
      newFilePaths.add(path);
      return fileSystem.documents.writeBytes(path, bytes);
    },
    importFile(sourceUri, path) {
      newFilePaths.add(path);
      return fileSystem.documents.importFile(sourceUri, path);
    },
  };
  return { database, documents, newFilePaths };
}

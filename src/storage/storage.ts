import type { FileStore } from '../services/fileSystem/fileSystem';
import type { Services } from '../services/services';
import { openDatabase, type Database } from './database';

export const DATABASE_FILE_NAME = 'megohm.db';

/** The directories, in the documents directory, whose files belong to database rows. */
export const DIRECTORIES = { photos: 'photos', handovers: 'handovers', logos: 'logos' } as const;

/** The database and the files that its rows refer to. */
export interface Storage {
  database: Database;
  /** Write the files of rows through this store, so that they enter `newFilePaths`. */
  documents: FileStore;
  /** Files written since launch. Their rows may still be on the way, so they are not orphans. */
  newFilePaths: ReadonlySet<string>;
}

export async function openStorage({ sqlite, fileSystem }: Services): Promise<Storage> {
  const database = await openDatabase(await sqlite.openConnection(DATABASE_FILE_NAME));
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

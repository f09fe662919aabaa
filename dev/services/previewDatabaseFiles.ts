import { deleteDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '../../src/services/databaseFiles/databaseFiles';
import { createFile, readDirectoryTree } from './opfs';

/** In a browser, each database is in a randomly named file, after a header that holds its path. */
const POOL_DIRECTORY = 'expo-sqlite';
const POOL_HEADER_BYTE_COUNT = 4096;

async function readDatabase(fileName: string): Promise<Blob> {
  for (const file of await readDirectoryTree(POOL_DIRECTORY)) {
    const header = await file.slice(0, POOL_HEADER_BYTE_COUNT).text();
    if (header.includes(`/${fileName}\0`)) return file.slice(POOL_HEADER_BYTE_COUNT);
  }
  throw new Error(`No database has fileName ${fileName}`);
}

export const previewDatabaseFiles: DatabaseFiles = {
  async copyToCache(fileName, cachePath) {
    await createFile(`cache/${cachePath}`, await readDatabase(fileName));
  },
  async moveToDocuments(fileName, directory) {
    await createFile(`documents/${directory}/${fileName}`, await readDatabase(fileName));
    await deleteDatabaseAsync(fileName);
  },
};

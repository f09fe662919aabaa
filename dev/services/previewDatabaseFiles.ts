import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import type { DatabaseFiles } from '../../src/services/databaseFiles/databaseFiles';
import {
  createFile,
  deleteEntry,
  getDirectoryHandle,
  ignoreNotFound,
  readDirectoryTree,
  readFile,
} from './opfs';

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
  async copyToCache(fileName, directory) {
    await createFile(`cache/${directory}/${fileName}`, await readDatabase(fileName));
  },
  async moveToDocuments(fileName, directory) {
    await createFile(`documents/${directory}/${fileName}`, await readDatabase(fileName));
    await deleteDatabaseAsync(fileName);
  },
  async moveFromDocuments(fileName, directory) {
    const path = `documents/${directory}/${fileName}`;
    const file = await readFile(path).catch(ignoreNotFound);
    if (!file) return;
    // Only SQLite's worker can write to the pool. Its backup copies pages without validating them.
    const bytes = new Uint8Array(await file.arrayBuffer());
    const sourceDatabase = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
    const destDatabase = await openDatabaseAsync(fileName);
    await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(() =>
      Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]),
    );
    await deleteEntry(path);
  },
  async listDirectories(parent) {
    const directory = await getDirectoryHandle(`documents/${parent}`).catch(ignoreNotFound);
    const paths: string[] = [];
    for await (const entry of directory?.values() ?? []) {
      if (entry.kind === 'directory') paths.push(`${parent}/${entry.name}`);
    }
    return paths;
  },
};

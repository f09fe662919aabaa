import { Directory, File, Paths } from 'expo-file-system';

import { createParentDirectory, expoFileSystem } from '../fileSystem/expoFileSystem';
import type { DatabaseFiles } from './databaseFiles';

/** expo-sqlite's default directory, in the documents directory on both platforms. */
const DATABASE_DIRECTORY = 'SQLite';
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

function listExistingFiles(fileName: string, directory: string): File[] {
  const files = FILE_SUFFIXES.map(
    (suffix) => new File(Paths.document, directory, fileName + suffix),
  );
  return files.filter((file) => file.exists);
}

async function moveFiles(fileName: string, source: string, destination: string): Promise<void> {
  for (const file of listExistingFiles(fileName, source)) {
    await expoFileSystem.documents.importFile(file.uri, `${destination}/${file.name}`);
  }
}

export const expoDatabaseFiles: DatabaseFiles = {
  async copyToCache(fileName, directory) {
    for (const file of listExistingFiles(fileName, DATABASE_DIRECTORY)) {
      const destination = new File(Paths.cache, directory, file.name);
      createParentDirectory(destination);
      await file.copy(destination);
    }
  },
  moveToDocuments: (fileName, directory) => moveFiles(fileName, DATABASE_DIRECTORY, directory),
  moveFromDocuments: (fileName, directory) => moveFiles(fileName, directory, DATABASE_DIRECTORY),
  async listDirectories(parent) {
    const directory = new Directory(Paths.document, parent);
    if (!directory.exists) return [];
    const children = directory.list().filter((entry) => entry instanceof Directory);
    return children.map((child) => `${parent}/${child.name}`);
  },
};

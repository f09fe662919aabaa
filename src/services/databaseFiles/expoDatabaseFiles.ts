import { File, Paths } from 'expo-file-system';

import { createParentDirectory, expoFileSystem } from '../fileSystem/expoFileSystem';
import type { DatabaseFiles } from './databaseFiles';

/** expo-sqlite's default directory, in the documents directory on both platforms. */
const DATABASE_DIRECTORY = 'SQLite';
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export const expoDatabaseFiles: DatabaseFiles = {
  async copyToCache(fileName, cachePath) {
    const destination = new File(Paths.cache, cachePath);
    createParentDirectory(destination);
    await new File(Paths.document, DATABASE_DIRECTORY, fileName).copy(destination);
  },
  async moveToDocuments(fileName, directory) {
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(Paths.document, DATABASE_DIRECTORY, fileName + suffix);
      if (!file.exists) continue;
      await expoFileSystem.documents.importFile(file.uri, `${directory}/${file.name}`);
    }
  },
};

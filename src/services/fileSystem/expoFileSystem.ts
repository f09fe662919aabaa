import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore, FileSystem } from './fileSystem';

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function createFileStore(root: Directory): FileStore {
  return {
    hasFile: async (path) => new File(root, path).exists,
    getUri: async (path) => new File(root, path).uri,
    readBytes: async (path) => new File(root, path).bytes(),
    async writeBytes(path, bytes) {
      const file = new File(root, path);
      createParentDirectory(file);
      // `write` alone would overwrite an existing file, whereas `create` throws.
      file.create();
      try {
        file.write(bytes);
      } catch (error) {
        // A truncated file would pass `hasFile` and block a retry.
        deleteIfExists(file);
        throw error;
      }
    },
    async importFile(sourceUri, path) {
      const destination = new File(root, path);
      createParentDirectory(destination);
      await new File(sourceUri).move(destination);
    },
    deleteFile: async (path) => new File(root, path).delete(),
    deleteDirectory: async (directory) => deleteIfExists(new Directory(root, directory)),
    async listFiles(directoryPath) {
      const directory = new Directory(root, directoryPath);
      if (!directory.exists) return [];
      const files = directory.list().filter((entry) => entry instanceof File);
      return files.map((file) => `${directoryPath}/${file.name}`);
    },
  };
}

export const expoFileSystem: FileSystem = {
  documents: createFileStore(Paths.document),
  cache: createFileStore(Paths.cache),
  // Typed as a number, but iOS returns nil when it cannot read the volume.
  getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    Paths.cache.list().forEach(deleteIfExists);
  },
};

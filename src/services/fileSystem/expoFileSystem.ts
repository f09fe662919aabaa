import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore, FileSystem } from './fileSystem';

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

async function createFile(file: File, writeFile: (file: File) => Promise<void>): Promise<void> {
  createParentDirectory(file);
  // A write alone would overwrite an existing file, whereas `create` throws.
  file.create();
  try {
    await writeFile(file);
  } catch (error) {
    // A truncated file would pass `hasFile` and block a retry.
    deleteIfExists(file);
    throw error;
  }
}

function createFileStore(root: Directory): FileStore {
  return {
    hasFile: async (path) => new File(root, path).exists,
    getUri: async (path) => new File(root, path).uri,
    readBytes: async (path) => new File(root, path).bytes(),
    async readRange(path, offset, byteCount) {
      const handle = new File(root, path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    async getFileByteCount(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },
    async getDirectoryByteCount(directoryPath) {
      const directory = new Directory(root, directoryPath);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    writeStream: (path, writeContents) =>
      createFile(new File(root, path), async (file) => {
        const handle = file.open(FileMode.WriteOnly);
        try {
          await writeContents(async (bytes) => handle.writeBytes(bytes));
        } finally {
          handle.close();
        }
      }),
    writeBytes: (path, bytes) =>
      createFile(new File(root, path), async (file) => file.write(bytes)),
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

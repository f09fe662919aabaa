import { posix } from 'node:path';

import type { FileStore, FileSystem } from '../../src/services/fileSystem/fileSystem';

const DOCUMENTS_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

type FilesByUri = Map<string, Uint8Array>;

export interface MemoryFileSystem extends FileSystem {
  /** Writes a file to the cache, as a picker does, and returns its URI. */
  createTemporaryFile(bytes: Uint8Array): string;
  /** Throws if `uri` does not exist. */
  readFile(uri: string): Uint8Array;
  /** Returns every file as `documents/…` or `cache/…`, sorted. */
  listAllFiles(): string[];
}

function readFile(files: FilesByUri, uri: string, start?: number, end?: number): Uint8Array {
  const bytes = files.get(uri);
  if (!bytes) throw new Error(`File does not exist: ${uri}`);
  return bytes.slice(start, end);
}

function createFile(files: FilesByUri, uri: string, bytes: Uint8Array): void {
  if (files.has(uri)) throw new Error(`File already exists: ${uri}`);
  files.set(uri, new Uint8Array(bytes));
}

function listUris(files: FilesByUri, prefix: string): string[] {
  return [...files.keys()].filter((uri) => uri.startsWith(prefix)).sort();
}

function deleteFiles(files: FilesByUri, prefix: string): void {
  listUris(files, prefix).forEach((uri) => files.delete(uri));
}

function createFileStore(files: FilesByUri, rootUri: string): FileStore {
  return {
    hasFile: async (path) => files.has(rootUri + path),
    getUri: async (path) => rootUri + path,
    readBytes: async (path) => readFile(files, rootUri + path),
    readRange: async (path, offset, byteCount) =>
      readFile(files, rootUri + path, offset, offset + byteCount),
    getFileByteCount: async (path) => files.get(rootUri + path)?.length ?? null,
    getDirectoryByteCount: async (directory) =>
      listUris(files, `${rootUri}${directory}/`).reduce(
        (total, uri) => total + readFile(files, uri).length,
        0,
      ),
    async writeStream(path, writeContents) {
      const chunks: Uint8Array[] = [];
      await writeContents(async (bytes) => void chunks.push(bytes));
      createFile(files, rootUri + path, Buffer.concat(chunks));
    },
    writeBytes: async (path, bytes) => createFile(files, rootUri + path, bytes),
    async importFile(sourceUri, path) {
      createFile(files, rootUri + path, readFile(files, sourceUri));
      files.delete(sourceUri);
    },
    async deleteFile(path) {
      if (!files.delete(rootUri + path)) throw new Error(`File does not exist: ${rootUri}${path}`);
    },
    deleteDirectory: async (directory) => deleteFiles(files, `${rootUri}${directory}/`),
    listFiles: async (directory) =>
      listUris(files, rootUri)
        .map((uri) => uri.slice(rootUri.length))
        .filter((path) => posix.dirname(path) === directory),
  };
}

/** Throws wherever expo-file-system does: on a missing source and on an existing target. */
export function createMemoryFileSystem(): MemoryFileSystem {
  const files: FilesByUri = new Map();
  let temporaryFileCount = 0;

  return {
    documents: createFileStore(files, DOCUMENTS_URI),
    cache: createFileStore(files, CACHE_URI),
    getFreeByteCount: async () => 10_000_000_000,
    async deleteTemporaryFile(uri) {
      files.delete(uri);
    },
    clearCache: async () => deleteFiles(files, CACHE_URI),
    createTemporaryFile(bytes) {
      temporaryFileCount += 1;
      const uri = `${CACHE_URI}temporary/${temporaryFileCount}`;
      createFile(files, uri, bytes);
      return uri;
    },
    readFile: (uri) => readFile(files, uri),
    listAllFiles: () => listUris(files, 'file:///').map((uri) => uri.replace('file:///', '')),
  };
}

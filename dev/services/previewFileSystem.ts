import type { FileStore, FileSystem } from '../../src/services/fileSystem/fileSystem';
import { fetchBlob } from './fetchBlob';
import * as opfs from './opfs';

/** As on a phone, a missing file has a URI, which fails to load as an image. */
const MISSING_FILE_URI = 'data:,';

/** Keeps the URI of a file stable, as on a phone, so that image views do not reload it. */
const urisByPath = new Map<string, string>();
const pathsByUri = new Map<string, string>();

async function getUri(path: string): Promise<string> {
  const file = await opfs.readFile(path).catch(opfs.ignoreNotFound);
  if (!file) return MISSING_FILE_URI;
  const uri = urisByPath.get(path) ?? URL.createObjectURL(file);
  urisByPath.set(path, uri);
  pathsByUri.set(uri, path);
  return uri;
}

async function createFile(path: string, contents: Blob): Promise<void> {
  await opfs.createFile(path, contents);
  urisByPath.delete(path);
}

async function deleteDirectory(path: string): Promise<void> {
  await opfs.deleteEntry(path).catch(opfs.ignoreNotFound);
}

function createFileStore(root: string): FileStore {
  return {
    hasFile: (path) => opfs.hasFile(`${root}/${path}`),
    getUri: (path) => getUri(`${root}/${path}`),
    async readBytes(path) {
      const file = await opfs.readFile(`${root}/${path}`);
      return new Uint8Array(await file.arrayBuffer());
    },
    async readRange(path, offset, byteCount) {
      const file = await opfs.readFile(`${root}/${path}`);
      return new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer());
    },
    async getFileByteCount(path) {
      const file = await opfs.readFile(`${root}/${path}`).catch(opfs.ignoreNotFound);
      return file?.size ?? null;
    },
    async getDirectoryByteCount(directory) {
      const files = await opfs.readDirectoryTree(`${root}/${directory}`);
      return files.reduce((total, file) => total + file.size, 0);
    },
    async writeStream(path, writeContents) {
      await opfs.writeStream(`${root}/${path}`, (stream) =>
        writeContents((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>)),
      );
      urisByPath.delete(`${root}/${path}`);
    },
    writeBytes: (path, bytes) =>
      createFile(`${root}/${path}`, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    async importFile(sourceUri, path) {
      await createFile(`${root}/${path}`, await fetchBlob(sourceUri));
      URL.revokeObjectURL(sourceUri);
      const sourcePath = pathsByUri.get(sourceUri);
      if (sourcePath) await opfs.deleteEntry(sourcePath);
    },
    deleteFile: (path) => opfs.deleteEntry(`${root}/${path}`),
    deleteDirectory: (directory) => deleteDirectory(`${root}/${directory}`),
    async listFiles(directory) {
      const handle = await opfs
        .getDirectoryHandle(`${root}/${directory}`)
        .catch(opfs.ignoreNotFound);
      const paths: string[] = [];
      for await (const entry of handle?.values() ?? []) {
        if (entry.kind === 'file') paths.push(`${directory}/${entry.name}`);
      }
      return paths;
    },
  };
}

/** Stores files in OPFS, where they survive a reload and a killed browser. */
export const previewFileSystem: FileSystem = {
  documents: createFileStore('documents'),
  cache: createFileStore('cache'),
  async getFreeByteCount() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  clearCache: () => deleteDirectory('cache'),
};

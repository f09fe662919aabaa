export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

/**
 * One directory tree of the app. Every path is relative to its root, because the absolute
 * location changes between app updates. Missing parent directories are created on write.
 */
export interface FileStore {
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI that other services and image views can open during this launch. */
  getUri(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Returns null if `path` does not exist. */
  getFileByteCount(path: string): Promise<number | null>;
  /** Includes subdirectories. Returns 0 if `directory` does not exist. */
  getDirectoryByteCount(directory: string): Promise<number>;
  /** Creates a file from what `writeContents` appends, or none if it throws. Throws if `path` exists. */
  writeStream(path: string, writeContents: (append: AppendBytes) => Promise<void>): Promise<void>;
  /** Throws if `path` exists. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves the file at `sourceUri` to `path`. Throws if `path` exists. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Throws if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes `directory` with its contents. Does nothing if it does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Returns the paths (`directory/name`) of the files directly in `directory`, if it exists. */
  listFiles(directory: string): Promise<string[]>;
}

export interface FileSystem {
  /** Permanent files: photos, the logo and issued PDFs. */
  documents: FileStore;
  /** Files that the system may delete at any time. */
  cache: FileStore;
  /** Returns null when the system does not report the free space. */
  getFreeByteCount(): Promise<number | null>;
  /** Deletes a file that a picker or the image processor produced, if it still exists. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes every cached file, including the copies that image views and pickers keep. */
  clearCache(): Promise<void>;
}

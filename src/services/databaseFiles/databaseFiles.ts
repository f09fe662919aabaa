/**
 * The files of a closed database, handled without SQLite, which may be unable to read them. Each
 * copy and move includes the journals that exist.
 */
export interface DatabaseFiles {
  /** Copies the database into `directory` of the cache. */
  copyToCache(fileName: string, directory: string): Promise<void>;
  /** Moves the database into `directory` of the documents directory. */
  moveToDocuments(fileName: string, directory: string): Promise<void>;
  /** Reverses as much of `moveToDocuments` as completed. It overwrites no file. */
  moveFromDocuments(fileName: string, directory: string): Promise<void>;
  /** Returns the paths of the directories in `parent` of the documents directory, if it exists. */
  listDirectories(parent: string): Promise<string[]>;
}

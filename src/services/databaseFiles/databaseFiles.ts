/** The files of a closed database, handled without SQLite, which may be unable to read them. */
export interface DatabaseFiles {
  copyToCache(fileName: string, cachePath: string): Promise<void>;
  /** Moves the database and its journals into `directory` of the documents directory. */
  moveToDocuments(fileName: string, directory: string): Promise<void>;
}

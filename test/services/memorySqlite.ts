import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFiles } from '../../src/services/databaseFiles/databaseFiles';
import type { SqlConnection, Sqlite } from '../../src/services/sqlite/sqlite';
import type { MemoryFileSystem } from './memoryFileSystem';

function createConnection(database: Database): SqlConnection {
  let isOpen = true;

  function getOpenDatabase(): Database {
    if (!isOpen) throw new Error('The connection is closed');
    return database;
  }

  return {
    async executeScript(sql) {
      getOpenDatabase().exec(sql);
    },
    async executeQuery(sql, parameters) {
      return getOpenDatabase().exec(sql, parameters)[0]?.values ?? [];
    },
    async close() {
      isOpen = false;
    },
  };
}

/**
 * Real SQLite in memory. Opening a file name again simulates a relaunch: the new connection has
 * the committed data, and later writes through the previous connection do not reach it.
 */
export function createMemorySqlite(databases = new Map<string, Database>()): Sqlite {
  return {
    async openConnection(fileName) {
      const sqlJs = await initSqlJs();
      const previousDatabase = databases.get(fileName);
      // The savepoint makes ROLLBACK valid whether or not a transaction is open.
      previousDatabase?.exec('SAVEPOINT relaunch; ROLLBACK');
      const database = new sqlJs.Database(previousDatabase?.export());
      databases.set(fileName, database);
      return createConnection(database);
    },
    async openMemoryConnection(bytes) {
      const sqlJs = await initSqlJs();
      const database = new sqlJs.Database(bytes);
      return {
        ...createConnection(database),
        serializeDatabase: async () => database.export(),
        close: async () => database.close(),
      };
    },
  };
}

/** Gives the files of the `databases` that `createMemorySqlite` was given. */
export function createMemoryDatabaseFiles(
  databases: Map<string, Database>,
  { cache, documents, listAllFiles }: MemoryFileSystem,
): DatabaseFiles {
  const readDatabase = (fileName: string) => databases.get(fileName)!.export();
  return {
    copyToCache: (fileName, directory) =>
      cache.writeBytes(`${directory}/${fileName}`, readDatabase(fileName)),
    async moveToDocuments(fileName, directory) {
      await documents.writeBytes(`${directory}/${fileName}`, readDatabase(fileName));
      databases.delete(fileName);
    },
    async moveFromDocuments(fileName, directory) {
      const path = `${directory}/${fileName}`;
      if (!(await documents.hasFile(path))) return;
      if (databases.has(fileName)) throw new Error(`Database already exists: ${fileName}`);
      const sqlJs = await initSqlJs();
      databases.set(fileName, new sqlJs.Database(await documents.readBytes(path)));
      await documents.deleteFile(path);
    },
    async listDirectories(parent) {
      const pattern = new RegExp(`^documents/(${parent}/[^/]+)/`);
      return [...new Set(listAllFiles().flatMap((path) => pattern.exec(path)?.[1] ?? []))];
    },
  };
}

import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFiles } from '../../src/services/databaseFiles/databaseFiles';
import type { FileSystem } from '../../src/services/fileSystem/fileSystem';
import type { SqlConnection, Sqlite } from '../../src/services/sqlite/sqlite';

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
  { cache, documents }: FileSystem,
): DatabaseFiles {
  const readDatabase = (fileName: string) => databases.get(fileName)!.export();
  return {
    copyToCache: (fileName, cachePath) => cache.writeBytes(cachePath, readDatabase(fileName)),
    async moveToDocuments(fileName, directory) {
      await documents.writeBytes(`${directory}/${fileName}`, readDatabase(fileName));
      databases.delete(fileName);
    },
  };
}

import initSqlJs, { type Database } from 'sql.js';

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
export function createMemorySqlite(): Sqlite {
  const databases = new Map<string, Database>();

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
  };
}

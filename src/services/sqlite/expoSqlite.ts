import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, Sqlite, SqlValue } from './sqlite';

async function executeQuery(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery: (sql, parameters) => executeQuery(database, sql, parameters),
    close: () => database.closeAsync(),
  };
}

/** Uses only the asynchronous API, and none of expo-sqlite's transaction helpers, which lack a lock. */
export const expoSqlite: Sqlite = {
  openConnection: async (fileName) => createConnection(await openDatabaseAsync(fileName)),
  async openMemoryConnection(bytes) {
    // Without this option expo-sqlite shares one connection between all in-memory databases.
    const options = { useNewConnection: true };
    const database = bytes
      ? await deserializeDatabaseAsync(bytes, options)
      : await openDatabaseAsync(':memory:', options);
    return { ...createConnection(database), serializeDatabase: () => database.serializeAsync() };
  },
};

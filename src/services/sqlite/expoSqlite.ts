import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sqlite, SqlValue } from './sqlite';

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

/** Uses only the asynchronous API, and none of expo-sqlite's transaction helpers, which lack a lock. */
export const expoSqlite: Sqlite = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeQuery: (sql, parameters) => executeQuery(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};

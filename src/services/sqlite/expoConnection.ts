import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './sqlite';

const MAX_CACHED_STATEMENT_COUNT = 16;

/**
 * Keeps the most recently used statements prepared. Every call into SQLite waits for a turn on the
 * JavaScript thread, so this halves the turns that autosave needs while the user types.
 */
export function createExpoConnection(database: SQLiteDatabase): SqlConnection {
  const statements = new Map<string, SQLiteStatement>();

  async function evictStatements(keptCount: number): Promise<void> {
    for (const [sql, statement] of statements) {
      if (statements.size <= keptCount) return;
      statements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    await evictStatements(MAX_CACHED_STATEMENT_COUNT);
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.delete(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      const rows = await result.getAllAsync();
      statements.set(sql, statement);
      return rows;
    } catch (error) {
      // A statement that failed would report the same error when it is next reset.
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    executeQuery,
    executeScript: (sql) => database.execAsync(sql),
    async close() {
      await evictStatements(0);
      await database.closeAsync();
    },
  };
}

import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '../services/sqlite/sqlite';
import { isCorruptionError } from './corruption';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

export type Orm = SqliteRemoteDatabase;

/** Runs operations one at a time, in call order. An operation must not call `read` or `write`. */
export interface Database {
  read<Result>(operation: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Removes deleted content from the database's files. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

export function createOrm(connection: SqlConnection): Orm {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.executeQuery(sql, parameters);
      // For `get`, Drizzle expects the row itself, or undefined, which its type does not allow.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // The proxy driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Migrates the database behind `connection`. On failure it closes the connection and throws. */
export async function openDatabase(
  connection: SqlConnection,
  onCorruption?: (error: unknown) => void,
): Promise<Database> {
  try {
    await connection.executeScript('PRAGMA busy_timeout = 5000; PRAGMA synchronous = FULL');
    // Foreign keys are still off, so a migration that rebuilds a table cascades no delete.
    await migrateDatabase(connection);
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const orm = createOrm(connection);
  const mutex = new Mutex();

  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await mutex.runExclusive(operation);
    } catch (error) {
      if (isCorruptionError(error)) onCorruption?.(error);
      throw error;
    }
  }

  return {
    read: (operation) => runOperation(() => operation(orm)),
    write: (operation) => runOperation(() => runInTransaction(connection, () => operation(orm))),
    vacuum: () =>
      runOperation(() => connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

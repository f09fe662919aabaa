import type { SqlConnection } from '../services/sqlite/sqlite';

/** The caller must have exclusive use of `connection` until the promise settles. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and this fails. `error` is the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

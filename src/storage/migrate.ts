import type { SqlConnection } from '../services/sqlite/sqlite';
import generated from './migrations/migrations';
import { runInTransaction } from './transaction';

/** The script at index n takes a database from version n to n + 1. */
export const MIGRATIONS: string[] = Object.values(generated.migrations);

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

export async function readVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.executeQuery('PRAGMA user_version', []);
  return Number(row?.[0]);
}

/** Applies each missing migration together with its version, so a failure leaves a whole version. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const version = await readVersion(connection);
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds ${MIGRATIONS.length}`);
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(script);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

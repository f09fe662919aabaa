import { sql } from 'drizzle-orm';

import type { Orm } from './database';

/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|is not a database/;

class IntegrityError extends Error {
  override name = 'IntegrityError';
}

/** Reads only the innermost cause, because Drizzle's own message includes the user's text. */
export function isCorruptionError(error: unknown): boolean {
  if (error instanceof Error && error.cause) return isCorruptionError(error.cause);
  return error instanceof IntegrityError || CORRUPTION_MESSAGE.test(String(error));
}

/** Reads every page of the database, and throws a corruption error if one is inconsistent. */
export async function verifyIntegrity(orm: Orm): Promise<void> {
  const [row] = await orm.values<[string]>(sql`PRAGMA quick_check(1)`);
  if (row?.[0] !== 'ok') throw new IntegrityError(`quick_check returned ${row?.[0]}`);
}

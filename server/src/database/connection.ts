import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: Pool };

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    query_timeout: 60_000,
    keepAlive: true,
  });
  // Without a listener, a dropped idle connection terminates the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection dropped'));
  return drizzle(pool);
}

/** Distinguishes an outage, after which a retry can succeed, from a rejected statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  if (!(error.cause instanceof DatabaseError)) return true;
  return (
    error.cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(error.cause.code ?? '')
  );
}

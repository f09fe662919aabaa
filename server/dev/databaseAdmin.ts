import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { DEV_DATABASE_URL } from './settings.js';

/** Connects to the maintenance database of the cluster that holds `databaseUrl`. */
async function runMaintenance(
  databaseUrl: string,
  operation: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await operation(client, databaseName);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)}`);
  });
}

/** Creates a database with a random name in the cluster of DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const url = new URL(process.env.DATABASE_URL ?? DEV_DATABASE_URL);
  url.pathname = `/megohm_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(url.href);
  return url.href;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenance(databaseUrl, (client, name) =>
    client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}

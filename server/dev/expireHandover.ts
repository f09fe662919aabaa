import { Client } from 'pg';

/** Sets `expires_at` to the current time, which the API does not allow. */
export async function expireHandover(databaseUrl: string, handoverId: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query('update handovers set expires_at = now() where id = $1', [handoverId]);
  } finally {
    await client.end();
  }
}

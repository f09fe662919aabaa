import { expect } from 'vitest';

const BLOCKED_BACKENDS_QUERY = `
  select pid from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/**
 * Locks every handover row until the UPDATE of each request from `sendRequests` is blocked on it,
 * which guarantees that they overlap. `onBlocked` receives the blocked backends' process ids.
 */
export async function sendUnderRowLock(pool, sendRequests, onBlocked?) {
  const getBlockedProcessIds = async () =>
    (await pool.query(BLOCKED_BACKENDS_QUERY)).rows.map((row) => row.pid);

  const connection = await pool.connect();
  await connection.query('begin; select from handovers for update');
  const pendingResponses = sendRequests();
  try {
    await expect.poll(getBlockedProcessIds).toHaveLength(pendingResponses.length);
    await onBlocked?.(await getBlockedProcessIds());
  } finally {
    await connection.query('rollback');
    connection.release();
  }
  return Promise.all(pendingResponses);
}

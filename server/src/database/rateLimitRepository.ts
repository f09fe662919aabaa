import assert from 'node:assert/strict';
import { lte, sql } from 'drizzle-orm';
import type { Database } from './connection.js';
import { rateLimitCounters } from './schema.js';

export class RateLimitRepository {
  constructor(private readonly database: Database) {}

  /** Atomically adds `amount` to the counter of `key` in a window, and returns the new total. */
  async incrementCounter(key: string, windowEndsAt: Date, amount: number): Promise<number> {
    const [counter] = await this.database
      .insert(rateLimitCounters)
      .values({ key, windowEndsAt, requestCount: amount })
      .onConflictDoUpdate({
        target: [rateLimitCounters.key, rateLimitCounters.windowEndsAt],
        set: { requestCount: sql`${rateLimitCounters.requestCount} + ${amount}` },
      })
      .returning({ requestCount: rateLimitCounters.requestCount });
    assert(counter, 'The upsert into rate_limit_counters returned no row');
    return counter.requestCount;
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database
      .delete(rateLimitCounters)
      .where(lte(rateLimitCounters.windowEndsAt, new Date()));
  }
}

import type { MiddlewareHandler } from 'hono';
import type { RateLimitRepository } from '../database/rateLimitRepository.js';
import { RequestError } from '../domain/errors.js';
import { MINUTE_MS } from '../domain/limits.js';
import type { AppEnv } from '../services.js';
import { getClientNetwork } from './clientAddress.js';

const RESERVATION_SIZE = 20;

/**
 * One client's quota in one window. Requests are reserved from the shared counter in batches, so
 * that all instances together never exceed `limit` and most requests need no database write.
 */
class Quota {
  private availableCount = 0;
  private isExhausted = false;
  private pendingReservation: Promise<void> | undefined;

  constructor(
    private readonly repository: RateLimitRepository,
    private readonly key: string,
    private readonly windowEndsAt: Date,
    private readonly limit: number,
  ) {}

  /** Returns false if the quota has no request left. */
  async consumeRequest(): Promise<boolean> {
    while (this.availableCount === 0) {
      if (this.isExhausted) return false;
      this.pendingReservation ??= this.reserveBatch().finally(() => {
        this.pendingReservation = undefined;
      });
      await this.pendingReservation;
    }
    this.availableCount -= 1;
    return true;
  }

  private async reserveBatch(): Promise<void> {
    const total = await this.repository.incrementCounter(
      this.key,
      this.windowEndsAt,
      RESERVATION_SIZE,
    );
    const excessCount = Math.max(0, total - this.limit);
    this.availableCount = Math.max(0, RESERVATION_SIZE - excessCount);
    this.isExhausted = total >= this.limit;
  }
}

/** Allows each client `limit` requests in `scope` per clock minute. */
export function limitRequestRate(scope: string, limit: number): MiddlewareHandler<AppEnv> {
  const quotas = new Map<string, Quota>();
  let currentWindowEndMs = 0;

  return async (context, next) => {
    const { config, rateLimits } = context.get('services');
    const nowMs = Date.now();
    const windowEndMs = (Math.floor(nowMs / MINUTE_MS) + 1) * MINUTE_MS;
    if (windowEndMs !== currentWindowEndMs) quotas.clear();
    currentWindowEndMs = windowEndMs;

    const key = `${scope}:${getClientNetwork(context, config.TRUSTED_PROXY_COUNT)}`;
    const quota = quotas.get(key) ?? new Quota(rateLimits, key, new Date(windowEndMs), limit);
    quotas.set(key, quota);

    if (!(await quota.consumeRequest())) {
      context.header('Retry-After', String(Math.ceil((windowEndMs - nowMs) / 1000)));
      throw new RequestError('rate_limited', `Exceeded the limit of ${limit} requests per minute`);
    }
    await next();
  };
}

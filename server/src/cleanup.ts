import { MINUTE_MS } from './domain/limits.js';
import type { Services } from './services.js';

/** Idempotent, so every instance runs it without coordination. */
export async function deleteExpiredData({ handovers, pdfs, rateLimits }: Services): Promise<void> {
  await handovers.deleteTimedOutUploads();
  await pdfs.deleteUnreachableChunks();
  await rateLimits.deleteExpiredCounters();
}

/** Runs the cleanup now and every minute. Returns a function that stops it. */
export function scheduleCleanup(services: Services): () => Promise<void> {
  const runCleanup = (): Promise<void> =>
    deleteExpiredData(services).catch((error: unknown) => {
      services.logger.error({ err: error }, 'Cleanup failed');
    });

  let latestRun = runCleanup();
  const timer = setInterval(() => {
    latestRun = latestRun.then(runCleanup);
  }, MINUTE_MS);

  return () => {
    clearInterval(timer);
    return latestRun;
  };
}

import type { Settings } from '../domain/settings';
import type { Services } from '../services/services';
import type { Storage } from '../storage/storage';

export interface ExportProgress {
  /** From 0 to 1. */
  fraction: number;
  message: string;
}

/** What one export needs from its caller. */
export interface ExportJob {
  services: Services;
  storage: Storage;
  settings: Settings;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

export class JobCancelledError extends Error {
  override name = 'JobCancelledError';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new JobCancelledError();
}

/** Settles as `operation` does, or rejects as soon as `signal` aborts. */
export function raceCancellation<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new JobCancelledError());
    signal.addEventListener('abort', handleAbort);
    void operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

import { throwIfCancelled } from '../export/exportJob';
import type { Services } from '../services/services';

/** Leaves room for the database's write-ahead log and for the system. */
const RESERVED_BYTE_COUNT = 10_000_000;

/** What one backup, inspection or restore needs from its caller. */
export interface BackupJob {
  services: Services;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

type FailureReason =
  'empty' | 'foreign' | 'newer' | 'truncated' | 'corrupt' | 'insufficientSpace' | 'tooLarge';

/** A failure whose reason the user is told. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly reason: FailureReason,
    message: string,
  ) {
    super(message);
  }
}

/** Throws if the job was cancelled. */
export type AddProgress = (amount: number) => Promise<void>;

/** Tracks a stage that has `total` units of work and fills the progress from `start` to `end`. */
export function trackProgress(job: BackupJob, total: number, start = 0, end = 1): AddProgress {
  let completed = 0;
  let reportedPercent = 0;
  return async (amount) => {
    completed += amount;
    const percent = Math.floor(100 * (start + (end - start) * (completed / Math.max(total, 1))));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      job.onProgress(percent / 100);
      // File handles are synchronous on a phone, so nothing renders until the loop yields.
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
    throwIfCancelled(job.signal);
  };
}

export async function verifyFreeSpace({ fileSystem }: Services, byteCount: number): Promise<void> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount !== null && freeByteCount < byteCount + RESERVED_BYTE_COUNT) {
    throw new BackupError('insufficientSpace', `byteCount ${byteCount}, free ${freeByteCount}`);
  }
}

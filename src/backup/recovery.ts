import { openDatabase } from '../storage/database';
import { replaceStorage } from '../storage/recovery';
import { verifyFreeSpace, type BackupJob } from './backupJob';
import { inspectBackup, type Inspection } from './inspectBackup';
import { restoreBackup, type RestoreRequest } from './restoreBackup';

/** The operations of the recovery screen. The app's database must be closed. */

/** Compares the backup with an empty database, which is what `recoverFromBackup` restores into. */
export async function inspectForRecovery(job: BackupJob, cachePath: string): Promise<Inspection> {
  const database = await openDatabase(await job.services.sqlite.openMemoryConnection());
  return inspectBackup(job, database, cachePath).finally(() => database.close());
}

export async function recoverFromBackup(job: BackupJob, request: RestoreRequest): Promise<void> {
  await verifyFreeSpace(job.services, request.inspection.archive.byteCount);
  await replaceStorage(job.services, (storage) => restoreBackup(job, storage, request));
}

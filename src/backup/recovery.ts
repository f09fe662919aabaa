import type { Services } from '../services/services';
import { openDatabase } from '../storage/database';
import { moveStorageToRecovery } from '../storage/recovery';
import { DATABASE_FILE_NAME, openStorage } from '../storage/storage';
import { verifyFreeSpace, type BackupJob } from './backupJob';
import { prepareOutgoingFile } from './cacheFiles';
import { inspectBackup, type Inspection } from './inspectBackup';
import { restoreBackup, type RestoreRequest } from './restoreBackup';

/** The operations of the recovery screen. The app's database must be closed. */

export async function shareDatabaseFile(services: Services): Promise<void> {
  const file = await prepareOutgoingFile(services, DATABASE_FILE_NAME);
  await services.databaseFiles.copyToCache(DATABASE_FILE_NAME, file.cachePath);
  await services.sharing.shareFile(file);
}

/** Compares the backup with an empty database, which is what `recoverFromBackup` restores into. */
export async function inspectForRecovery(job: BackupJob, cachePath: string): Promise<Inspection> {
  const database = await openDatabase(await job.services.sqlite.openMemoryConnection());
  return inspectBackup(job, database, cachePath).finally(() => database.close());
}

export async function recoverFromBackup(job: BackupJob, request: RestoreRequest): Promise<void> {
  await verifyFreeSpace(job.services, request.inspection.archive.byteCount);
  await moveStorageToRecovery(job.services);
  const storage = await openStorage(job.services);
  await restoreBackup(job, storage, request).finally(() => storage.database.close());
}

import { Zip, ZipPassThrough } from 'fflate';

import { createFileName } from '../export/sharedFiles';
import { t } from '../i18n';
import type { AppendBytes, FileStore } from '../services/fileSystem/fileSystem';
import type { Services } from '../services/services';
import { listRecoveryFiles } from '../storage/recovery';
import { DATABASE_FILE_NAME, RECOVERY_DIRECTORY } from '../storage/storage';
import { listChunks } from './archive/archiveFormat';
import { BackupError, trackProgress, verifyFreeSpace } from './backupJob';
import type { AddProgress, BackupJob } from './backupJob';
import { createIncomingPath, prepareOutgoingFile } from './cacheFiles';

/** fflate writes no ZIP64 records, so every offset must stay below 4 GiB. */
const MAX_ZIP_BYTE_COUNT = 4_000_000_000;

interface ZipSource {
  store: FileStore;
  /** Entries are named relative to it. */
  directory: string;
  paths: string[];
}

/** Writes an uncompressed ZIP archive, one chunk at a time. */
async function writeZip(
  { store, directory, paths }: ZipSource,
  append: AppendBytes,
  addProgress: AddProgress,
): Promise<void> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });

  async function flushOutput(): Promise<void> {
    for (const bytes of output.splice(0)) await append(bytes);
  }

  for (const path of paths) {
    const entry = new ZipPassThrough(path.slice(directory.length + 1));
    zip.add(entry);
    for (const chunk of listChunks((await store.getFileByteCount(path)) ?? 0)) {
      entry.push(await store.readRange(path, chunk.offset, chunk.byteCount));
      await flushOutput();
      await addProgress(chunk.byteCount);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  await flushOutput();
}

async function shareZip(job: BackupJob, source: ZipSource): Promise<void> {
  const { services } = job;
  const byteCount = await source.store.getDirectoryByteCount(source.directory);
  if (byteCount > MAX_ZIP_BYTE_COUNT) {
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_ZIP_BYTE_COUNT}`);
  }
  const fileName = createFileName([t('backup.fileName.recovery')], 'zip');
  const file = await prepareOutgoingFile(services, 'recovery', fileName);
  await verifyFreeSpace(services, byteCount);
  const addProgress = trackProgress(job, byteCount);
  await services.fileSystem.cache.writeStream(file.cachePath, (append) =>
    writeZip(source, append, addProgress),
  );
  await services.sharing.shareFile(file);
}

/** Shares the closed database with its journals, since a write-ahead log holds committed rows. */
export async function shareDatabaseFiles(services: Services): Promise<void> {
  const { cache } = services.fileSystem;
  const directory = createIncomingPath(services);
  const job = { services, signal: new AbortController().signal, onProgress: (): void => {} };
  try {
    await services.databaseFiles.copyToCache(DATABASE_FILE_NAME, directory);
    await shareZip(job, { store: cache, directory, paths: await cache.listFiles(directory) });
  } finally {
    await cache.deleteDirectory(directory);
  }
}

/** Shares every database in `RECOVERY_DIRECTORY` with its photos and PDFs. */
export async function shareRecoveryFiles(job: BackupJob): Promise<void> {
  const store = job.services.fileSystem.documents;
  const paths = await listRecoveryFiles(job.services);
  await shareZip(job, { store, directory: RECOVERY_DIRECTORY, paths });
}

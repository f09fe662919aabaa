import { splitByWeight } from '../domain/batches';
import { createTimestamp, getCalendarDate, getClockTime } from '../domain/time';
import { throwIfCancelled } from '../export/exportJob';
import { createFileName } from '../export/sharedFiles';
import { t } from '../i18n';
import type { FileStore } from '../services/fileSystem/fileSystem';
import type { SharedFile } from '../services/sharing/sharing';
import { listSheetIds } from '../storage/sheetListRepository';
import type { Storage } from '../storage/storage';
import { sumByteCounts } from './archive/archiveFormat';
import { writeArchive, type ArchiveWriter } from './archive/archiveWriter';
import { trackProgress, verifyFreeSpace, type BackupJob } from './backupJob';
import { prepareOutgoingFile, type OutgoingKind } from './cacheFiles';
import { buildSegment, copyPacksAndSettings, copyPrivateRows, copySheets } from './segmentWriter';
import type { CopyRecords } from './segmentWriter';

const SHEETS_PER_SEGMENT = 100;

/** The share of the progress bar that the segments take. The files take the rest. */
const SEGMENT_PROGRESS = 0.3;

export interface WrittenBackup {
  file: SharedFile;
  /** Photos and PDFs that were left out because the phone no longer has them. */
  missingFileCount: number;
}

/** Returns the number of `paths` that do not exist. */
async function addFiles(
  job: BackupJob,
  documents: FileStore,
  writer: ArchiveWriter,
  paths: Set<string>,
): Promise<number> {
  const files: { path: string; byteCount: number }[] = [];
  for (const path of paths) {
    const byteCount = await documents.getFileByteCount(path);
    if (byteCount !== null) files.push({ path, byteCount });
  }
  await verifyFreeSpace(job.services, sumByteCounts(files));

  const addProgress = trackProgress(job, sumByteCounts(files), SEGMENT_PROGRESS);
  for (const { path, byteCount } of files) {
    await writer.addFile(path, byteCount, async (chunk) => {
      await addProgress(chunk.byteCount);
      return documents.readRange(path, chunk.offset, chunk.byteCount);
    });
  }
  return paths.size - files.length;
}

async function writeSegments(
  job: BackupJob,
  { database, documents }: Storage,
  kind: OutgoingKind,
  segmentSources: CopyRecords[],
): Promise<WrittenBackup> {
  const { services } = job;
  const now = createTimestamp();
  const title = t(`backup.fileName.${kind}`);
  const fileName = createFileName([title, getCalendarDate(now), getClockTime(now)], 'megohm');
  const file = await prepareOutgoingFile(services, kind, fileName);
  const addProgress = trackProgress(job, segmentSources.length, 0, SEGMENT_PROGRESS);
  let missingFileCount = 0;

  await writeArchive(services, file.cachePath, async (writer) => {
    const paths = new Set<string>();
    for (const copyRecords of segmentSources) {
      const segment = await database.read((orm) => buildSegment(services.sqlite, orm, copyRecords));
      await writer.addSegment(segment.bytes);
      segment.filePaths.forEach((path) => paths.add(path));
      await addProgress(1);
    }
    missingFileCount = await addFiles(job, documents, writer, paths);
    throwIfCancelled(job.signal);
  });
  return { file, missingFileCount };
}

/** Returns the ids for each segment, the least recently changed sheet first. */
async function listSheetBatches(
  { database }: Storage,
  isIncluded: (sheetId: string) => boolean = () => true,
): Promise<string[][]> {
  const allIds = await database.read((orm) => listSheetIds(orm, { search: '', status: 'all' }));
  return splitByWeight(allIds.filter(isIncluded).reverse(), SHEETS_PER_SEGMENT);
}

/** Writes every sheet, pack, file and portable setting to one file in the cache. */
export async function writeFullBackup(job: BackupJob, storage: Storage): Promise<WrittenBackup> {
  const batches = await listSheetBatches(storage);
  const sources = batches.map((sheetIds): CopyRecords => async (source, target) => {
    await copySheets(source, target, sheetIds);
    await copyPrivateRows(source, target, sheetIds);
  });
  return writeSegments(job, storage, 'backup', [...sources, copyPacksAndSettings]);
}

/** Writes the sheets of `selectedIds`, with their photos and revisions, and nothing else. */
export async function writeSheetFile(
  job: BackupJob,
  storage: Storage,
  selectedIds: string[],
): Promise<WrittenBackup> {
  const selection = new Set(selectedIds);
  const batches = await listSheetBatches(storage, (sheetId) => selection.has(sheetId));
  const sources = batches.map(
    (sheetIds): CopyRecords =>
      (source, target) =>
        copySheets(source, target, sheetIds),
  );
  return writeSegments(job, storage, 'selection', sources);
}

import type { Database } from '../storage/database';
import { DIRECTORIES } from '../storage/storage';
import { sumByteCounts } from './archive/archiveFormat';
import { openArchive, type Archive } from './archive/archiveReader';
import { trackProgress, type BackupJob } from './backupJob';
import { loadMergeContext, type MergePlan } from './merge/mergePlan';
import { planSegment } from './merge/planSegment';
import { readSegment } from './segmentReader';

const ZERO_COUNTS = {
  newSheetCount: 0,
  copyCount: 0,
  identicalSheetCount: 0,
  photoCount: 0,
  pdfCount: 0,
  linkCount: 0,
  conflictingRevisionCount: 0,
  missingFileCount: 0,
  /** The size of the added files. */
  byteCount: 0,
};

export type RestoreCounts = typeof ZERO_COUNTS;

/** A valid backup, and what restoring it would add. */
export interface Inspection {
  archive: Archive;
  counts: RestoreCounts;
  hasSettings: boolean;
}

function addPlanCounts(counts: RestoreCounts, plan: MergePlan): void {
  const listPaths = (directory: string): string[] =>
    plan.files.map((file) => file.path).filter((path) => path.startsWith(`${directory}/`));
  const pdfPaths = [
    ...listPaths(DIRECTORIES.handovers),
    ...plan.handovers.map((row) => row.filePath),
  ];
  counts.newSheetCount += plan.sheets.length - plan.copyCount;
  counts.copyCount += plan.copyCount;
  counts.identicalSheetCount += plan.identicalSheetCount;
  counts.photoCount += listPaths(DIRECTORIES.photos).length;
  counts.pdfCount += new Set(pdfPaths).size;
  counts.linkCount += plan.links.length;
  counts.conflictingRevisionCount += plan.conflictingRevisionCount;
  counts.missingFileCount += plan.missingFileCount;
  counts.byteCount += sumByteCounts(plan.files.map((file) => file.entry));
}

/**
 * Verifies every byte and row of the file at `cachePath`, and compares it with `database`. It
 * changes nothing. Throws `BackupError` if the file is invalid.
 */
export async function inspectBackup(
  job: BackupJob,
  database: Database,
  cachePath: string,
): Promise<Inspection> {
  const { services } = job;
  const archive = await openArchive(services, cachePath);
  const addProgress = trackProgress(job, archive.byteCount);
  const inspection = { archive, counts: { ...ZERO_COUNTS }, hasSettings: false };

  await database.read(async (orm) => {
    const context = await loadMergeContext(services, orm, archive);
    for (const entry of archive.segments) {
      const segment = await readSegment(services.sqlite, archive, entry);
      addPlanCounts(inspection.counts, await planSegment(context, segment));
      inspection.hasSettings ||= segment.settings !== null;
      await addProgress(entry.byteCount);
    }
  });
  for (const entry of archive.filesByPath.values()) {
    await archive.streamEntry(entry, (chunk) => addProgress(chunk.length));
  }
  return inspection;
}

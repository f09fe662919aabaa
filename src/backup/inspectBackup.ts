import { summarizeSheet, type SheetSummary } from '../domain/sheetSummary';
import type { Database } from '../storage/database';
import { DIRECTORIES } from '../storage/storage';
import { sumByteCounts } from './archive/archiveFormat';
import { openArchive, type Archive } from './archive/archiveReader';
import { trackProgress, type BackupJob } from './backupJob';
import { loadMergeContext, type MergePlan } from './merge/mergePlan';
import { planSegment } from './merge/planSegment';
import { readSegment, type Segment } from './segmentReader';

const ZERO_COUNTS = {
  newSheetCount: 0,
  copyCount: 0,
  identicalSheetCount: 0,
  photoCount: 0,
  pdfCount: 0,
  linkCount: 0,
  acknowledgementCount: 0,
  missingFileCount: 0,
  /** The size of the added files. */
  byteCount: 0,
};

export type RestoreCounts = typeof ZERO_COUNTS;

/** A valid backup, and what restoring it would add. */
export interface Inspection {
  archive: Archive;
  counts: RestoreCounts;
  /** The file's sheets that are added as copies. */
  differingSheets: SheetSummary[];
  /** The file's sheets that are added without their Accept, Ready status or signatures. */
  withdrawnSheets: SheetSummary[];
  /** The servers of the added links. */
  linkServerUrls: Set<string>;
  hasSettings: boolean;
  hasInvalidSettings: boolean;
}

function addPlanCounts(counts: RestoreCounts, plan: MergePlan): void {
  const listPaths = (directory: string): string[] =>
    plan.files.map((file) => file.path).filter((path) => path.startsWith(`${directory}/`));
  const pdfPaths = [
    ...listPaths(DIRECTORIES.handovers),
    ...plan.handovers.map((row) => row.filePath),
  ];
  counts.newSheetCount += plan.sheets.length - plan.differingSheets.length;
  counts.copyCount += plan.differingSheets.length;
  counts.identicalSheetCount += plan.identicalSheetCount;
  counts.photoCount += listPaths(DIRECTORIES.photos).length;
  counts.pdfCount += new Set(pdfPaths).size;
  counts.linkCount += plan.links.length;
  counts.acknowledgementCount += plan.linkUpdates.length;
  counts.missingFileCount += plan.missingFileCount;
  counts.byteCount += sumByteCounts(plan.files.map((file) => file.entry));
}

function addSegment(inspection: Inspection, segment: Segment, plan: MergePlan): void {
  addPlanCounts(inspection.counts, plan);
  inspection.differingSheets.push(...plan.differingSheets.map(summarizeSheet));
  inspection.withdrawnSheets.push(...plan.withdrawnSheets.map(summarizeSheet));
  for (const link of plan.links) inspection.linkServerUrls.add(link.serverUrl);
  inspection.hasSettings ||= segment.settings !== null;
  inspection.hasInvalidSettings ||= segment.hasInvalidSettings;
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
  const inspection: Inspection = {
    archive,
    counts: { ...ZERO_COUNTS },
    differingSheets: [],
    withdrawnSheets: [],
    linkServerUrls: new Set(),
    hasSettings: false,
    hasInvalidSettings: false,
  };

  await database.read(async (orm) => {
    const context = await loadMergeContext(services, orm, archive);
    for (const entry of archive.segments) {
      const segment = await readSegment(services.sqlite, archive, entry);
      addSegment(inspection, segment, await planSegment(context, segment));
      await addProgress(entry.byteCount);
    }
  });
  for (const entry of archive.filesByPath.values()) {
    await archive.streamEntry(entry, (chunk) => addProgress(chunk.length));
  }
  return inspection;
}

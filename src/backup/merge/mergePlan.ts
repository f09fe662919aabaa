import type { Link } from '../../domain/link';
import type { Sheet } from '../../domain/sheet';
import type { Services } from '../../services/services';
import type { Orm } from '../../storage/database';
import { listReferencedPaths } from '../../storage/deletion';
import { handovers } from '../../storage/schema/handovers';
import { restoredCopies } from '../../storage/schema/restoredCopies';
import { listDocumentFiles } from '../../storage/storage';
import type { Archive, ArchiveEntry } from '../archive/archiveReader';
import type { CopyOrigin } from '../segmentReader';
import type { HandoverRow } from '../validation/handoverSchema';

/** What the phone holds before the restore. */
export interface MergeContext {
  services: Services;
  orm: Orm;
  archive: Archive;
  handoverIds: Set<string>;
  /** The copies that earlier restores made. The hash covers the id of the source. */
  copyIdsByContentHash: Map<string, string>;
  existingPaths: Set<string>;
  /** Paths that exist, that a row refers to, or that this restore has allocated. */
  reservedPaths: Set<string>;
}

export interface PlannedFile {
  entry: ArchiveEntry;
  /** Where the phone will store it. */
  path: string;
}

/** What one segment adds to the phone. */
export interface MergePlan {
  sheets: Sheet[];
  copyOrigins: CopyOrigin[];
  handovers: HandoverRow[];
  /** The id on the phone of each handover that is added or already there. */
  handoverIdsBySourceId: Map<string, string>;
  links: Link[];
  files: PlannedFile[];
  /** Of `sheets`, those that are copies. */
  copyCount: number;
  identicalSheetCount: number;
  /** Revisions that are left out because the phone has another PDF under their number. */
  conflictingRevisionCount: number;
  /** Files of added rows that the backup does not hold. */
  missingFileCount: number;
}

export async function loadMergeContext(
  services: Services,
  orm: Orm,
  archive: Archive,
): Promise<MergeContext> {
  const paths = await listDocumentFiles(services.fileSystem.documents);
  const origins = await orm.select().from(restoredCopies);
  const handoverRows = await orm.select({ id: handovers.id }).from(handovers);
  return {
    services,
    orm,
    archive,
    handoverIds: new Set(handoverRows.map((row) => row.id)),
    copyIdsByContentHash: new Map(origins.map((row) => [row.sourceContentHash, row.sheetId])),
    existingPaths: new Set(paths),
    reservedPaths: new Set([...paths, ...(await listReferencedPaths(orm))]),
  };
}

export function createEmptyPlan(): MergePlan {
  return {
    sheets: [],
    copyOrigins: [],
    handovers: [],
    handoverIdsBySourceId: new Map(),
    links: [],
    files: [],
    copyCount: 0,
    identicalSheetCount: 0,
    conflictingRevisionCount: 0,
    missingFileCount: 0,
  };
}

/**
 * Plans the file of an added row and returns its path on the phone. A path that is taken gets a new
 * name, so that no file is overwritten and deleting one row never deletes another row's file.
 */
export function planNewFile(context: MergeContext, plan: MergePlan, sourcePath: string): string {
  const { archive, reservedPaths, services } = context;
  const path = reservedPaths.has(sourcePath)
    ? sourcePath.replace(/[^/]+(?=\.)/, services.cryptography.createId())
    : sourcePath;
  reservedPaths.add(path);

  const entry = archive.filesByPath.get(sourcePath);
  if (entry) plan.files.push({ entry, path });
  else plan.missingFileCount += 1;
  return path;
}

/** Plans the file at `path` if the phone lacks it and the backup holds it at `sourcePath`. */
export function planMissingFile(
  { archive, existingPaths }: MergeContext,
  plan: MergePlan,
  sourcePath: string,
  path: string,
): void {
  const entry = archive.filesByPath.get(sourcePath);
  if (!entry || existingPaths.has(path)) return;
  existingPaths.add(path);
  plan.files.push({ entry, path });
}

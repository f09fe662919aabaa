import type { Handover } from '../../domain/handover';
import type { Link } from '../../domain/link';
import type { Sheet } from '../../domain/sheet';
import type { Timestamp } from '../../domain/time';
import type { Services } from '../../services/services';
import type { Orm } from '../../storage/database';
import { listReferencedPaths } from '../../storage/deletion';
import { handovers } from '../../storage/schema/handovers';
import { restoredCopies } from '../../storage/schema/restoredCopies';
import { sheets } from '../../storage/schema/sheets';
import { listDocumentFiles } from '../../storage/storage';
import type { Archive, ArchiveEntry } from '../archive/archiveReader';
import type { CopyOrigin } from '../segmentReader';
import type { HandoverRow } from '../validation/handoverSchema';

/** What the phone holds before the restore, and what earlier segments have planned. */
export interface MergeContext {
  services: Services;
  orm: Orm;
  archive: Archive;
  handoverIds: Set<string>;
  /** Of the copies that earlier restores made. */
  copyOrigins: CopyOrigin[];
  sheetIdsByCreatedAt: Map<Timestamp, string[]>;
  plannedRevisionsBySheetId: Map<string, Handover[]>;
  existingPaths: Set<string>;
  plannedPaths: Set<string>;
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
  /** The phone's sheets that move to the top of Records, to stay above their older copies. */
  promotedSheetIds: string[];
  handovers: HandoverRow[];
  /** The id on the phone of each handover that is added or already there. */
  handoverIdsBySourceId: Map<string, string>;
  links: Link[];
  /** Stored links that gain the backup's acknowledgement. */
  linkUpdates: Pick<Link, 'id' | 'status' | 'acknowledgement'>[];
  files: PlannedFile[];
  /** The segment's sheets that are added as copies. */
  differingSheets: Sheet[];
  /** The segment's sheets that are added without their Accept, Ready status or signatures. */
  withdrawnSheets: Sheet[];
  identicalSheetCount: number;
  /** Files of added rows that the backup does not hold. */
  missingFileCount: number;
}

async function groupSheetIdsByCreatedAt(orm: Orm): Promise<Map<Timestamp, string[]>> {
  const rows = await orm.select({ id: sheets.id, createdAt: sheets.createdAt }).from(sheets);
  const groups = new Map<Timestamp, string[]>(rows.map((row) => [row.createdAt, []]));
  for (const row of rows) groups.get(row.createdAt)?.push(row.id);
  return groups;
}

export async function loadMergeContext(
  services: Services,
  orm: Orm,
  archive: Archive,
): Promise<MergeContext> {
  const paths = await listDocumentFiles(services.fileSystem.documents);
  const handoverRows = await orm.select({ id: handovers.id }).from(handovers);
  return {
    services,
    orm,
    archive,
    handoverIds: new Set(handoverRows.map((row) => row.id)),
    copyOrigins: await orm.select().from(restoredCopies),
    sheetIdsByCreatedAt: await groupSheetIdsByCreatedAt(orm),
    plannedRevisionsBySheetId: new Map(),
    existingPaths: new Set(paths),
    plannedPaths: new Set(),
    reservedPaths: new Set([...paths, ...(await listReferencedPaths(orm))]),
  };
}

export function createEmptyPlan(): MergePlan {
  return {
    sheets: [],
    copyOrigins: [],
    promotedSheetIds: [],
    handovers: [],
    handoverIdsBySourceId: new Map(),
    links: [],
    linkUpdates: [],
    files: [],
    differingSheets: [],
    withdrawnSheets: [],
    identicalSheetCount: 0,
    missingFileCount: 0,
  };
}

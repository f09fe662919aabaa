import dayjs from 'dayjs';
import { and, desc, eq, getTableColumns, inArray, isNull, max, sql, type SQL } from 'drizzle-orm';

import { sortForPack, type Handover, type LogEntry, type PackSheet } from '../domain/handover';
import type { Sheet } from '../domain/sheet';
import { serializeSheetContent } from '../domain/sheetContent';
import type { Timestamp } from '../domain/time';
import type { Orm } from './database';
import { deleteFiles } from './deletion';
import { handovers } from './schema/handovers';
import { sheets } from './schema/sheets';
import { loadSheet } from './sheetRepository';
import type { Storage } from './storage';

const PAGE_SIZE = 20;

const { sequence, sortTime, ...HANDOVER_COLUMNS } = getTableColumns(handovers);

export interface LogCursor {
  sortTime: number;
  sequence: number;
}

export interface HandoverPage {
  handovers: LogEntry[];
  /** Null on the last page. */
  nextCursor: LogCursor | null;
}

/** One JSON parameter holds any number of `ids`. */
function selectIds(ids: string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(ids)}))`;
}

async function addSupersededSheets(orm: Orm, entries: Handover[]): Promise<LogEntry[]> {
  const sheetIds = entries.flatMap((entry) => entry.sheets.map((sheet) => sheet.id));
  const rows = await orm
    .select({ sheetId: handovers.sheetId, revision: max(handovers.revision) })
    .from(handovers)
    .where(inArray(handovers.sheetId, selectIds(sheetIds)))
    .groupBy(handovers.sheetId);
  const latestRevisions = new Map(rows.map((row) => [row.sheetId, row.revision]));
  return entries.map((entry) => ({
    ...entry,
    supersededSheets: entry.sheets
      .map((sheet) => ({ ...sheet, latestRevision: latestRevisions.get(sheet.id) ?? 0 }))
      .filter((sheet) => sheet.latestRevision > sheet.revision),
  }));
}

/** Returns one page of the log, the latest entry first. */
export async function listHandovers(orm: Orm, cursor: LogCursor | null): Promise<HandoverPage> {
  const isAfterCursor =
    cursor && sql`(${sortTime}, ${sequence}) < (${cursor.sortTime}, ${cursor.sequence})`;
  const rows = await orm
    .select({ handover: HANDOVER_COLUMNS, cursor: { sortTime, sequence } })
    .from(handovers)
    .where(isAfterCursor ?? undefined)
    .orderBy(desc(sortTime), desc(sequence))
    .limit(PAGE_SIZE);
  const entries = rows.map((row) => row.handover);
  return {
    handovers: await addSupersededSheets(orm, entries),
    nextCursor: rows[PAGE_SIZE - 1]?.cursor ?? null,
  };
}

/** Returns the revisions of a sheet, the latest first. */
export function listRevisions(orm: Orm, sheetId: string): Promise<Handover[]> {
  return orm
    .select(HANDOVER_COLUMNS)
    .from(handovers)
    .where(eq(handovers.sheetId, sheetId))
    .orderBy(desc(handovers.revision));
}

export async function listRevisionEntries(orm: Orm, sheetId: string): Promise<LogEntry[]> {
  return addSupersededSheets(orm, await listRevisions(orm, sheetId));
}

export async function findPack(orm: Orm, contentHash: string): Promise<Handover | undefined> {
  const [pack] = await orm
    .select(HANDOVER_COLUMNS)
    .from(handovers)
    .where(and(isNull(handovers.sheetId), eq(handovers.contentHash, contentHash)))
    .orderBy(desc(sequence))
    .limit(1);
  return pack;
}

/** Returns those of `sheetIds` that exist, in page order. */
export async function listPackSheets(orm: Orm, sheetIds: string[]): Promise<PackSheet[]> {
  const isSelected = inArray(sheets.id, selectIds(sheetIds));
  return sortForPack(await orm.select().from(sheets).where(isSelected));
}

/**
 * Adds `entries` to the log and marks `printedSheets` Exported. Throws if a stored sheet no longer
 * has the content that was printed. Call it in a transaction.
 */
export async function recordExport(
  orm: Orm,
  printedSheets: Sheet[],
  entries: Handover[],
  lastExportedAt: Timestamp,
): Promise<void> {
  for (const printed of printedSheets) {
    const stored = await loadSheet(orm, printed.id);
    if (serializeSheetContent(stored) !== serializeSheetContent(printed)) {
      throw new Error(`Sheet ${printed.id} changed during the export`);
    }
    await orm
      .update(sheets)
      .set({ status: 'exported', lastExportedAt })
      .where(eq(sheets.id, printed.id));
  }
  const previousSortTime = sql`(select coalesce(max(${sortTime}), 0) from ${handovers})`;
  for (const entry of entries) {
    const entrySortTime = sql`max(${dayjs(entry.issuedAt).unix()}, ${previousSortTime})`;
    await orm.insert(handovers).values({ ...entry, sortTime: entrySortTime });
  }
}

/** Deletes a pack's row and then its file. A revision is deleted only with its sheet. */
export async function deletePack({ database, documents }: Storage, packId: string): Promise<void> {
  const rows = await database.write((orm) =>
    orm
      .delete(handovers)
      .where(and(eq(handovers.id, packId), isNull(handovers.sheetId)))
      .returning({ filePath: handovers.filePath }),
  );
  const filePaths = rows.map((row) => row.filePath);
  await deleteFiles(documents, filePaths);
}

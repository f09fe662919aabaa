import { and, desc, eq, getTableColumns, inArray, isNull, lt, sql } from 'drizzle-orm';

import { sortForPack, type Handover } from '../domain/handover';
import type { Sheet } from '../domain/sheet';
import { serializeSheetContent } from '../domain/sheetContent';
import type { SheetSummary } from '../domain/sheetSummary';
import type { Timestamp } from '../domain/time';
import type { Orm } from './database';
import { deleteFiles } from './deletion';
import { handovers } from './schema/handovers';
import { sheets } from './schema/sheets';
import { loadSheet } from './sheetRepository';
import type { Storage } from './storage';

const PAGE_SIZE = 20;

const { sequence, ...HANDOVER_COLUMNS } = getTableColumns(handovers);

export interface HandoverPage {
  handovers: Handover[];
  /** Null on the last page. */
  nextCursor: number | null;
}

/** Returns one page of the log, the latest entry first. */
export async function listHandovers(orm: Orm, cursor: number | null): Promise<HandoverPage> {
  const rows = await orm
    .select({ handover: HANDOVER_COLUMNS, sequence })
    .from(handovers)
    .where(cursor === null ? undefined : lt(sequence, cursor))
    .orderBy(desc(sequence))
    .limit(PAGE_SIZE);
  return {
    handovers: rows.map((row) => row.handover),
    nextCursor: rows[PAGE_SIZE - 1]?.sequence ?? null,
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

export async function findPack(orm: Orm, contentHash: string): Promise<Handover | undefined> {
  const [pack] = await orm
    .select(HANDOVER_COLUMNS)
    .from(handovers)
    .where(and(isNull(handovers.sheetId), eq(handovers.contentHash, contentHash)))
    .orderBy(desc(sequence))
    .limit(1);
  return pack;
}

/** Returns those of `sheetIds` that exist, in page order. One JSON parameter holds any number. */
export async function listPackSheets(orm: Orm, sheetIds: string[]): Promise<SheetSummary[]> {
  const selectedIds = sql`(select value from json_each(${JSON.stringify(sheetIds)}))`;
  return sortForPack(await orm.select().from(sheets).where(inArray(sheets.id, selectedIds)));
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
  for (const entry of entries) await orm.insert(handovers).values(entry);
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

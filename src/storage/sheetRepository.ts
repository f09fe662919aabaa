import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { Sheet } from '../domain/sheet';
import { buildSearchText, summarizeSheet } from '../domain/sheetSummary';
import { loadCollections, saveCollections } from './collectionRepository';
import type { Orm } from './database';
import { sheets } from './schema/sheets';

const { circuitCount, resultCounts, isIncomplete, searchText, changeSequence, ...FIELD_COLUMNS } =
  getTableColumns(sheets);

const NEXT_CHANGE_SEQUENCE = sql`(select coalesce(max(change_sequence), 0) + 1 from ${sheets})`;

/** Returns those of `sheetIds` that exist, or every sheet, the least recently changed first. */
export async function loadSheets(orm: Orm, sheetIds?: string[]): Promise<Sheet[]> {
  const rows = await orm
    .select(FIELD_COLUMNS)
    .from(sheets)
    .where(sheetIds && inArray(sheets.id, sheetIds))
    .orderBy(changeSequence);
  return loadCollections(orm, rows);
}

export async function findSheet(orm: Orm, sheetId: string): Promise<Sheet | null> {
  const [sheet] = await loadSheets(orm, [sheetId]);
  return sheet ?? null;
}

export async function loadSheet(orm: Orm, sheetId: string): Promise<Sheet> {
  const sheet = await findSheet(orm, sheetId);
  if (!sheet) throw new Error(`No sheet has sheetId ${sheetId}`);
  return sheet;
}

/**
 * Writes the sheet's own row and the rows that differ from `saved`, which is the sheet as it is
 * stored, or null for a new one. Call it in a transaction.
 */
export async function saveSheet(orm: Orm, saved: Sheet | null, sheet: Sheet): Promise<void> {
  const {
    circuits,
    readings,
    defects,
    photos,
    parts,
    qaItems,
    instruments,
    signatures,
    ...fields
  } = sheet;
  const { id, ...values } = {
    ...fields,
    ...summarizeSheet(sheet),
    searchText: buildSearchText(sheet),
    changeSequence: NEXT_CHANGE_SEQUENCE,
  };
  await orm
    .insert(sheets)
    .values({ id, ...values })
    .onConflictDoUpdate({ target: sheets.id, set: values });
  await saveCollections(orm, saved, sheet);
}

/** Moves a sheet to the top of the list without changing it. */
export async function promoteSheet(orm: Orm, sheetId: string): Promise<void> {
  await orm
    .update(sheets)
    .set({ changeSequence: NEXT_CHANGE_SEQUENCE })
    .where(eq(sheets.id, sheetId));
}

import { getTableColumns, inArray } from 'drizzle-orm';

import type { Sheet } from '../domain/sheet';
import type { Orm } from '../storage/database';
import * as collectionTables from '../storage/schema/sheetCollections';
import { sheets } from '../storage/schema/sheets';

const { circuitCount, resultCounts, isIncomplete, searchText, changeSequence, ...FIELD_COLUMNS } =
  getTableColumns(sheets);

/**
 * Returns those of `sheetIds` that exist, or every sheet, the least recently changed first. It
 * reads each table once, whatever the number of sheets.
 */
export async function loadSheets(orm: Orm, sheetIds?: string[]): Promise<Sheet[]> {
  const loaded = await orm
    .select(FIELD_COLUMNS)
    .from(sheets)
    .where(sheetIds && inArray(sheets.id, sheetIds))
    .orderBy(sheets.changeSequence);

  for (const [name, table] of Object.entries(collectionTables)) {
    const { sheetId, position, ...columns } = getTableColumns(table);
    const results = await orm
      .select({ sheetId, row: columns })
      .from(table)
      .where(sheetIds && inArray(sheetId, sheetIds))
      .orderBy(position);
    const rowsBySheetId = new Map<string, unknown[]>(loaded.map(({ id }) => [id, []]));
    for (const result of results) rowsBySheetId.get(result.sheetId)?.push(result.row);
    for (const sheet of loaded) Object.assign(sheet, { [name]: rowsBySheetId.get(sheet.id) });
  }
  return loaded as Sheet[];
}

import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { splitByWeight } from '../domain/batches';
import type { Row } from '../domain/rows';
import type { Sheet, SheetCollections, SheetFields } from '../domain/sheet';
import type { Orm } from './database';
import * as tables from './schema/sheetCollections';

type CollectionName = keyof SheetCollections;
type CollectionTable = (typeof tables)[CollectionName];

/** The annotation makes tsc check that each table has the columns of its domain type. */
const TABLES: {
  [Name in CollectionName]: CollectionTable & { $inferSelect: SheetCollections[Name][number] };
} = tables;
const COLLECTION_NAMES = Object.keys(TABLES) as CollectionName[];

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

/** Returns each of `sheets` with its collections. It reads each table once for all of them. */
export async function loadCollections(orm: Orm, sheets: SheetFields[]): Promise<Sheet[]> {
  const sheetIds = sheets.map((sheet) => sheet.id);
  let loaded = sheets;
  for (const name of COLLECTION_NAMES) {
    const table: CollectionTable = TABLES[name];
    const { sheetId, position, ...columns } = getTableColumns(table);
    const results = await orm
      .select({ sheetId, row: columns })
      .from(table)
      .where(inArray(sheetId, sheetIds))
      .orderBy(position);
    const rowsBySheetId = new Map<string, Row[]>(sheetIds.map((id) => [id, []]));
    for (const result of results) rowsBySheetId.get(result.sheetId)?.push(result.row);
    loaded = loaded.map((sheet) => ({ ...sheet, [name]: rowsBySheetId.get(sheet.id) }));
  }
  return loaded as Sheet[];
}

/** Returns the SET clause of an upsert that overwrites every column outside the primary key. */
function buildOverwrite(table: CollectionTable): Record<string, SQL> {
  const { sheetId, id, ...columns } = getTableColumns(table);
  return Object.fromEntries(
    Object.keys(columns).map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
}

/**
 * Writes the rows that are not the same object at the same index in `saved` and `sheet`, and
 * deletes those that are gone. An edit of one row takes one statement.
 */
export async function saveCollections(
  orm: Orm,
  saved: SheetCollections | null,
  sheet: SheetCollections & Row,
): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    const table: CollectionTable = TABLES[name];
    const savedRows: Row[] = saved?.[name] ?? [];
    const rows: Row[] = sheet[name];
    if (rows === savedRows) continue;

    const currentIds = new Set(rows.map((row) => row.id));
    const removedIds = savedRows.map((row) => row.id).filter((id) => !currentIds.has(id));
    for (const ids of splitByWeight(removedIds, ROWS_PER_STATEMENT)) {
      await orm.delete(table).where(and(eq(table.sheetId, sheet.id), inArray(table.id, ids)));
    }

    const changedRows = rows.flatMap((row, position) =>
      row === savedRows[position] ? [] : [{ ...row, sheetId: sheet.id, position }],
    );
    for (const batch of splitByWeight(changedRows, ROWS_PER_STATEMENT)) {
      await orm
        .insert(table)
        .values(batch as CollectionTable['$inferInsert'][])
        .onConflictDoUpdate({ target: [table.sheetId, table.id], set: buildOverwrite(table) });
    }
  }
}

import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Row } from '../domain/rows';
import type { SheetCollections } from '../domain/sheet';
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

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

async function loadCollection<Name extends CollectionName>(
  orm: Orm,
  name: Name,
  id: string,
): Promise<SheetCollections[Name]> {
  const table: CollectionTable = TABLES[name];
  const { sheetId, position, ...columns } = getTableColumns(table);
  const rows: Row[] = await orm
    .select(columns)
    .from(table)
    .where(eq(sheetId, id))
    .orderBy(position);
  return rows as SheetCollections[Name];
}

export async function loadCollections(orm: Orm, sheetId: string): Promise<SheetCollections> {
  return {
    circuits: await loadCollection(orm, 'circuits', sheetId),
    readings: await loadCollection(orm, 'readings', sheetId),
    defects: await loadCollection(orm, 'defects', sheetId),
    photos: await loadCollection(orm, 'photos', sheetId),
    parts: await loadCollection(orm, 'parts', sheetId),
    qaItems: await loadCollection(orm, 'qaItems', sheetId),
    instruments: await loadCollection(orm, 'instruments', sheetId),
    signatures: await loadCollection(orm, 'signatures', sheetId),
  };
}

/**
 * Replaces the rows that are not the same object at the same index in `saved` and `sheet`. No
 * foreign key refers to these rows, so deleting one cascades to nothing.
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

    const staleIds = savedRows.filter((row, index) => row !== rows[index]).map((row) => row.id);
    for (const ids of splitIntoBatches(staleIds)) {
      await orm.delete(table).where(and(eq(table.sheetId, sheet.id), inArray(table.id, ids)));
    }

    const changedRows = rows.flatMap((row, position) =>
      row === savedRows[position] ? [] : [{ ...row, sheetId: sheet.id, position }],
    );
    for (const batch of splitIntoBatches(changedRows)) {
      await orm.insert(table).values(batch as CollectionTable['$inferInsert'][]);
    }
  }
}

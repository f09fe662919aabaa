import { getTableColumns, inArray, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitByWeight } from '../domain/batches';
import type { Sqlite } from '../services/sqlite/sqlite';
import { openDatabase, type Orm } from '../storage/database';
import { listReferencedPaths } from '../storage/deletion';
import { handovers } from '../storage/schema/handovers';
import { links } from '../storage/schema/links';
import { restoredCopies } from '../storage/schema/restoredCopies';
import { settings } from '../storage/schema/settings';
import * as collectionTables from '../storage/schema/sheetCollections';
import { sheets } from '../storage/schema/sheets';
import { loadSettings } from '../storage/settingsRepository';
import { portableSettingsSchema } from './validation/settingsSchema';

/** Well below SQLite's limit of 32,766. */
const PARAMETERS_PER_STATEMENT = 4000;

export type CopyRecords = (source: Orm, target: Orm) => Promise<void>;

interface BuiltSegment {
  bytes: Uint8Array;
  /** The files that the segment's rows refer to. */
  filePaths: Set<string>;
}

async function copyRows(
  source: Orm,
  target: Orm,
  table: SQLiteTable,
  condition: SQL,
): Promise<void> {
  const rows = await source.select().from(table).where(condition);
  const columnCount = Object.keys(getTableColumns(table)).length;
  const batchSize = Math.floor(PARAMETERS_PER_STATEMENT / columnCount);
  for (const batch of splitByWeight(rows, batchSize)) await target.insert(table).values(batch);
}

/** Copies sheets with their revisions, and nothing that refers to another sheet. */
export async function copySheets(source: Orm, target: Orm, sheetIds: string[]): Promise<void> {
  await copyRows(source, target, sheets, inArray(sheets.id, sheetIds));
  for (const table of [...Object.values(collectionTables), handovers]) {
    await copyRows(source, target, table, inArray(table.sheetId, sheetIds));
  }
}

function copyLinks(source: Orm, target: Orm, handoverCondition: SQL): Promise<void> {
  const handoverIds = source.select({ id: handovers.id }).from(handovers).where(handoverCondition);
  return copyRows(source, target, links, inArray(links.handoverId, handoverIds));
}

/** Copies the rows of sheets that only a full backup may hold. */
export async function copyPrivateRows(source: Orm, target: Orm, sheetIds: string[]): Promise<void> {
  await copyRows(source, target, restoredCopies, inArray(restoredCopies.sheetId, sheetIds));
  await copyLinks(source, target, inArray(handovers.sheetId, sheetIds));
}

export async function copyPacksAndSettings(source: Orm, target: Orm): Promise<void> {
  await copyRows(source, target, handovers, isNull(handovers.sheetId));
  await copyLinks(source, target, isNull(handovers.sheetId));
  const current = await loadSettings(source);
  const keys = portableSettingsSchema.keyof().options;
  await target
    .insert(settings)
    .values(keys.map((key) => ({ key, value: JSON.stringify(current[key]) })));
}

/**
 * Builds a segment: a database file with the app's schema. It starts empty, so its bytes hold
 * only what `copyRecords` inserts.
 */
export async function buildSegment(
  sqlite: Sqlite,
  source: Orm,
  copyRecords: CopyRecords,
): Promise<BuiltSegment> {
  const connection = await sqlite.openMemoryConnection();
  const database = await openDatabase(connection);
  try {
    await database.write((target) => copyRecords(source, target));
    const filePaths = await database.read(listReferencedPaths);
    return { bytes: await connection.serializeDatabase(), filePaths };
  } finally {
    await database.close();
  }
}

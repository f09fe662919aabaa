import { z } from 'zod';

import type { Link } from '../domain/link';
import type { Sheet } from '../domain/sheet';
import type { SqlConnection, Sqlite } from '../services/sqlite/sqlite';
import { createOrm, type Orm } from '../storage/database';
import { migrateDatabase, NewerDatabaseError } from '../storage/migrate';
import { handovers } from '../storage/schema/handovers';
import { links } from '../storage/schema/links';
import { restoredCopies } from '../storage/schema/restoredCopies';
import { settings } from '../storage/schema/settings';
import { loadSettings } from '../storage/settingsRepository';
import { loadSheets } from '../storage/sheetRepository';
import { readEntry, type Archive, type ArchiveEntry } from './archive/archiveReader';
import { BackupError } from './backupJob';
import { handoverRowSchema, type HandoverRow } from './validation/handoverSchema';
import { linkSchema } from './validation/linkSchema';
import { portableSettingsSchema, type PortableSettings } from './validation/settingsSchema';
import { parseSheet } from './validation/sheetSchema';
import { timestampSchema } from './validation/valueSchemas';

export type CopyOrigin = typeof restoredCopies.$inferSelect;

const copyOriginSchema = z.object({
  sheetId: z.string(),
  sourceSheetId: z.string(),
  sourceContentHash: z.string(),
  sourceNumber: z.string(),
  sourceUpdatedAt: timestampSchema,
});

/** The validated records of one segment. */
export interface Segment {
  /** The least recently changed first. */
  sheets: Sheet[];
  copyOrigins: CopyOrigin[];
  handovers: HandoverRow[];
  links: Link[];
  /** Null if the segment has none, or invalid ones. */
  settings: PortableSettings | null;
  hasInvalidSettings: boolean;
}

/** Returns null for invalid settings, which must not prevent the restore of the sheets. */
async function parseSettings(orm: Orm): Promise<PortableSettings | null> {
  try {
    return portableSettingsSchema.parse(await loadSettings(orm));
  } catch {
    return null;
  }
}

async function readRecords(connection: SqlConnection): Promise<Segment> {
  // The app's schema has neither, and either would run SQL that the file's author wrote.
  const [executable] = await connection.executeQuery(
    "select type from sqlite_master where type not in ('table', 'index')",
    [],
  );
  if (executable) throw new Error(`The schema has a ${String(executable[0])}`);
  await migrateDatabase(connection);

  const orm = createOrm(connection);
  const hasSettings = (await orm.$count(settings)) > 0;
  const parsedSettings = hasSettings ? await parseSettings(orm) : null;
  return {
    sheets: (await loadSheets(orm)).map(parseSheet),
    copyOrigins: z.array(copyOriginSchema).parse(await orm.select().from(restoredCopies)),
    handovers: z.array(handoverRowSchema).parse(await orm.select().from(handovers)),
    links: z.array(linkSchema).parse(await orm.select().from(links)),
    settings: parsedSettings,
    hasInvalidSettings: hasSettings && parsedSettings === null,
  };
}

/** Migrates a segment in memory and validates its rows. Throws `BackupError` if it is invalid. */
export async function readSegment(
  sqlite: Sqlite,
  archive: Archive,
  entry: ArchiveEntry,
): Promise<Segment> {
  const connection = await sqlite.openMemoryConnection(await readEntry(archive, entry));
  try {
    return await readRecords(connection);
  } catch (error) {
    const reason = error instanceof NewerDatabaseError ? 'newer' : 'corrupt';
    throw new BackupError(reason, `Invalid segment at offset ${entry.offset}: ${String(error)}`);
  } finally {
    await connection.close();
  }
}

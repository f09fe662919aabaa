import { eq, sql, type SQL } from 'drizzle-orm';

import type { CopySource } from '../domain/sheetSummary';
import type { Orm } from './database';
import { restoredCopies } from './schema/restoredCopies';
import { sheets } from './schema/sheets';

export const COPY_SOURCE_COLUMNS = {
  number: restoredCopies.sourceNumber,
  updatedAt: restoredCopies.sourceUpdatedAt,
};

/** Returns null unless the sheet with `sheetId` is a restored copy. */
export async function findCopySource(orm: Orm, sheetId: string): Promise<CopySource | null> {
  const [source] = await orm
    .select(COPY_SOURCE_COLUMNS)
    .from(restoredCopies)
    .where(eq(restoredCopies.sheetId, sheetId));
  return source ?? null;
}

/** Matches the copies whose source number contains `word`, by rowid, which every index holds. */
export function buildSourceNumberCondition(word: string): SQL {
  return sql`${sheets}.rowid in (
    select (select rowid from ${sheets} where id = sheet_id) from ${restoredCopies}
    where instr(lower(source_number), ${word}) > 0
  )`;
}

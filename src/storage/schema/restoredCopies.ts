import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sheets } from './sheets';

/** The origin of each sheet that a restore added as a copy, so that no later restore repeats it. */
export const restoredCopies = sqliteTable(
  'restored_copies',
  {
    sheetId: text()
      .primaryKey()
      .references(() => sheets.id, { onDelete: 'cascade' }),
    sourceSheetId: text().notNull(),
    sourceContentHash: text().notNull(),
  },
  (table) => [index('restored_copies_source').on(table.sourceSheetId)],
);

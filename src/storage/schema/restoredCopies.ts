import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sheets } from './sheets';

/** The origin of each sheet that a restore added as a copy, to mark it and to recognise it later. */
export const restoredCopies = sqliteTable(
  'restored_copies',
  {
    sheetId: text()
      .primaryKey()
      .references(() => sheets.id, { onDelete: 'cascade' }),
    sourceSheetId: text().notNull(),
    sourceContentHash: text().notNull(),
    /** Empty if the source was deleted before the schema had this column. */
    sourceNumber: text().notNull().default(''),
    /** The last edit of the version that was restored. */
    sourceUpdatedAt: text().notNull().default(''),
  },
  (table) => [index('restored_copies_source').on(table.sourceSheetId)],
);

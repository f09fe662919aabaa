import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { IssuedSheet } from '../../domain/handover';
import { sheets } from './sheets';

export const handovers = sqliteTable(
  'handovers',
  {
    /** Orders the log, because the clock can be set back. */
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    sheetId: text().references(() => sheets.id, { onDelete: 'cascade' }),
    revision: integer(),
    title: text().notNull(),
    site: text().notNull(),
    issuedAt: text().notNull(),
    sheets: text({ mode: 'json' }).$type<IssuedSheet[]>().notNull(),
    contentHash: text().notNull(),
    filePath: text().notNull(),
    sha256: text().notNull(),
    byteCount: integer().notNull(),
    pageCount: integer().notNull(),
  },
  (table) => [uniqueIndex('handovers_revision').on(table.sheetId, table.revision)],
);

import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { IssuedSheet } from '../../domain/handover';
import { sheets } from './sheets';

export const handovers = sqliteTable(
  'handovers',
  {
    /** Rises with every entry that this phone issues or restores. */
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
    includesPrices: integer({ mode: 'boolean' }),
    /**
     * Orders the log, before `sequence`. It is `issuedAt` in Unix seconds, raised to that of the
     * previous entry if the clock was set back. A restored entry keeps its value.
     */
    sortTime: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('handovers_revision').on(table.sheetId, table.revision),
    index('handovers_order').on(table.sortTime),
  ],
);

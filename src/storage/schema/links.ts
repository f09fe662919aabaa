import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Acknowledgement, LinkStatus } from '../../domain/link';
import { handovers } from './handovers';

export const links = sqliteTable(
  'links',
  {
    id: text().primaryKey(),
    handoverId: text()
      .notNull()
      .references(() => handovers.id, { onDelete: 'cascade' }),
    serverUrl: text().notNull(),
    url: text().notNull(),
    managementToken: text().notNull(),
    status: text().$type<LinkStatus>().notNull(),
    acknowledgement: text({ mode: 'json' }).$type<Acknowledgement>(),
    createdAt: text().notNull(),
    expiresAt: text().notNull(),
    revokedAt: text(),
    checkedAt: text().notNull(),
  },
  (table) => [index('links_handover').on(table.handoverId)],
);

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each setting that the user has changed. `value` is JSON. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});

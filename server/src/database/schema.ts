import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Acknowledgement, Sheet } from '../domain/handover.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const handovers = pgTable(
  'handovers',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    linkTokenHash: text('link_token_hash').notNull().unique(),
    managementTokenHash: text('management_token_hash').notNull(),
    title: text('title').notNull(),
    site: text('site').notNull(),
    sheets: jsonb('sheets').$type<Sheet[]>().notNull(),
    sha256: text('sha256').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    uploadId: uuid('upload_id'),
    acknowledgement: jsonb('acknowledgement').$type<Acknowledgement>(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    revokedAt: timestamp('revoked_at', { withTimezone: true }),
  },
  (table) => [
    index('handovers_incomplete_upload_index')
      .on(table.createdAt)
      .where(sql`${table.uploadId} is null`),
  ],
);

/** Keyed by upload, so a retry cannot interleave its chunks with those of an earlier attempt. */
export const pdfChunks = pgTable(
  'pdf_chunks',
  {
    handoverId: uuid('handover_id')
      .notNull()
      .references(() => handovers.id, { onDelete: 'cascade' }),
    uploadId: uuid('upload_id').notNull(),
    chunkIndex: integer('chunk_index').notNull(),
    data: bytea('data').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.uploadId, table.chunkIndex] }),
    index('pdf_chunks_handover_index').on(table.handoverId),
  ],
);

export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    key: text('key').notNull(),
    windowEndsAt: timestamp('window_ends_at', { withTimezone: true }).notNull(),
    requestCount: integer('request_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.key, table.windowEndsAt] })],
);

import { z } from 'zod';

import { timestampSchema } from '../validation/valueSchemas';

/**
 * A backup file is a header, the bytes of each entry, a JSON manifest and a trailer. It is written
 * in one pass and read one chunk at a time. docs/data.md describes it in full.
 */

export const FORMAT_VERSION = 1;
export const CHUNK_BYTE_COUNT = 1024 * 1024;

export const HEADER = `MEGOHM BACKUP ${String(FORMAT_VERSION).padStart(3, '0')}\n`;
export const HEADER_PATTERN = /^MEGOHM BACKUP (\d{3})\n$/;

export const TRAILER_BYTE_COUNT = 81;
export const TRAILER_PATTERN = /\n(\d{10}) ([0-9a-f]{64}) END\n/;

export function formatTrailer(manifestByteCount: number, manifestSha256: string): string {
  return `\n${String(manifestByteCount).padStart(10, '0')} ${manifestSha256} END\n`;
}

const entrySchema = z.object({
  /** Relative to the documents directory. Null for a segment, which is a SQLite database. */
  path: z.string().nullable(),
  byteCount: z.int().nonnegative(),
  /** The SHA-256 of each chunk. */
  chunkHashes: z.array(z.string()),
});
export type ManifestEntry = z.infer<typeof entrySchema>;

export const manifestSchema = z.object({
  createdAt: timestampSchema,
  entries: z.array(entrySchema),
});

export interface ByteRange {
  offset: number;
  byteCount: number;
}

export function listChunks(byteCount: number): ByteRange[] {
  return Array.from({ length: Math.ceil(byteCount / CHUNK_BYTE_COUNT) }, (_, index) => {
    const offset = index * CHUNK_BYTE_COUNT;
    return { offset, byteCount: Math.min(CHUNK_BYTE_COUNT, byteCount - offset) };
  });
}

export function sumByteCounts(items: { byteCount: number }[]): number {
  return items.reduce((total, item) => total + item.byteCount, 0);
}

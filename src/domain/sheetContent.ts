import stringify from 'fast-json-stable-stringify';

import type { Sheet } from './sheet';

/**
 * Returns a canonical text of what the sheet records. It leaves out what changes without an edit,
 * so two sheets with the same text print the same PDF.
 */
export function serializeSheetContent(sheet: Sheet): string {
  const { status, updatedAt, lastExportedAt, lastReadingId, ...content } = sheet;
  return stringify(content);
}

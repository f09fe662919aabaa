import { z } from 'zod';

/**
 * PostgreSQL rejects NUL and lone surrogates. Browsers submit a line break as CRLF, which would
 * count as two characters.
 */
function normalizeText(text: string): string {
  return text.toWellFormed().replaceAll('\0', '').replaceAll('\r\n', '\n').trim();
}

export function createTextSchema(maxLength: number, tooLongMessage?: string): z.ZodString {
  return z.string().overwrite(normalizeText).max(maxLength, tooLongMessage);
}

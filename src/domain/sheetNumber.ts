import type { CalendarDate } from './time';

/** Crockford's base 32, which omits the letters that are misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/**
 * Returns a number such as "TS-270108-K4Q9". The suffix comes from the first four bytes of the
 * random UUID `sheetId`, so phones need no shared counter.
 */
export function createSheetNumber(sheetId: string, date: CalendarDate): string {
  const bytes = [0, 2, 4, 6].map((offset) => parseInt(sheetId.slice(offset, offset + 2), 16));
  const suffix = bytes.map((byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
  return `TS-${date.slice(2).replaceAll('-', '')}-${suffix}`;
}

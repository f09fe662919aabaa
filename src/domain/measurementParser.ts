import type Big from 'big.js';

import { MAX_NUMBER_LENGTH, parseDecimal, type DecimalError } from './decimal';

export type Unit = 'MΩ' | 'Ω' | 'ms';
export type MeasurementError = DecimalError | 'wrongUnit' | 'ambiguousPrefix' | 'unfinished';

/** A measured number in the reading's unit, or the open range above or below it. */
export interface Quantity {
  type: 'quantity';
  comparator: '' | '>' | '<';
  amount: Big;
  /** The number as typed, or its converted value if a suffix named another unit. */
  digits: string;
}

export type Measurement =
  | Quantity
  | { type: 'overRange' }
  | { type: 'empty' }
  | { type: 'skipped' }
  | { type: 'invalid'; error: MeasurementError };

const SKIP_CODES = ['LIM', 'N/A', 'N/V', 'N/T'];
const OVER_RANGE_CODES = ['OL', '∞'];
const QUANTITY_PATTERN = /^([<>]?)([-−–\d.,\s]+)(\D*)$/;

const PREFIX_EXPONENTS = new Map([
  ['', 0],
  ['k', 3],
  ['m', 6],
  ['meg', 6],
  ['g', 9],
  ['t', 12],
]);
const MILLISECOND_EXPONENTS = new Map([
  ['ms', 0],
  ['s', 3],
]);

/** Returns the power of ten that converts a value typed with `suffix` to `unit`. */
function findExponent(suffix: string, unit: Unit): number | MeasurementError {
  if (suffix === '') return 0;
  if (!/^\p{L}+$/u.test(suffix)) return 'notANumber';
  if (unit === 'ms') return MILLISECOND_EXPONENTS.get(suffix.toLowerCase()) ?? 'wrongUnit';

  const prefix = suffix.replace(/(Ω|ohms?)$/i, '');
  // Only here does case matter. On an MΩ reading, "m" may be a mistyped "M".
  if (prefix === 'm') return unit === 'Ω' ? -3 : 'ambiguousPrefix';
  const exponent = PREFIX_EXPONENTS.get(prefix.toLowerCase());
  if (exponent === undefined) return 'wrongUnit';
  return unit === 'MΩ' ? exponent - 6 : exponent;
}

function parseQuantity(text: string, unit: Unit): Measurement {
  const match = QUANTITY_PATTERN.exec(text);
  if (!match) return { type: 'invalid', error: 'notANumber' };
  const [, sign, numberText = '', suffix = ''] = match;

  const decimal = parseDecimal(numberText);
  if (!decimal.isValid) return { type: 'invalid', error: decimal.error };
  if (sign === '<' && decimal.value.eq(0)) return { type: 'invalid', error: 'negative' };

  // One stray tap on the keypad's point gives "0.", which would pass any maximum.
  if (/^\s*0+[.,]\s*$/.test(numberText)) return { type: 'invalid', error: 'unfinished' };

  const exponent = findExponent(suffix.replace(/\s/g, ''), unit);
  if (typeof exponent !== 'number') return { type: 'invalid', error: exponent };

  const amount = decimal.value.times(`1e${exponent}`);
  return {
    type: 'quantity',
    comparator: sign === '>' || sign === '<' ? sign : '',
    amount,
    digits: exponent === 0 ? numberText.replace(/\s/g, '') : amount.toFixed(),
  };
}

/** Parses what a fitter copied from the tester's display. */
export function parseMeasurement(valueText: string, unit: Unit): Measurement {
  // NFC maps the ohm sign to the Greek omega. NFKC would also turn "10³" into "103".
  const text = valueText.trim().normalize('NFC');
  if (text === '') return { type: 'empty' };
  if (text.length > MAX_NUMBER_LENGTH) return { type: 'invalid', error: 'tooLong' };

  const code = text.replace(/\s/g, '').toUpperCase();
  if (SKIP_CODES.includes(code)) return { type: 'skipped' };
  if (OVER_RANGE_CODES.includes(code)) return { type: 'overRange' };
  if (code === 'NOTRIP' && unit === 'ms') return { type: 'overRange' };
  return parseQuantity(text, unit);
}

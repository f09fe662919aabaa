import Big from 'big.js';

export const MAX_NUMBER_LENGTH = 30;
const MAX_NUMBER = 999_999_999;

export type DecimalError =
  | 'notANumber'
  | 'negative'
  | 'ambiguousComma'
  | 'multipleSeparators'
  | 'spaceBetweenDigits'
  | 'tooLong';

export type NumberError = DecimalError | 'tooLarge' | 'notWhole' | 'zero' | 'required';

export type ParseResult<Value, ErrorCode> =
  { isValid: true; value: Value } | { isValid: false; error: ErrorCode };

export interface NumberRules {
  isRequired?: boolean;
  isInteger?: boolean;
  isPositive?: boolean;
  /** A unit or currency symbol that may be typed before or after the number: "230 V", "$90". */
  unit?: string;
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200" is 1200 in Australia and 1.2 in Germany. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a non-negative decimal whose decimal mark is a dot or a comma. */
export function parseDecimal(text: string): ParseResult<Big, DecimalError> {
  if (text.trim().length > MAX_NUMBER_LENGTH) return { isValid: false, error: 'tooLong' };
  if (/\d\s+\d/.test(text)) return { isValid: false, error: 'spaceBetweenDigits' };

  const digits = text.replace(/\s/g, '');
  if (/^[-−–]/.test(digits)) return { isValid: false, error: 'negative' };
  if (AMBIGUOUS_COMMA_PATTERN.test(digits)) return { isValid: false, error: 'ambiguousComma' };
  if (/[.,]\d*[.,]/.test(digits)) return { isValid: false, error: 'multipleSeparators' };
  if (!DECIMAL_PATTERN.test(digits)) return { isValid: false, error: 'notANumber' };
  return { isValid: true, value: new Big(digits.replace(',', '.')) };
}

/** Other ways in which people write a unit after a number. */
const UNIT_SPELLINGS = new Map([
  ['V', /v(olts?)?\s*(ac|dc)?\s*$/i],
  ['A', /a(mps?)?\s*$/i],
  ['h', /h(rs?|ours?)?\s*$/i],
  ['Ω', /(Ω|ohms?)\s*$/i],
]);

function removeUnit(text: string, unit: string): string {
  const spelling = UNIT_SPELLINGS.get(unit);
  if (spelling) return text.normalize('NFC').replace(spelling, '');
  const lowerText = text.trim().toLowerCase();
  const lowerUnit = unit.trim().toLowerCase();
  // "mΩ" and "MΩ" differ only by case, so that unit must match exactly.
  if (lowerUnit === '' || (unit === 'MΩ' && !text.includes('M'))) return text;
  if (lowerText.endsWith(lowerUnit)) return lowerText.slice(0, -lowerUnit.length);
  return lowerText.startsWith(lowerUnit) ? lowerText.slice(lowerUnit.length) : text;
}

/** Parses the text of a number field. Blank text is null unless `rules` require a value. */
export function parseNumberField(
  text: string,
  rules: NumberRules = {},
): ParseResult<number | null, NumberError> {
  if (text.trim() === '') {
    return rules.isRequired
      ? { isValid: false, error: 'required' }
      : { isValid: true, value: null };
  }
  const decimal = parseDecimal(removeUnit(text, rules.unit ?? ''));
  if (!decimal.isValid) return decimal;

  const value = decimal.value.toNumber();
  if (value > MAX_NUMBER) return { isValid: false, error: 'tooLarge' };
  if (rules.isInteger && !Number.isInteger(value)) return { isValid: false, error: 'notWhole' };
  if (rules.isPositive && value === 0) return { isValid: false, error: 'zero' };
  return { isValid: true, value };
}

/** Formats `value` without an exponent or digit grouping, so that `parseDecimal` reads it back. */
export function formatDecimal(value: number | Big): string {
  return new Big(value).toFixed();
}

import fc from 'fast-check';

import { formatDecimal, parseNumberField } from './decimal';

const SEEDED = { seed: 270108 };

describe('parseNumberField', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['0,350', 0.35],
    ['1.200', 1.2],
    ['.5', 0.5],
    ['5.', 5],
    [' 20 ', 20],
    ['', null],
  ])('reads %j as %p', (text, value) => {
    expect(parseNumberField(text)).toEqual({ isValid: true, value });
  });

  it.each([
    ['-1', 'negative'],
    ['−1', 'negative'],
    ['1,200', 'ambiguousComma'],
    ['1,200.50', 'multipleSeparators'],
    ['1 200', 'spaceBetweenDigits'],
    ['1e3', 'notANumber'],
    ['0x10', 'notANumber'],
    ['Infinity', 'notANumber'],
    ['.', 'notANumber'],
    ['1000000000', 'tooLarge'],
    ['1'.repeat(31), 'tooLong'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseNumberField(text)).toEqual({ isValid: false, error });
  });

  it.each([
    ['1.5', { isInteger: true }, 'notWhole'],
    ['0', { isPositive: true }, 'zero'],
    [' ', { isRequired: true }, 'required'],
    ['500mΩ', { unit: 'MΩ' }, 'notANumber'],
    ['30mA', { unit: 'A' }, 'notANumber'],
  ])('refuses %j under the rules %j', (text, rules, error) => {
    expect(parseNumberField(text, rules)).toEqual({ isValid: false, error });
  });

  it.each([
    ['230 V', 'V', 230],
    ['110V AC', 'V', 110],
    ['20a', 'A', 20],
    ['100 amps', 'A', 100],
    ['$90', '$', 90],
    ['2 MΩ', 'MΩ', 2],
  ])('reads %j in a field whose unit is %s', (text, unit, value) => {
    expect(parseNumberField(text, { unit })).toEqual({ isValid: true, value });
  });

  it('reads back whatever formatDecimal wrote', () => {
    const decimals = fc.nat({ max: 999_999_999 }).map((scaled) => scaled / 1e7);
    fc.assert(
      fc.property(decimals, (value) => {
        expect(parseNumberField(formatDecimal(value))).toEqual({ isValid: true, value });
      }),
      SEEDED,
    );
  });

  it('never returns a negative or infinite value', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,-+e '), maxLength: 6 });
    fc.assert(
      fc.property(texts, (text) => {
        const parsed = parseNumberField(text);
        const value = parsed.isValid ? (parsed.value ?? 0) : 0;
        expect(value >= 0 && Number.isFinite(value)).toBe(true);
      }),
      { ...SEEDED, numRuns: 1000 },
    );
  });
});

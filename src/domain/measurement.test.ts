import fc from 'fast-check';

import { evaluateMeasurement, judgeMeasurement } from './measurement';
import { parseMeasurement } from './measurementParser';

const SEEDED = { seed: 270108, numRuns: 1000 };
const INSULATION = { unit: 'MΩ', limit: 1, limitType: 'min' } as const;
const CONTINUITY = { unit: 'Ω', limit: 0.5, limitType: 'max' } as const;
const RCD = { unit: 'ms', limit: 300, limitType: 'max' } as const;

describe('evaluateMeasurement', () => {
  it.each([
    ['250', 'pass'],
    ['1', 'pass'],
    ['>1', 'pass'],
    ['> 999', 'pass'],
    ['ol', 'pass'],
    ['∞', 'pass'],
    ['1.2 GΩ', 'pass'],
    ['1000k', 'pass'],
    ['2 MOhms', 'pass'],
    ['2 meg', 'pass'],
    ['0.4', 'fail'],
    ['0,9', 'fail'],
    ['<1', 'fail'],
    ['550K', 'fail'],
    ['900 Ω', 'fail'],
    ['>0.5', 'notTested'],
    ['<2', 'notTested'],
    ['1,200', 'notTested'],
    ['500mΩ', 'notTested'],
    ['0 4', 'notTested'],
    ['10³', 'notTested'],
    ['20ms', 'notTested'],
    ['No trip', 'notTested'],
    ['LIM', 'notTested'],
    ['', 'notTested'],
  ])('judges %j against min 1 MΩ as %s', (valueText, expected) => {
    expect(evaluateMeasurement({ valueText, ...INSULATION })).toBe(expected);
  });

  it.each([
    ['0.5', 'pass'],
    ['<0.5', 'pass'],
    ['500mΩ', 'pass'],
    ['0.42 \u2126', 'pass'],
    ['0.42Ohm', 'pass'],
    ['0,85', 'fail'],
    ['0.50000000000000000001', 'fail'],
    ['>0.5', 'fail'],
    ['OL', 'fail'],
    ['2M', 'fail'],
    ['<1', 'notTested'],
    ['<0', 'notTested'],
    ['0.', 'notTested'],
    ['-0.02', 'notTested'],
    ['0.1.2', 'notTested'],
    ['0L', 'notTested'],
  ])('judges %j against max 0.5 Ω as %s', (valueText, expected) => {
    expect(evaluateMeasurement({ valueText, ...CONTINUITY })).toBe(expected);
  });

  it.each([
    ['300', 'pass'],
    ['29.1ms', 'pass'],
    ['0.03 s', 'pass'],
    ['>300', 'fail'],
    ['no trip', 'fail'],
    ['>200', 'notTested'],
    ['35Ω', 'notTested'],
    ['n/v', 'notTested'],
  ])('judges %j against max 300 ms as %s', (valueText, expected) => {
    expect(evaluateMeasurement({ valueText, ...RCD })).toBe(expected);
  });

  it('agrees with integer comparison for either decimal mark', () => {
    fc.assert(
      fc.property(fc.nat(200), fc.constantFrom('.', ','), (hundredths, mark) => {
        const valueText = (hundredths / 100).toFixed(2).replace('.', mark);
        const expected = hundredths <= 50 ? 'pass' : 'fail';
        expect(evaluateMeasurement({ valueText, ...CONTINUITY })).toBe(expected);
      }),
      SEEDED,
    );
  });

  it('never passes text that holds a stray symbol', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,<> kMΩ'), maxLength: 4 });
    fc.assert(
      fc.property(texts, fc.constantFrom(...'x#-/²'), texts, (prefix, symbol, suffix) => {
        const valueText = prefix + symbol + suffix;
        expect(evaluateMeasurement({ valueText, ...INSULATION })).toBe('notTested');
      }),
      SEEDED,
    );
  });
});

describe('judgeMeasurement', () => {
  it.each([
    ['No trip', 'withinLimit'],
    ['>1999', 'withinLimit'],
    ['1500', 'tripped'],
    ['<10', 'tripped'],
  ])('judges %j for an RCD that must not trip as %s', (text, expected) => {
    expect(judgeMeasurement(parseMeasurement(text, 'ms'), { limitType: 'noTrip' })).toBe(expected);
  });

  it.each([
    ['130', 'withinLimit'],
    ['500', 'withinLimit'],
    ['129', 'belowMinimum'],
    ['<100', 'belowMinimum'],
    ['501', 'aboveMaximum'],
    ['No trip', 'aboveMaximum'],
    ['<400', 'indeterminate'],
    ['>200', 'indeterminate'],
  ])('judges %j against 130 to 500 ms as %s', (text, expected) => {
    const limit = { limitType: 'between', minimum: 130, maximum: 500 } as const;
    expect(judgeMeasurement(parseMeasurement(text, 'ms'), limit)).toBe(expected);
  });
});

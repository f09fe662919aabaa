import { buildReading } from '../../test/builders';
import { formatLimitBasis, formatReadingValue } from './formatReading';

it.each([
  ['0.50', '0.50 MΩ'],
  ['> 999', '>999 MΩ'],
  ['550k', '0.55 MΩ'],
  ['1.2 GΩ', '1200 MΩ'],
  ['OL', 'OL'],
  ['LIM', 'LIM'],
  ['1,200', '1,200'],
])('prints the typed value %j as %j', (valueText, expected) => {
  expect(formatReadingValue(buildReading({ valueText }))).toBe(expected);
});

it('names the breaker and the standard behind a derived limit', () => {
  const limitBasis = { source: 'breaker', curve: 'C', ratingA: 20, standard: 'asnzs3000' } as const;
  expect(formatLimitBasis(buildReading({ limitBasis }))).toBe('C20, AS/NZS 3000');
});

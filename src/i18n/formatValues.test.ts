import { formatMoney, formatTimestamp } from './formatValues';

it.each([
  [295, '$', '$295.00'],
  [1234567.5, '£', '£1,234,567.50'],
  [25, 'AUD', 'AUD 25.00'],
  [25, '', '25.00'],
])('formats %d in %j as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

it('shows a timestamp in the zone where it was taken', () => {
  expect(formatTimestamp('2027-01-08T00:30:00.000+13:00')).toBe('8 Jan 2027 00:30');
});

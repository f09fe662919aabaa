import { applyKey } from './keypad';

it.each([
  ['25', '0', '250'],
  ['', '.', '0.'],
  ['<', '.', '<0.'],
  ['0.4', '.', '0.4.'],
  ['999', 'comparator', '>999'],
  ['>999', 'comparator', '<999'],
  ['<999', 'comparator', '999'],
  ['0.4', 'backspace', '0.'],
  ['No trip', 'backspace', ''],
  ['LIM', '5', '5'],
  ['12', 'OL', 'OL'],
  ['12', 'clear', ''],
] as const)('turns %j and the key %s into %j', (text, key, expected) => {
  expect(applyKey(text, key)).toBe(expected);
});

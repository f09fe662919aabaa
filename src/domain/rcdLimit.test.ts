import { getRcdLimit, RCD_TYPES } from './rcdLimit';

it.each([
  ['general', 1, 300],
  ['general', 2, 150],
  ['general', 5, 40],
  ['typeI', 1, 40],
  ['typeI', 2, 40],
  ['typeI', 5, 40],
] as const)('allows a %s RCD at ×%d up to %d ms', (rcdType, multiple, limit) => {
  expect(getRcdLimit(rcdType, multiple)).toEqual({ limitType: 'max', limit });
});

it.each([
  [1, 130, 500],
  [2, 60, 200],
  [5, 50, 150],
] as const)('allows a selective RCD at ×%d from %d to %d ms', (multiple, minimum, maximum) => {
  expect(getRcdLimit('selective', multiple)).toEqual({ limitType: 'between', minimum, maximum });
});

it.each(RCD_TYPES)('requires a %s RCD to hold at half its rated current', (rcdType) => {
  expect(getRcdLimit(rcdType, 0.5)).toEqual({ limitType: 'noTrip' });
});

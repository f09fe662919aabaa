import { getCurrentStatus, isLive } from './link';

beforeAll(() => jest.useFakeTimers({ now: Date.parse('2027-02-07T12:00:00.000Z') }));

it.each([
  ['awaiting', '2027-02-07T12:00:00.001Z', 'awaiting', true],
  ['awaiting', '2027-02-07T12:00:00.000Z', 'expired', false],
  ['received', '2027-03-01T00:00:00.000Z', 'received', true],
  ['changesRequested', '2027-01-01T00:00:00.000Z', 'expired', false],
  ['revoked', '2027-01-01T00:00:00.000Z', 'revoked', false],
  ['missing', '2027-03-01T00:00:00.000Z', 'missing', false],
] as const)('a link stored as %s until %s is %s', (status, expiresAt, expected, isExpectedLive) => {
  const link = { status, expiresAt, acknowledgement: null, revokedAt: null };

  expect(getCurrentStatus(link)).toBe(expected);
  expect(isLive(link)).toBe(isExpectedLive);
});

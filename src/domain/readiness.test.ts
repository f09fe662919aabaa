import { buildCompleteSheet, buildDefect, buildReading } from '../../test/builders';
import { listBlockers, markReady } from './readiness';
import type { Sheet } from './sheet';

function buildReadings(...values: string[]) {
  return values.map((valueText) => buildReading({ valueText }));
}

it.each<[string, string, Partial<Sheet>]>([
  ['a blank site', 'missingSite', { site: ' ' }],
  ['no board or asset tag', 'missingBoard', { board: '' }],
  ['no isolation time', 'missingSafetyCheck', { isolationConfirmedAt: null }],
  ['no locks time', 'missingSafetyCheck', { locksAppliedAt: null }],
  ['no zero-energy time', 'missingSafetyCheck', { zeroEnergyAt: null }],
  ['an unproved tester', 'missingSafetyCheck', { testerProved: false }],
  ['no readings', 'noReadings', { readings: [] }],
  ['invalid text', 'unresolvedReading', { readings: buildReadings('250', '1,200') }],
  ['a range across the limit', 'unresolvedReading', { readings: buildReadings('250', '>0.5') }],
  [
    'an override whose reason was erased',
    'missingOverrideReason',
    { readings: [buildReading({ valueText: '0.4', overrideResult: 'pass' })] },
  ],
  ['Accept with no pass', 'noPassedReading', { readings: buildReadings('LIM') }],
  [
    'an unanswered item',
    'unansweredQaItem',
    { qaItems: [{ id: '1', text: 'Safe', answer: null }] },
  ],
  ['no recommendation', 'missingRecommendation', { recommendation: null }],
  ['blank conditions', 'missingConditions', { recommendation: 'acceptConditional' }],
  ['Accept with a failure', 'acceptRefused', { readings: buildReadings('250', '0.4') }],
  [
    'Accept with a critical defect',
    'acceptRefused',
    { defects: [buildDefect({ severity: 'critical' })] },
  ],
])('blocks %s', (_, type, fields) => {
  expect(listBlockers(buildCompleteSheet(fields))).toMatchObject([{ type }]);
});

it.each<[string, Partial<Sheet>]>([
  ['an asset tag in place of a board', { board: '', assetTag: 'M-204' }],
  ['empty and LIM readings beside a pass', { readings: buildReadings('250', '', 'LIM') }],
  ['a No answer', { qaItems: [{ id: '1', text: 'Safe', answer: 'no' }] }],
  ['Hold with a failure', { readings: buildReadings('0.4'), recommendation: 'hold' }],
  ['an open major defect', { defects: [buildDefect({ severity: 'major' })] }],
  [
    'a rectified critical defect',
    { defects: [buildDefect({ severity: 'critical', status: 'rectified' })] },
  ],
  [
    'an overridden range',
    { readings: [buildReading({ valueText: '>0.5', overrideResult: 'pass', note: 'Agreed' })] },
  ],
])('allows %s', (_, fields) => {
  expect(listBlockers(buildCompleteSheet(fields))).toEqual([]);
});

it('marks a complete sheet ready', () => {
  expect(markReady(buildCompleteSheet()).status).toBe('ready');
});

it('leaves a blocked sheet a draft', () => {
  expect(markReady(buildCompleteSheet({ testerProved: false })).status).toBe('draft');
});

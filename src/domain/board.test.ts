import { buildReading } from '../../test/builders';
import { findWorstReading } from './board';

it.each([
  ['insulationResistance', ['250', '', '0.4'], '0.4'],
  ['insulationResistance', ['250', 'LIM'], 'LIM'],
  ['insulationResistance', ['OL', '>999', '250'], '250'],
  ['insulationResistance', ['', '1,200'], '1,200'],
  ['earthLoop', ['0.3', '0.8', '0.5'], '0.8'],
] as const)('finds the worst of the %s values %j', (kind, values, expected) => {
  const readings = values.map((valueText) => buildReading({ kind, valueText }));
  expect(findWorstReading(readings, kind)?.valueText).toBe(expected);
});

it('shows the trip time of an RCD that also held at ×½', () => {
  const readings = [
    buildReading({ kind: 'rcdTrip', valueText: 'No trip', passLimit: { limitType: 'noTrip' } }),
    buildReading({ kind: 'rcdTrip', valueText: '28' }),
  ];
  expect(findWorstReading(readings, 'rcdTrip')?.valueText).toBe('28');
});

it('ignores a superseded failure', () => {
  const readings = [
    buildReading({ id: 'failed', valueText: '0.4' }),
    buildReading({ retestOfId: 'failed', valueText: '250' }),
  ];
  expect(findWorstReading(readings, 'insulationResistance')?.valueText).toBe('250');
});

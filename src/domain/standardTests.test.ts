import { applyEdits, buildReading, buildSheet, READING_CONTEXT } from '../../test/builders';
import { hasValue } from './reading';
import { addReadings } from './readingEdits';
import type { Sheet } from './sheet';
import { planExtraTest, planStandardTests } from './standardTests';

function addStandardTests(fields: Partial<Sheet>, phaseCount: 1 | 3) {
  return applyEdits(buildSheet(fields), (sheet) =>
    addReadings(sheet, planStandardTests(sheet, phaseCount), READING_CONTEXT),
  ).readings;
}

function listInsulationTests(fields: Partial<Sheet>, phaseCount: 1 | 3) {
  return addStandardTests(fields, phaseCount).filter(({ kind }) => kind === 'insulationResistance');
}

it('orders dead tests before live ones', () => {
  expect([...new Set(addStandardTests({}, 1).map(({ kind }) => kind))]).toEqual([
    'continuity',
    'insulationResistance',
    'polarity',
    'earthLoop',
    'rcdTrip',
  ]);
});

it.each([
  ['switchboard', 6, 15],
  ['distributionBoard', 7, 16],
  ['controlPanel', 6, 15],
  ['cableRun', 5, 12],
  ['motorCircuit', 4, 8],
  ['generator', 4, 8],
] as const)('gives a %s %d single-phase or %d three-phase tests', (equipmentType, ...expected) => {
  const counts = ([1, 3] as const).map(
    (phases) => addStandardTests({ equipmentType }, phases).length,
  );
  expect(counts).toEqual(expected);
});

it('prefills no value', () => {
  expect(addStandardTests({}, 3).filter(hasValue)).toEqual([]);
});

it('tests motor windings to earth only', () => {
  const tests = listInsulationTests({ equipmentType: 'motorCircuit' }, 3);
  expect(tests.map(({ conductor }) => conductor)).toEqual(['U–E', 'V–E', 'W–E']);
});

it.each([
  [24, 250, 0.5],
  [null, 500, 1],
  [500, 500, 1],
  [690, 1000, 1],
])('tests a %p V circuit at %d V against %d MΩ', (voltageV, testVoltageV, limit) => {
  expect(listInsulationTests({ voltageV }, 1)[0]).toMatchObject({
    testVoltageV,
    passLimit: { limit },
  });
});

it('suggests the next unused conductor for another insulation reading', () => {
  const sheet = buildSheet({ readings: [buildReading({ conductor: 'L–E' })] });
  expect(planExtraTest(sheet, 'insulationResistance', null).conductor).toBe('N–E');
});

import { buildCircuit, buildReading, buildSheet, READING_CONTEXT } from '../../test/builders';
import type { Reading } from './reading';
import { carryTesterSetting, changeRcdMultiple, planRcdRound } from './testerSetting';

const RCD = { kind: 'rcdTrip' } as const;

function carrySetting(takenFields: Partial<Reading>, nextFields: Partial<Reading>) {
  const taken = buildReading({ circuitId: '1', valueText: '18', ...takenFields });
  const next = buildReading({ circuitId: '2', ...nextFields });
  return carryTesterSetting(buildSheet({ readings: [taken, next] }), taken, next).readings[1];
}

it('carries the test voltage to the next reading', () => {
  expect(carrySetting({ testVoltageV: 1000 }, {})?.testVoltageV).toBe(1000);
});

it('carries the RCD multiple to the next circuit', () => {
  expect(carrySetting({ ...RCD, rcdMultiple: 5 }, RCD)?.rcdMultiple).toBe(5);
});

it('leaves another multiple of the same circuit as it is', () => {
  const next = carrySetting({ ...RCD, rcdMultiple: 5 }, { ...RCD, circuitId: '1' });
  expect(next?.rcdMultiple).toBe(1);
});

it('carries nothing from a reading that was skipped over', () => {
  expect(carrySetting({ testVoltageV: 1000, valueText: '' }, {})?.testVoltageV).toBe(500);
});

it('never turns a trip test into a no-trip test', () => {
  expect(carrySetting({ ...RCD, rcdMultiple: 0.5 }, RCD)?.rcdMultiple).toBe(1);
});

it('keeps a test voltage that was chosen for the next reading', () => {
  expect(carrySetting({}, { testVoltageV: 250 })?.testVoltageV).toBe(250);
});

it('leaves a trip test outstanding when the only one becomes a ×½ test', () => {
  const reading = buildReading(RCD);
  const sheet = changeRcdMultiple(
    buildSheet({ readings: [reading] }),
    reading,
    0.5,
    READING_CONTEXT,
  );
  expect(sheet.readings.map(({ rcdMultiple }) => rcdMultiple)).toEqual([0.5, 1]);
});

it('plans a round only for the RCDs that lack that multiple', () => {
  const sheet = buildSheet({
    circuits: ['due', 'done', 'noRcd'].map((id) => buildCircuit({ id })),
    readings: [
      buildReading({ ...RCD, circuitId: 'due' }),
      buildReading({ ...RCD, circuitId: 'done', rcdMultiple: 5 }),
    ],
  });
  expect(planRcdRound(sheet, 5)).toMatchObject([{ circuitId: 'due', rcdMultiple: 5 }]);
});

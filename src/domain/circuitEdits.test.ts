import { buildCircuit, buildProtection, buildSheet, READING_CONTEXT } from '../../test/builders';
import { DEFAULT_CIRCUIT_DESIGN, type Circuit } from './circuit';
import {
  addCircuits,
  appendCircuits,
  deleteCircuit,
  moveCircuit,
  updateCircuit,
} from './circuitEdits';
import { setReadingLimit, setReadingValue } from './readingEdits';
import type { Sheet } from './sheet';

const board = appendCircuits(buildSheet(), [buildCircuit({ id: 'first' })], READING_CONTEXT);

function changeCircuit(sheet: Sheet, changes: Partial<Circuit>) {
  return updateCircuit(sheet, 'first', changes, READING_CONTEXT);
}

it('numbers new circuits on from the highest number', () => {
  const sheet = buildSheet({ circuits: [buildCircuit({ number: 'Q14' })] });
  const request = { count: 2, design: DEFAULT_CIRCUIT_DESIGN };
  const { circuits } = addCircuits(sheet, request, READING_CONTEXT);
  expect(circuits.map(({ number }) => number)).toEqual(['Q14', '15', '16']);
});

it('gives a circuit with no RCD four tests', () => {
  expect(board.readings.map(({ kind }) => kind)).toEqual([
    'continuity',
    'insulationResistance',
    'polarity',
    'earthLoop',
  ]);
});

it('adds the trip test when an RCD is named', () => {
  const sheet = changeCircuit(board, { protection: buildProtection({ rcdType: 'general' }) });
  expect(sheet.readings.at(-1)).toMatchObject({ kind: 'rcdTrip', circuitId: 'first' });
});

it('tests each phase once the circuit is three-phase', () => {
  const { readings } = changeCircuit(board, { phaseCount: 3 });
  const loops = readings.filter(({ kind }) => kind === 'earthLoop');
  expect(loops.map(({ conductor }) => conductor)).toEqual(['L1–E', 'L2–E', 'L3–E']);
});

it('carries a typed limit over to the new phases', () => {
  const passLimit = { limitType: 'max', limit: 0.3 } as const;
  const limited = setReadingLimit(board, board.readings.at(-1)!.id, passLimit);
  expect(changeCircuit(limited, { phaseCount: 3 }).readings.at(-1)).toMatchObject({
    conductor: 'L3–E',
    passLimit,
  });
});

it('keeps only the entered readings of a circuit that is marked spare', () => {
  const failed = setReadingValue(board, board.readings[0]!.id, { valueText: '9' });
  expect(changeCircuit(failed, { isSpare: true }).readings).toMatchObject([{ valueText: '9' }]);
});

it('restores the tests when a spare comes into use', () => {
  const spare = changeCircuit(board, { isSpare: true });
  expect(changeCircuit(spare, { isSpare: false }).readings).toHaveLength(4);
});

it('returns the same sheet for a change to the current value', () => {
  expect(changeCircuit(board, { phaseCount: 1 })).toBe(board);
});

it('moves a circuit past its neighbour', () => {
  const sheet = buildSheet({ circuits: [buildCircuit({ id: 'a' }), buildCircuit({ id: 'b' })] });
  expect(moveCircuit(sheet, 'b', -1).circuits.map(({ id }) => id)).toEqual(['b', 'a']);
});

it('deletes a circuit with its readings', () => {
  expect(deleteCircuit(board, 'first')).toMatchObject({ circuits: [], readings: [] });
});

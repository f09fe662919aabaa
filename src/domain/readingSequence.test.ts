import { buildCircuit, buildReading, buildSheet } from '../../test/builders';
import {
  findNextReading,
  findRepeatableValue,
  findResumeReading,
  getSequence,
} from './readingSequence';

/** Three circuits, each with readings named like "continuity2" and "insulation2". */
function buildBoard(values: Record<string, string> = {}, lastReadingId: string | null = null) {
  const circuits = ['1', '2', '3'].map((id) => buildCircuit({ id }));
  const readings = circuits
    .flatMap(({ id }) => [
      buildReading({ id: `continuity${id}`, circuitId: id, kind: 'continuity' }),
      buildReading({ id: `insulation${id}`, circuitId: id }),
    ])
    .map((reading) => ({ ...reading, valueText: values[reading.id] ?? '' }));
  return buildSheet({ circuits, readings, lastReadingId });
}

describe('findNextReading', () => {
  function findNextId(values: Record<string, string>, readingId: string, circuitId?: string) {
    return findNextReading(getSequence(buildBoard(values), circuitId), readingId)?.id;
  }

  it('goes down the board with the same kind', () => {
    expect(findNextId({}, 'continuity1')).toBe('continuity2');
  });

  it('skips readings that have a value or a reason', () => {
    expect(findNextId({ continuity2: 'LIM' }, 'continuity1')).toBe('continuity3');
  });

  it('stays in the circuit that it was opened from', () => {
    expect(findNextId({}, 'continuity1', '1')).toBe('insulation1');
  });

  it('returns to an earlier gap of the same kind after the last circuit', () => {
    expect(findNextId({ continuity3: '0.2' }, 'continuity3')).toBe('continuity1');
  });

  it('moves to the next kind when the last circuit is skipped', () => {
    expect(findNextId({}, 'continuity3')).toBe('insulation1');
  });

  it('stays at the same RCD multiple', () => {
    const sequence = ([5, 1, 5] as const).map((rcdMultiple, index) =>
      buildReading({ id: `rcd${index}`, kind: 'rcdTrip', rcdMultiple }),
    );
    expect(findNextReading(sequence, 'rcd0')?.id).toBe('rcd2');
  });

  it('ends when the last reading is skipped', () => {
    expect(findNextId({}, 'insulation3')).toBeUndefined();
  });
});

describe('findResumeReading', () => {
  it('starts with the first dead test', () => {
    expect(findResumeReading(buildBoard())?.id).toBe('continuity1');
  });

  it('continues after the value entered last', () => {
    expect(findResumeReading(buildBoard({ insulation1: '250' }, 'insulation1'))?.id).toBe(
      'insulation2',
    );
  });
});

describe('findRepeatableValue', () => {
  const current = buildReading();

  it('prefers the over-range value entered last', () => {
    const sheet = buildBoard({ insulation1: '>999', insulation2: '>200' }, 'insulation1');
    expect(findRepeatableValue(sheet, current)).toBe('>999');
  });

  it('does not repeat a measured number', () => {
    expect(findRepeatableValue(buildBoard({ insulation1: '250' }), current)).toBeUndefined();
  });

  it('does not repeat a value of another kind', () => {
    expect(findRepeatableValue(buildBoard({ continuity1: 'OL' }), current)).toBeUndefined();
  });
});

import type { Result } from './measurement';
import type { Reading, ReadingKind } from './reading';
import { assessReading, getCurrentReadings, getResult, isUnresolved } from './readingResult';

/** Groups `readings` by circuit id. The key null holds the readings of the whole sheet. */
export function groupByCircuit(readings: Reading[]): Map<string | null, Reading[]> {
  const groups = new Map<string | null, Reading[]>();
  for (const reading of readings) {
    const group = groups.get(reading.circuitId);
    if (group) group.push(reading);
    else groups.set(reading.circuitId, [reading]);
  }
  return groups;
}

const RANK_BY_RESULT: Record<Result, number> = { fail: 0, notTested: 1, pass: 2 };

/** Returns a number that is lower for a poorer value: low insulation, or high anything else. */
function scoreValue(reading: Reading): number {
  if (reading.passLimit?.limitType === 'noTrip') return Number.MAX_VALUE;
  const { measurement } = assessReading(reading);
  const amount = measurement.type === 'quantity' ? measurement.amount.toNumber() : Number.MAX_VALUE;
  return reading.passLimit?.limitType === 'min' ? amount : -amount;
}

function needsReview(reading: Reading): boolean {
  return reading.overrideResult !== null || isUnresolved(reading);
}

function compareWorstFirst(first: Reading, second: Reading): number {
  return (
    RANK_BY_RESULT[getResult(first)] - RANK_BY_RESULT[getResult(second)] ||
    Number(needsReview(second)) - Number(needsReview(first)) ||
    scoreValue(first) - scoreValue(second)
  );
}

/** Returns the current reading of `kind` with the worst result: fail, then not tested, then pass. */
export function findWorstReading(readings: Reading[], kind: ReadingKind): Reading | undefined {
  const candidates = getCurrentReadings(readings).filter((reading) => reading.kind === kind);
  return candidates.sort(compareWorstFirst)[0];
}

import { isBeyondRange } from './measurement';
import { hasValue, READING_KINDS, type Reading } from './reading';
import { assessReading } from './readingResult';
import { findRow } from './rows';
import type { Sheet } from './sheet';

/** Returns the readings as a fitter takes them: one kind at a time, down the circuits. */
export function sortInTestOrder({
  readings,
  circuits,
}: Pick<Sheet, 'readings' | 'circuits'>): Reading[] {
  const circuitIndexes = new Map<string | null, number>(
    circuits.map((circuit, index) => [circuit.id, index]),
  );
  const getCircuitIndex = (reading: Reading): number => circuitIndexes.get(reading.circuitId) ?? -1;
  return READING_KINDS.flatMap((kind) =>
    readings
      .filter((reading) => reading.kind === kind)
      .sort((first, second) => getCircuitIndex(first) - getCircuitIndex(second)),
  );
}

/** Returns the readings that Next moves through: those of one circuit, or all of them. */
export function getSequence(sheet: Sheet, circuitId: string | undefined): Reading[] {
  const readings = sortInTestOrder(sheet);
  return circuitId ? readings.filter((reading) => reading.circuitId === circuitId) : readings;
}

/**
 * Returns the next untested reading of the same kind and RCD multiple, else of the same kind, else
 * of a later kind. It returns to an earlier gap only after a value was entered, so that skipping
 * readings always ends.
 */
export function findNextReading(sequence: Reading[], readingId: string): Reading | undefined {
  const index = sequence.findIndex((reading) => reading.id === readingId);
  const current = sequence[index];
  if (!current) return undefined;

  const later = sequence.slice(index + 1).filter((reading) => !hasValue(reading));
  const earlier = sequence.slice(0, index).filter((reading) => !hasValue(reading));
  const candidates = hasValue(current) ? [...later, ...earlier] : later;
  const sameKind = candidates.filter((reading) => reading.kind === current.kind);
  const sameMultiple = sameKind.find((reading) => reading.rcdMultiple === current.rcdMultiple);
  return sameMultiple ?? sameKind[0] ?? later[0];
}

/** Returns the untested reading at which the fitter stopped. */
export function findResumeReading(sheet: Sheet): Reading | undefined {
  const sequence = sortInTestOrder(sheet);
  const last = findRow(sequence, sheet.lastReadingId);
  if (last && !hasValue(last)) return last;
  const next = last && findNextReading(sequence, last.id);
  return next ?? sequence.find((reading) => !hasValue(reading));
}

/** Returns the latest over-range text (">999") of another reading of the same kind. */
export function findRepeatableValue(sheet: Sheet, current: Reading): string | undefined {
  const candidates = sheet.readings.filter(
    (reading) =>
      reading.kind === current.kind &&
      reading.id !== current.id &&
      isBeyondRange(assessReading(reading).measurement),
  );
  const latest = findRow(candidates, sheet.lastReadingId) ?? candidates.at(-1);
  return latest?.valueText.trim();
}

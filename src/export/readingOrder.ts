import { READING_KINDS, type Reading } from '../domain/reading';
import type { Sheet } from '../domain/sheet';

/**
 * Returns the sheet's own readings and then each circuit's, in test order. The sort is stable, so
 * a retest stays directly after the reading that it repeats.
 */
export function sortReadings({ readings, circuits }: Sheet): Reading[] {
  const indexByCircuitId = new Map(circuits.map((circuit, index) => [circuit.id, index]));
  const getCircuitIndex = ({ circuitId }: Reading): number =>
    indexByCircuitId.get(circuitId ?? '') ?? -1;
  return [...readings].sort(
    (first, second) =>
      getCircuitIndex(first) - getCircuitIndex(second) ||
      READING_KINDS.indexOf(first.kind) - READING_KINDS.indexOf(second.kind),
  );
}

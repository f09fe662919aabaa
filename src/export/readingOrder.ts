import { groupByCircuit } from '../domain/board';
import type { Reading } from '../domain/reading';
import { sortInTestOrder } from '../domain/readingSequence';
import type { Sheet } from '../domain/sheet';

/** Returns the sheet's own readings and then each circuit's, in test order. */
export function sortReadings(sheet: Sheet): Reading[] {
  const groups = groupByCircuit(sortInTestOrder(sheet));
  const circuitIds = sheet.circuits.map((circuit) => circuit.id);
  return [null, ...circuitIds].flatMap((circuitId) => groups.get(circuitId) ?? []);
}

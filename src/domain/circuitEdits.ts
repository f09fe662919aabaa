import { getNextCircuitNumber, type Circuit, type CircuitDesign } from './circuit';
import { hasValue, type PlannedTest } from './reading';
import { addReadings, type ReadingContext } from './readingEdits';
import { applyChanges, findRow, removeRow, updateRow } from './rows';
import type { Sheet } from './sheet';
import { planCircuitTests } from './standardTests';
import { isBlank } from './text';

/** A circuit has one RCD, whichever conductor it is tested on. */
function includesTest(tests: PlannedTest[], test: PlannedTest): boolean {
  return tests.some(
    ({ circuitId, kind, conductor }) =>
      circuitId === test.circuitId &&
      kind === test.kind &&
      (conductor === test.conductor || kind === 'rcdTrip'),
  );
}

/** Gives `test` the limit typed for the same test of its circuit, such as on another phase. */
function inheritTypedLimit(test: PlannedTest, sheet: Sheet): PlannedTest {
  const source = sheet.readings.find(
    ({ circuitId, kind, limitBasis }) =>
      circuitId === test.circuitId && kind === test.kind && limitBasis.source === 'entered',
  );
  return source ? { ...test, passLimit: source.passLimit, limitBasis: source.limitBasis } : test;
}

/** Appends `circuits`, each with blank readings for its usual tests. */
export function appendCircuits(sheet: Sheet, circuits: Circuit[], context: ReadingContext): Sheet {
  const tests = circuits.flatMap((circuit) => planCircuitTests(circuit, sheet.voltageV));
  return addReadings({ ...sheet, circuits: [...sheet.circuits, ...circuits] }, tests, context);
}

/** Appends `count` circuits of one design, numbered on from the last. */
export function addCircuits(
  sheet: Sheet,
  { count, design }: { count: number; design: CircuitDesign },
  context: ReadingContext,
): Sheet {
  const firstNumber = getNextCircuitNumber(sheet.circuits);
  const circuits = Array.from({ length: count }, (_, index) => ({
    ...design,
    id: context.createId(),
    number: String(firstNumber + index),
    description: '',
    isSpare: false,
  }));
  return appendCircuits(sheet, circuits, context);
}

/**
 * Changes a circuit, adds the tests that the change calls for and removes those that no longer
 * apply. A reading with a value or a note is kept, so no change can hide a failure.
 */
export function updateCircuit(
  sheet: Sheet,
  circuitId: string,
  changes: Partial<Circuit>,
  context: ReadingContext,
): Sheet {
  const circuit = findRow(sheet.circuits, circuitId);
  if (!circuit) return sheet;
  const previousPlan = planCircuitTests(circuit, sheet.voltageV);
  const plan = planCircuitTests({ ...circuit, ...changes }, sheet.voltageV);

  const obsoleteTests = previousPlan.filter((test) => !includesTest(plan, test));
  const readings = sheet.readings.filter((reading) => {
    const hasEntry = hasValue(reading) || !isBlank(reading.note) || reading.retestOfId !== null;
    return hasEntry || !includesTest(obsoleteTests, reading);
  });
  const newTests = plan
    .filter((test) => !includesTest(previousPlan, test) && !includesTest(readings, test))
    .map((test) => inheritTypedLimit(test, sheet));
  const circuits = updateRow(sheet.circuits, circuitId, changes);
  return addReadings(applyChanges(sheet, { circuits, readings }), newTests, context);
}

/** Swaps a circuit with the one before (-1) or after (1) it. Both keep their numbers. */
export function moveCircuit(sheet: Sheet, circuitId: string, offset: -1 | 1): Sheet {
  const index = sheet.circuits.findIndex((circuit) => circuit.id === circuitId);
  const circuit = sheet.circuits[index];
  const neighbour = sheet.circuits[index + offset];
  if (!circuit || !neighbour) return sheet;
  const circuits = [...sheet.circuits];
  circuits[index] = neighbour;
  circuits[index + offset] = circuit;
  return { ...sheet, circuits };
}

export function deleteCircuit(sheet: Sheet, circuitId: string): Sheet {
  return applyChanges(sheet, {
    circuits: removeRow(sheet.circuits, circuitId),
    readings: sheet.readings.filter((reading) => reading.circuitId !== circuitId),
  });
}

import type { RcdMultiple } from './rcdLimit';
import { hasValue, type PlannedTest, type Reading } from './reading';
import { setRcdMultiple, setTestVoltage } from './readingEdits';
import type { Sheet } from './sheet';

function hasRcdTest(sheet: Sheet, circuitId: string | null, multiple: RcdMultiple): boolean {
  return sheet.readings.some(
    (reading) => reading.circuitId === circuitId && reading.rcdMultiple === multiple,
  );
}

/**
 * Gives the blank reading `next` the test voltage or RCD multiple of the one just taken, because
 * the fitter has not touched the tester's dial. Otherwise a ×5 time would be judged at ×1.
 */
export function carryTesterSetting(sheet: Sheet, taken: Reading, next: Reading): Sheet {
  if (taken.kind !== next.kind || !hasValue(taken) || hasValue(next)) return sheet;
  if (taken.rcdMultiple === null) return setTestVoltage(sheet, next.id, taken.testVoltageV);
  if (hasRcdTest(sheet, next.circuitId, taken.rcdMultiple)) return sheet;
  return setRcdMultiple(sheet, next.id, taken.rcdMultiple);
}

/** Returns a test at `rcdMultiple` for each circuit whose RCD is tested, but not yet at it. */
export function planRcdRound(sheet: Sheet, rcdMultiple: RcdMultiple): PlannedTest[] {
  return sheet.circuits.flatMap(({ id: circuitId }): PlannedTest[] => {
    const existing = sheet.readings.find(
      (reading) => reading.circuitId === circuitId && reading.kind === 'rcdTrip',
    );
    if (!existing || hasRcdTest(sheet, circuitId, rcdMultiple)) return [];
    return [{ kind: 'rcdTrip', conductor: existing.conductor, circuitId, rcdMultiple }];
  });
}

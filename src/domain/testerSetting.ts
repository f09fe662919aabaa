import type { RcdMultiple } from './rcdLimit';
import { DEFAULT_TEST_VOLTAGE_V, hasValue, type PlannedTest, type Reading } from './reading';
import { setRcdMultiple, setTestVoltage } from './readingEdits';
import { getResult } from './readingResult';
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
  if (taken.kind !== next.kind || getResult(taken) === 'notTested' || hasValue(next)) return sheet;
  if (taken.rcdMultiple === null) {
    const hasOwnVoltage = next.testVoltageV !== DEFAULT_TEST_VOLTAGE_V;
    return hasOwnVoltage ? sheet : setTestVoltage(sheet, next.id, taken.testVoltageV);
  }
  // Only a multiple that replaced ×1 carries. ×½ never does: it would pass an RCD that never trips.
  const replacesTripTest =
    taken.rcdMultiple > 1 &&
    next.rcdMultiple === 1 &&
    !hasRcdTest(sheet, taken.circuitId, 1) &&
    !hasRcdTest(sheet, next.circuitId, taken.rcdMultiple);
  return replacesTripTest ? setRcdMultiple(sheet, next.id, taken.rcdMultiple) : sheet;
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

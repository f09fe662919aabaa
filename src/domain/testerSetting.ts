import type { RcdMultiple } from './rcdLimit';
import { DEFAULT_TEST_VOLTAGE_V, hasValue, type PlannedTest, type Reading } from './reading';
import { addReadings, setRcdMultiple, setTestVoltage, type ReadingContext } from './readingEdits';
import { getCurrentReadings, getResult } from './readingResult';
import type { Sheet } from './sheet';

export function findRcdTest(
  sheet: Sheet,
  circuitId: string | null,
  multiple: RcdMultiple,
): Reading | undefined {
  return getCurrentReadings(sheet.readings).find(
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
    !findRcdTest(sheet, taken.circuitId, 1) &&
    !findRcdTest(sheet, next.circuitId, taken.rcdMultiple);
  return replacesTripTest ? setRcdMultiple(sheet, next.id, taken.rcdMultiple) : sheet;
}

/** Holding at ×½ does not show that an RCD works, so a trip test is added if none would remain. */
export function changeRcdMultiple(
  sheet: Sheet,
  { id, circuitId, conductor }: Reading,
  multiple: RcdMultiple,
  context: ReadingContext,
): Sheet {
  const edited = setRcdMultiple(sheet, id, multiple);
  const hasTripTest = ([1, 2, 5] as const).some((other) => findRcdTest(edited, circuitId, other));
  if (hasTripTest) return edited;
  return addReadings(edited, [{ kind: 'rcdTrip', circuitId, conductor }], context);
}

/** Returns a test at `rcdMultiple` for each circuit whose RCD is tested, but not yet at it. */
export function planRcdRound(sheet: Sheet, rcdMultiple: RcdMultiple): PlannedTest[] {
  return sheet.circuits.flatMap(({ id: circuitId }): PlannedTest[] => {
    const existing = sheet.readings.find(
      (reading) => reading.circuitId === circuitId && reading.kind === 'rcdTrip',
    );
    if (!existing || findRcdTest(sheet, circuitId, rcdMultiple)) return [];
    return [{ kind: 'rcdTrip', conductor: existing.conductor, circuitId, rcdMultiple }];
  });
}

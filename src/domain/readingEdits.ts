import { isLowerMaximum, type Threshold } from './measurement';
import type { RcdMultiple } from './rcdLimit';
import {
  createReading,
  type DefaultLimits,
  type PassFail,
  type PlannedTest,
  type Reading,
} from './reading';
import { applyLimit, deriveLimit } from './readingLimit';
import { assessReading, getResult } from './readingResult';
import { applyChanges, findRow, mapRows, removeRow, type CreateId } from './rows';
import type { Sheet } from './sheet';
import { isBlank } from './text';

/** What an edit needs in order to create readings. */
export interface ReadingContext {
  limits: DefaultLimits;
  createId: CreateId;
}

export type ReadingValue = { valueText: string } | { passFail: PassFail };

export function findRetest(sheet: Sheet, readingId: string): Reading | undefined {
  return sheet.readings.find((reading) => reading.retestOfId === readingId);
}

/** A reading that has a retest is the record of a failure, so it is left as it is. */
function editReading(sheet: Sheet, readingId: string, edit: (reading: Reading) => Reading): Sheet {
  if (findRetest(sheet, readingId)) return sheet;
  const readings = mapRows(sheet.readings, (reading) =>
    reading.id === readingId ? edit(reading) : reading,
  );
  return applyChanges(sheet, { readings });
}

export function addReadings(sheet: Sheet, tests: PlannedTest[], context: ReadingContext): Sheet {
  const added = tests.map((test) => createReading(context.createId(), test, context.limits));
  return applyChanges(sheet, { readings: [...sheet.readings, ...added] });
}

/** Sets the text or the polarity, and clears the other. A changed value clears the override. */
export function setReadingValue(sheet: Sheet, readingId: string, value: ReadingValue): Sheet {
  const edited = editReading(sheet, readingId, (reading) => {
    const changed = applyChanges(reading, { valueText: '', passFail: null, ...value });
    return changed === reading ? reading : { ...changed, overrideResult: null };
  });
  return edited === sheet ? sheet : { ...edited, lastReadingId: readingId };
}

/** A retest keeps the set-up that failed, so that a pass in another test cannot supersede it. */
function editTestSetup(
  sheet: Sheet,
  readingId: string,
  edit: (reading: Reading) => Reading,
): Sheet {
  return editReading(sheet, readingId, (reading) => (reading.retestOfId ? reading : edit(reading)));
}

export function setReadingConductor(sheet: Sheet, readingId: string, conductor: string): Sheet {
  return editTestSetup(sheet, readingId, (reading) => applyChanges(reading, { conductor }));
}

export function setTestVoltage(
  sheet: Sheet,
  readingId: string,
  testVoltageV: number | null,
): Sheet {
  return editTestSetup(sheet, readingId, (reading) => applyChanges(reading, { testVoltageV }));
}

/** Another multiple is another test, so a typed limit stays only if it is the stricter one. */
export function setRcdMultiple(sheet: Sheet, readingId: string, rcdMultiple: RcdMultiple): Sheet {
  return editTestSetup(sheet, readingId, (reading) => {
    if (reading.rcdMultiple === rcdMultiple) return reading;
    const changed = { ...reading, rcdMultiple };
    const derived = deriveLimit(changed, sheet);
    const keepsTypedLimit =
      reading.limitBasis.source === 'entered' &&
      isLowerMaximum(reading.passLimit, derived.passLimit);
    return keepsTypedLimit ? changed : applyLimit(changed, derived);
  });
}

/** Sets a typed limit, or returns to the derived limit if `threshold` is null. */
export function setReadingLimit(
  sheet: Sheet,
  readingId: string,
  threshold: Threshold | null,
): Sheet {
  return editReading(sheet, readingId, (reading) => {
    const derived = deriveLimit(reading, sheet);
    if (threshold === null) return applyLimit(reading, derived);
    // A typed maximum for a selective RCD keeps its minimum trip time.
    const passLimit =
      derived.passLimit?.limitType === 'between' && threshold.limitType === 'max'
        ? { ...derived.passLimit, maximum: threshold.limit }
        : threshold;
    return applyLimit(reading, { passLimit, limitBasis: { source: 'entered' } });
  });
}

export function setReadingNote(sheet: Sheet, readingId: string, note: string): Sheet {
  return editReading(sheet, readingId, (reading) => applyChanges(reading, { note }));
}

/** A test that was not done has no result to override. */
export function canOverride(reading: Reading): boolean {
  const { verdict } = assessReading(reading);
  return verdict !== 'empty' && verdict !== 'skipped';
}

/** An override needs a reason in the note. Null removes it. */
export function setOverride(
  sheet: Sheet,
  readingId: string,
  overrideResult: PassFail | null,
): Sheet {
  return editReading(sheet, readingId, (reading) => {
    const isAllowed = overrideResult === null || (canOverride(reading) && !isBlank(reading.note));
    return isAllowed ? applyChanges(reading, { overrideResult }) : reading;
  });
}

/** Adds a blank copy of a failed reading, directly after it. */
export function addRetest(sheet: Sheet, readingId: string, retestId: string): Sheet {
  const failed = findRow(sheet.readings, readingId);
  if (!failed || getResult(failed) !== 'fail' || findRetest(sheet, readingId)) return sheet;
  const retest: Reading = {
    ...failed,
    id: retestId,
    retestOfId: readingId,
    valueText: '',
    passFail: null,
    overrideResult: null,
    note: '',
  };
  const readings = sheet.readings.flatMap((reading) =>
    reading === failed ? [failed, retest] : [reading],
  );
  return { ...sheet, readings };
}

/** A reading that has a retest can be deleted only after the retest. */
export function deleteReading(sheet: Sheet, readingId: string): Sheet {
  if (findRetest(sheet, readingId)) return sheet;
  return applyChanges(sheet, { readings: removeRow(sheet.readings, readingId) });
}

import fc from 'fast-check';

import {
  applyEdits,
  buildCircuit,
  buildCompleteSheet,
  buildProtection,
  buildSignature,
  READING_CONTEXT,
} from '../../test/builders';
import { appendCircuits, updateCircuit } from './circuitEdits';
import { DEFECT_STATUSES, SEVERITIES, updateDefect } from './defect';
import { isAcceptance } from './qa';
import { RCD_MULTIPLES } from './rcdLimit';
import {
  addRetest,
  deleteReading,
  setOverride,
  setRcdMultiple,
  setReadingLimit,
  setReadingNote,
  setReadingValue,
} from './readingEdits';
import { deriveLimit } from './readingLimit';
import { getResult } from './readingResult';
import type { Sheet } from './sheet';
import type { SheetEdit } from './sheetEdit';

it('returns a signed, exported sheet to an unsigned draft', () => {
  const sheet = buildCompleteSheet({ status: 'exported', signatures: [buildSignature()] });
  expect(applyEdits(sheet, (current) => ({ ...current, site: 'Plant C' }))).toMatchObject({
    status: 'draft',
    signatures: [],
  });
});

describe('after any sequence of edits', () => {
  type ReadingEdit = (sheet: Sheet, readingId: string) => Sheet;

  const READING_EDITS: ReadingEdit[] = [
    ...['', '0.4', '0.9', '120', 'OL', '1,200', 'LIM'].map(
      (valueText): ReadingEdit =>
        (sheet, id) =>
          setReadingValue(sheet, id, { valueText }),
    ),
    ...RCD_MULTIPLES.map(
      (multiple): ReadingEdit =>
        (sheet, id) =>
          setRcdMultiple(sheet, id, multiple),
    ),
    (sheet, id) => setReadingLimit(sheet, id, { limitType: 'max', limit: 0.5 }),
    (sheet, id) => setReadingLimit(sheet, id, null),
    (sheet, id) => setOverride(setReadingNote(sheet, id, 'Agreed'), id, 'pass'),
    (sheet, id) => setReadingNote(sheet, id, ''),
    (sheet, id) => addRetest(sheet, id, READING_CONTEXT.createId()),
    deleteReading,
  ];
  const readingEdit = fc
    .tuple(fc.constantFrom(...READING_EDITS), fc.nat(20))
    .map(([edit, index]): SheetEdit => (sheet) => {
      const reading = sheet.readings[index % sheet.readings.length];
      return reading ? edit(sheet, reading.id) : sheet;
    });
  const circuitEdit = fc
    .record({
      isSpare: fc.boolean(),
      protection: fc
        .record({
          deviceType: fc.constantFrom(null, 'B', 'D', 'other'),
          ratingA: fc.constantFrom(null, 6, 32),
          rcdType: fc.constantFrom(null, 'general', 'selective'),
        })
        .map(buildProtection),
    })
    .map(
      (changes): SheetEdit =>
        (sheet) =>
          updateCircuit(sheet, 'circuit', changes, READING_CONTEXT),
    );
  const defectEdit = fc
    .record({
      severity: fc.constantFrom(...SEVERITIES),
      status: fc.constantFrom(...DEFECT_STATUSES),
    })
    .map(
      (changes): SheetEdit =>
        (sheet) =>
          updateDefect(sheet, 'defect', changes),
    );
  const fieldEdit = fc
    .constantFrom<Partial<Sheet>>(
      { recommendation: 'accept' },
      { recommendation: 'acceptConditional' },
      { standard: 'bs7671' },
      { voltageV: 110 },
      { voltageV: 230 },
    )
    .map((changes): SheetEdit => (sheet) => ({ ...sheet, ...changes }));
  const editSequences = fc.array(
    fc.oneof({ arbitrary: readingEdit, weight: 4 }, circuitEdit, defectEdit, fieldEdit),
    { minLength: 20, maxLength: 60 },
  );

  function assertAfterEveryEdit(assertSheet: (sheet: Sheet) => void) {
    const initialSheet = applyEdits(buildCompleteSheet({ standard: 'asnzs3000' }), (sheet) =>
      appendCircuits(sheet, [buildCircuit({ id: 'circuit' })], READING_CONTEXT),
    );
    const property = fc.property(editSequences, (edits) => {
      let sheet = initialSheet;
      for (const edit of edits) {
        sheet = applyEdits(sheet, edit);
        assertSheet(sheet);
      }
    });
    fc.assert(property, { seed: 270108, numRuns: 100 });
  }

  it('Accept stands beside no failure that lacks a judged retest', () => {
    assertAfterEveryEdit(({ recommendation, readings }) => {
      const hasCurrentFailure = readings.some(
        (reading) =>
          getResult(reading) === 'fail' &&
          !readings.some(
            (other) => other.retestOfId === reading.id && getResult(other) !== 'notTested',
          ),
      );
      expect(isAcceptance(recommendation) && hasCurrentFailure).toBe(false);
    });
  });

  it('Accept stands beside no open critical defect', () => {
    assertAfterEveryEdit(({ recommendation, defects }) => {
      const hasCriticalDefect = defects.some(
        ({ severity, status }) => severity === 'critical' && status === 'open',
      );
      expect(isAcceptance(recommendation) && hasCriticalDefect).toBe(false);
    });
  });

  it('every derived limit is current', () => {
    assertAfterEveryEdit((sheet) => {
      const derivedReadings = sheet.readings.filter(
        ({ id, limitBasis }) =>
          limitBasis.source !== 'entered' &&
          !sheet.readings.some((other) => other.retestOfId === id),
      );
      expect(derivedReadings).toMatchObject(
        derivedReadings.map((reading) => deriveLimit(reading, sheet)),
      );
    });
  });
});

import { applyEdits, buildProtection, buildReading, buildSheet } from '../../test/builders';
import type { Reading } from './reading';
import { addRetest, setRcdMultiple, setReadingLimit } from './readingEdits';
import { getResult } from './readingResult';
import type { Sheet } from './sheet';
import type { SheetEdit } from './sheetEdit';

const D32 = buildProtection({ deviceType: 'D', ratingA: 32 });
const B6 = buildProtection({ deviceType: 'B', ratingA: 6 });
const LOOP = { kind: 'earthLoop', valueText: '0.9' } as const;

function setFields(changes: Partial<Sheet>): SheetEdit {
  return (sheet) => ({ ...sheet, ...changes });
}

function enterLimit(limit: number): SheetEdit {
  return (sheet) => setReadingLimit(sheet, 'reading', { limitType: 'max', limit });
}

/** Returns a sheet's only reading after `edits`. */
function editReading(fields: Partial<Reading>, ...edits: SheetEdit[]): Reading {
  const readings = [buildReading({ ...fields, id: 'reading' })];
  return applyEdits(buildSheet({ standard: 'asnzs3000', readings }), ...edits).readings[0]!;
}

describe('earth loop', () => {
  it('fails a value that passes the default but not the breaker', () => {
    expect(getResult(editReading(LOOP, setFields({ protection: D32 })))).toBe('fail');
  });

  it('follows a change of standard', () => {
    const reading = editReading(
      LOOP,
      setFields({ protection: D32 }),
      setFields({ standard: 'bs7671' }),
    );
    expect(reading.passLimit).toEqual({ limitType: 'max', limit: 0.27 });
  });

  it('keeps a typed limit when the breaker changes', () => {
    const reading = editReading(LOOP, enterLimit(1.5), setFields({ protection: D32 }));
    expect(reading.passLimit).toEqual({ limitType: 'max', limit: 1.5 });
  });

  it('returns to its own copy of the default when the breaker is removed', () => {
    const reading = editReading(
      { ...LOOP, defaultLimit: { limitType: 'max', limit: 0.8 } },
      setFields({ protection: D32 }),
      setFields({ protection: buildProtection() }),
    );
    expect(reading.passLimit).toEqual({ limitType: 'max', limit: 0.8 });
  });

  it.each([
    ['a voltage that the tables do not cover', { protection: B6, voltageV: 110 }],
    ['a breaker with no rating', { protection: buildProtection({ deviceType: 'C' }) }],
    ['another device with no limit', { protection: buildProtection({ deviceType: 'other' }) }],
  ])('is not judged for %s', (_, changes) => {
    expect(getResult(editReading(LOOP, setFields(changes)))).toBe('notTested');
  });

  it('uses the limit typed for another device', () => {
    const protection = buildProtection({ deviceType: 'other', earthLoopLimitOhms: 0.75 });
    expect(editReading(LOOP, setFields({ protection })).passLimit).toMatchObject({ limit: 0.75 });
  });

  it('clears an override when the derived limit changes', () => {
    const overridden = { ...LOOP, overrideResult: 'pass', note: 'Agreed' } as const;
    expect(editReading(overridden, setFields({ protection: D32 })).overrideResult).toBeNull();
  });

  it('keeps the failure of a retested reading when the breaker is replaced', () => {
    const reading = editReading(
      LOOP,
      setFields({ protection: D32 }),
      (sheet) => addRetest(sheet, 'reading', 'retest'),
      setFields({ protection: B6 }),
    );
    expect(getResult(reading)).toBe('fail');
  });
});

describe('RCD trip', () => {
  const RCD = { kind: 'rcdTrip', valueText: '120' } as const;
  const testAtFiveTimes: SheetEdit = (sheet) => setRcdMultiple(sheet, 'reading', 5);

  it('fails 120 ms at five times the rated current', () => {
    expect(getResult(editReading(RCD, testAtFiveTimes))).toBe('fail');
  });

  it('drops a looser limit that was typed for another multiple', () => {
    expect(getResult(editReading(RCD, enterLimit(200), testAtFiveTimes))).toBe('fail');
  });

  it('keeps a typed limit that is stricter than that of the new multiple', () => {
    expect(editReading(RCD, enterLimit(30), testAtFiveTimes).passLimit).toMatchObject({
      limit: 30,
    });
  });

  it('keeps a default that is stricter than the general table', () => {
    const defaultLimit = { limitType: 'max', limit: 30 } as const;
    expect(editReading({ ...RCD, defaultLimit }, testAtFiveTimes).passLimit).toEqual(defaultLimit);
  });

  it('holds a 10 mA RCD to the Type I time under AS/NZS 3000', () => {
    const protection = buildProtection({ rcdType: 'general', rcdRatingMa: 10 });
    expect(editReading(RCD, setFields({ protection })).passLimit).toMatchObject({ limit: 40 });
  });

  it('keeps the minimum time of a selective RCD under a typed maximum', () => {
    const protection = buildProtection({ rcdType: 'selective' });
    const reading = editReading(RCD, setFields({ protection }), enterLimit(400));
    expect(reading.passLimit).toEqual({ limitType: 'between', minimum: 130, maximum: 400 });
  });
});

describe('insulation resistance', () => {
  const MOTOR = setFields({ equipmentType: 'motorCircuit' });

  it.each(['U–E', 'u-e ', 'V1/PE', 'W to earth'])(
    'needs 5 MΩ on the motor winding %j',
    (conductor) => {
      expect(editReading({ conductor }, MOTOR).passLimit).toMatchObject({ limit: 5 });
    },
  );

  it('keeps a default that is stricter than the motor minimum', () => {
    const defaultLimit = { limitType: 'min', limit: 100 } as const;
    expect(editReading({ conductor: 'U–E', defaultLimit }, MOTOR).passLimit).toEqual(defaultLimit);
  });

  it('needs 1 MΩ on a mains circuit tested at 250 V', () => {
    const reading = editReading({ testVoltageV: 250 }, setFields({ voltageV: 230 }));
    expect(reading.passLimit).toMatchObject({ limit: 1 });
  });

  it('loses the extra-low-voltage minimum when the voltage is corrected to mains', () => {
    const reading = editReading(
      { valueText: '0.7', limitBasis: { source: 'extraLowVoltage' } },
      setFields({ voltageV: 24 }),
      setFields({ voltageV: 240 }),
    );
    expect(getResult(reading)).toBe('fail');
  });
});

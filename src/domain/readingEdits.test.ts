import { buildReading, buildSheet } from '../../test/builders';
import type { Reading } from './reading';
import {
  addRetest,
  deleteReading,
  setOverride,
  setReadingConductor,
  setReadingLimit,
  setReadingNote,
  setReadingValue,
  setTestVoltage,
} from './readingEdits';
import { countResults } from './readingResult';
import type { SheetEdit } from './sheetEdit';

function buildFailedSheet(fields: Partial<Reading> = {}) {
  return buildSheet({ readings: [buildReading({ id: 'failed', valueText: '0.4', ...fields })] });
}

describe('an override', () => {
  const OVERRIDDEN = { overrideResult: 'pass', note: 'Surge arrester in circuit' } as const;

  it('replaces the computed result', () => {
    const sheet = setOverride(buildFailedSheet({ note: 'Agreed' }), 'failed', 'pass');
    expect(countResults(sheet.readings)).toEqual({ pass: 1, fail: 0, notTested: 0, overridden: 1 });
  });

  it('stays while its reason is being reworded', () => {
    const sheet = buildFailedSheet({ valueText: '250', overrideResult: 'fail', note: 'Unstable' });
    expect(countResults(setReadingNote(sheet, 'failed', '').readings).fail).toBe(1);
  });

  it.each([
    ['no reason', { note: ' ' }],
    ['no value', { note: 'Agreed', valueText: '' }],
    ['a test that was not done', { note: 'Agreed', valueText: 'LIM' }],
  ])('is refused for %s', (_, fields) => {
    const sheet = buildFailedSheet(fields);
    expect(setOverride(sheet, 'failed', 'pass')).toBe(sheet);
  });

  it.each<[string, SheetEdit]>([
    ['the value changes', (sheet) => setReadingValue(sheet, 'failed', { valueText: '0.3' })],
    [
      'the limit changes',
      (sheet) => setReadingLimit(sheet, 'failed', { limitType: 'min', limit: 2 }),
    ],
  ])('is cleared when %s', (_, edit) => {
    expect(edit(buildFailedSheet(OVERRIDDEN)).readings[0]?.overrideResult).toBeNull();
  });
});

describe('polarity', () => {
  it('loses its pass when it is marked not tested', () => {
    const passed = buildFailedSheet({ kind: 'polarity', valueText: '', passFail: 'pass' });
    const sheet = setReadingValue(passed, 'failed', { valueText: 'N/A' });
    expect(countResults(sheet.readings)).toMatchObject({ pass: 0, notTested: 1 });
  });
});

describe('a retest', () => {
  const pending = addRetest(buildFailedSheet(), 'failed', 'retest');
  const enterRetest = (valueText: string) => setReadingValue(pending, 'retest', { valueText });

  it.each(['', 'LIM', '1,200', '>0.5'])('leaves the failure current while it holds %j', (text) => {
    expect(countResults(enterRetest(text).readings)).toMatchObject({ fail: 1, notTested: 1 });
  });

  it('supersedes the failure once it passes', () => {
    expect(countResults(enterRetest('250').readings)).toMatchObject({ pass: 1, fail: 0 });
  });

  it('counts one failure when it fails too', () => {
    expect(countResults(enterRetest('0.5').readings)).toMatchObject({ pass: 0, fail: 1 });
  });

  it('brings the failure back when it is deleted', () => {
    expect(countResults(deleteReading(enterRetest('250'), 'retest').readings).fail).toBe(1);
  });

  it('is not offered for a reading that passed', () => {
    const sheet = buildFailedSheet({ valueText: '250' });
    expect(addRetest(sheet, 'failed', 'retest')).toBe(sheet);
  });

  it.each<[string, SheetEdit]>([
    ['editing the failed value', (sheet) => setReadingValue(sheet, 'failed', { valueText: '9' })],
    ['deleting the failed reading', (sheet) => deleteReading(sheet, 'failed')],
    ['moving to another conductor', (sheet) => setReadingConductor(sheet, 'retest', 'L–N')],
    ['a lower test voltage', (sheet) => setTestVoltage(sheet, 'retest', 50)],
    ['a second retest of the same reading', (sheet) => addRetest(sheet, 'failed', 'second')],
  ])('rules out %s', (_, edit) => {
    expect(edit(pending)).toBe(pending);
  });
});

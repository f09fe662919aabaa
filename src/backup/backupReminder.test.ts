import { computeReminderStart, isReminderDue } from './backupReminder';

const JANUARY = '2027-01-01T09:00:00.000+10:00';
const FEBRUARY = '2027-02-01T09:00:00.000+10:00';
const MARCH = '2027-03-01T09:00:00.000+10:00';
const APRIL = '2027-04-01T09:00:00.000+10:00';

const NO_BACKUP = { lastBackupAt: null, backedUpChangeTimes: [], backupReminderStartedAt: null };
const BACKED_UP = { ...NO_BACKUP, lastBackupAt: FEBRUARY, backedUpChangeTimes: [FEBRUARY] };
const STARTED = { ...NO_BACKUP, backupReminderStartedAt: FEBRUARY };

it.each([
  ['nothing if there are no records', STARTED, [], APRIL, null],
  ['nothing if the backup holds every change', BACKED_UP, [FEBRUARY], APRIL, null],
  ['the first change if there is no backup', NO_BACKUP, [JANUARY], APRIL, JANUARY],
  ['an edit after the backup', BACKED_UP, [MARCH], APRIL, MARCH],
  ['a PDF issued after the backup', BACKED_UP, [FEBRUARY, MARCH], APRIL, MARCH],
  ['the first change although later ones follow', STARTED, [MARCH], APRIL, FEBRUARY],
  ['now if a deletion leaves an old sheet as the latest', BACKED_UP, [JANUARY], APRIL, APRIL],
  ['an edit made with the clock set before the backup', BACKED_UP, [JANUARY], JANUARY, JANUARY],
  ['now if the clock was set back past the start', STARTED, [FEBRUARY], JANUARY, JANUARY],
])('counts from %s', (_name, settings, changeTimes, now, expected) => {
  expect(computeReminderStart(settings, changeTimes, now)).toBe(expected);
});

it.each([
  ['2027-01-31T08:59:00.000+10:00', false],
  ['2027-01-31T09:00:00.000+10:00', true],
  ['2027-01-31T09:00:00.000+13:00', false],
  ['2027-01-30T23:00:00.000+00:00', true],
  ['2026-10-01T09:00:00.000+10:00', false],
])('at %s, a reminder that started on 1 January is due: %s', (now, expected) => {
  expect(isReminderDue(JANUARY, now)).toBe(expected);
});

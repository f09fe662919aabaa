import dayjs from 'dayjs';
import { desc } from 'drizzle-orm';

import type { Settings } from '../domain/settings';
import type { Timestamp } from '../domain/time';
import type { Orm } from '../storage/database';
import { handovers } from '../storage/schema/handovers';
import { sheets } from '../storage/schema/sheets';

const REMINDER_DELAY_HOURS = 30 * 24;

type BackupSettings = Pick<
  Settings,
  'lastBackupAt' | 'backedUpChangeTimes' | 'backupReminderStartedAt'
>;

/**
 * Returns the times of the latest edit and the latest issued PDF. They are found by sequence and
 * compared for equality, so a change is detected even after the clock was set back.
 */
export async function listLatestChangeTimes(orm: Orm): Promise<Timestamp[]> {
  const edits = await orm
    .select({ time: sheets.updatedAt })
    .from(sheets)
    .orderBy(desc(sheets.changeSequence))
    .limit(1);
  const issues = await orm
    .select({ time: handovers.issuedAt })
    .from(handovers)
    .orderBy(desc(handovers.sequence))
    .limit(1);
  return [...edits, ...issues].map((row) => row.time);
}

/** Returns the time from which the 30 days count, or null if there is nothing to back up. */
export function computeReminderStart(
  { lastBackupAt, backedUpChangeTimes, backupReminderStartedAt }: BackupSettings,
  changeTimes: Timestamp[],
  now: Timestamp,
): Timestamp | null {
  if (changeTimes.length === 0) return null;
  // A start in the future means that the clock was set back, and would delay the reminder.
  const limitToNow = (time: Timestamp): Timestamp => (dayjs(time).isAfter(now) ? now : time);
  if (backupReminderStartedAt !== null) return limitToNow(backupReminderStartedAt);

  const changeTime = changeTimes.find((time) => !backedUpChangeTimes.includes(time));
  if (changeTime === undefined) return null;
  // After a deletion, the latest remaining change is one from before the backup.
  const predatesBackup = lastBackupAt !== null && dayjs(changeTime).isBefore(lastBackupAt);
  return predatesBackup ? now : limitToNow(changeTime);
}

export function isReminderDue(startedAt: Timestamp | null, now: Timestamp): boolean {
  return startedAt !== null && dayjs(now).diff(startedAt, 'hour') >= REMINDER_DELAY_HOURS;
}

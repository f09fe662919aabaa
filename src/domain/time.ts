import dayjs from 'dayjs';

/** ISO 8601 with the UTC offset in force when it was taken: "2027-01-08T09:12:00.000+10:00". */
export type Timestamp = string;

/** A day with no time or zone: "2027-01-08". */
export type CalendarDate = string;

export function createTimestamp(): Timestamp {
  return dayjs().format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

/** Returns the day on which `timestamp` was taken, whatever the current time zone is. */
export function getCalendarDate(timestamp: Timestamp): CalendarDate {
  return timestamp.slice(0, 10);
}

export function isFutureDate(date: CalendarDate): boolean {
  return date > getCalendarDate(createTimestamp());
}

/** Returns the clock time ("09:12") at which `timestamp` was taken. */
export function getClockTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

/** Returns the offset of `timestamp`, such as "+10:00". */
export function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.slice(-6);
}

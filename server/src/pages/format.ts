import { MEBIBYTE, MINUTE_MS } from '../domain/limits.js';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const hours = String(Math.trunc(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${offsetMinutes > 0 ? '+' : '-'}${hours}:${minutes}`;
}

/** Prints the offset, since a page without JavaScript cannot know the reader's time zone. */
export function formatTimestamp(timestamp: Date, utcOffsetMinutes: number): string {
  const localTime = dateFormat.format(timestamp.getTime() + utcOffsetMinutes * MINUTE_MS);
  return `${localTime} ${formatUtcOffset(utcOffsetMinutes)}`;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEBIBYTE) return `${Math.ceil(sizeBytes / 1024)} KB`;
  return `${(sizeBytes / MEBIBYTE).toFixed(1)} MB`;
}

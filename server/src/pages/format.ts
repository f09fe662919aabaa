import { MINUTE_MS } from '../domain/limits.js';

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

/** "240 kB" or "12.5 MB", in decimal units as the app prints them. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

import dayjs from 'dayjs';

import type { Instant } from '../domain/link';

/** "8 Jan 2027 09:12", in the phone's time zone. */
export function formatInstant(instant: Instant): string {
  return dayjs(instant).format('D MMM YYYY HH:mm');
}

/** "handover.example.com" */
export function formatServerHost(serverUrl: string): string {
  return new URL(serverUrl).host;
}

import Big from 'big.js';
import dayjs from 'dayjs';

import { getCalendarDate, getClockTime, type CalendarDate, type Timestamp } from '../domain/time';

/** "8 Jan 2027" */
export function formatDate(date: CalendarDate): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "8 Jan 2027 09:12", as the clock showed it where the timestamp was taken. */
export function formatTimestamp(timestamp: Timestamp): string {
  return `${formatDate(getCalendarDate(timestamp))} ${getClockTime(timestamp)}`;
}

/** "$1,295.00", or "AUD 1,295.00" for a currency written in letters. */
export function formatMoney(amount: number, currency: string): string {
  const symbol = currency.trim();
  const digits = new Big(amount).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  return /\p{L}$/u.test(symbol) ? `${symbol} ${digits}` : `${symbol}${digits}`;
}

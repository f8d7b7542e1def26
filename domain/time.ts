import { TZDate, tz, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface TimeRange {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

/** Formats `instantMs` in `timezone` with a date-fns `pattern`. */
export function formatInstant(instantMs: number, timezone: string, pattern: string): string {
  return format(instantMs, pattern, { in: tz(timezone) });
}

/** Formats a `YYYY-MM-DD` day with a date-fns `pattern`. */
export function formatDay(day: string, pattern: string): string {
  return format(parseISO(day), pattern);
}

/** Formats a wall-clock time, given in minutes from 00:00, as "9:31 AM". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns the `YYYY-MM-DD` day that contains `instantMs` in `timezone`. */
export function getDay(instantMs: number, timezone: string): string {
  return getWallClockDate(instantMs, timezone).toISOString().slice(0, 10);
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Returns the instant at which clocks in `timezone` show `minuteOfDay` on `day`. */
export function getInstant(day: string, minuteOfDay: number, timezone: string): number {
  const date = new Date(day);
  return new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    Math.floor(minuteOfDay / 60),
    minuteOfDay % 60,
    timezone,
  ).getTime();
}

/** Returns the wall-clock time of `instantMs` in `timezone`, in minutes from 00:00. */
export function getMinuteOfDay(instantMs: number, timezone: string): number {
  const date = getWallClockDate(instantMs, timezone);
  return date.getUTCHours() * 60 + date.getUTCMinutes();
}

export function getDayRange(day: string, timezone: string): TimeRange {
  return { startMs: getInstant(day, 0, timezone), endMs: getInstant(addDays(day, 1), 0, timezone) };
}

/**
 * Returns a date whose UTC fields are the wall-clock time in `timezone`. It calls `Intl` once, where
 * a `TZDate` calls it several times, and list rows need it for every item.
 */
function getWallClockDate(instantMs: number, timezone: string): Date {
  return new Date(instantMs + tzOffset(timezone, new Date(instantMs)) * MINUTE_MS);
}

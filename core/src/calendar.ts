import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

/** A calendar day as `yyyy-MM-dd`. Days compare correctly as strings. */
export type Day = string;

export const DAY_MS = 86_400_000;

export function dayIn(timeZone: string, instant: string | number | Date): Day {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

// Days are counted in UTC, which has no clock changes, so the device's own zone cannot shift them.
export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

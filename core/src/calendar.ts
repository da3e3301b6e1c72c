import { utc } from '@date-fns/utc';
import { addDays as addDaysTo } from 'date-fns/addDays';
import { addMonths as addMonthsTo } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

/** A calendar day as `yyyy-MM-dd`. Days compare correctly as strings. */
export type Day = string;

export const DAY_MS = millisecondsInDay;

export function dayIn(timeZone: string, instant: string | number | Date): Day {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

// Days are counted in UTC, which has no clock changes, so the device's own zone cannot shift them.
const IN_UTC = { in: utc };
const asDay = (date: Date): Day => formatISO(date, { representation: 'date' });

export const addDays = (day: Day, count: number): Day => asDay(addDaysTo(day, count, IN_UTC));

/** Three months before 31 May is the last day of February. */
export const addMonths = (day: Day, count: number): Day => asDay(addMonthsTo(day, count, IN_UTC));

export const firstOfMonth = (day: Day): Day => asDay(startOfMonth(day, IN_UTC));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(to, from, IN_UTC);

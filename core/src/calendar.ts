import { utc } from '@date-fns/utc';
import { addDays as addDaysTo } from 'date-fns/addDays';
import { addMonths as addMonthsTo } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** A calendar day as `yyyy-MM-dd`. Days compare correctly as strings. */
export type Day = string;

export const DAY_MS = millisecondsInDay;

const asDay = (date: Date): Day => formatISO(date, { representation: 'date' });

// `formatInTimeZone` would bring all of date-fns into the web's first script.
export function dayIn(timeZone: string, instant: string | number | Date): Day {
  return asDay(toZonedTime(instant, timeZone));
}

// Days are counted in UTC, which has no clock changes, so the device's own zone cannot shift them.
const IN_UTC = { in: utc };

export const addDays = (day: Day, count: number): Day => asDay(addDaysTo(day, count, IN_UTC));

/** Three months before 31 May is the last day of February. */
export const addMonths = (day: Day, count: number): Day => asDay(addMonthsTo(day, count, IN_UTC));

export const firstOfMonth = (day: Day): Day => asDay(startOfMonth(day, IN_UTC));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(to, from, IN_UTC);

import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addDays, type Day } from '../calendar';
import type { Change } from './tracker';

export const PERIOD_MONTHS = [3, 6, 12] as const;
export type PeriodMonths = (typeof PERIOD_MONTHS)[number];

/** Whole days in a zone, up to and including today. Instants are epoch milliseconds. */
export interface Period {
  firstDay: Day;
  lastDay: Day;
  from: number;
  to: number;
  monthStarts: number[];
  timeZone: string;
}

export function periodUpTo(today: Day, months: number, timeZone: string): Period {
  const date = new Date(today);
  const dayOfMonth = (monthsBack: number, day: number): Day =>
    new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - monthsBack, day)).toISOString().slice(0, 10);
  const startOf = (day: Day) => fromZonedTime(`${day}T00:00:00`, timeZone).getTime();
  // Three months before 31 May is the last day of February.
  const [sameDate, monthEnd] = [dayOfMonth(months, date.getUTCDate()), dayOfMonth(months - 1, 0)];
  const firstDay = sameDate < monthEnd ? sameDate : monthEnd;
  return {
    firstDay,
    lastDay: today,
    from: startOf(firstDay),
    to: startOf(addDays(today, 1)),
    monthStarts: Array.from({ length: months }, (_, index) => startOf(dayOfMonth(months - 1 - index, 1))),
    timeZone,
  };
}

/** What a clock that ran ahead has dated in the future stays in view. */
export const within = <Item extends { at: number }>(period: Period, items: readonly Item[]): Item[] =>
  items.filter(({ at }) => at >= period.from);

/** Changes that were confirmed, or that ended, in the period. */
export const changesWithin = (period: Period, changes: readonly Change[]): Change[] =>
  changes.filter(({ confirmedAt, recoveredAt = confirmedAt }) => recoveredAt >= period.from);

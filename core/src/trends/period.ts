import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addDays, addMonths, daysBetween, firstOfMonth, type Day } from '../calendar';

/** Months, or everything. */
export const PERIOD_LENGTHS = [3, 6, 12, 'all'] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];
const [FEWEST_MONTHS] = PERIOD_LENGTHS;

/** Whole days in a zone. Instants are epoch milliseconds. */
export interface Period {
  firstDay: Day;
  lastDay: Day;
  from: number;
  to: number;
  /** It includes today. */
  isCurrent: boolean;
  monthStarts: { day: Day; at: number }[];
  timeZone: string;
}

function periodOf(firstDay: Day, lastDay: Day, today: Day, timeZone: string): Period {
  const startOf = (day: Day) => fromZonedTime(`${day}T00:00:00`, timeZone).getTime();
  const monthStarts = [];
  for (let day = addMonths(firstOfMonth(firstDay), 1); day <= lastDay; day = addMonths(day, 1)) {
    monthStarts.push({ day, at: startOf(day) });
  }
  const [from, to] = [startOf(firstDay), startOf(addDays(lastDay, 1))];
  return { firstDay, lastDay, from, to, isCurrent: lastDay >= today, monthStarts, timeZone };
}

export const periodUpTo = (today: Day, months: number, timeZone: string): Period =>
  periodOf(addMonths(today, -months), today, today, timeZone);

interface PeriodWanted {
  length: PeriodLength;
  today: Day;
  /** The day of the first thing that there is to show. */
  earliest: Day;
  /** Stands in the middle. Without one the period ends today. */
  centre?: Day;
}

export function periodFor({ length, today, earliest, centre }: PeriodWanted, timeZone: string): Period {
  const byMonths = addMonths(today, length === 'all' ? -FEWEST_MONTHS : -length);
  const firstDay = length === 'all' && earliest < byMonths ? earliest : byMonths;
  if (!centre) return periodOf(firstDay, today, today, timeZone);
  const reach =
    length === 'all'
      ? Math.max(daysBetween(firstDay, centre), daysBetween(centre, today))
      : Math.round(daysBetween(firstDay, today) / 2);
  return periodOf(addDays(centre, -reach), addDays(centre, reach), today, timeZone);
}

/** What a clock that ran ahead has dated in the future stays in view, with today. */
export const within = <Item extends { at: number }>(period: Period, items: readonly Item[]): Item[] =>
  items.filter(({ at }) => at >= period.from && (period.isCurrent || at < period.to));

import { addDays, addMonths, daysBetween, type Day } from './calendar';

// A phone cannot start a repeating notice on a later day: it comes at the next time that matches. So a task that is not
// due yet gets notices whose period is too long for them to come early. Those go on if the app is never opened again.

/** The most frequent first. */
export const REPEATS = ['daily', 'weekly', 'monthly', 'yearly', 'never'] as const;

export interface Notice {
  /** The first day on which it comes, on the phone's calendar. */
  day: Day;
  repeats: (typeof REPEATS)[number];
}

const DAYS_IN_EVERY_MONTH = 28;
/** With a due day at most 90 days off, all of these lie within a year. */
const QUARTERS_AFTER_DAYS = [1, 90, 180, 270];

const daysFrom = (first: Day, count: number) => Array.from({ length: count }, (_, index) => addDays(first, index));
const offLeapDay = (day: Day) => (day.endsWith('-02-29') ? addDays(day, 1) : day);

/**
 * At most `most` notices, which come daily from `firstDay` for as long as they can, and never run out.
 * `nextDay` is the day on which their time next comes round.
 */
export function noticesFrom(firstDay: Day, nextDay: Day, most: number): Notice[] {
  const daysOff = daysBetween(nextDay, firstDay);
  if (daysOff <= 0) return [{ day: nextDay, repeats: 'daily' }];

  const days = daysFrom(firstDay, most);
  if (daysOff < 7) {
    return days.flatMap((day, index): Notice[] => {
      if (index % 7 >= 7 - daysOff) return [{ day, repeats: 'never' }];
      return index < 7 ? [{ day, repeats: 'weekly' }] : [];
    });
  }

  // The due day's own notice does not repeat, since one that does may have to be silent.
  const afterFirst = days.slice(1);
  const monthly = afterFirst.find((day) => Number(day.slice(8)) <= DAYS_IN_EVERY_MONTH && addMonths(day, -1) < nextDay);
  if (monthly) return days.map((day) => ({ day, repeats: day === monthly ? 'monthly' : 'never' }));

  const yearly = QUARTERS_AFTER_DAYS.map((after) => offLeapDay(addDays(firstDay, after)));
  const kept = [...new Set([...yearly, ...days])].slice(0, most).sort();
  return kept.map((day) => ({ day, repeats: yearly.includes(day) ? 'yearly' : 'never' }));
}

const MATCHED_PART: Record<Notice['repeats'], (day: Day) => string | number> = {
  daily: () => '',
  weekly: (day) => new Date(day).getUTCDay(),
  monthly: (day) => day.slice(8),
  yearly: (day) => day.slice(5),
  never: (day) => day,
};

/** Whether two notices will ever come on the same day. `other` is no more frequent than `notice`. */
export function mayCoincide({ day, repeats }: Notice, other: Notice): boolean {
  if (repeats === 'weekly' && (other.repeats === 'monthly' || other.repeats === 'yearly')) return true;
  return MATCHED_PART[repeats](day) === MATCHED_PART[repeats](other.day);
}

import { DAY_MS, dayIn } from '../calendar';
import { wasUnable } from '../session/flags';
import type { ScheduleEntry, ScheduleSpell } from '../schedule';
import type { Session } from '../session/schema';
import { within, type Period } from './period';
import { inTimeOrder } from './timeline';

interface Adherence {
  done: number;
  /** The person said that they could not, or tried to walk and managed too few steps. */
  couldNot: number;
  /** Null where the task was paused, or its schedule is unknown, for the whole period. */
  missed: number | null;
}

/** Days are counted from 1970 here. */
type Spell = Omit<ScheduleSpell, 'from'> & { firstDay: number };

/** The days on which a test fell due and was still unanswered when the next one would have. */
function missedDays(spells: readonly Spell[], answered: ReadonlySet<number>, start: number, end: number): number[] {
  const missed: number[] = [];
  let lastAnswered = -Infinity;
  let open: { since: number; everyDays: number } | undefined;
  for (let day = start; day <= end; day++) {
    const spell = spells.findLast(({ firstDay }) => firstDay <= day);
    if (!spell || spell.paused) open = undefined;
    else {
      const { everyDays } = spell;
      // A test that is open when the schedule changes gets the longer of the two waits.
      const fallsDue = open ? day - open.since >= Math.max(open.everyDays, everyDays) : day - lastAnswered >= everyDays;
      if (fallsDue && open) missed.push(open.since);
      if (fallsDue) open = { since: day, everyDays };
    }
    if (answered.has(day)) [lastAnswered, open] = [day, undefined];
  }
  return missed;
}

/** Counts by the schedule of the time, and counts nothing as missed where that is unknown. */
export function adherenceOf(
  { taskType, history = [] }: ScheduleEntry,
  sessions: readonly Session[],
  consentedAt: string,
  period: Period,
): Adherence {
  const timeline = inTimeOrder(sessions.filter((session) => session.taskType === taskType));
  const done = timeline.filter(({ session }) => session.status === 'completed');
  const couldNot = timeline.filter(({ session }) => wasUnable(session));

  const [firstDay, lastDay] = [Date.parse(period.firstDay) / DAY_MS, Date.parse(period.lastDay) / DAY_MS];
  const dayOf = (at: number | string) => Date.parse(dayIn(period.timeZone, at)) / DAY_MS;
  const times = [...done, ...couldNot].map(({ at }) => at);
  // Nothing earlier than the last answer before the period bears on it.
  const start = Math.max(...times.filter((at) => at < period.from));
  const answered = new Set(times.filter((at) => at >= start).map((at) => Math.min(lastDay, dayOf(at))));
  const spells = history.map(({ from, ...setting }) => ({ ...setting, firstDay: from ? dayOf(from) : -Infinity }));
  const wasEverAsked = spells.some(
    ({ paused }, index) => !paused && (spells[index + 1]?.firstDay ?? Infinity) > firstDay,
  );
  const missed = missedDays(spells, answered, Math.min(dayOf(consentedAt), ...answered), lastDay);
  return {
    done: within(period, done).length,
    couldNot: within(period, couldNot).length,
    missed: wasEverAsked ? missed.filter((day) => day >= firstDay).length : null,
  };
}

import { addDays, DAY_MS, dayIn, daysBetween } from '../calendar';
import type { ScheduleEntry } from '../schedule';
import type { Session } from '../session/schema';
import { within, type Period } from './period';
import { inTimeOrder } from './timeline';

export interface Adherence {
  done: number;
  /** Null while the task is paused. */
  missed: number | null;
  attempts: number;
}

/** By the present schedule, a test is missed when it falls due in the period and is not done before the next would. */
export function adherenceOf(
  { taskType, everyDays, paused }: ScheduleEntry,
  sessions: readonly Session[],
  consentedAt: string,
  period: Period,
): Adherence {
  const timeline = inTimeOrder(sessions.filter((session) => session.taskType === taskType));
  const completed = timeline.filter(({ session }) => session.status === 'completed');
  const done = within(period, completed);
  const attempts = within(period, timeline).length - done.length;
  if (paused) return { done: done.length, missed: null, attempts };

  const dayOf = (at: number | string) => dayIn(period.timeZone, at);
  const lastBefore = completed[completed.length - done.length - 1];
  let dueDay = lastBefore ? addDays(dayOf(lastBefore.at), everyDays) : dayOf(consentedAt);
  let missed = 0;
  const doneDays = done.map(({ at }) => dayOf(Math.min(at, period.to - DAY_MS / 2)));
  for (const doneDay of [...doneDays, period.lastDay]) {
    const passed = Math.floor(daysBetween(dueDay, doneDay) / everyDays);
    const beforePeriod = Math.max(0, Math.ceil(daysBetween(dueDay, period.firstDay) / everyDays));
    missed += Math.max(0, passed - beforePeriod);
    dueDay = addDays(doneDay, everyDays);
  }
  return { done: done.length, missed, attempts };
}

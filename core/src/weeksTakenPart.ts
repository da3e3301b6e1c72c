import { dayIn, DAY_MS, daysBetween } from './calendar';
import { countsAsDoneAt, type ScheduleFacts } from './schedule';
import { isUnableReason } from './session/flags';
import type { Session } from './session/schema';
import { timeOn } from './timeOfDay';

type Attempt = Pick<Session, 'status' | 'reason' | 'endedAt'> & { receivedAt?: string | null };

const LARGEST_CLOCK_CHANGE_MS = DAY_MS / 12;

/**
 * The weeks, counted from the day of joining, that hold a result or an "I can't do this today".
 * It is no streak: a week that is missed takes nothing away.
 */
export function weeksTakenPart(
  sessions: readonly Attempt[],
  { consentedAt, timeZone }: Pick<ScheduleFacts, 'consentedAt' | 'timeZone'>,
): number {
  const firstDay = dayIn(timeZone, consentedAt);
  const startMs = timeOn({ timeLocal: '00:00', timeZone }, firstDay).getTime();
  const roughWeekOf = (ms: number) => Math.floor((ms - startMs) / (7 * DAY_MS));
  // Looking up a day in a zone is slow, and matters only at the edge of a week.
  const weekOf = (ms: number) =>
    roughWeekOf(ms - LARGEST_CLOCK_CHANGE_MS) === roughWeekOf(ms + LARGEST_CLOCK_CHANGE_MS)
      ? roughWeekOf(ms)
      : Math.floor(daysBetween(firstDay, dayIn(timeZone, ms)) / 7);
  const counted = sessions.filter(({ status, reason }) => status === 'completed' || isUnableReason(reason));
  return new Set(counted.map((session) => weekOf(Date.parse(countsAsDoneAt(session))))).size;
}

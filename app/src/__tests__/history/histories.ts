import { DAY_MS } from '@ms-monitoring/core/calendar';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { marksOf } from '@ms-monitoring/core/trends/marks/keep';
import { markText } from '../../components/findings/markWording';

const LAST_MS = Date.parse('2026-03-02T09:00:00Z');

export const times = (count, result) => Array(count).fill(result);

/** A result is its scores, or anything that a synthetic session takes. */
export function takenDaysAgo(days, task, result) {
  const endedAt = new Date(LAST_MS - days * DAY_MS).toISOString();
  const details = typeof result === 'number' || Array.isArray(result) ? { score: result } : result;
  return { ...syntheticSession(task, { endedAt, ...details }), receivedAt: endedAt };
}

/** The last one was taken this morning, or so many days before. */
export const every = (days, task, results, daysAgo = 0) =>
  results.map((result, index) => takenDaysAgo(daysAgo + days * (results.length - 1 - index), task, result));

export const dashboardLines = (sessions) => marksOf(sessions, 0, 'UTC').map((mark) => markText(mark, 'UTC'));

export const REASSURING =
  /in (the )?usual range|ups and downs|says little|no usual range|learning the test|better than the usual|recovered/i;

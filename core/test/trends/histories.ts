import { DAY_MS } from '../../src/calendar';
import { syntheticSession } from '../../src/synthetic/session';
import { courseOf } from '../../src/trends/course';
import { marksOf } from '../../src/trends/marks/keep';

export const ZONE = 'Europe/Paris';
export const atDay = (day) => Date.parse('2026-01-05T10:00:00Z') + day * DAY_MS;
export const atWeek = (week) => atDay(7 * week);
export const iso = (at) => new Date(at).toISOString();

export const times = (count, details) => Array(count).fill(details);
/** Results that vary by up to 4% around a level. */
export const around = (level, count = 12) =>
  Array.from({ length: count }, (_, index) => level * (1 + [0, 0.04, -0.02, 0.02, -0.04, 0][index % 6]));

/** `details` is a score, or overrides of the session. */
export function onDay(day, task, details) {
  const endedAt = iso(atDay(day));
  const overrides = typeof details === 'number' || Array.isArray(details) ? { score: details } : details;
  return { ...syntheticSession(task, { endedAt, ...overrides }), receivedAt: endedAt };
}

export const every = (days, task, results) => results.map((details, index) => onDay(days * index, task, details));
export const weekly = (task, results) => every(7, task, results);

/** The right eye's letters at 2.5% contrast. */
export const letters = (count, details = {}) => ({ score: [51, count], ...details });

export function read(sessions, reviewedCount = 0) {
  const course = courseOf(sessions[0].taskType, sessions, ZONE);
  const marks = marksOf(sessions, reviewedCount, ZONE);
  const kinds = marks.map(({ kind }) => kind);
  return { course, finding: course.findings[0], series: course.measures[0].series[0], marks, kinds };
}

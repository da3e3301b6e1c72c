import type { Session } from '@ms-monitoring/core/session/schema';
import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { followedMeasures } from '@ms-monitoring/core/trends/comparable';
import { courseOf, type TaskCourse } from '@ms-monitoring/core/trends/course';
import { isJudged } from '@ms-monitoring/core/trends/watch';
import { useMemo } from 'react';

/** Home, History and the summary read the same sessions. Each course is held by one of its own, and goes with them. */
const lastRead = new WeakMap<Session, { sessions: Session[]; timeZone: string; course: TaskCourse }>();

function sharedCourse(taskType: TaskType, all: readonly Session[], timeZone: string): TaskCourse {
  const sessions = all.filter((session) => session.taskType === taskType);
  const [holder] = sessions;
  const known = holder && lastRead.get(holder);
  const isSame = (others: Session[]) =>
    others.length === sessions.length && others.every((session, index) => session === sessions[index]);
  if (known?.timeZone === timeZone && isSame(known.sessions)) return known.course;

  const measures = followedMeasures(taskType).filter((measure, index) => index === 0 || isJudged(measure));
  const course = courseOf(taskType, sessions, timeZone, measures);
  if (holder) lastRead.set(holder, { sessions, timeZone, course });
  return course;
}

/** Each task's lead and judged measures, or nothing while the sessions load. */
export const useCourses = (sessions: readonly Session[] | undefined, timeZone: string): TaskCourse[] =>
  useMemo(
    () => (sessions ? TASK_TYPES.map((task) => sharedCourse(task, sessions, timeZone)) : []),
    [sessions, timeZone],
  );

import type { Session } from '@ms-monitoring/core/session/schema';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { courseOf, type TaskCourse } from '@ms-monitoring/core/trends/course';
import { useMemo } from 'react';

/** One for each task, or none while the sessions load. Keep the array's identity while nothing changes. */
export const useCourses = (sessions: readonly Session[] | undefined, timeZone: string): TaskCourse[] =>
  useMemo(() => (sessions ? TASK_TYPES.map((task) => courseOf(task, sessions, timeZone)) : []), [sessions, timeZone]);

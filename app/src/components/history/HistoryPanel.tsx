import type { TaskType } from '@ms-monitoring/core/tasks';
import { HistoryTabs } from './HistoryTabs';
import { Overview } from './Overview';
import { TaskHistory } from './TaskHistory';
import type { Audience, ShownSession } from './types';
import { useState } from 'react';
import { useCourses } from '../../hooks/useCourses';
import { usePeriodChoice } from './usePeriodChoice';

interface HistoryPanelProps {
  sessions: readonly ShownSession[];
  timeZone: string;
  audience: Audience;
  initialTask?: TaskType | null;
}

/** The charts and sessions of one patient on the dashboard. */
export function HistoryPanel({ sessions, timeZone, audience, initialTask }: HistoryPanelProps) {
  const [taskType, setTaskType] = useState(initialTask ?? undefined);
  const choice = usePeriodChoice(sessions, timeZone, 12);
  const courses = useCourses(sessions, timeZone);
  const course = courses.find((one) => one.taskType === taskType);
  return (
    <>
      <HistoryTabs taskType={taskType} onChange={setTaskType} />
      {course ? (
        <TaskHistory key={taskType} {...{ course, sessions, choice, audience }} />
      ) : (
        <Overview {...{ courses, choice }} onOpen={setTaskType} />
      )}
    </>
  );
}

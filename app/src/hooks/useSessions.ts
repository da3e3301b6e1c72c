import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { usePatientData } from '../contexts/PatientContext';
import type { LocalSession } from '../data/localSession';

function useLoadingStore() {
  const { sessions } = usePatientData().store;
  const [failure, setFailure] = useState<Error>();
  useEffect(() => void sessions.loadAll().catch(setFailure), [sessions]);
  if (failure) throw failure;
  return sessions;
}

/** A task's sessions, oldest first, or undefined while they load. The array changes only when one of them does. */
export function useSessions(taskType: TaskType): LocalSession[] | undefined {
  const sessions = useLoadingStore();
  return useSyncExternalStore(sessions.subscribe, () => sessions.sessionsOf(taskType));
}

/** The same for all tasks, one after another. */
export function useAllSessions(): LocalSession[] | undefined {
  const sessions = useLoadingStore();
  const last = useRef<{ byTask: unknown[]; all?: LocalSession[] }>({ byTask: [] });
  return useSyncExternalStore(sessions.subscribe, () => {
    const byTask = TASK_TYPES.map((taskType) => sessions.sessionsOf(taskType));
    if (byTask.some((found, index) => found !== last.current.byTask[index])) {
      last.current = { byTask, all: byTask[0] && byTask.flatMap((found) => found ?? []) };
    }
    return last.current.all;
  });
}

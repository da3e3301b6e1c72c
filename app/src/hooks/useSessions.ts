import type { TaskType } from '@ms-monitoring/core/tasks';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { usePatientData } from '../contexts/PatientContext';
import type { LocalSession } from '../data/localSession';

/** A task's sessions, oldest first, or undefined while they load. The array changes only when one of them does. */
export function useSessions(taskType: TaskType): LocalSession[] | undefined {
  const { sessions } = usePatientData().store;
  const [failure, setFailure] = useState<Error>();
  useEffect(() => void sessions.loadAll().catch(setFailure), [sessions]);
  const found = useSyncExternalStore(sessions.subscribe, () => sessions.sessionsOf(taskType));
  if (failure) throw failure;
  return found;
}

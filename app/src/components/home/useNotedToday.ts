import { dayIn, DAY_MS, type Day } from '@ms-monitoring/core/calendar';
import { isUnableReason } from '@ms-monitoring/core/session/flags';
import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { useEffect } from 'react';
import { z } from 'zod';
import { usePatientData } from '../../contexts/PatientContext';
import { defineSetting } from '../../data/settings';
import { useSetting } from '../../hooks/useSetting';

// Home does not read the history, so it keeps what it has seen of today's attempts.
const NOTED = defineSetting('notedToday', z.object({ day: z.string(), tasks: z.array(z.enum(TASK_TYPES)) }), {
  day: '',
  tasks: [],
});

/** The tasks of which the patient has said that they cannot do them today. */
export function useNotedToday(today: Day, timeZone: string): TaskType[] {
  const { sessions } = usePatientData().store;
  const [noted, save] = useSetting(NOTED);

  useEffect(() => {
    const known = noted.day === today ? noted.tasks : [];
    // Looking up a day in a zone is slow.
    const isToday = (instant: string) =>
      Date.parse(instant) > Date.parse(today) - DAY_MS && dayIn(timeZone, instant) === today;
    function look() {
      const attempts = sessions.items().filter(({ reason, endedAt }) => isUnableReason(reason) && isToday(endedAt));
      const tasks = [...new Set([...known, ...attempts.map(({ taskType }) => taskType)])];
      // On a full disk the cards go on saying "Due", which is true too.
      if (tasks.length > known.length) save({ day: today, tasks }).catch(() => undefined);
    }
    look();
    return sessions.subscribe(look);
  }, [sessions, noted, save, today, timeZone]);

  return noted.day === today ? noted.tasks : [];
}

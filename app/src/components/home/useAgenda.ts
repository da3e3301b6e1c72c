import { dayIn, type Day } from '@ms-monitoring/core/calendar';
import { tasksDue, type TaskDue } from '@ms-monitoring/core/schedule';
import { openRequests, type TestRequest } from '@ms-monitoring/core/testRequests';
import { recordOf } from '../../config/tasks';
import { usePatient } from '../../contexts/PatientContext';
import { useAllSessions } from '../../hooks/useSessions';
import { useNotedToday } from './useNotedToday';

export interface AgendaTask extends TaskDue {
  isDue: boolean;
  neverDone: boolean;
  /** The patient has said that they cannot do it today. */
  noted: boolean;
  request?: TestRequest;
}

export interface DayAgenda {
  today: Day;
  /** Due or asked for, the most pressing first. */
  open: AgendaTask[];
  done: AgendaTask[];
  later: AgendaTask[];
  /** Where to begin, until there is a first result. */
  firstStep?: AgendaTask;
}

const urgencyOf = ({ request, status }: AgendaTask) => (request ? 2 : status === 'overdue' ? 1 : 0);
const PAUSED_LAST = '9999';

export function useAgenda(now: Date): DayAgenda {
  const { account, consent, scheduleFacts } = usePatient();
  const { timeZone, schedule, lastCompleted } = scheduleFacts;
  const today = dayIn(timeZone, now);
  const noted = useNotedToday(today, timeZone);
  const sessions = useAllSessions();
  const requests = consent.sharing && sessions ? openRequests(account.testRequests ?? [], sessions, schedule) : [];

  const tasks = tasksDue(scheduleFacts, now).map((task): AgendaTask => {
    const isDue = task.status === 'due' || task.status === 'overdue';
    const request = requests.find(({ taskType }) => taskType === task.taskType);
    const isNoted = (isDue || request !== undefined) && noted.includes(task.taskType);
    return { ...task, isDue, request, noted: isNoted, neverDone: !lastCompleted[task.taskType] };
  });
  const open = tasks.filter(({ isDue, request }) => isDue || request).sort((a, b) => urgencyOf(b) - urgencyOf(a));
  const rest = tasks.filter((task) => !open.includes(task));
  const toStartWith = tasks.every(({ neverDone }) => neverDone) ? open.filter((task) => !task.noted) : [];
  return {
    today,
    open,
    done: rest.filter(({ status }) => status === 'done'),
    later: rest
      .filter(({ status }) => status !== 'done')
      .sort((a, b) => (a.dueDay ?? PAUSED_LAST).localeCompare(b.dueDay ?? PAUSED_LAST)),
    firstStep: toStartWith.find(({ taskType, request }) => request ?? recordOf(taskType).easyStart) ?? toStartWith[0],
  };
}

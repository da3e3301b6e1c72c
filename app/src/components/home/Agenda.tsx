import type { Day } from '@ms-monitoring/core/calendar';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card, Overline } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { NoTestsToday } from './NoTestsToday';
import { TaskCard } from './TaskCard';
import type { AgendaTask, DayAgenda } from './useAgenda';

function TaskList({ tasks, today }: { tasks: AgendaTask[]; today: Day }) {
  if (tasks.length === 0) return null;
  return (
    <Column gap="small">
      {tasks.map((task) => (
        <TaskCard key={task.taskType} task={task} today={today} />
      ))}
    </Column>
  );
}

function NothingDue({ tasks }: { tasks: AgendaTask[] }) {
  const { t } = useTranslation();
  const [nextDay] = tasks.flatMap(({ dueDay }) => dueDay ?? []).sort();
  return (
    <Card>
      <Row>
        <Icon name="checkmark-done-outline" tone="good" size={32} />
        <Column gap="hair" grow>
          <AppText variant="heading" level={3}>
            {t('home.nothingDue')}
          </AppText>
          {nextDay && <AppText tone="muted">{t('home.nextOn', { date: formatDay(nextDay, 'weekday') })}</AppText>}
        </Column>
      </Row>
    </Card>
  );
}

export function Today({ agenda: { today, open, done, later } }: { agenda: DayAgenda }) {
  const { t } = useTranslation();
  const due = open.filter(({ isDue }) => isDue);
  return (
    <>
      <Overline>{t('home.today')}</Overline>
      {open.length === 0 && <NothingDue tasks={[...done, ...later]} />}
      <TaskList tasks={[...open, ...done]} today={today} />
      {due.length > 0 && <NoTestsToday allNoted={due.every(({ noted }) => noted)} />}
    </>
  );
}

export function ComingUp({ agenda: { today, later } }: { agenda: DayAgenda }) {
  const { t } = useTranslation();
  return (
    <>
      {later.length > 0 && <Overline>{t('home.comingUp')}</Overline>}
      <TaskList tasks={later} today={today} />
    </>
  );
}

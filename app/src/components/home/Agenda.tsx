import { dayIn } from '@ms-monitoring/core/calendar';
import { tasksDue, type TaskDue } from '@ms-monitoring/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useTextScale } from '../../hooks/useTextScale';
import { formatDay } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card, Overline } from '../common/Card';
import { Column } from '../common/Layout';
import { Ring } from '../common/Ring';
import { EmptyState } from '../common/States';
import { NoTestsToday } from './NoTestsToday';
import { TaskCard } from './TaskCard';
import { useNotedToday } from './useNotedToday';

const byDueDay = (a: TaskDue, b: TaskDue) => String(a.dueDay).localeCompare(String(b.dueDay));

export function Agenda({ now }: { now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scheduleFacts } = usePatient();
  const ringSize = 136 * useTextScale();

  const today = dayIn(scheduleFacts.timeZone, now);
  const tasks = tasksDue(scheduleFacts, now);
  const withStatus = (wanted: TaskDue['status']) => tasks.filter(({ status }) => status === wanted);
  const open = [...withStatus('overdue'), ...withStatus('due')];
  const noted = useNotedToday(today, scheduleFacts.timeZone);
  const isNoted = (task: TaskDue) => open.includes(task) && noted.includes(task.taskType);
  const done = withStatus('done');
  const later = [...withStatus('upcoming').sort(byDueDay), ...withStatus('paused')];
  const nextDay = [...done, ...withStatus('upcoming')].sort(byDueDay)[0]?.dueDay;
  const total = open.length + done.length;
  const progress = t('home.progress', { done: done.length, total });

  const cardOf = (task: TaskDue) => (
    <TaskCard
      key={task.taskType}
      task={task}
      today={today}
      noted={isNoted(task)}
      onOpen={() => navigation.navigate('Task', { taskType: task.taskType })}
    />
  );

  return (
    <>
      {total > 0 && (
        <Column centred>
          <Ring
            fraction={done.length / total}
            size={ringSize}
            label={t('common.labelled', { label: t('home.progressCaption'), value: progress })}
          >
            <AppText variant="title">{progress}</AppText>
            <AppText variant="caption" tone="muted">
              {t('home.progressCaption')}
            </AppText>
          </Ring>
        </Column>
      )}
      <Overline>{t('home.today')}</Overline>
      {open.length === 0 && (
        <Card>
          <EmptyState
            icon="checkmark-done-outline"
            title={t('home.nothingDue')}
            message={nextDay ? t('home.nextOn', { date: formatDay(nextDay, 'weekday') }) : undefined}
          />
        </Card>
      )}
      {[...open, ...done].map(cardOf)}
      {open.length > 0 && <NoTestsToday allNoted={open.every(isNoted)} />}
      {later.length > 0 && <Overline>{t('home.comingUp')}</Overline>}
      {later.map(cardOf)}
    </>
  );
}

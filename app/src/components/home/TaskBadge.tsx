import { daysBetween, type Day } from '@ms-monitoring/core/calendar';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import type { AgendaTask } from './useAgenda';

const LOOKS = {
  due: { tone: 'accent' },
  overdue: { icon: 'time-outline', tone: 'bad' },
  done: { icon: 'checkmark', tone: 'good' },
  paused: { icon: 'pause', tone: 'muted' },
} as const;

export function TaskBadge({ task, today }: { task: AgendaTask; today: Day }) {
  const { t } = useTranslation();
  const { status, dueDay, isDue, neverDone, noted, request } = task;
  if (noted) return <Badge label={t('reports.notedToday')} icon="bookmark-outline" />;
  if (request && !isDue) return <Badge label={t('careTeam.askedFor')} tone="accent" />;
  if (status === 'upcoming') return <Badge label={t('home.inDays', { count: daysBetween(today, dueDay ?? today) })} />;
  // A newcomer was told to take their time, so a first try that is overdue is not red.
  return <Badge label={t(`home.status.${status}`)} {...LOOKS[isDue && neverDone ? 'due' : status]} />;
}

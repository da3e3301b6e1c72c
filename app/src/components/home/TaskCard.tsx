import { daysBetween, type Day } from '@ms-monitoring/core/calendar';
import type { TaskDue } from '@ms-monitoring/core/schedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { recordOf } from '../../config/tasks';
import { SPACE } from '../../constants/metrics';
import { useTextScale } from '../../hooks/useTextScale';
import { formatDay } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';

const BADGES = {
  due: { icon: 'ellipse-outline', tone: 'accent' },
  overdue: { icon: 'alert-circle', tone: 'bad' },
  done: { icon: 'checkmark-circle', tone: 'good' },
  paused: { icon: 'pause-circle-outline', tone: 'muted' },
} as const;

interface TaskCardProps {
  task: TaskDue;
  today: Day;
  /** The patient has said that they cannot do it today. */
  noted: boolean;
  onOpen: () => void;
}

export function TaskCard({ task: { taskType, status, dueDay }, today, noted, onOpen }: TaskCardProps) {
  const { t } = useTranslation();
  const roomForIcon = useTextScale() < 1.5;
  const { icon, minutes, Note } = recordOf(taskType);
  return (
    <Card testID={`task-${taskType}`} style={styles.card}>
      <Tappable onPress={onOpen} style={styles.padded}>
        <Row>
          {roomForIcon && <IconDisc name={icon} />}
          <Column gap="hair" grow>
            <Row gap="tight" wrap style={styles.spread}>
              <AppText variant="heading">{t(`tasks.${taskType}`)}</AppText>
              {noted && <Badge label={t('reports.notedToday')} icon="bookmark-outline" />}
              {!noted && status !== 'upcoming' && <Badge label={t(`home.status.${status}`)} {...BADGES[status]} />}
              {status === 'upcoming' && dueDay && (
                <Badge label={t('home.inDays', { count: daysBetween(today, dueDay) })} />
              )}
            </Row>
            <AppText tone="muted">{dueDay ? t('home.minutes', { count: minutes }) : t('home.paused')}</AppText>
            {dueDay && dueDay > today && (
              <AppText tone="muted">{t('home.nextOn', { date: formatDay(dueDay, 'weekday') })}</AppText>
            )}
          </Column>
        </Row>
      </Tappable>
      {Note && status !== 'paused' && <Note taskType={taskType} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  padded: { padding: SPACE.page },
  spread: { justifyContent: 'space-between' },
});

import type { Day } from '@ms-monitoring/core/calendar';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recordOf } from '../../config/tasks';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { usePatient } from '../../contexts/PatientContext';
import { useTextScale } from '../../hooks/useTextScale';
import { formatDay, formatInstant } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { TaskBadge } from './TaskBadge';
import type { AgendaTask } from './useAgenda';

function useRemark({ taskType, dueDay, isDue, neverDone, request }: AgendaTask): string | undefined {
  const { t } = useTranslation();
  const { timeZone } = usePatient().scheduleFacts;
  if (request) {
    return t('careTeam.request', {
      name: request.requestedBy,
      date: formatInstant(request.requestedAt, 'short', timeZone),
    });
  }
  if (!dueDay) return t('home.paused');
  if (!isDue) return t('home.nextOn', { date: formatDay(dueDay, 'weekday') });
  return neverDone ? t(`home.why.${taskType}`) : undefined;
}

export function TaskCard({ task, today }: { task: AgendaTask; today: Day }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isRoomy = useTextScale() < 1.3;
  const remark = useRemark(task);
  const { taskType, status, request } = task;
  const { icon, minutes, Note } = recordOf(taskType);
  return (
    <Card testID={`task-${taskType}`} style={[styles.card, request && styles.askedFor]}>
      <Tappable onPress={() => navigation.navigate('Task', { taskType })} style={styles.padded}>
        <Row>
          {isRoomy && <IconDisc name={icon} size={40} />}
          <Column gap="hair" grow>
            <Row gap="tight" wrap={!isRoomy} style={styles.spread}>
              <View style={[styles.name, remark !== undefined && styles.oneLine]}>
                <AppText variant="strong">{t(`tasks.${taskType}`)}</AppText>
                {status !== 'paused' && (
                  <AppText variant="caption" tone="muted">
                    {t('home.minutes', { count: minutes })}
                  </AppText>
                )}
              </View>
              <Row>
                <TaskBadge task={task} today={today} />
              </Row>
            </Row>
            {remark && (
              <AppText variant="caption" tone={request ? 'text' : 'muted'}>
                {remark}
              </AppText>
            )}
          </Column>
        </Row>
      </Tappable>
      {Note && status !== 'paused' && <Note taskType={taskType} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  askedFor: { borderColor: colors.accent },
  padded: { minHeight: 64, paddingHorizontal: SPACE.gap, paddingVertical: SPACE.small },
  spread: { justifyContent: 'space-between' },
  name: { flexShrink: 1, rowGap: 0, columnGap: SPACE.small },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
}));

import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useTextScale } from '../../hooks/useTextScale';
import { useWidth } from '../charts/useWidth';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pills';
import { PeriodPicker } from './PeriodPicker';
import { TaskHistory } from './TaskHistory';
import type { Audience, ShownSession } from './types';
import { usePeriodChoice } from './usePeriodChoice';

const TWO_COLUMNS_FROM = 800;

interface HistoryPanelProps {
  /** One patient's sessions of every task, in any order. Keep the array's identity while nothing changes. */
  sessions: readonly ShownSession[];
  timeZone: string;
  audience: Audience;
  /** By default the first task that has a result. */
  initialTask?: TaskType;
  onTakeTest?: (taskType: TaskType) => void;
}

const firstWithResult = (sessions: readonly ShownSession[]) =>
  TASK_TYPES.find((task) => sessions.some(({ taskType, status }) => taskType === task && status === 'completed'));

/** The charts and sessions of one patient, for their own History and for the dashboard. */
export function HistoryPanel({ sessions, timeZone, audience, initialTask, onTakeTest }: HistoryPanelProps) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(initialTask);
  const choice = usePeriodChoice(sessions, timeZone, audience === 'clinician' ? 12 : 6);
  const { period } = choice;
  const [width, measured] = useWidth();
  const twoColumns = width / useTextScale() >= TWO_COLUMNS_FROM;
  const taskType = picked ?? firstWithResult(sessions) ?? sessions[0]?.taskType ?? 'walk';

  return (
    <View {...measured} style={{ gap: SPACE.gap }}>
      <Row role="tablist" aria-label={t('history.tasks')} gap="small" wrap>
        {TASK_TYPES.map((task) => (
          <Pill
            key={task}
            role="tab"
            label={t(`tasks.${task}`)}
            selected={task === taskType}
            onPress={() => setPicked(task)}
          />
        ))}
      </Row>
      <TaskHistory
        key={taskType}
        {...{ taskType, sessions, period, audience, twoColumns }}
        periodPicker={<PeriodPicker choice={choice} />}
        onTakeTest={onTakeTest && (() => onTakeTest(taskType))}
      />
    </View>
  );
}

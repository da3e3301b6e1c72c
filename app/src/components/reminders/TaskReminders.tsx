import type { ReminderSetting } from '@ms-monitoring/core/reminders';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { REMINDERS } from '../../hooks/useReminders';
import { useSetting } from '../../hooks/useSetting';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { ToggleRow } from '../common/ToggleRow';
import { TimeChoice } from './TimeChoice';

export function TaskReminders() {
  const { t } = useTranslation();
  const { schedule } = usePatient().scheduleFacts;
  const [settings, save] = useSetting(REMINDERS);
  const change = useMutation({
    mutationFn: (changed: ReminderSetting) =>
      save(settings.map((setting) => (setting.taskType === changed.taskType ? changed : setting))),
  });

  return settings.map((setting) => {
    const { taskType, enabled, timeLocal } = setting;
    const task = t(`tasks.${taskType}`);
    const paused = schedule.some((entry) => entry.taskType === taskType && entry.paused);
    return (
      <Card key={taskType}>
        <ToggleRow
          label={task}
          hint={paused ? t('reminders.paused') : undefined}
          value={enabled}
          onChange={(isOn) => change.mutate({ ...setting, enabled: isOn })}
        />
        {enabled && (
          <TimeChoice
            name={task}
            timeLocal={timeLocal}
            onChange={(chosen) => change.mutate({ ...setting, timeLocal: chosen })}
          />
        )}
        {change.variables?.taskType === taskType && <FailureText error={change.error} />}
      </Card>
    );
  });
}

import type { ScheduleEntry } from '@ms-monitoring/core/schedule';
import { useTranslation } from 'react-i18next';
import { recordOf } from '../../../config/tasks';
import { IconLine } from '../../common/IconLine';

export function ScheduleLines({ entries }: { entries: readonly ScheduleEntry[] }) {
  const { t } = useTranslation();
  return entries.map(({ taskType, everyDays, paused }) => (
    <IconLine
      key={taskType}
      icon={paused ? 'pause-circle-outline' : recordOf(taskType).icon}
      text={t('common.labelled', {
        label: t(`tasks.${taskType}`),
        value: paused ? t('clinic.schedule.paused') : t('clinic.schedule.every', { count: everyDays }),
      })}
    />
  ));
}

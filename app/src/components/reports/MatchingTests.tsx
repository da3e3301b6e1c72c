import type { ReportOf } from '@ms-monitoring/core/reports/report';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { useTranslation } from 'react-i18next';
import { recordOf } from '../../config/tasks';
import { usePatient } from '../../contexts/PatientContext';
import { AppText } from '../common/AppText';
import { Overline } from '../common/Card';
import { MenuRow } from '../common/MenuRow';

export function MatchingTests({
  report,
  onOpen,
}: {
  report: ReportOf<'change'>;
  onOpen: (taskType: TaskType) => void;
}) {
  const { t } = useTranslation();
  const tasks = usePatient().scheduleFacts.schedule.filter(
    ({ taskType, paused }) =>
      !paused && report.symptoms.some(({ symptom }) => recordOf(taskType).offeredFor?.includes(symptom)),
  );
  if (tasks.length === 0) return null;
  return (
    <>
      <Overline>{t('reports.testTitle')}</Overline>
      <AppText tone="muted">{t('reports.testWhy')}</AppText>
      {tasks.map(({ taskType }) => (
        <MenuRow
          key={taskType}
          icon={recordOf(taskType).icon}
          label={t(`tasks.${taskType}`)}
          hint={t('home.minutes', { count: recordOf(taskType).minutes })}
          onPress={() => onOpen(taskType)}
        />
      ))}
    </>
  );
}

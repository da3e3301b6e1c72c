import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/common/Page';
import { EmptyState, LoadFailure, LoadingCards } from '../../components/common/States';
import { MonitoringOff } from '../../components/task/MonitoringOff';
import { taskScript } from '../../config/tasks';
import { usePatient } from '../../contexts/PatientContext';
import type { ScreenProps } from '../../navigation/routes';

function KnownTask({ taskType, onBack }: { taskType: TaskType; onBack: () => void }) {
  const { t } = useTranslation();
  const { consent } = usePatient();
  const { data: Task, error, refetch } = useQuery(taskScript(taskType));
  if (Task && consent.monitoring) return <Task taskType={taskType} />;

  const waiting = error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingCards />;
  return (
    <Page title={t(`tasks.${taskType}`)} onBack={onBack}>
      {consent.monitoring ? waiting : <MonitoringOff />}
    </Page>
  );
}

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>) {
  const { t } = useTranslation();
  const { taskType } = route.params;
  // On web the task comes from the address bar.
  if (TASK_TYPES.includes(taskType)) return <KnownTask key={taskType} taskType={taskType} onBack={navigation.goBack} />;
  return (
    <Page title={t('common.appName')} onBack={navigation.goBack}>
      <EmptyState icon="search-outline" title={t('errors.notFound')} />
    </Page>
  );
}

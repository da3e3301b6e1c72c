import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/common/Page';
import { EmptyState, LoadFailure, LoadingCards } from '../../components/common/States';
import { MonitoringOff } from '../../components/task/MonitoringOff';
import { usePatient } from '../../contexts/PatientContext';
import type { ScreenProps } from '../../navigation/routes';
import { tasksScript } from '../../navigation/scripts';

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>) {
  const { t } = useTranslation();
  const { consent } = usePatient();
  const { taskType } = route.params;
  // On web the task comes from the address bar.
  const known = TASK_TYPES.includes(taskType);
  const { data, error, refetch } = useQuery(tasksScript);
  const Task = known && data?.TASK_SCREENS[taskType];

  function placeholder() {
    if (!known) return <EmptyState icon="search-outline" title={t('errors.notFound')} />;
    if (!consent.monitoring) return <MonitoringOff />;
    return error ? <LoadFailure error={error} onRetry={refetch} /> : <LoadingCards />;
  }

  if (Task && consent.monitoring) return <Task />;
  return (
    <Page title={known ? t(`tasks.${taskType}`) : t('common.appName')} onBack={navigation.goBack}>
      {placeholder()}
    </Page>
  );
}

import { SILENT_AFTER_DAYS } from '@ms-monitoring/core/api/clinic';
import { useTranslation } from 'react-i18next';
import { useDesk } from '../../../contexts/DeskContext';
import { EmptyState, LoadFailure, LoadingCards } from '../../common/States';

export function EmptyList() {
  const { t } = useTranslation();
  const { list, overview, view, refresh } = useDesk();
  if (!overview || list.isPlaceholderData) {
    return list.isError ? <LoadFailure error={list.error} onRetry={refresh} /> : <LoadingCards />;
  }
  if (view.query)
    return <EmptyState icon="search-outline" title={t('clinic.noMatchTitle')} message={t('clinic.noMatch')} />;
  if (!view.only)
    return <EmptyState icon="people-outline" title={t('clinic.emptyTitle')} message={t('clinic.empty')} />;
  if (overview.updating > 0) return <EmptyState icon="sync" title={t('desk.updating', { count: overview.updating })} />;
  return (
    <EmptyState
      icon={view.only === 'mine' ? 'person-outline' : 'checkmark-done-outline'}
      title={t(`desk.nobody.${view.only}`, { days: SILENT_AFTER_DAYS })}
      message={view.only === 'mine' ? t('desk.howToAssign') : undefined}
    />
  );
}

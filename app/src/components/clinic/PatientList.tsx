import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_VIEWS, usePatientList, type ListView } from '../../hooks/usePatientList';
import { useSearch } from '../../hooks/useSearch';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { PickOne } from '../common/Pills';
import { EmptyState, LoadFailure, LoadingCards } from '../common/States';
import { TextField } from '../common/TextField';
import { Freshness } from './Freshness';
import { PatientCard } from './PatientCard';

interface PatientListProps {
  timeZone: string;
  selectedId?: string;
  onOpen: (id: string) => void;
}

export function PatientList({ timeZone, selectedId, onOpen }: PatientListProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<ListView>('priority');
  const { field, query } = useSearch();
  const { list, rows, outOfOrder, refreshAndSort } = usePatientList(view, query);
  const noneSelected = !rows.some(({ id }) => id === selectedId);

  function withoutRows() {
    if (!list.data) return list.isError ? <LoadFailure error={list.error} onRetry={list.refetch} /> : <LoadingCards />;
    if (query)
      return <EmptyState icon="search-outline" title={t('clinic.noMatchTitle')} message={t('clinic.noMatch')} />;
    if (view === 'attention') return <EmptyState icon="checkmark-done-outline" title={t('clinic.noAttentionTitle')} />;
    return <EmptyState icon="people-outline" title={t('clinic.emptyTitle')} message={t('clinic.empty')} />;
  }

  return (
    <Page
      title={t('tabs.Patients')}
      onRefresh={refreshAndSort}
      pinned={<Freshness query={list} outOfOrder={outOfOrder} onRefresh={refreshAndSort} />}
    >
      <TextField {...field} />
      <PickOne
        label={t('clinic.view')}
        options={LIST_VIEWS}
        labelOf={(option) => t(`clinic.views.${option}`)}
        value={view}
        onChange={setView}
      />
      {rows.length === 0 && withoutRows()}
      {rows.map((patient) => (
        <PatientCard
          key={patient.id}
          patient={patient}
          timeZone={timeZone}
          selected={patient.id === selectedId}
          tabStop={patient.id === selectedId || noneSelected}
          onOpen={onOpen}
        />
      ))}
      {list.hasNextPage && (
        <ActionButton
          kind="secondary"
          label={t('common.showMore')}
          busy={list.isFetchingNextPage}
          onPress={() => list.fetchNextPage()}
        />
      )}
    </Page>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordView } from '../../components/clinic/record/RecordView';
import { Page } from '../../components/common/Page';
import { EmptyState, LoadFailure, LoadingCards } from '../../components/common/States';
import { WIDEST_PAGE } from '../../constants/metrics';
import { useDesk } from '../../contexts/DeskContext';
import { usePatientRecord } from '../../hooks/usePatientRecord';
import type { ScreenProps } from '../../navigation/routes';

export function PatientScreen({ route, navigation }: ScreenProps<'Patient'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = usePatientRecord(id);
  const { newlyUrgent, rows, list } = useDesk();
  const onOpened = useEffectEvent((openedId: string) => {
    newlyUrgent.takeNote(openedId);
    // The end of a page is not the end of the list.
    if (rows.at(-1)?.id === openedId && list.hasNextPage) void list.fetchNextPage();
  });
  useEffect(() => onOpened(id), [id]);
  const goTo = (patientId?: string) =>
    patientId ? navigation.replace('Patient', { id: patientId }) : navigation.goBack();

  if (query.data) return <RecordView key={id} record={query.data} query={query} goTo={goTo} />;
  return (
    <Page title={t('clinic.record.title')} onBack={() => goTo()} maxWidth={WIDEST_PAGE}>
      {query.data === null ? (
        <EmptyState icon="lock-closed-outline" title={t('clinic.record.goneTitle')} message={t('clinic.record.gone')} />
      ) : query.isError ? (
        <LoadFailure error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingCards count={6} />
      )}
    </Page>
  );
}

import type { Facility } from '@ms-monitoring/core/api/account';
import { useTranslation } from 'react-i18next';
import { usePatientRecord } from '../../hooks/usePatientRecord';
import { Page } from '../common/Page';
import { EmptyState, LoadFailure, LoadingCards } from '../common/States';
import { Freshness } from './Freshness';
import { RecordContent } from './RecordContent';

const RECORD_WIDTH = 1200;

export function PatientRecordPage({ id, facility, onBack }: { id: string; facility: Facility; onBack?: () => void }) {
  const { t } = useTranslation();
  const { record, reload } = usePatientRecord(id);
  const { data } = record;

  function withoutRecord() {
    if (data === null)
      return (
        <EmptyState icon="lock-closed-outline" title={t('clinic.record.goneTitle')} message={t('clinic.record.gone')} />
      );
    return record.isError ? (
      <LoadFailure error={record.error} onRetry={record.refetch} />
    ) : (
      <LoadingCards height={160} />
    );
  }

  // The name stays in the header, so that no chart is ever read without it.
  return (
    <Page
      title={data?.detail.displayName ?? t('clinic.record.title')}
      onBack={onBack}
      onRefresh={reload}
      maxWidth={RECORD_WIDTH}
      pinned={<Freshness query={record} onRefresh={reload} />}
    >
      {data ? <RecordContent record={data} facility={facility} reload={reload} /> : withoutRecord()}
    </Page>
  );
}

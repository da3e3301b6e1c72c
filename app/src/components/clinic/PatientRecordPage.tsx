import { useTranslation } from 'react-i18next';
import { usePatientRecord } from '../../hooks/usePatientRecord';
import { Page } from '../common/Page';
import { EmptyState, LoadFailure, LoadingCards } from '../common/States';
import { DownloadCard } from './DownloadCard';
import { Freshness } from './Freshness';
import { RecordSummary } from './RecordSummary';
import { ScheduleCard } from './ScheduleCard';

const RECORD_WIDTH = 1000;

export function PatientRecordPage({ id, timeZone, onBack }: { id: string; timeZone: string; onBack?: () => void }) {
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
      {data ? (
        <>
          <RecordSummary record={data} timeZone={timeZone} reload={reload} />
          <ScheduleCard schedule={data.detail.schedule} reload={reload} />
          <DownloadCard detail={data.detail} />
        </>
      ) : (
        withoutRecord()
      )}
    </Page>
  );
}

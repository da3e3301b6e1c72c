import type { Facility } from '@ms-monitoring/core/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PatientRecord } from '../../hooks/usePatientRecord';
import { MenuRow } from '../common/MenuRow';
import { HistoryPanel } from '../history/HistoryPanel';
import { VisitSummary } from '../summary/VisitSummary';
import { DownloadCard } from './DownloadCard';
import { RecordSummary } from './RecordSummary';
import { ScheduleCard } from './ScheduleCard';

interface RecordContentProps {
  record: PatientRecord;
  facility: Facility;
  reload: () => Promise<unknown>;
}

export function RecordContent({ record, facility: { name, timezone }, reload }: RecordContentProps) {
  const { t } = useTranslation();
  const [summaryShown, setSummaryShown] = useState(false);
  const { detail, sessions } = record;
  const identifier = detail.recordNumber
    ? t('clinic.record.numberValue', { number: detail.recordNumber })
    : t('clinic.reference', { reference: detail.reference });

  return (
    <>
      <RecordSummary record={record} timeZone={timezone} reload={reload} />
      <HistoryPanel
        sessions={sessions}
        timeZone={timezone}
        audience="clinician"
        initialTask={detail.attention[0]?.taskType}
      />
      <MenuRow
        icon="document-text-outline"
        label={t('summary.title')}
        hint={t('summary.hint')}
        onPress={() => setSummaryShown(true)}
      />
      <ScheduleCard schedule={detail.schedule} reload={reload} />
      <DownloadCard detail={detail} />
      {summaryShown && (
        <VisitSummary
          name={detail.displayName}
          details={[name, identifier].join(t('common.listSeparator'))}
          sessions={sessions}
          schedule={detail.schedule.entries}
          consentedAt={detail.firstConsentAt}
          timeZone={timezone}
          onClose={() => setSummaryShown(false)}
        />
      )}
    </>
  );
}

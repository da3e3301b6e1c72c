import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { printPage } from '../../services/device/print';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { PeriodPicker } from '../history/PeriodPicker';
import { Sheet } from '../history/Sheet';
import { usePeriodChoice } from '../history/usePeriodChoice';
import { summaryOf, type SummarySource } from './summaryOf';
import { summaryPage } from './summaryPage';
import { SummaryPreview } from './SummaryPreview';

const ACTION =
  Platform.OS === 'web'
    ? ({ label: 'summary.print', icon: 'print-outline' } as const)
    : ({ label: 'summary.sharePdf', icon: 'share-outline' } as const);

/** The visit summary, as a sheet over the present screen. It is the same for patient and clinician. */
export function VisitSummary({ onClose, ...source }: SummarySource & { onClose: () => void }) {
  const { t } = useTranslation();
  const { name, details, sessions, schedule, consentedAt, timeZone } = source;
  const choice = usePeriodChoice(sessions, timeZone, 6);
  const { period } = choice;
  const summary = useMemo(
    () => summaryOf({ name, details, sessions, schedule, consentedAt, timeZone }, period),
    [name, details, sessions, schedule, consentedAt, timeZone, period],
  );
  const printing = useMutation({
    mutationFn: () => printPage(summaryPage(summary), `visit-summary-${period.lastDay}`),
    networkMode: 'always',
  });

  return (
    <Sheet
      title={t('summary.title')}
      onBack={onClose}
      footer={
        <>
          {printing.isError && <Notice tone="bad" message={t('summary.failed')} />}
          <ActionButton
            icon={ACTION.icon}
            label={t(ACTION.label)}
            busy={printing.isPending}
            onPress={() => printing.mutate()}
          />
        </>
      }
    >
      <PeriodPicker choice={choice} />
      <SummaryPreview summary={summary} />
    </Sheet>
  );
}

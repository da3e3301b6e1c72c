import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useCourses } from '../../hooks/useCourses';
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

interface VisitSummaryProps extends SummarySource {
  /** Stands in place of the preview, for a patient whose scores are covered. */
  cover?: ReactNode;
  onClose: () => void;
}

/** The visit summary, as a sheet over the present screen. It is the same for patient and clinician. */
export function VisitSummary({ onClose, cover, ...source }: VisitSummaryProps) {
  const { t } = useTranslation();
  const { name, details, sessions, story, schedule, consentedAt, timeZone, onlyShared } = source;
  const choice = usePeriodChoice(sessions, timeZone, 6, story);
  const { period } = choice;
  const courses = useCourses(sessions, timeZone);
  const summary = useMemo(
    () => summaryOf({ name, details, sessions, story, schedule, consentedAt, timeZone, onlyShared }, courses, choice),
    [name, details, sessions, story, schedule, consentedAt, timeZone, onlyShared, courses, choice],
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
      {cover || <SummaryPreview summary={summary} />}
      {cover && <Notice message={t('summary.holdsScores')} />}
    </Sheet>
  );
}

import { toldAt, type ReportOf } from '@ms-monitoring/core/reports/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/metrics';
import { formatInstant } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { circumstancesText, symptomsText } from './wording';

interface ReportTextProps {
  report: ReportOf<'change' | 'question'>;
  timeZone: string;
  /** Its state, and what can be done with it. */
  children?: ReactNode;
}

export function ReportText({ report, timeZone, children }: ReportTextProps) {
  const { t } = useTranslation();
  const text = report.kind === 'change' ? report.note : report.text;
  return (
    <Column gap="tight" style={{ paddingBottom: SPACE.tight }}>
      <AppText variant="caption" tone="muted">
        {formatInstant(toldAt(report), 'dateTime', timeZone)}
      </AppText>
      {report.kind === 'change' && (
        <>
          <AppText variant="strong">{symptomsText(report)}</AppText>
          <AppText>{circumstancesText(report)}</AppText>
        </>
      )}
      {text !== '' && <AppText>{t('symptoms.quoted', { text })}</AppText>}
      {children}
    </Column>
  );
}

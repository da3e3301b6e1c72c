import { toldAt, type ReportOf } from '@ms-monitoring/core/reports/report';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../../utils/format';
import { DialButton } from '../../common/DialButton';
import { circumstancesText, symptomsText } from '../../reports/wording';
import { MarkLine } from '../MarkLine';

export function OpenReport({ report, timeZone }: { report: ReportOf<'change'>; timeZone: string }) {
  const { t } = useTranslation();
  const { note, callBack: number } = report;
  const text = t('record.reported', {
    date: formatInstant(toldAt(report), 'short', timeZone),
    symptoms: symptomsText(report),
  });
  return (
    <>
      <MarkLine
        line={{ text, look: 'report' }}
        facts={[circumstancesText(report), ...(note ? [t('symptoms.quoted', { text: note })] : [])]}
      />
      {number && <DialButton kind="secondary" number={number} label={t('reports.callBack', { number })} />}
    </>
  );
}

import type { ReportOf } from '@ms-monitoring/core/reports/report';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import type { Local } from '../../data/localSession';
import { useConfirm } from '../../hooks/useConfirm';
import { ActionButton } from '../common/ActionButton';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { Row } from '../common/Layout';
import { ProblemText } from '../common/ProblemText';
import { DELIVERY_ICONS } from '../task/DeliveryLine';
import { ReportText } from './ReportText';
import { SendNowButton } from './SendNowButton';
import { useSaveReport } from './useSaveReport';

interface OwnReportProps {
  report: Local<ReportOf<'change' | 'question'>>;
  takingBack?: Local<ReportOf<'takenBack'>>;
}

export function OwnReport({ report, takingBack }: OwnReportProps) {
  const { t } = useTranslation();
  const { timeZone } = usePatient().scheduleFacts;
  const { confirm, dialog } = useConfirm();
  const save = useSaveReport();
  const { sharing } = report;

  async function takeBack() {
    const question = {
      title: t('reports.takeBackTitle'),
      message: t('reports.takeBackMessage'),
      confirmLabel: t('reports.takeBack'),
    };
    if (await confirm({ ...question, destructive: true })) save.mutate({ kind: 'takenBack', reportId: report.id });
  }

  return (
    <Card title={t(`reports.kinds.${report.kind}`)}>
      <ReportText report={report} timeZone={timeZone} />
      {takingBack ? (
        <Badge icon="arrow-undo-outline" label={t('reports.takenBack')} />
      ) : (
        <>
          <IconLine
            icon={DELIVERY_ICONS[sharing]}
            tone={sharing === 'synced' ? 'muted' : 'bad'}
            text={t(`reports.delivery.${sharing}`)}
          />
          <Row wrap>
            <SendNowButton reports={[report]} />
            <ActionButton kind="secondary" icon="arrow-undo-outline" label={t('reports.takeBack')} onPress={takeBack} />
          </Row>
        </>
      )}
      {takingBack && takingBack.sharing !== 'synced' && sharing === 'synced' && (
        <>
          <IconLine icon="warning-outline" tone="bad" text={t('reports.takenBackUnsent')} />
          <SendNowButton reports={[takingBack]} />
        </>
      )}
      {save.isError && <ProblemText>{t('reports.saveFailed')}</ProblemText>}
      {dialog}
    </Card>
  );
}

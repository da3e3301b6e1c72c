import { standing, toldAt } from '@ms-monitoring/core/reports/report';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePatient, usePatientData } from '../../contexts/PatientContext';
import { useRecords } from '../../hooks/useRecords';
import { formatInstant } from '../../utils/format';
import { MenuRow } from '../common/MenuRow';
import { Notice } from '../common/Notice';
import { CallButton } from '../profile/CallButton';
import { SendNowButton } from '../reports/SendNowButton';
import { symptomsText } from '../reports/wording';

const UNSENT_NAMED = 3;

export function UnsentReports() {
  const { t } = useTranslation();
  const { timeZone } = usePatient().scheduleFacts;
  const reports = useRecords(usePatientData().store.reports) ?? [];
  const unsent = standing('change', reports).filter(({ sharing }) => sharing !== 'synced');
  const lines = [
    ...unsent
      .slice(-UNSENT_NAMED)
      .map((report) =>
        t('common.labelled', { label: formatInstant(toldAt(report), 'short', timeZone), value: symptomsText(report) }),
      ),
    ...new Set(unsent.map(({ sharing }) => t(`reports.deliveryWhy.${sharing}`))),
  ];
  if (unsent.length === 0) return null;
  return (
    <Notice
      tone="bad"
      icon="cloud-offline-outline"
      title={t('reports.notReceived', { count: unsent.length })}
      message={lines.join('\n')}
    >
      <CallButton to="team" />
      <SendNowButton reports={unsent} />
    </Notice>
  );
}

export function ReportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="chatbubble-ellipses-outline"
      label={t('reports.title')}
      hint={t('reports.hint')}
      onPress={() => navigation.navigate('Report')}
    />
  );
}

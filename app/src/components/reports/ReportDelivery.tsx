import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { usePatientData } from '../../contexts/PatientContext';
import { useRecords } from '../../hooks/useRecords';
import { IconDisc } from '../common/IconDisc';
import { Column } from '../common/Layout';
import { StepHeading } from '../common/StepHeading';
import { DELIVERY_ICONS } from '../task/DeliveryLine';

/** Whether the report that was just saved has been sent. It follows the upload. */
export function ReportDelivery({ id }: { id: string }) {
  const { t } = useTranslation();
  const reports = useRecords(usePatientData().store.reports);
  const sharing = reports?.find((report) => report.id === id)?.sharing ?? 'pending';
  const title = t(`reports.delivery.${sharing}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Column centred role="status">
      <IconDisc name={DELIVERY_ICONS[sharing]} size={72} />
      <StepHeading centred title={title} subtitle={t(`reports.deliveryWhy.${sharing}`)} />
    </Column>
  );
}

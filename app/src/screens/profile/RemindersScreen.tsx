import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { Page } from '../../components/common/Page';
import { EmptyState } from '../../components/common/States';
import { ToggleRow } from '../../components/common/ToggleRow';
import { DeliveryNotice } from '../../components/reminders/DeliveryNotice';
import { TaskReminders } from '../../components/reminders/TaskReminders';
import { usePatient } from '../../contexts/PatientContext';
import { useReminderStatus } from '../../hooks/useReminders';
import type { ScreenProps } from '../../navigation/routes';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const { consent, changeConsent } = usePatient();
  const { permission } = useReminderStatus();
  const master = useMutation({ mutationFn: (reminders: boolean) => changeConsent({ reminders }) });
  const isOn = consent.monitoring && consent.reminders;

  return (
    <Page title={t('reminders.title')} onBack={navigation.goBack}>
      {permission === 'unsupported' ? (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('reminders.phoneOnlyTitle')}
          message={t('reminders.phoneOnly')}
        />
      ) : (
        <>
          <Card>
            <ToggleRow
              label={t('reminders.master')}
              hint={t(consent.monitoring ? 'reminders.masterHint' : 'reminders.needsMonitoring')}
              value={isOn}
              disabled={!consent.monitoring || master.isPending}
              onChange={master.mutate}
            />
            <FailureText error={master.error} />
          </Card>
          {isOn && <DeliveryNotice />}
          {isOn && <TaskReminders />}
        </>
      )}
    </Page>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card, Overline } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { Page } from '../../components/common/Page';
import { ToggleRow } from '../../components/common/ToggleRow';
import { DeliveryNotice } from '../../components/reminders/DeliveryNotice';
import { MailReminders } from '../../components/reminders/MailReminders';
import { TaskReminders } from '../../components/reminders/TaskReminders';
import { usePatient } from '../../contexts/PatientContext';
import { useReminderStatus } from '../../hooks/useReminders';
import type { ScreenProps } from '../../navigation/routes';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const { consent, changeConsent } = usePatient();
  const canNotify = useReminderStatus().permission !== 'unsupported';
  const master = useMutation({ mutationFn: (reminders: boolean) => changeConsent({ reminders }) });
  const isOn = consent.monitoring && consent.reminders;
  const hint = canNotify ? 'reminders.masterHint' : 'reminders.mailOnly';

  return (
    <Page title={t('reminders.title')} onBack={navigation.goBack}>
      <Card>
        <ToggleRow
          label={t('reminders.master')}
          hint={t(consent.monitoring ? hint : 'reminders.needsMonitoring')}
          value={isOn}
          disabled={!consent.monitoring || master.isPending}
          onChange={master.mutate}
        />
        <FailureText error={master.error} />
      </Card>
      {isOn && (
        <>
          <DeliveryNotice />
          <Overline>{t('reminders.mail.title')}</Overline>
          <MailReminders />
        </>
      )}
      {isOn && canNotify && (
        <>
          <Overline>{t('reminders.onPhone')}</Overline>
          <AppText tone="muted">{t('reminders.onPhoneHint')}</AppText>
          <TaskReminders />
        </>
      )}
    </Page>
  );
}

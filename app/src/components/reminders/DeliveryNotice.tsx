import { useTranslation } from 'react-i18next';
import { askToNotify, useReminderStatus } from '../../hooks/useReminders';
import { planKeeper } from '../../services/reminders';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { SettingsLink } from '../common/SettingsLink';

/** Says why the phone would not show a reminder, with the way to mend it. */
export function DeliveryNotice() {
  const { t } = useTranslation();
  const { permission, failed } = useReminderStatus();
  if (failed) {
    return (
      <Notice tone="bad" message={t('reminders.failed')}>
        <ActionButton kind="secondary" icon="refresh" label={t('common.tryAgain')} onPress={planKeeper.retry} />
      </Notice>
    );
  }
  if (permission !== 'askable' && permission !== 'denied') return null;
  return (
    <Notice
      tone="bad"
      icon="notifications-off-outline"
      title={t('reminders.deniedTitle')}
      message={t('reminders.denied')}
    >
      {permission === 'askable' ? (
        <ActionButton kind="secondary" label={t('reminders.allow')} onPress={askToNotify} />
      ) : (
        <SettingsLink directions={t('reminders.directions')} />
      )}
    </Notice>
  );
}

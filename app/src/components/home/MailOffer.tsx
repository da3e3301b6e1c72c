import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePatient } from '../../contexts/PatientContext';
import { defineSetting } from '../../data/settings';
import { reminderMailQuery } from '../../hooks/useReminderMail';
import { useReminderStatus } from '../../hooks/useReminders';
import { useSetting } from '../../hooks/useSetting';
import { MenuRow } from '../common/MenuRow';

const OFFER_OPENED = defineSetting('mailOfferOpened', z.boolean(), false);

/** Someone who has agreed to reminders in a browser would otherwise wait for them in vain. */
export function MailOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { consent } = usePatient();
  const [opened, saveOpened] = useSetting(OFFER_OPENED);
  const enabled = useReminderStatus().permission === 'unsupported' && consent.reminders && !opened;
  const { data } = useQuery({ ...reminderMailQuery, enabled, staleTime: Infinity });
  if (!enabled || !data?.canSend || data.choice) return null;

  function open() {
    // If this is not stored, the offer merely stays.
    saveOpened(true).catch(() => undefined);
    navigation.navigate('Reminders');
  }
  return (
    <MenuRow
      icon="mail-outline"
      label={t('reminders.mail.offer')}
      hint={t('reminders.mail.offerHint')}
      onPress={open}
    />
  );
}

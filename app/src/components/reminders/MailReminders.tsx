import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { reminderMailQuery, useMailNeeds } from '../../hooks/useReminderMail';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { LoadingCards } from '../common/States';
import { MailForm } from './MailForm';

const WAYS_ON = {
  facility: { screen: 'Join', label: 'enrolment.title' },
  sharing: { screen: 'MyData', label: 'reminders.mail.openMyData' },
  newText: { screen: 'Consent', label: 'consent.read' },
} as const;

function StoredChoice() {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useQuery({ ...reminderMailQuery, refetchOnMount: 'always' });
  if (data) return <MailForm {...data} />;
  if (!error) return <LoadingCards count={1} />;
  return (
    <>
      <FailureText error={error} />
      <ActionButton kind="secondary" icon="refresh" label={t('common.tryAgain')} busy={isFetching} onPress={refetch} />
    </>
  );
}

export function MailReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needs = useMailNeeds();
  if (!needs) {
    return (
      <Card>
        <StoredChoice />
      </Card>
    );
  }
  const { screen, label } = WAYS_ON[needs];
  return (
    <Card>
      <AppText>{t(`reminders.mail.needs.${needs}`)}</AppText>
      <ActionButton kind="secondary" label={t(label)} onPress={() => navigation.navigate(screen)} />
    </Card>
  );
}

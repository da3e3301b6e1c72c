import { zodResolver } from '@hookform/resolvers/zod';
import { CONSENT_VERSION, type Account, type ConsentChoices } from '@ms-monitoring/core/api/account';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { FailureText } from '../../components/common/FailureText';
import { FormField } from '../../components/common/FormField';
import { Page } from '../../components/common/Page';
import { PurposeCards } from '../../components/consent/PurposeCards';
import { NoticeRow } from '../../components/privacy/NoticeRow';
import { useAuth } from '../../contexts/AuthContext';
import { noticeQuery, usePrivacyNotice } from '../../hooks/usePrivacyNotice';
import { currentLanguage } from '../../locales/i18n';
import { api } from '../../services/api';

const NOTHING: ConsentChoices = { monitoring: false, sharing: false, reminders: false };

interface ConsentScreenProps {
  account: Account;
  /** As typed at enrolment. Empty if the app was closed since. */
  name: string;
  onDecline: () => void;
}

export function ConsentScreen({ account, name, onDecline }: ConsentScreenProps) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const privacyNotice = usePrivacyNotice(account.user.facilityId);
  const { setAccount } = useAuth();
  const [choices, setChoices] = useState(NOTHING);
  const knownName = name || account.user.displayName;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ROUTES.rename.body),
    defaultValues: { displayName: knownName },
  });
  const answer = useMutation({
    async mutationFn(given: ConsentChoices & { displayName?: string }) {
      const shown = given.monitoring ? await client.ensureQueryData(noticeQuery(account.user.facilityId)) : undefined;
      const terms = { version: CONSENT_VERSION, noticeId: shown?.notice?.id, language: currentLanguage() };
      const answered = await api('putConsent', { body: { ...given, ...terms } });
      if (!given.monitoring) onDecline();
      await setAccount(answered);
    },
  });
  const goBack = useMutation({ mutationFn: async () => setAccount(await api('undoEnrolment')) });

  return (
    <Page
      title={t('consent.title')}
      onBack={() => answer.isPending || goBack.mutate()}
      footer={
        <>
          <FailureText error={answer.error ?? goBack.error ?? (privacyNotice.isLoadingError && privacyNotice.error)} />
          {privacyNotice.isLoadingError && (
            <ActionButton kind="secondary" label={t('common.tryAgain')} onPress={privacyNotice.refetch} />
          )}
          <ActionButton
            label={t('consent.accept')}
            disabled={!choices.monitoring || privacyNotice.isLoadingError}
            busy={answer.isPending}
            onPress={handleSubmit((named) => answer.mutate({ ...choices, ...named }))}
          />
          <ActionButton
            kind="quiet"
            label={t('consent.decline')}
            disabled={answer.isPending}
            onPress={() => answer.mutate(NOTHING)}
          />
        </>
      }
    >
      <AppText tone="muted">{t('consent.subtitle')}</AppText>
      {!knownName && <FormField control={control} name="displayName" label={t('enrolment.name')} autoComplete="name" />}
      <NoticeRow facility={account.facility} />
      <PurposeCards
        facility={account.facility?.name ?? ''}
        hasEarlierHistory={account.firstConsentAt !== null}
        choices={choices}
        onChange={(purpose, isOn) => setChoices({ ...choices, [purpose]: isOn })}
      />
    </Page>
  );
}

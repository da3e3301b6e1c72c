import { zodResolver } from '@hookform/resolvers/zod';
import { CONSENT_VERSION, PURPOSES, type Account, type ConsentChoices } from '@ms-monitoring/core/api/account';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { FormField } from '../../components/common/FormField';
import { IconLine } from '../../components/common/IconLine';
import { Page } from '../../components/common/Page';
import { ToggleRow } from '../../components/common/ToggleRow';
import { useAuth } from '../../contexts/AuthContext';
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
  const { setAccount } = useAuth();
  const [choices, setChoices] = useState(NOTHING);
  const knownName = name || account.user.displayName;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ROUTES.rename.body),
    defaultValues: { displayName: knownName },
  });
  const answer = useMutation({
    async mutationFn(given: ConsentChoices & { displayName?: string }) {
      const answered = await api('putConsent', { body: { ...given, version: CONSENT_VERSION } });
      if (!given.monitoring) onDecline();
      await setAccount(answered);
    },
  });
  const facility = account.facility?.name ?? '';

  return (
    <Page
      title={t('consent.title')}
      footer={
        <>
          <FailureText error={answer.error} />
          <ActionButton
            label={t('consent.accept')}
            disabled={!choices.monitoring}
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
      {PURPOSES.map((purpose) => (
        <Card key={purpose}>
          <ToggleRow
            label={t(`consent.${purpose}`)}
            hint={t(`consent.${purpose}Purpose`, { facility })}
            value={choices[purpose]}
            onChange={(value) => setChoices({ ...choices, [purpose]: value })}
          />
          {purpose === 'sharing' && !choices.sharing && (
            <IconLine icon="phone-portrait-outline" text={t('consent.noBackup')} />
          )}
        </Card>
      ))}
    </Page>
  );
}

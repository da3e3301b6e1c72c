import { CONSENT_VERSION, type ConsentChoices } from '@ms-monitoring/core/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FailureText } from '../../components/common/FailureText';
import { IconLine } from '../../components/common/IconLine';
import { Page } from '../../components/common/Page';
import { PurposeCards } from '../../components/consent/PurposeCards';
import { TEXT_PUT_OFF } from '../../components/consent/textPutOff';
import { NoticeRow } from '../../components/privacy/NoticeRow';
import { useConsentChange } from '../../components/privacy/useConsentChange';
import { usePatient } from '../../contexts/PatientContext';
import { useSetting } from '../../hooks/useSetting';
import type { ScreenProps } from '../../navigation/routes';

/** Today's consent text, for a patient who has consented before. Either answer goes back to the screen that asked. */
export function ConsentTextScreen({ navigation }: ScreenProps<'Consent'>) {
  const { t } = useTranslation();
  const { account, consent } = usePatient();
  const [, putOff] = useSetting(TEXT_PUT_OFF);
  const change = useConsentChange();
  const [isNew] = useState(account.consent?.version !== CONSENT_VERSION);
  const [switched, setSwitched] = useState<Partial<ConsentChoices>>({});
  const choices = { ...consent, ...switched };

  function notNow() {
    // At worst Home offers it again.
    putOff(CONSENT_VERSION).catch(() => undefined);
    navigation.goBack();
  }

  return (
    <Page
      title={t('consent.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureText error={change.error} />
          <ActionButton
            label={t('consent.accept')}
            disabled={!choices.monitoring}
            busy={change.busy}
            onPress={() => change.acceptText(switched, navigation.goBack)}
          />
          {isNew && <ActionButton kind="quiet" label={t('consent.notNow')} disabled={change.busy} onPress={notNow} />}
        </>
      }
    >
      {isNew && (
        <Card title={t('consent.whatIsNew')}>
          <IconLine icon="chatbubble-outline" text={t('consent.news.reports')} />
          <IconLine icon="medkit-outline" text={t('consent.news.eventsAndNotes')} />
          <IconLine icon="mail-outline" text={t('consent.news.email')} />
          <IconLine icon="business-outline" text={t('consent.points.moving')} />
        </Card>
      )}
      <AppText tone="muted">{t('consent.subtitle')}</AppText>
      <NoticeRow facility={account.facility} />
      <PurposeCards
        facility={account.facility?.name ?? t('myData.yourFacility')}
        choices={choices}
        onChange={(purpose, isOn) => setSwitched({ ...switched, [purpose]: isOn })}
      />
      {change.dialog}
    </Page>
  );
}

import { CONSENT_VERSION } from '@ms-monitoring/core/api/account';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useSetting } from '../../hooks/useSetting';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';
import { Notice } from '../common/Notice';
import { useConsentChange } from '../privacy/useConsentChange';
import { WithdrawalNotice } from '../privacy/WithdrawalNotice';
import { TEXT_PUT_OFF } from './textPutOff';

function SharingQuestion() {
  const { t } = useTranslation();
  const { switchTo, busy, error, dialog } = useConsentChange();
  return (
    <Notice tone="bad" title={t('myData.unknownTitle')} message={t('myData.unknown')}>
      <ActionButton
        kind="secondary"
        label={t('myData.switchOn.sharing.confirm')}
        busy={busy}
        onPress={() => switchTo('sharing', true)}
      />
      <ActionButton
        kind="quiet"
        label={t('myData.switchOff.sharing.confirm')}
        onPress={() => switchTo('sharing', false)}
      />
      <FailureText error={error} />
      {dialog}
    </Notice>
  );
}

/** What Home has to say or ask about consent. */
export function ConsentNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, consent, sharingUnknown, withdrawalPending } = usePatient();
  const [putOff] = useSetting(TEXT_PUT_OFF);
  const isTakingPart = account.facility !== null && consent.monitoring;
  const isNewTextDue = account.consent?.version !== CONSENT_VERSION && putOff !== CONSENT_VERSION;
  const teamStillSees = withdrawalPending && account.consent?.sharing && !consent.sharing;

  if (sharingUnknown && isTakingPart && account.consent?.sharing) return <SharingQuestion />;
  return (
    <>
      {teamStillSees && <WithdrawalNotice />}
      {isTakingPart && !consent.sharing && <Notice icon="phone-portrait-outline" message={t('home.notSharing')} />}
      {isTakingPart && isNewTextDue && (
        <Notice icon="document-text-outline" title={t('consent.offerTitle')} message={t('consent.offer')}>
          <ActionButton kind="secondary" label={t('consent.read')} onPress={() => navigation.navigate('Consent')} />
        </Notice>
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';
import { Notice } from '../common/Notice';
import { useConsentChange } from '../privacy/useConsentChange';
import { WithdrawalNotice } from '../privacy/WithdrawalNotice';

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

/** Where sharing is not as the patient may believe. */
export function ConsentNotices() {
  const { account, consent, sharingUnknown, withdrawalPending } = usePatient();
  if (!account.consent?.sharing) return null;
  if (sharingUnknown && account.facility && consent.monitoring) return <SharingQuestion />;
  return withdrawalPending && !consent.sharing ? <WithdrawalNotice /> : null;
}

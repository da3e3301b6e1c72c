import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { Notice } from '../common/Notice';

export function WithdrawalNotice() {
  const { t } = useTranslation();
  const { account, withdrawalPending } = usePatient();
  if (!withdrawalPending) return null;
  const message = t(account.withdrawalSecret ? 'leaving.withdrawalWaits' : 'leaving.withdrawalNeedsSignIn');
  return <Notice icon="cloud-offline-outline" message={message} />;
}

import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth, useAuthSession } from '../../contexts/AuthContext';
import { Notice } from '../common/Notice';

const TONES = {
  signInEnded: 'accent',
  accountDeleted: 'good',
  deletionNotMade: 'bad',
  deletionUnconfirmed: 'bad',
  deviceWiped: 'good',
  removedFromFacility: 'bad',
} as const;

/** Why the last screen has gone, and whether a withdrawal is still on its way. */
export function SignedOutNotices() {
  const { t } = useTranslation();
  const { ending } = useAuth();
  const { withdrawals } = useAuthSession();
  const isWaiting = useSyncExternalStore(withdrawals.subscribe, () => withdrawals.isWaiting);
  return (
    <>
      {ending && <Notice tone={TONES[ending]} message={t(`leaving.why.${ending}`)} />}
      {isWaiting && <Notice icon="cloud-offline-outline" message={t('leaving.withdrawalWaits')} />}
    </>
  );
}

import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth, useAuthSession } from '../../contexts/AuthContext';
import { reviewDrafts } from '../../data/reviewDrafts';
import { Notice } from '../common/Notice';

const TONES = {
  signInEnded: 'accent',
  idle: 'accent',
  passkeyRequired: 'accent',
  passkeyAdded: 'good',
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
      {reviewDrafts.hasNotes() && <Notice icon="create-outline" message={t('idle.noteKept')} />}
      {isWaiting && <Notice icon="cloud-offline-outline" message={t('leaving.withdrawalWaits')} />}
    </>
  );
}

import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useAuthSession } from '../../contexts/AuthContext';
import { reviewDrafts } from '../../data/reviewDrafts';
import { clearInvitation } from '../../hooks/useInvitation';
import { useWakeUps } from '../../hooks/useWakeUps';
import { IdleWatch } from '../../services/auth/idleWatch';
import { reportActivity, watchActivity } from '../../services/device/activity';
import { ConfirmDialog } from '../common/ConfirmDialog';

let lastStaffId: string | undefined;

/** The same person goes on where they were. A colleague gets neither their notes nor the record that they had open. */
function handOverTo(staffId: string): void {
  if (lastStaffId && lastStaffId !== staffId) {
    reviewDrafts.clear();
    clearInvitation();
  }
  lastStaffId = staffId;
}

/** Around a member of staff's screens. Locking ends the sign-in, so that no data or token is left behind a cover. */
export function IdleLock({ staffId, children }: { staffId: string; children: ReactNode }) {
  const { t } = useTranslation();
  const auth = useAuthSession();
  const [watch] = useState(() => new IdleWatch(auth.device, auth.signInId));
  const state = useSyncExternalStore(watch.subscribe, () => watch.state);

  useEffect(() => handOverTo(staffId), [staffId]);
  useEffect(() => watch.start(), [watch]);
  useEffect(() => watchActivity(watch.noteActivity), [watch]);
  useWakeUps(watch.check, undefined);
  useEffect(() => {
    if (state !== 'locked') return;
    Toast.hide();
    // Should the keychain fail to drop the token, the stored time locks it again at the next launch.
    auth.leave('idle').catch(() => undefined);
  }, [auth, state]);

  if (state === 'checking' || state === 'locked') return null;
  const question = {
    title: t('idle.warningTitle'),
    message: t('idle.warning'),
    cancelLabel: t('idle.stay'),
    confirmLabel: t('common.signOut'),
    defaultsToNo: true,
  };
  return (
    <View style={styles.fill} onTouchStart={reportActivity}>
      {children}
      {state === 'warning' && (
        <ConfirmDialog unasked question={question} onAnswer={(leaves) => (leaves ? auth.signOut() : watch.stay())} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useDeadline } from '../../hooks/useDeadline';
import { feelMistake } from '../../services/device/haptics';
import { ActionButton } from '../common/ActionButton';
import { IconLine } from '../common/IconLine';
import { Column } from '../common/Layout';
import { HoldButton } from './HoldButton';

const CONFIRM_WITHIN_MS = 6000;

/** Stopping takes a hold at the bottom and then a tap at the top, because a thigh can hold. */
export function PocketLock({ onStop, children }: { onStop: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const [relockMs, setRelockMs] = useState<number | null>(null);
  useDeadline(relockMs, () => setRelockMs(null));

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  function unlock() {
    feelMistake();
    setRelockMs(performance.now() + CONFIRM_WITHIN_MS);
  }

  return (
    <Column grow style={styles.page}>
      <View style={styles.top}>
        {relockMs === null ? (
          <Column centred>
            <IconLine icon="lock-closed-outline" tone="muted" text={t('walk.lock.locked')} />
          </Column>
        ) : (
          <ActionButton kind="destructive" label={t('walk.lock.confirm')} onPress={onStop} />
        )}
      </View>
      {children}
      <HoldButton label={t('walk.lock.hold')} onHeld={unlock} />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACE.page, userSelect: 'none' },
  top: { minHeight: 52, justifyContent: 'center' },
});

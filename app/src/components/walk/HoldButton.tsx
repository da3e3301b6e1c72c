import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeadline } from '../../hooks/useDeadline';
import { ActionButton } from '../common/ActionButton';

const HOLD_MS = 1500;
/** A shaking finger may leave the glass for this long, and the button by this far. */
const FORGIVEN = { liftMs: 250, strayPt: 64 };

const nothing = () => undefined;

/** Times the hold itself, because the platform's long press gives up once a finger has moved by under 2 mm. */
export function HoldButton({ label, onHeld }: { label: string; onHeld: () => void }) {
  const [doneAtMs, setDoneAtMs] = useState<number | null>(null);
  const [forgivenUntilMs, setForgivenUntilMs] = useState<number | null>(null);
  useDeadline(forgivenUntilMs, () => setDoneAtMs(null));
  useDeadline(doneAtMs, onHeld);

  return (
    <ActionButton
      kind="secondary"
      label={label}
      style={styles.button}
      pressRetentionOffset={FORGIVEN.strayPt}
      onPressIn={() => {
        setForgivenUntilMs(null);
        setDoneAtMs(doneAtMs ?? performance.now() + HOLD_MS);
      }}
      onPressOut={() => setForgivenUntilMs(performance.now() + FORGIVEN.liftMs)}
      onPress={nothing}
      // Without a handler, the browser's menu takes a long touch away.
      onLongPress={nothing}
      onAccessibilityTap={onHeld}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onHeld}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: 80, touchAction: 'none' } });

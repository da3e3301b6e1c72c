import { DIGITS, KEYPAD_SIDE, type Digit } from '@ms-monitoring/core/cognition/keypad';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { DigitGlyph } from './Glyph';

const SMALLEST_KEY = 56;
const ACTIVATE = [{ name: 'activate' }];

interface KeyProps {
  digit: Digit;
  pressed: boolean;
  /** For screen readers, switches and voice control. Without it the keypad is a small picture. */
  onActivate?: (digit: Digit) => void;
}

const Key = memo(function Key({ digit, pressed, onActivate }: KeyProps) {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <View
        {...(onActivate && {
          accessible: true,
          role: 'button',
          accessibilityActions: ACTIVATE,
          onAccessibilityAction: () => onActivate(digit),
          onAccessibilityTap: () => onActivate(digit),
        })}
        style={[styles.key, pressed && styles.pressed]}
      >
        <DigitGlyph digit={digit} size={onActivate ? 34 : 18} tone={pressed ? 'onGold' : 'text'} />
      </View>
    </View>
  );
});

/** Only draws. Touches are matched to keys by position, in `useKeypadInput`. */
export function Keypad({
  ref,
  pressed,
  onActivate,
}: Pick<KeyProps, 'onActivate'> & { ref?: Ref<View>; pressed?: Digit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      ref={ref}
      role="group"
      aria-label={t('cognition.keypad')}
      collapsable={false}
      style={onActivate ? styles.keypad : styles.picture}
    >
      {Array.from({ length: KEYPAD_SIDE }, (_, row) => (
        <View key={row} style={styles.row}>
          {DIGITS.slice(row * KEYPAD_SIDE, (row + 1) * KEYPAD_SIDE).map((digit) => (
            <Key key={digit} digit={digit} pressed={digit === pressed} onActivate={onActivate} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  keypad: { height: '42%', minHeight: KEYPAD_SIDE * (SMALLEST_KEY + SPACE.small), maxHeight: 330 },
  picture: { width: 144, height: 132 },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, padding: SPACE.tight },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  pressed: { backgroundColor: colors.gold, borderColor: colors.gold },
}));

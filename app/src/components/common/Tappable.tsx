import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../constants/metrics';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { feelTap } from '../../services/device/haptics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const CHOICE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be pressed: large enough for a thumb, and it shows and is felt. */
export function Tappable({ onPress, style, role = 'button', disabled, ...rest }: TappableProps) {
  const still = useReducedMotion();
  // On web only buttons answer the space bar by themselves.
  const spaceBar = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...(CHOICE_ROLES.includes(role) && spaceBar)}
      role={role}
      disabled={disabled}
      onPress={() => {
        feelTap();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !still && styles.shrunk,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});

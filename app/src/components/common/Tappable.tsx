import { useRef, type Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../constants/metrics';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { reportActivity } from '../../services/device/activity';
import { feelTap } from '../../services/device/haptics';
import { isSecondTap, noteLanding } from './secondTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** For a plus or minus, which people tap quickly on purpose: once it has been pressed, every tap on it counts. */
  repeats?: boolean;
}

const CHOICE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be pressed: large enough for a thumb, it shows and is felt, and a bounce counts once. */
export function Tappable({ onPress, style, role = 'button', disabled, repeats, ...rest }: TappableProps) {
  const still = useReducedMotion();
  const pressedBefore = useRef(false);
  function press() {
    pressedBefore.current = true;
    reportActivity();
    feelTap();
    onPress();
  }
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
      // Without this VoiceOver sends its double tap as a touch.
      onAccessibilityTap={disabled ? undefined : press}
      {...rest}
      {...(CHOICE_ROLES.includes(role) && spaceBar)}
      role={role}
      disabled={disabled}
      onTouchStart={(event) => {
        noteLanding(event);
        rest.onTouchStart?.(event);
      }}
      onPress={(event) => {
        if (!isSecondTap(event) || (repeats && pressedBefore.current)) press();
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

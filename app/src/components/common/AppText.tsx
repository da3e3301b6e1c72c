import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../../constants/palette';
import { TYPE, type TextVariant } from '../../constants/type';
import { useAppearance } from '../../contexts/AppearanceContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function AppText({ variant = 'body', tone = 'text', centred, level, style, ...rest }: AppTextProps) {
  const { colors } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[styles.text, styles[variant], { color: colors[tone] }, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});

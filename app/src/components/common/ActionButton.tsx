import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles, useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const TONES = { main: 'onGold', secondary: 'accent', destructive: 'bad', quiet: 'accent' } as const;

interface ActionButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function ActionButton({ label, kind = 'main', icon, busy, onPress, style, ...rest }: ActionButtonProps) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const tone = TONES[kind];
  return (
    <Tappable {...rest} aria-busy={busy} onPress={() => busy || onPress()} style={[styles.button, styles[kind], style]}>
      {kind === 'main' && <LinearGradient colors={[colors.gold, colors.goldDeep]} style={styles.gradient} />}
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={22} />}
      <AppText variant="strong" tone={tone} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
  gradient: { ...StyleSheet.absoluteFill, zIndex: -1, borderRadius: RADIUS.button },
  main: { backgroundColor: colors.goldDeep, isolation: 'isolate' },
  secondary: { borderWidth: 1.5, borderColor: colors.accent },
  destructive: { borderWidth: 1.5, borderColor: colors.bad },
  quiet: { minHeight: 48 },
}));

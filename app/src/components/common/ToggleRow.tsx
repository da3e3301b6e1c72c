import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';

interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, because the platform's own is too small a target for an unsteady hand. */
export function ToggleRow({ label, hint, value, onChange, disabled }: ToggleRowProps) {
  const styles = useStyles();
  return (
    <Column gap="tight">
      <Tappable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
        <Row>
          <AppText variant="strong" style={styles.label}>
            {label}
          </AppText>
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]}>{value && <Icon name="checkmark" size={18} />}</View>
          </View>
        </Row>
      </Tappable>
      {hint && <AppText tone="muted">{hint}</AppText>}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { flex: 1 },
  track: {
    width: 58,
    padding: SPACE.hair,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { backgroundColor: colors.gold, borderColor: colors.accent, alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbOn: { backgroundColor: colors.card },
}));

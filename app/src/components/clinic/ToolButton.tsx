import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';

/** A lesser action, of which several stand in one row. */
export function ToolButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} />
      <AppText variant="badge" tone="accent">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.tight,
    paddingHorizontal: SPACE.small,
  },
});

import { View } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';

export function ProgressTrack({ value, total, label }: { value: number; total: number; label: string }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / total}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));

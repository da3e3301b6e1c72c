import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useForeground } from '../../hooks/useForeground';
import { IconDisc } from './IconDisc';

/** Hides results from the picture that the system keeps for its app switcher. */
export function SwitcherCover() {
  const styles = useStyles();
  if (useForeground()) return null;
  return (
    <View testID="switcher-cover" style={styles.cover}>
      <IconDisc name="lock-closed-outline" size={96} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.page, alignItems: 'center', justifyContent: 'center' },
}));

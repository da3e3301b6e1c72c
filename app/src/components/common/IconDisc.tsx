import { View } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { Icon, type IconName } from './Icon';

export function IconDisc({ name, size = 48 }: { name: IconName; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={name} size={size * 0.54} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

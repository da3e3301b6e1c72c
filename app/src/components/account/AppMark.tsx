import { Image, StyleSheet } from 'react-native';
import icon from '../../../assets/icon.png';
import { RADIUS, SPACE } from '../../constants/metrics';

export function AppMark() {
  return <Image aria-hidden source={icon} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 96, height: 96, borderRadius: RADIUS.card + SPACE.small, alignSelf: 'center' },
});

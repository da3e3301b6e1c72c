import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

/** One point of a list, with a picture in place of a bullet. */
export function IconLine({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }) {
  return (
    <Row style={styles.line}>
      <Icon name={icon} tone={tone} />
      <AppText tone={tone}>{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });

import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'text', style, ...rest }: IconButtonProps) {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} size={26} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

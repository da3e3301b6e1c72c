import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { AppText } from './AppText';
import { TappableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  destructive?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, label, hint, destructive, onPress }: MenuRowProps) {
  return (
    <TappableCard onPress={onPress} style={styles.row}>
      <Row>
        <Icon name={icon} tone={destructive ? 'bad' : 'accent'} />
        <Column gap="hair" grow>
          <AppText tone={destructive ? 'bad' : 'text'}>{label}</AppText>
          {hint && (
            <AppText variant="caption" tone="muted">
              {hint}
            </AppText>
          )}
        </Column>
        <Icon name="chevron-forward" tone="muted" size={20} />
      </Row>
    </TappableCard>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, borderRadius: RADIUS.button, paddingVertical: SPACE.gap } });

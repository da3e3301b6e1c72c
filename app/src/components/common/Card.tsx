import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

export function Overline({ children }: { children: string }) {
  return (
    <AppText variant="overline" tone="accent" level={2}>
      {children}
    </AppText>
  );
}

export function Card({ title, children, style, ...rest }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, style]}>
      {title && <Overline>{title}</Overline>}
      {children}
    </View>
  );
}

export function TappableCard({ style, ...rest }: TappableProps) {
  const styles = useStyles();
  return <Tappable {...rest} style={[styles.card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    boxShadow: colors.shadow,
    padding: SPACE.page,
    gap: SPACE.gap,
  },
}));

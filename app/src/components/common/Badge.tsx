import { RADIUS, SPACE } from '../../constants/metrics';
import type { Tone } from '../../constants/palette';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export function Badge({ label, icon, tone = 'muted' }: { label: string; icon?: IconName; tone?: Tone }) {
  const styles = useStyles();
  return (
    <Row gap="tight" style={styles.badge}>
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    backgroundColor: colors.raised,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.tight,
  },
}));

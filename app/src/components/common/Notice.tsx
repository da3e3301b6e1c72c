import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles, useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'accent' | 'good' | 'bad';
  icon?: IconName;
  /** For news that asks for nothing. */
  quiet?: boolean;
  /** Buttons that act on it. */
  children?: ReactNode;
}

const ICONS = {
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  bad: 'warning-outline',
} as const;

export function Notice({ message, title, tone = 'accent', icon = ICONS[tone], quiet, children }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <Column
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { borderColor: colors[quiet ? 'cardEdge' : tone] }]}
    >
      <Row style={styles.top}>
        <Icon name={icon} tone={tone} />
        <Column gap="tight" grow>
          {title && (
            <AppText variant="strong" tone={quiet ? 'text' : tone}>
              {title}
            </AppText>
          )}
          <AppText>{message}</AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { backgroundColor: colors.card, borderRadius: RADIUS.button, borderWidth: 1, padding: SPACE.page },
  top: { alignItems: 'flex-start' },
}));

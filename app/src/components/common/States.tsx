import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppReplaced } from '../../utils/script';
import { errorText } from '../../utils/wording';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { NewVersionButton } from './NewVersionButton';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** 1 on a page with no header. */
  level?: 1 | 2;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, level = 2, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column centred style={styles.empty}>
      <IconDisc name={icon} size={72} />
      <AppText variant="heading" level={level} centred>
        {title}
      </AppText>
      {message && (
        <AppText tone="muted" centred>
          {message}
        </AppText>
      )}
      {children}
    </Column>
  );
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (error instanceof AppReplaced) {
    return (
      <EmptyState icon="refresh" title={t('upgrade.ready')} message={t('upgrade.needed')}>
        <NewVersionButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="cloud-offline-outline" title={t('common.loadFailed')} message={errorText(error)}>
      <ActionButton kind="secondary" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Grey shapes where cards are about to appear. */
export function LoadingCards({ count = 3, height = 84 }: { count?: number; height?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.shape, { height }]} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { flexGrow: 1, paddingVertical: SPACE.large },
  shape: { backgroundColor: colors.raised, borderRadius: RADIUS.card },
}));

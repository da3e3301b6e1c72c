import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export interface PageHeaderProps {
  title: string;
  onBack?: () => void;
  /** An icon button at the far side. */
  action?: ReactNode;
}

export const PageHeader = memo(function PageHeader({ title, onBack, action }: PageHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap="tight" style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      </View>
      <AppText variant="heading" level={1} centred style={styles.title}>
        {title}
      </AppText>
      <View style={styles.side}>{action}</View>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACE.tight },
  side: { minWidth: TOUCH_TARGET },
  title: { flex: 1 },
});

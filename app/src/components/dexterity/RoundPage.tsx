import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/metrics';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Page } from '../common/Page';

export const ROUND_HEADER_PT = 56;

interface RoundPageProps {
  title: string;
  exit: ReactNode;
  gauge?: ReactNode;
  children: ReactNode;
}

/** Its header keeps one height at any text size, so that the board fits a small phone and never shifts. */
export function RoundPage({ title, exit, gauge, children }: RoundPageProps) {
  return (
    <Page fixed>
      <Row gap="tight" style={styles.header}>
        <View style={styles.corner}>{exit}</View>
        <AppText variant="heading" level={1} centred numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.corner}>{gauge}</View>
      </Row>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { height: ROUND_HEADER_PT, paddingHorizontal: SPACE.tight },
  title: { flex: 1 },
  corner: { minWidth: TOUCH_TARGET },
});

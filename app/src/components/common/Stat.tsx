import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Layout';

interface StatProps {
  value: string;
  unit?: string;
  label?: string;
  large?: boolean;
  /** The value is words, such as "Not tested". */
  absent?: boolean;
  /** A note below the number. */
  children?: ReactNode;
}

export function useCellStyle(minWidth = 120) {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useTextScale() };
}

export function Stat({ value, unit, label, large, absent, children }: StatProps) {
  return (
    <Column gap="hair">
      {label && <AppText tone="muted">{label}</AppText>}
      <Row gap="small" wrap style={styles.figure}>
        <AppText variant={absent ? 'heading' : large ? 'hero' : 'number'}>{value}</AppText>
        {unit && <AppText tone="muted">{unit}</AppText>}
      </Row>
      {children}
    </Column>
  );
}

/** Lays out cells side by side while they fit. */
export function StatGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

export function StatCell(props: StatProps) {
  return (
    <View style={useCellStyle()}>
      <Stat {...props} />
    </View>
  );
}

export function StatTile({ label, ...rest }: StatProps) {
  return (
    <Card title={label} style={[useCellStyle(), styles.tile]}>
      <Stat {...rest} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', rowGap: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  tile: { gap: SPACE.tight },
});

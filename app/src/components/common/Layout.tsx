import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/metrics';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the free space of its parent. */
  grow?: boolean;
  centred?: boolean;
}

export function Column({ gap = 'gap', grow, centred, style, ...rest }: LayoutProps) {
  return <View {...rest} style={[{ gap: SPACE[gap] }, grow && styles.grow, centred && styles.centredColumn, style]} />;
}

export function Row({ gap = 'gap', grow, centred, wrap, style, ...rest }: LayoutProps & { wrap?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { columnGap: SPACE[gap], rowGap: SPACE[gap] },
        grow && styles.grow,
        centred && styles.centredRow,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  centredColumn: { alignItems: 'center', justifyContent: 'center' },
  centredRow: { justifyContent: 'center' },
});

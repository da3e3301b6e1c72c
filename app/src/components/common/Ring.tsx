import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useAppearance } from '../../contexts/AppearanceContext';

interface RingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  /** What a screen reader says in place of the ring and its content. */
  label: string;
  children?: ReactNode;
}

export function Ring({ fraction, size, label, children }: RingProps) {
  const { colors } = useAppearance();
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <CircularProgress
        size={size}
        width={Math.max(4, Math.round(size / 16))}
        fill={100 * fraction}
        rotation={0}
        lineCap="round"
        tintColor={colors.accent}
        backgroundColor={colors.track}
      />
      <View style={styles.centre}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});

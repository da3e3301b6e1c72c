import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FixedPalette } from '../../contexts/AppearanceContext';
import { holdNotices } from '../common/notify';
import { CHART_PALETTE } from './palette';
import { TRUE_COLOURS } from './useDistortion';

/** The grey screen of the test and its practice: no theme, forced colour or toast reaches it. */
export function Surface({ children }: { children: ReactNode }) {
  useEffect(holdNotices, []);
  return (
    <FixedPalette colors={CHART_PALETTE}>
      <StatusBar style="dark" />
      <View {...TRUE_COLOURS} style={[styles.fill, TRUE_COLOURS.style]}>
        {children}
      </View>
    </FixedPalette>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

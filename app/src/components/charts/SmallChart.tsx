import type { Period } from '@ms-monitoring/core/trends/period';
import type { MeasureTrend } from '@ms-monitoring/core/trends/trend';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { drawChart } from './drawChart';
import { DrawingView } from './DrawingView';
import { useWidth } from './useWidth';

interface SmallChartProps {
  trend: MeasureTrend;
  period: Period;
  height: number;
  /** Without one it is a sparkline. */
  fontSize?: number;
}

export function SmallChart({ trend, period, height, fontSize }: SmallChartProps) {
  const { colors } = useAppearance();
  const [width, measured] = useWidth();
  const drawing = useMemo(
    () => drawChart(trend, period, { width, height, colors, fontSize }),
    [trend, period, width, height, colors, fontSize],
  );
  return (
    <View {...measured} style={{ height, overflow: 'hidden' }}>
      <DrawingView drawing={drawing} />
    </View>
  );
}

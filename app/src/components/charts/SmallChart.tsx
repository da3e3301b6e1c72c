import type { MeasureCourse } from '@ms-monitoring/core/trends/course';
import type { Period } from '@ms-monitoring/core/trends/period';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { drawChart, type ChartOptions, type TimeScale } from './drawChart';
import { DrawingView } from './DrawingView';
import { useWidth } from './useWidth';

interface SmallChartProps extends Omit<ChartOptions, 'width' | 'colors'> {
  trend: MeasureCourse;
  period: Period;
  /** Draws what stands under the chart, on its time scale. */
  below?: (scale: TimeScale) => ReactNode;
}

export function SmallChart({ trend, period, height, fontSize, focus, lineAt, lane, below }: SmallChartProps) {
  const { colors } = useAppearance();
  const [width, measured] = useWidth();
  const drawing = useMemo(
    () => drawChart(trend, period, { width, height, colors, fontSize, focus, lineAt, lane }),
    [trend, period, width, height, colors, fontSize, focus, lineAt, lane],
  );
  return (
    <>
      <View {...measured} style={{ height, overflow: 'hidden' }}>
        <DrawingView drawing={drawing} />
      </View>
      {below?.({ x: drawing.plot.x, width })}
    </>
  );
}

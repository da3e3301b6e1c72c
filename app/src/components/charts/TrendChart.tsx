import type { SeriesId } from '@ms-monitoring/core/measures';
import type { Period } from '@ms-monitoring/core/trends/period';
import type { MeasureTrend } from '@ms-monitoring/core/trends/trend';
import { useMemo } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useTextScale } from '../../hooks/useTextScale';
import { drawChart, type ChartDrawing } from './drawChart';
import { DrawingView } from './DrawingView';
import { markStyles, polyline, seriesStyle, type Drawing } from './shapes';
import type { Stop } from './stops';
import { useWidth } from './useWidth';
import { describeChart } from './wording';

const LABEL_SIZE = 13;
const WIDE = 520;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

interface TrendChartProps {
  trend: MeasureTrend;
  period: Period;
  focus: SeriesId;
  stops: readonly Stop[];
  selected: number;
  /** The selected stop in words. */
  selectedText: string;
  /** May be out of bounds. */
  onSelect: (index: number) => void;
  onOpen: () => void;
}

function drawCursor({ width, height, plot }: ChartDrawing, { at, points }: Stop): Drawing {
  const { x, y, top, bottom, colors } = plot;
  const rule = polyline([
    [x(at), top],
    [x(at), bottom],
  ]);
  const markers = points.flatMap((point, index) => {
    if (!point) return [];
    const style = seriesStyle(colors, index);
    const paint = point.standing === 'learning' ? style.learning : { ...style.point, stroke: colors.card };
    return { d: style.marker([x(at), y(point.value)], 6), ...paint, strokeWidth: 2 };
  });
  return { width, height, labels: [], paths: [{ d: rule, ...markStyles(colors).axis }, ...markers] };
}

/** The whole plot is one target: a touch or the mouse picks the nearest date, and arrow keys step through them. */
export function TrendChart({ trend, period, focus, stops, selected, selectedText, onSelect, onOpen }: TrendChartProps) {
  const { colors } = useAppearance();
  const [width, measured] = useWidth();
  const fontSize = LABEL_SIZE * Math.min(1.5, useTextScale());
  const height = width > WIDE ? 280 : 210;
  const drawing = useMemo(
    () => drawChart(trend, period, { width, height, colors, fontSize, focus }),
    [trend, period, width, height, colors, fontSize, focus],
  );
  const description = useMemo(() => describeChart(trend, period), [trend, period]);
  const stop = stops[selected];

  function pointAt(x: number) {
    const distances = stops.map(({ at }) => Math.abs(drawing.plot.x(at) - x));
    onSelect(distances.lastIndexOf(Math.min(...distances)));
  }
  const touch = ({ nativeEvent }: GestureResponderEvent) => pointAt(nativeEvent.locationX);
  const keyboard = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      const step = KEY_STEPS[event.key];
      if (step) onSelect(selected + step);
      else if (event.key === 'Enter') onOpen();
      else return;
      event.preventDefault();
    },
  };

  return (
    <View
      {...measured}
      {...keyboard}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={description}
      aria-valuemin={1}
      aria-valuemax={stops.length}
      aria-valuenow={selected + 1}
      aria-valuetext={selectedText}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSelect(selected + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && pointAt(nativeEvent.offsetX)}
      style={[styles.chart, { height }]}
    >
      <DrawingView drawing={drawing} />
      <View style={styles.cursor}>{stop && <DrawingView drawing={drawCursor(drawing, stop)} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', userSelect: 'none' },
  cursor: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

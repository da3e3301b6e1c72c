import type { SeriesId } from '@ms-monitoring/core/measures';
import type { Period } from '@ms-monitoring/core/trends/period';
import type { MeasureCourse } from '@ms-monitoring/core/trends/course';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useTextScale } from '../../hooks/useTextScale';
import { pointing, stepping } from './cursorInput';
import { drawChart, type ChartDrawing, type TimeScale } from './drawChart';
import { DrawingView } from './DrawingView';
import { markStyles, seriesStyle, upright, type Drawing } from './shapes';
import type { Stop } from './stops';
import { useWidth } from './useWidth';

const LABEL_SIZE = 13;
const WIDE = 520;

interface TrendChartProps {
  trend: MeasureCourse;
  period: Period;
  focus: SeriesId;
  /** The chart in words, for screen readers. */
  description: string;
  /** The date of the chosen event. */
  lineAt?: number;
  stops: readonly Stop[];
  selected: number;
  /** The selected stop in words. */
  selectedText: string;
  /** May be out of bounds. */
  onSelect: (index: number) => void;
  onOpen: () => void;
  /** Draws what stands under the chart, on its time scale. */
  below: (scale: TimeScale) => ReactNode;
}

function drawCursor({ width, height, plot }: ChartDrawing, { at, points }: Stop): Drawing {
  const { x, y, top, bottom, colors } = plot;
  const rule = upright(x(at), top, bottom);
  const markers = points.flatMap((point, index) => {
    if (!point) return [];
    const style = seriesStyle(colors, index);
    const paint = point.standing === 'learning' ? style.learning : { ...style.point, stroke: colors.card };
    return { d: style.marker([x(at), y(point.value)], 6), ...paint, strokeWidth: 2 };
  });
  return { width, height, labels: [], paths: [{ d: rule, ...markStyles(colors).axis }, ...markers] };
}

/** The whole plot is one target: a touch or the mouse picks the nearest date, and arrow keys step through them. */
export function TrendChart(props: TrendChartProps) {
  const { trend, period, focus, description, lineAt, stops, selected, selectedText, onSelect, onOpen, below } = props;
  const { colors } = useAppearance();
  const [width, measured] = useWidth();
  const fontSize = LABEL_SIZE * Math.min(1.5, useTextScale());
  const height = width > WIDE ? 280 : 210;
  const drawing = useMemo(
    () => drawChart(trend, period, { width, height, colors, fontSize, focus, lineAt }),
    [trend, period, width, height, colors, fontSize, focus, lineAt],
  );
  const stop = stops[selected];

  function pointAt(x?: number) {
    if (x === undefined) return;
    const distances = stops.map(({ at }) => Math.abs(drawing.plot.x(at) - x));
    onSelect(distances.lastIndexOf(Math.min(...distances)));
  }

  return (
    <>
      <View
        {...measured}
        {...stepping({ index: selected, count: stops.length, text: selectedText }, onSelect, onOpen)}
        {...pointing(pointAt)}
        aria-label={description}
        style={[styles.chart, { height }]}
      >
        <DrawingView drawing={drawing} />
        <View style={styles.cursor}>{stop && <DrawingView drawing={drawCursor(drawing, stop)} />}</View>
      </View>
      {below({ x: drawing.plot.x, width })}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', userSelect: 'none' },
  cursor: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

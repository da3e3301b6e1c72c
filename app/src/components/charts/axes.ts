import type { Measure } from '@ms-monitoring/core/measures';
import { clamp } from '@ms-monitoring/core/statistics';
import type { Period } from '@ms-monitoring/core/trends/period';
import type { TrendPoint } from '@ms-monitoring/core/trends/trend';
import { scaleLinear } from 'd3-scale';

const HEADROOM = 1.1;

/** Covers the points and their ranges, never less than the measure's least span, and nothing that cannot be scored. */
export function valueAxis(measure: Measure, points: readonly TrendPoint[], tickCount: number) {
  const { highest = Infinity, minChartSpan } = measure;
  const values = points.flatMap(({ value, range }) => (range ? [value, range.low, range.high] : [value]));
  const [least, most] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
  const span = Math.min(highest, Math.max(minChartSpan, (most - least) * HEADROOM));
  const low = clamp((least + most - span) / 2, 0, highest - span);
  const [bottom = 0, top = 0] = scaleLinear()
    .domain([low, low + span])
    .nice(tickCount * 2)
    .domain();
  const scale = scaleLinear().domain([bottom, Math.min(top, highest)]);
  return { scale, ticks: scale.ticks(tickCount) };
}

/** A point dated after today stands at the end of the axis. */
export const timeScale = ({ from, to }: Period) => scaleLinear().domain([from, to]).clamp(true);

/** Every month start, or every second, third or sixth, ending with the newest. */
export function monthTicks({ monthStarts }: Period, mostLabels: number): number[] {
  const every = [1, 2, 3].find((step) => monthStarts.length / step <= mostLabels) ?? 6;
  return monthStarts.filter((_, index) => (monthStarts.length - 1 - index) % every === 0);
}

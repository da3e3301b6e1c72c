import type { Measure } from '@ms-monitoring/core/measures';
import { clamp } from '@ms-monitoring/core/statistics';
import type { Period } from '@ms-monitoring/core/trends/period';
import { nice, ticks } from 'd3-array';

const HEADROOM = 1.1;

/** Covers the values, never less than the measure's least span, and nothing that cannot be scored. */
export function valueAxis({ highest = Infinity, minChartSpan }: Measure, values: readonly number[], tickCount: number) {
  const [least, most] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
  const span = Math.min(highest, Math.max(minChartSpan, (most - least) * HEADROOM));
  const low = clamp((least + most - span) / 2, 0, highest - span);
  const [from, roundTop] = nice(low, low + span, tickCount * 2);
  const to = Math.min(roundTop, highest);
  return { from, to, ticks: ticks(from, to, tickCount) };
}

/** Places an axis's values between two coordinates. One beyond it, such as a date after today, stands at its end. */
export const placeAlong =
  ({ from, to }: { from: number; to: number }, start: number, end: number) =>
  (value: number): number =>
    start + (end - start) * clamp((value - from) / (to - from), 0, 1);

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];

/** Month starts at the least round step that leaves no more than `most`. A January stands for its year. */
export function timeTicks({ monthStarts }: Period, most: number): { at: number; isYear: boolean }[] {
  const step = MONTH_STEPS.find((months) => monthStarts.length / months <= most) ?? Infinity;
  return monthStarts.flatMap(({ day, at }) => {
    const date = new Date(day);
    const month = date.getUTCMonth();
    return (12 * date.getUTCFullYear() + month) % step === 0 ? { at, isYear: month === 0 } : [];
  });
}

/** Arithmetic on evenly sampled signals. Positions and widths are in ticks of the counter's own clock. */

export const TICK_MS = 40;
export const TICKS_PER_S = 1000 / TICK_MS;

export type Series = Float64Array;
export type Triple<T> = readonly [T, T, T];
export type Axes = Triple<Series>;
/** One width for the whole signal, or one for each tick. */
type Width = number | Series;

export const mapTriple = <T, U>([x, y, z]: Triple<T>, change: (item: T) => U): Triple<U> => [
  change(x),
  change(y),
  change(z),
];

export function scaled(series: Series, factor: number): Series {
  const result = new Float64Array(series.length);
  for (let i = 0; i < series.length; i++) result[i] = series[i]! * factor;
  return result;
}

/** The squared length of the vector that the channels form at each tick. */
export function power(channels: readonly Series[]): Series {
  const result = new Float64Array(channels[0]!.length);
  for (const channel of channels) {
    for (let i = 0; i < result.length; i++) result[i]! += channel[i]! * channel[i]!;
  }
  return result;
}

/** Reused between calls, since allocating it costs as much as filling it. */
let runningTotals = new Float64Array(0);

/**
 * A centred mean that narrows at the ends. Its cost does not depend on its width, which is at least 1 and may be
 * fractional. `result` may be the series itself.
 */
export function movingMean(series: Series, width: Width, result: Series = new Float64Array(series.length)): Series {
  const { length } = series;
  if (runningTotals.length <= length) runningTotals = new Float64Array(length + 1);
  const totals = runningTotals;
  for (let i = 0, total = 0; i < length; i++) totals[i + 1] = total += series[i]!;

  const fixedWidth = typeof width === 'number';
  for (let i = 0; i < length; i++) {
    const ticks = fixedWidth ? width : width[i]!;
    const reach = (ticks - 1) / 2;
    const whole = reach | 0;
    const from = i - whole;
    const to = i + whole + 1;
    if (from > 0 && to < length) {
      const inner = totals[to]! - totals[from]!;
      result[i] = (inner + (reach - whole) * (totals[to + 1]! - totals[from - 1]! - inner)) / ticks;
    } else {
      const first = Math.max(0, from);
      const end = Math.min(length, to);
      result[i] = (totals[end]! - totals[first]!) / (end - first);
    }
  }
  return result;
}

/** A triangular low-pass filter without delay. It removes a wave whose period is `width`. */
export function lowPass(series: Series, width: Width): Series {
  const once = movingMean(series, width);
  return movingMean(once, width, once);
}

export function highPass(series: Series, width: Width): Series {
  const result = lowPass(series, width);
  for (let i = 0; i < series.length; i++) result[i] = series[i]! - result[i]!;
  return result;
}

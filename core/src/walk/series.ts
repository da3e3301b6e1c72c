/** Arithmetic on evenly sampled signals. Positions and widths are in ticks of the counter's own clock. */

export const TICK_MS = 40;
export const TICKS_PER_S = 1000 / TICK_MS;

export type Series = Float64Array;
export type Triple<T> = readonly [T, T, T];
export type Axes = Triple<Series>;
/** One width for the whole signal, or one for each stretch of it. */
type Width = number | { from: number; to: number; ticks: number }[];

export const mapTriple = <T, U>([x, y, z]: Triple<T>, change: (item: T) => U): Triple<U> => [
  change(x),
  change(y),
  change(z),
];

/** Takes a length for each tick, which seldom changes, and gives any multiple of it as a width. */
export function widthsFrom(lengths: Series): (multiple: number) => Width {
  const starts = [0];
  for (let i = 1; i < lengths.length; i++) if (lengths[i] !== lengths[i - 1]) starts.push(i);
  return (multiple) =>
    starts.map((from, i) => ({ from, to: starts[i + 1] ?? lengths.length, ticks: lengths[from]! * multiple }));
}

export function scaled(series: Series, factor: number): Series {
  const result = new Float64Array(series.length);
  for (let i = 0; i < series.length; i++) result[i] = series[i]! * factor;
  return result;
}

/** The squared length of the vector at each tick. */
export function power([x, y, z]: Axes): Series {
  const result = new Float64Array(x.length);
  for (let i = 0; i < x.length; i++) result[i] = x[i]! * x[i]! + y[i]! * y[i]! + z[i]! * z[i]!;
  return result;
}

export function squared(series: Series): Series {
  const result = new Float64Array(series.length);
  for (let i = 0; i < series.length; i++) result[i] = series[i]! * series[i]!;
  return result;
}

/** Replaces each value by the square root of it plus `floor` squared. */
export function takeRoots(squares: Series, floor = 0): Series {
  for (let i = 0; i < squares.length; i++) squares[i] = Math.sqrt(squares[i]! + floor * floor);
  return squares;
}

/** Reused between calls, since allocating it costs as much as filling it. */
let sharedTotals = new Float64Array(0);

function runningTotals(series: Series): Series {
  const { length } = series;
  if (sharedTotals.length <= length) sharedTotals = new Float64Array(length + 1);
  const totals = sharedTotals;
  for (let i = 0, total = 0; i < length; i++) totals[i + 1] = total += series[i]!;
  return totals;
}

function fillMeans(result: Series, totals: Series, width: number, from: number, to: number): void {
  const { length } = result;
  const reach = (width - 1) / 2;
  const whole = reach | 0;
  const part = reach - whole;
  const fullWidthTo = Math.min(to, length - whole - 1);
  for (let i = from; i < to;) {
    if (i <= whole || i >= fullWidthTo) {
      const first = i > whole ? i - whole : 0;
      const end = i + whole < length ? i + whole + 1 : length;
      result[i++] = (totals[end]! - totals[first]!) / (end - first);
      continue;
    }
    // Each tick needs four totals, and shares two of them with the next.
    for (let outerStart = totals[i - whole - 1]!, innerEnd = totals[i + whole + 1]!; i < fullWidthTo; i++) {
      const innerStart = totals[i - whole]!;
      const outerEnd = totals[i + whole + 2]!;
      const inner = innerEnd - innerStart;
      result[i] = (inner + part * (outerEnd - outerStart - inner)) / width;
      outerStart = innerStart;
      innerEnd = outerEnd;
    }
  }
}

/**
 * A centred mean that narrows at the ends. Its cost does not depend on its width, which is at least 1 and may be
 * fractional. `result` may be the series itself.
 */
export function movingMean(series: Series, width: Width, result: Series = new Float64Array(series.length)): Series {
  const totals = runningTotals(series);
  if (typeof width === 'number') fillMeans(result, totals, width, 0, series.length);
  else for (const { from, to, ticks } of width) fillMeans(result, totals, ticks, from, to);
  return result;
}

/** A triangular low-pass filter without delay. It removes a wave whose period is `width`. */
export function lowPass(series: Series, width: Width, result?: Series): Series {
  const once = movingMean(series, width, result);
  return movingMean(once, width, once);
}

export function minus(series: Series, other: Series): Series {
  const result = new Float64Array(series.length);
  for (let i = 0; i < series.length; i++) result[i] = series[i]! - other[i]!;
  return result;
}

export const highPass = (series: Series, width: Width): Series => minus(series, lowPass(series, width));

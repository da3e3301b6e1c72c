/**
 * How a signal resembles itself at each lag, frame by frame.
 * 1. Level it, so that a gentle stretch weighs as much as a vigorous one.
 * 2. Average the products of the signal half a lag earlier and half a lag later.
 * 3. Keep running totals over the lags, so that any range of them costs one look-up.
 */
import type { BodyMotion } from './bodyMotion';
import { type Axes, lowPass, mapTriple, power, type Series, squared, takeRoots, TICKS_PER_S } from './series';

export const FRAME_TICKS = 16;
/** The signals are smooth enough for every second tick to give the same correlation, in half the time. */
const TICKS_PER_PRODUCT = 2;
/** Strides this long vary by several ticks anyway, so neighbouring lags share one result. */
const COARSE_LAGS = { from: 90, every: 3 };
const LEVEL_WIDTH = 1.6 * TICKS_PER_S;
/** Levelling does not raise movement much weaker than this, so noise stays small. */
const LEVEL_FLOOR_G = 0.015;

/** Both tables hold all frames of one lag, then those of the next. */
export interface Correlogram {
  atLag: Float64Array;
  /** The area under the correlation from lag 0. */
  upToLag: Float64Array;
}

export const framesOf = (series: Series): number => Math.ceil(series.length / FRAME_TICKS);

function leveller(squares: Series): (channel: Series) => Series {
  const level = takeRoots(lowPass(squares, LEVEL_WIDTH, squares), LEVEL_FLOOR_G);
  return (channel) => {
    const levelled = new Float64Array(channel.length);
    for (let i = 0; i < channel.length; i++) levelled[i] = channel[i]! / level[i]!;
    return levelled;
  };
}

/** Most of the counter's time is spent here, so all four signals share one loop. */
function fillLag(movementAt: Float64Array, bounceAt: Float64Array, [x, y, z]: Axes, bounce: Series, lag: number) {
  const weight = TICKS_PER_PRODUCT / FRAME_TICKS;
  const end = bounce.length - lag;
  let cell = lag * framesOf(bounce);
  for (let i = 0, frameEnd = FRAME_TICKS - (lag >> 1); i < end; cell++, frameEnd += FRAME_TICKS) {
    const stop = frameEnd < end ? frameEnd : end;
    let movementTotal = 0;
    let bounceTotal = 0;
    for (; i < stop; i += TICKS_PER_PRODUCT) {
      const later = i + lag;
      movementTotal += x[i]! * x[later]! + y[i]! * y[later]! + z[i]! * z[later]!;
      bounceTotal += bounce[i]! * bounce[later]!;
    }
    movementAt[cell] = movementTotal * weight;
    bounceAt[cell] = bounceTotal * weight;
  }
}

function addUpLags({ atLag, upToLag }: Correlogram, frames: number): void {
  for (let shorter = 0, cell = frames, cells = atLag.length; cell < cells; shorter++, cell++)
    upToLag[cell] = upToLag[shorter]! + (atLag[shorter]! + atLag[cell]!) / 2;
}

export function correlate({ movement, bounce }: BodyMotion, longestLag: number) {
  const levelMovement = mapTriple(movement, leveller(power(movement)));
  const levelBounce = leveller(squared(bounce))(bounce);
  const frames = framesOf(bounce);
  const cells = (longestLag + 1) * frames;
  const empty = (): Correlogram => ({ atLag: new Float64Array(cells), upToLag: new Float64Array(cells) });
  const both = [empty(), empty()] as const;
  for (let lag = 0; lag <= longestLag; lag++) {
    if (lag > COARSE_LAGS.from && lag % COARSE_LAGS.every !== 0)
      for (const { atLag } of both) atLag.copyWithin(lag * frames, (lag - 1) * frames, lag * frames);
    else fillLag(both[0].atLag, both[1].atLag, levelMovement, levelBounce, lag);
  }
  for (const correlogram of both) addUpLags(correlogram, frames);
  return { movement: both[0], bounce: both[1] };
}

/** Adds to each frame of `totals` the weighted area under the correlation up to a lag, which may be fractional. */
export function addArea(totals: Series, { upToLag }: Correlogram, lag: number, weight: number): void {
  const frames = totals.length;
  const below = Math.floor(lag) * frames;
  const above = Math.ceil(lag) * frames;
  const aboveWeight = weight * (lag % 1);
  const belowWeight = weight - aboveWeight;
  for (let frame = 0; frame < frames; frame++) {
    totals[frame]! += belowWeight * upToLag[below + frame]! + aboveWeight * upToLag[above + frame]!;
  }
}

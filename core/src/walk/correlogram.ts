/**
 * How a signal resembles itself at each lag, frame by frame.
 * 1. Level it, so that a gentle stretch weighs as much as a vigorous one.
 * 2. Average the products of the signal half a lag earlier and half a lag later.
 * 3. Keep running totals over the lags, so that any range of them costs one look-up.
 */
import type { BodyMotion } from './bodyMotion';
import { type Axes, lowPass, mapTriple, power, type Series, TICKS_PER_S } from './series';

export const FRAME_TICKS = 16;
/** The signals are smooth enough for every second tick to give the same correlation, in half the time. */
const TICKS_PER_PRODUCT = 2;
/** Strides this long vary by several ticks anyway, so neighbouring lags share one result. */
const COARSE_LAGS = { from: 90, every: 3 };
const LEVEL_WIDTH = 1.6 * TICKS_PER_S;
/** Levelling does not raise movement much weaker than this, so noise stays small. */
const LEVEL_FLOOR_G = 0.015;

export interface Correlogram {
  /** Indexed by lag, then by frame. */
  atLag: Series[];
  /** The area under the correlation from lag 0: all frames of one lag, then those of the next. */
  upToLag: Float64Array;
}

function leveller(channels: readonly Series[]): (channel: Series) => Series {
  const level = lowPass(power(channels), LEVEL_WIDTH).map((squared) => Math.sqrt(squared + LEVEL_FLOOR_G ** 2));
  return (channel) => channel.map((value, i) => value / level[i]!);
}

/** Most of the counter's time is spent here, so all four signals share one loop. */
function meanProducts([x, y, z]: Axes, bounce: Series, lag: number) {
  const frames = Math.ceil(bounce.length / FRAME_TICKS);
  const products = { movement: new Float64Array(frames), bounce: new Float64Array(frames) };
  const weight = TICKS_PER_PRODUCT / FRAME_TICKS;
  const end = bounce.length - lag;
  for (let frame = 0, i = 0, frameEnd = FRAME_TICKS - (lag >> 1); i < end; frame++, frameEnd += FRAME_TICKS) {
    const stop = frameEnd < end ? frameEnd : end;
    let movementTotal = 0;
    let bounceTotal = 0;
    for (; i < stop; i += TICKS_PER_PRODUCT) {
      const later = i + lag;
      movementTotal += x[i]! * x[later]! + y[i]! * y[later]! + z[i]! * z[later]!;
      bounceTotal += bounce[i]! * bounce[later]!;
    }
    products.movement[frame] = movementTotal * weight;
    products.bounce[frame] = bounceTotal * weight;
  }
  return products;
}

function withRunningTotals(atLag: Series[]): Correlogram {
  const frames = atLag[0]!.length;
  const upToLag = new Float64Array(atLag.length * frames);
  for (let lag = 1, i = frames; lag < atLag.length; lag++) {
    const shorter = atLag[lag - 1]!;
    const longer = atLag[lag]!;
    for (let frame = 0; frame < frames; frame++, i++)
      upToLag[i] = upToLag[i - frames]! + (shorter[frame]! + longer[frame]!) / 2;
  }
  return { atLag, upToLag };
}

export function correlate({ movement, bounce }: BodyMotion, longestLag: number) {
  const levelMovement = mapTriple(movement, leveller(movement));
  const levelBounce = leveller([bounce])(bounce);
  const byLag: ReturnType<typeof meanProducts>[] = [];
  for (let lag = 0; lag <= longestLag; lag++) {
    const shared = lag > COARSE_LAGS.from && lag % COARSE_LAGS.every !== 0;
    byLag.push(shared ? byLag[lag - 1]! : meanProducts(levelMovement, levelBounce, lag));
  }
  return {
    movement: withRunningTotals(byLag.map((products) => products.movement)),
    bounce: withRunningTotals(byLag.map((products) => products.bounce)),
  };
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

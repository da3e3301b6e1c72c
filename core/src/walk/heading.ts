/** Which way the walker faces: the gyroscope's rotation about gravity, added up. */
import { median } from '../statistics';
import type { MotionSample } from './motion';
import { type Axes, lowPass, type Series, TICK_MS, TICKS_PER_S } from './series';

const DEGREES_PER_RADIAN = 180 / Math.PI;
/** About one stride, which takes out most of the twisting of hip and thigh. */
const SWAY_WIDTH = TICKS_PER_S;
/** Beyond the range of a phone's gyroscope. */
const MAX_RAD_PER_S = 70;
/** A whole turn fits in a silence this long. */
const MAX_SILENCE_MS = 2000;
/** iOS gives raw rates, and a phone in the recordings is off by about 10 degrees a second. */
const MAX_DRIFT_PER_TICK = 20 / TICKS_PER_S;
export const SLOWEST_TURN_S = 25;
const DRIFT_READINGS_PER_S = 5;

/** The usual rate between turns. It is weighed against zeros, so that only what outlasts a slow turn is drift. */
function driftPerTick(rates: Series): number {
  const calm = new Array<number>(SLOWEST_TURN_S * DRIFT_READINGS_PER_S).fill(0);
  for (let i = 0; i < rates.length; i += TICKS_PER_S / DRIFT_READINGS_PER_S) {
    if (Math.abs(rates[i]!) < MAX_DRIFT_PER_TICK) calm.push(rates[i]!);
  }
  return median(calm);
}

/**
 * Degrees at each tick of `gravity`, whose tick 0 starts at the first sample. The sign means nothing, as platforms
 * disagree on gravity's. Null if the gyroscope is absent or falls silent.
 */
export function followHeading(samples: readonly MotionSample[], [x, y, z]: Axes): Series | null {
  const startMs = samples[0]!.tMs;
  const turned = new Float64Array(x.length);
  let readMs = startMs;
  for (let i = 1; i < samples.length; i++) {
    const { tMs, gx = NaN, gy = NaN, gz = NaN } = samples[i]!;
    const squared = gx * gx + gy * gy + gz * gz;
    if (squared < MAX_RAD_PER_S * MAX_RAD_PER_S) {
      const tick = ((tMs - startMs) / TICK_MS) | 0;
      if (tick < turned.length) turned[tick]! += (gx * x[tick]! + gy * y[tick]! + gz * z[tick]!) * (tMs - readMs);
      readMs = tMs;
    } else if (tMs - readMs >= MAX_SILENCE_MS) return null;
  }
  // Some browsers report zeros in place of a gyroscope.
  if (turned.every((angle) => angle === 0)) return null;

  for (let i = 0; i < turned.length; i++) {
    const gravityG = Math.sqrt(x[i]! * x[i]! + y[i]! * y[i]! + z[i]! * z[i]!) + Number.EPSILON;
    turned[i]! *= DEGREES_PER_RADIAN / 1000 / gravityG;
  }
  const heading = lowPass(turned, SWAY_WIDTH);
  const drift = driftPerTick(heading);
  for (let i = 1; i < heading.length; i++) heading[i]! += heading[i - 1]! - drift;
  return heading;
}

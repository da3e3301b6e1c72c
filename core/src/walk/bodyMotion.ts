/**
 * Turns samples into the signals that the counter reads.
 * 1. Average the samples over each 40 ms tick, joining them by straight lines, so that the sensor's rate and jitter
 *    do not matter and impacts do not alias.
 * 2. Take out gravity.
 * Later stages use only lengths of and angles between these vectors, so the way the phone lies cannot change a count.
 */
import type { MotionSample } from './motion';
import {
  type Axes,
  highPass,
  lowPass,
  mapTriple,
  minus,
  power,
  type Series,
  takeRoots,
  TICK_MS,
  TICKS_PER_S,
} from './series';

const GRAVITY_WIDTH = 2 * TICKS_PER_S;
/** Softens heel strikes enough for strides to match when they are a fraction of a tick apart. */
const IMPACT_WIDTH = 2;

export interface BodyMotion {
  /** With gravity, in g. */
  acceleration: Axes;
  gravity: Axes;
  /** Without gravity. */
  movement: Axes;
  /** The swing in the acceleration's length: mostly the body's rise and fall, which happens once a step. */
  bounce: Series;
}

function resample(samples: readonly MotionSample[]): Axes {
  const startMs = samples[0]!.tMs;
  const ticks = Math.floor((samples[samples.length - 1]!.tMs - startMs) / TICK_MS);
  const [x, y, z] = [new Float64Array(ticks), new Float64Array(ticks), new Float64Array(ticks)];
  let tick = 0;
  let position = 0;
  for (let i = 1; i < samples.length; i++) {
    const before = samples[i - 1]!;
    const after = samples[i]!;
    const from = position;
    const to = (after.tMs - startMs) / TICK_MS;
    while (position < to && tick < ticks) {
      const end = to < tick + 1 ? to : tick + 1;
      const afterWeight = ((end - position) * ((position + end) / 2 - from)) / (to - from);
      const beforeWeight = end - position - afterWeight;
      x[tick]! += before.ax * beforeWeight + after.ax * afterWeight;
      y[tick]! += before.ay * beforeWeight + after.ay * afterWeight;
      z[tick]! += before.az * beforeWeight + after.az * afterWeight;
      position = end;
      if (end === tick + 1) tick++;
    }
  }
  return [x, y, z];
}

const soften = (series: Series) => lowPass(series, IMPACT_WIDTH, series);

/** Takes at least two clean samples. Tick 0 starts at the first of them. */
export function bodyMotion(samples: readonly MotionSample[]): BodyMotion {
  const acceleration = resample(samples);
  const gravity = mapTriple(acceleration, (axis) => lowPass(axis, GRAVITY_WIDTH));
  return {
    acceleration,
    gravity,
    movement: mapTriple([0, 1, 2] as const, (axis) => soften(minus(acceleration[axis], gravity[axis]))),
    bounce: soften(highPass(takeRoots(power(acceleration)), GRAVITY_WIDTH)),
  };
}

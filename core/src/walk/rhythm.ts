/**
 * Follows the stride period (two steps) through a walk.
 * 1. Level the signals, so that a gentle stretch weighs as much as a vigorous one.
 * 2. Every half second, score each possible stride: the three axes must repeat after it, and the body must bounce
 *    twice within it. The first test rules out a single step, the second a pair of strides.
 * 3. Take the path through these scores that is best overall, at a price for each change of pace (Viterbi).
 * 4. Where nothing repeats the path means nothing, so assume a little less than the walker's usual pace.
 */
import { median, sum } from '../statistics';
import type { BodyMotion } from './bodyMotion';
import { lowPass, power, type Series, TICKS_PER_S } from './series';

const FRAME_TICKS = 12;
/** 188 down to 27 steps a minute. */
const STRIDE_TICKS = { shortest: 16, longest: 112, ratio: 1.03 };
const LEVEL_WIDTH = 1.6 * TICKS_PER_S;
/** Levelling does not raise movement much weaker than this, so noise stays small. */
const LEVEL_FLOOR_G = 0.02;
const WINDOW_STRIDES = 1.5;
/** Half the bounce at the step frequency is proof enough; more must not outvote the three axes. */
const MAX_BOUNCE_SCORE = 0.5;
/** The price of changing the period by a factor of e, in frames of perfect repetition. */
const PACE_CHANGE_COST = 4;
const HESITANT_STEP_RATIO = 1.1;
/** 94 steps a minute, for a trace that never settles into a rhythm. */
const UNKNOWN_STEP_TICKS = 16;
const MIN_PATH_PERIODICITY = 0;

/** Walking is steady once this many steps have this periodicity. Handling a phone stays under 0.4. */
export const STEADY = { steps: 6, periodicity: 0.45 };

export interface Rhythm {
  /** The length of a step at each tick. */
  stepTicks: Series;
  /** How well the movement around each tick repeats after a stride: about 1 in steady walking, 0 without rhythm. */
  periodicity: Series;
}

const STRIDES: number[] = [];
for (let ticks = STRIDE_TICKS.shortest; ticks <= STRIDE_TICKS.longest;) {
  STRIDES.push(ticks);
  ticks = Math.max(ticks + 1, Math.round(ticks * STRIDE_TICKS.ratio));
}
const CHANGE_COSTS = STRIDES.slice(1).map((ticks, i) => PACE_CHANGE_COST * Math.log(ticks / STRIDES[i]!));

function levelled(channels: readonly Series[]): Series[] {
  const level = lowPass(power(channels), LEVEL_WIDTH).map((squared) => Math.sqrt(squared + LEVEL_FLOOR_G ** 2));
  return channels.map((channel) => channel.map((value, i) => value / level[i]!));
}

/** For each lag, the mean product in each frame of the signal half a lag earlier and half a lag later. */
function autocorrelation(channels: readonly Series[], frames: number): Series[] {
  return Array.from({ length: STRIDE_TICKS.longest + 1 }, (_, lag) => {
    const products = new Float64Array(frames);
    for (const channel of channels) {
      const end = channel.length - lag;
      for (let frame = 0, i = 0; i < end; frame++) {
        const frameEnd = Math.min(end, (frame + 1) * FRAME_TICKS - (lag >> 1));
        let total = 0;
        for (; i < frameEnd; i++) total += channel[i]! * channel[i + lag]!;
        products[frame]! += total / FRAME_TICKS;
      }
    }
    return products;
  });
}

function scoreStride(stride: number, movementByLag: Series[], bounceByLag: Series[]) {
  const repeats = movementByLag[stride]!.slice();
  const bouncesTwice = new Float64Array(repeats.length);
  for (let lag = 0; lag < stride; lag++) {
    const movement = movementByLag[lag]!;
    const bounce = bounceByLag[lag]!;
    // This cosine transform of the autocorrelation is the share of the bounce's power at two cycles a stride.
    const weight = (2 * Math.cos((4 * Math.PI * lag) / stride)) / stride;
    for (let frame = 0; frame < repeats.length; frame++) {
      // Slow drift correlates at every lag, so only the excess over the shorter lags is repetition.
      repeats[frame]! -= movement[frame]! / stride;
      bouncesTwice[frame]! += weight * bounce[frame]!;
    }
  }
  const width = (WINDOW_STRIDES * stride) / FRAME_TICKS;
  const periodicity = lowPass(repeats, width);
  const score = lowPass(bouncesTwice, width).map((share, i) => periodicity[i]! + Math.min(MAX_BOUNCE_SCORE, share));
  return { periodicity, score };
}

/** The index into `STRIDES` for each frame. */
function bestPath(scores: Series[], frames: number): Uint8Array {
  const count = STRIDES.length;
  const totals = new Float64Array(count);
  const unchanged = Uint8Array.from(STRIDES.keys());
  const origins = Array.from({ length: frames }, (_, frame) => {
    const origin = unchanged.slice();
    const arrive = (to: number, from: number, cost: number) => {
      if (totals[from]! - cost <= totals[to]!) return;
      totals[to] = totals[from]! - cost;
      origin[to] = origin[from]!;
    };
    // Costs add up between neighbouring strides, so one sweep each way finds the best origin of all.
    for (let i = 1; i < count; i++) arrive(i, i - 1, CHANGE_COSTS[i - 1]!);
    for (let i = count - 2; i >= 0; i--) arrive(i, i + 1, CHANGE_COSTS[i]!);
    for (let i = 0; i < count; i++) totals[i]! += scores[i]![frame]!;
    return origin;
  });

  const path = new Uint8Array(frames);
  for (let frame = frames - 1, i = totals.indexOf(Math.max(...totals)); frame >= 0; frame--) {
    path[frame] = i;
    i = origins[frame]![i]!;
  }
  return path;
}

function withUsualPaceInLulls({ stepTicks, periodicity }: Rhythm): Series {
  const steady = Array.from(stepTicks.filter((_, i) => periodicity[i]! > STEADY.periodicity));
  if (sum(steady.map((ticks) => 1 / ticks)) < STEADY.steps) return stepTicks.map(() => UNKNOWN_STEP_TICKS);
  const hesitantTicks = median(steady) * HESITANT_STEP_RATIO;
  return stepTicks.map((ticks, i) => (periodicity[i]! > MIN_PATH_PERIODICITY ? ticks : hesitantTicks));
}

export function followRhythm({ movement, bounce }: BodyMotion): Rhythm {
  const frames = Math.ceil(bounce.length / FRAME_TICKS);
  const movementByLag = autocorrelation(levelled(movement), frames);
  const bounceByLag = autocorrelation(levelled([bounce]), frames);
  const candidates = STRIDES.map((stride) => scoreStride(stride, movementByLag, bounceByLag));
  const scores = candidates.map(({ score }) => score);

  const stepTicks = new Float64Array(bounce.length);
  const periodicity = new Float64Array(bounce.length);
  bestPath(scores, frames).forEach((choice, frame) => {
    const from = frame * FRAME_TICKS;
    stepTicks.fill(STRIDES[choice]! / 2, from, from + FRAME_TICKS);
    periodicity.fill(candidates[choice]!.periodicity[frame]!, from, from + FRAME_TICKS);
  });
  return { stepTicks: withUsualPaceInLulls({ stepTicks, periodicity }), periodicity };
}

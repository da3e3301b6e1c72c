/**
 * Follows the stride period (two steps) through a walk.
 * 1. Correlate the movement and the bounce with themselves (correlogram.ts).
 * 2. Every 0.64 s, score each possible stride: the three axes must repeat after it, and the body must bounce
 *    twice within it. The first test rules out a single step, the second a pair of strides.
 * 3. Take the path through these scores that is best overall, at a price for each change of pace (Viterbi).
 * 4. Where nothing repeats the path means nothing, so assume a little less than the walker's usual pace.
 */
import { median } from '../statistics';
import type { BodyMotion } from './bodyMotion';
import { addArea, correlate, type Correlogram, FRAME_TICKS, framesOf } from './correlogram';
import { lowPass, type Series } from './series';

/** 188 down to 12 steps a minute. A walk slower than the range would be counted double, so it reaches far. */
const STRIDE_TICKS = { shortest: 16, longest: 250, ratio: 1.03 };
const WINDOW_STRIDES = 1.5;
/** Whatever repeats after one stride also repeats after two, so a tie goes to the shorter. */
const LONG_STRIDE_DISCOUNT = 0.02;
/** Under 27 steps a minute is so rare that it needs clear evidence, or a heavy limp would be counted half. */
const RARE_STRIDE = { ticks: 112, discount: 0.2 };
/** This share of the bounce at the step frequency is proof enough. A limp puts the rest at the stride frequency. */
const MAX_BOUNCE_SCORE = 0.4;
/** The price of changing the period by a factor of e, in frames of perfect repetition. */
const PACE_CHANGE_COST = 3;
const HESITANT_STEP_RATIO = 1.2;
/** 94 steps a minute, for a trace that never settles into a rhythm. */
const UNKNOWN_STEP_TICKS = 16;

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
/** Two cycles of a square wave: where in the stride it changes, and by how much it falls there. */
const SQUARE_WAVE = [
  { edge: 1 / 8, jump: 2 },
  { edge: 3 / 8, jump: -2 },
  { edge: 5 / 8, jump: 2 },
  { edge: 7 / 8, jump: -2 },
  { edge: 1, jump: 1 },
];
const CHANGE_COSTS = STRIDES.slice(1).map((ticks, i) => PACE_CHANGE_COST * Math.log(ticks / STRIDES[i]!));

/** Fills `periodicity` and `score`, which start as zeros, with a value for each frame. */
function scoreStride(stride: number, movement: Correlogram, bounce: Correlogram, periodicity: Series, score: Series) {
  const frames = score.length;
  const width = (WINDOW_STRIDES * stride) / FRAME_TICKS;
  // Slow drift correlates at every lag, so only the excess over the shorter lags is repetition.
  periodicity.set(movement.atLag.subarray(stride * frames, (stride + 1) * frames));
  addArea(periodicity, movement, stride, -1 / stride);
  lowPass(periodicity, width, periodicity);

  // Weighing the lags by a square wave gives about the share of the bounce's power at two cycles a stride.
  for (const { edge, jump } of SQUARE_WAVE) addArea(score, bounce, edge * stride, (jump * Math.PI) / 2 / stride);
  lowPass(score, width, score);

  const preference =
    1 -
    LONG_STRIDE_DISCOUNT * Math.log(stride / STRIDE_TICKS.shortest) -
    (stride > RARE_STRIDE.ticks ? RARE_STRIDE.discount : 0);
  for (let frame = 0; frame < frames; frame++) {
    const bouncesTwice = score[frame]!;
    score[frame] =
      preference * periodicity[frame]! + (bouncesTwice < MAX_BOUNCE_SCORE ? bouncesTwice : MAX_BOUNCE_SCORE);
  }
}

/** Takes all frames' scores for one stride, then for the next. Gives the index into `STRIDES` for each frame. */
function bestPath(scores: Float64Array, frames: number): Uint8Array {
  const count = STRIDES.length;
  const totals = new Float64Array(count);
  // For each frame in turn, the stride that each stride is best reached from.
  const origins = new Uint8Array(frames * count);
  for (let frame = 0, row = 0; frame < frames; frame++, row += count) {
    // Costs add up between neighbouring strides, so one sweep each way finds the best origin of all.
    for (let i = 1; i < count; i++) {
      const fromShorter = totals[i - 1]! - CHANGE_COSTS[i - 1]!;
      const better = fromShorter > totals[i]!;
      if (better) totals[i] = fromShorter;
      origins[row + i] = better ? origins[row + i - 1]! : i;
    }
    for (let i = count - 2; i >= 0; i--) {
      const fromLonger = totals[i + 1]! - CHANGE_COSTS[i]!;
      if (fromLonger <= totals[i]!) continue;
      totals[i] = fromLonger;
      origins[row + i] = origins[row + i + 1]!;
    }
    for (let i = 0; i < count; i++) totals[i]! += scores[i * frames + frame]!;
  }

  const path = new Uint8Array(frames);
  for (let frame = frames - 1, i = totals.indexOf(Math.max(...totals)); frame >= 0; frame--) {
    path[frame] = i;
    i = origins[frame * count + i]!;
  }
  return path;
}

function assumeUsualPaceInLulls({ stepTicks, periodicity }: Rhythm): void {
  const usual: number[] = [];
  let steadySteps = 0;
  for (let i = 0, steadyTicks = 0; i < stepTicks.length; i++) {
    if (periodicity[i]! <= STEADY.periodicity) continue;
    steadySteps += 1 / stepTicks[i]!;
    if (steadyTicks++ % FRAME_TICKS === 0) usual.push(stepTicks[i]!);
  }
  if (steadySteps < STEADY.steps) return void stepTicks.fill(UNKNOWN_STEP_TICKS);
  const hesitantTicks = median(usual) * HESITANT_STEP_RATIO;
  for (let i = 0; i < stepTicks.length; i++) if (periodicity[i]! <= 0) stepTicks[i] = hesitantTicks;
}

export function followRhythm(motion: BodyMotion): Rhythm {
  const { movement, bounce } = correlate(motion, STRIDE_TICKS.longest);
  const frames = framesOf(motion.bounce);
  const periodicities = new Float64Array(STRIDES.length * frames);
  const scores = new Float64Array(STRIDES.length * frames);
  STRIDES.forEach((stride, i) => {
    const [from, to] = [i * frames, (i + 1) * frames];
    scoreStride(stride, movement, bounce, periodicities.subarray(from, to), scores.subarray(from, to));
  });

  const { length } = motion.bounce;
  const rhythm = { stepTicks: new Float64Array(length), periodicity: new Float64Array(length) };
  bestPath(scores, frames).forEach((choice, frame) => {
    const from = frame * FRAME_TICKS;
    rhythm.stepTicks.fill(STRIDES[choice]! / 2, from, from + FRAME_TICKS);
    rhythm.periodicity.fill(periodicities[choice * frames + frame]!, from, from + FRAME_TICKS);
  });
  assumeUsualPaceInLulls(rhythm);
  return rhythm;
}

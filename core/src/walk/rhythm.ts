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
import { addArea, correlate, type Correlogram, FRAME_TICKS } from './correlogram';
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

function scoreStride(stride: number, movement: Correlogram, bounce: Correlogram) {
  // Slow drift correlates at every lag, so only the excess over the shorter lags is repetition.
  const repeats = movement.atLag[stride]!.slice();
  addArea(repeats, movement, stride, -1 / stride);

  // Weighing the lags by a square wave gives about the share of the bounce's power at two cycles a stride.
  const bouncesTwice = new Float64Array(repeats.length);
  for (const { edge, jump } of SQUARE_WAVE) addArea(bouncesTwice, bounce, edge * stride, (jump * Math.PI) / 2 / stride);

  const width = (WINDOW_STRIDES * stride) / FRAME_TICKS;
  const periodicity = lowPass(repeats, width);
  const preference =
    1 -
    LONG_STRIDE_DISCOUNT * Math.log(stride / STRIDE_TICKS.shortest) -
    (stride > RARE_STRIDE.ticks ? RARE_STRIDE.discount : 0);
  const score = lowPass(bouncesTwice, width);
  for (let frame = 0; frame < score.length; frame++) {
    score[frame] = preference * periodicity[frame]! + Math.min(MAX_BOUNCE_SCORE, score[frame]!);
  }
  return { periodicity, score };
}

/** The index into `STRIDES` for each frame. */
function bestPath(scores: Series[]): Uint8Array {
  const frames = scores[0]!.length;
  const count = STRIDES.length;
  const totals = new Float64Array(count);
  // For each frame in turn, the stride that each stride is best reached from.
  const origins = new Uint8Array(frames * count);
  const arrive = (row: number, to: number, from: number, cost: number) => {
    if (totals[from]! - cost <= totals[to]!) return;
    totals[to] = totals[from]! - cost;
    origins[row + to] = origins[row + from]!;
  };
  for (let frame = 0, row = 0; frame < frames; frame++, row += count) {
    for (let i = 0; i < count; i++) origins[row + i] = i;
    // Costs add up between neighbouring strides, so one sweep each way finds the best origin of all.
    for (let i = 1; i < count; i++) arrive(row, i, i - 1, CHANGE_COSTS[i - 1]!);
    for (let i = count - 2; i >= 0; i--) arrive(row, i, i + 1, CHANGE_COSTS[i]!);
    for (let i = 0; i < count; i++) totals[i]! += scores[i]![frame]!;
  }

  const path = new Uint8Array(frames);
  for (let frame = frames - 1, i = totals.indexOf(Math.max(...totals)); frame >= 0; frame--) {
    path[frame] = i;
    i = origins[frame * count + i]!;
  }
  return path;
}

function withUsualPaceInLulls({ stepTicks, periodicity }: Rhythm): Series {
  const steady = stepTicks.filter((_, i) => periodicity[i]! > STEADY.periodicity);
  const steadySteps = steady.reduce((steps, ticks) => steps + 1 / ticks, 0);
  if (steadySteps < STEADY.steps) return stepTicks.map(() => UNKNOWN_STEP_TICKS);
  const hesitantTicks = median(Array.from(steady.filter((_, i) => i % FRAME_TICKS === 0))) * HESITANT_STEP_RATIO;
  return stepTicks.map((ticks, i) => (periodicity[i]! > 0 ? ticks : hesitantTicks));
}

export function followRhythm(motion: BodyMotion): Rhythm {
  const { movement, bounce } = correlate(motion, STRIDE_TICKS.longest);
  const candidates = STRIDES.map((stride) => scoreStride(stride, movement, bounce));
  const scores = candidates.map(({ score }) => score);

  const stepTicks = new Float64Array(motion.bounce.length);
  const periodicity = new Float64Array(motion.bounce.length);
  bestPath(scores).forEach((choice, frame) => {
    const from = frame * FRAME_TICKS;
    stepTicks.fill(STRIDES[choice]! / 2, from, from + FRAME_TICKS);
    periodicity.fill(candidates[choice]!.periodicity[frame]!, from, from + FRAME_TICKS);
  });
  return { stepTicks: withUsualPaceInLulls({ stepTicks, periodicity }), periodicity };
}

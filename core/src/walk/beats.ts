/**
 * Places a beat wherever a step could have fallen, through rests too.
 * 1. Filter the bounce around the step frequency of the moment.
 * 2. Choose the chain of beats that best trades landing on peaks against keeping time (dynamic programming), so that
 *    a weak step from the far leg is kept and a double impact counts once.
 * 3. Measure each beat, for the stage that decides which of them were steps.
 */
import type { BodyMotion } from './bodyMotion';
import type { Posture } from './posture';
import type { Rhythm } from './rhythm';
import { type Axes, highPass, lowPass, mapTriple, movingMean, power, type Series, squared, widthsFrom } from './series';

/** The filter's widths, in steps. */
const BAND = { narrow: 0.3, wide: 1.2 };
const PEAK_FLOOR_G = 0.005;
/** A step a third longer than expected costs a little over half a clear peak. */
const TIMING_COST = 10;
const MATCH_SLACK_TICKS = 2;
/** This filter all but removes waves of 4 Hz and faster. */
const TREMOR_WIDTH = 5;

export interface Beat {
  tick: number;
  /** The expected length of a step here. */
  stepTicks: number;
  /** The height of the filtered bounce. */
  peakG: number;
  /** The root mean square of the whole bounce over this step. */
  bounceG: number;
  /** The same without the frequencies of tremor. */
  slowBounceG: number;
  /** The root mean square of the movement in all directions. */
  movementG: number;
  periodicity: number;
  /** How like the same foot's previous or next step the movement is, up to 1. */
  likeness: number;
  /** Gravity as the phone feels it over this stride. */
  posture: Posture;
}

/** The price of each interval between beats, in ticks, where a step of this length is expected. */
function timingCosts(expected: number): number[] {
  return Array.from({ length: Math.floor(2 * expected) + 1 }, (_, interval) => {
    const stretch = Math.log(interval) - Math.log(expected);
    return TIMING_COST * stretch * stretch;
  });
}

function chainOfBeats(wave: Series, level: Series, stepTicks: Series): number[] {
  const { length } = wave;
  const totals = new Float64Array(length);
  const previous = new Int32Array(length);
  const costsByStep = new Map<number, number[]>();
  let costs: number[] = [];
  for (let tick = 0, expected = 0; tick < length; tick++) {
    if (stepTicks[tick] !== expected) {
      expected = stepTicks[tick]!;
      costs = costsByStep.get(expected) ?? timingCosts(expected);
      costsByStep.set(expected, costs);
    }
    const longest = Math.min(tick, costs.length - 1);
    let best = tick < 1.5 * expected ? 0 : -Infinity;
    let origin = -1;
    for (let interval = Math.ceil(expected / 2); interval <= longest; interval++) {
      const total = totals[tick - interval]! - costs[interval]!;
      if (total > best) {
        best = total;
        origin = tick - interval;
      }
    }
    previous[tick] = origin;
    totals[tick] = best + wave[tick]! / (Math.sqrt(Math.abs(level[tick]!)) + PEAK_FLOOR_G);
  }

  const lastStep = totals.subarray(-Math.round(stepTicks[length - 1]!));
  const ticks: number[] = [];
  let tick = length - lastStep.length + lastStep.indexOf(Math.max(...lastStep));
  for (; tick >= 0; tick = previous[tick]!) ticks.push(tick);
  return ticks.reverse();
}

/** Compares the movement around two ticks in shape and in size. */
function likeness([x, y, z]: Axes, energy: Series, first: number, second: number, reach: number): number {
  let best = 0;
  for (let lag = second - first - MATCH_SLACK_TICKS; lag <= second - first + MATCH_SLACK_TICKS; lag++) {
    const last = Math.min(first + reach, x.length - 1 - lag);
    let shared = 0;
    let total = Number.EPSILON;
    for (let i = Math.max(0, first - reach), j = i + lag; i <= last; i++, j++) {
      shared += x[i]! * x[j]! + y[i]! * y[j]! + z[i]! * z[j]!;
      total += energy[i]! + energy[j]!;
    }
    best = Math.max(best, (2 * shared) / total);
  }
  return best;
}

export function findBeats({ acceleration, movement, bounce }: BodyMotion, { stepTicks, periodicity }: Rhythm): Beat[] {
  const steps = widthsFrom(stepTicks);
  const stride = steps(2);
  const wave = highPass(lowPass(bounce, steps(BAND.narrow)), steps(BAND.wide));
  const ticks = chainOfBeats(wave, lowPass(squared(wave), stride), stepTicks);

  const gravity = mapTriple(acceleration, (axis) => movingMean(axis, stride));
  const energy = power(movement);
  const rootMeanOverStep = (squares: Series) => {
    const means = movingMean(squares, steps(1));
    return ticks.map((tick) => Math.sqrt(Math.max(0, means[tick]!)));
  };
  const bounceG = rootMeanOverStep(squared(bounce));
  const slowBounceG = rootMeanOverStep(squared(lowPass(bounce, TREMOR_WIDTH)));
  const movementG = rootMeanOverStep(energy);
  const likeNext = ticks
    .slice(2)
    .map((sameFoot, i) => likeness(movement, energy, ticks[i]!, sameFoot, Math.round(stepTicks[ticks[i]!]!)));

  return ticks.map((tick, i) => ({
    tick,
    stepTicks: stepTicks[tick]!,
    peakG: wave[tick]!,
    bounceG: bounceG[i]!,
    slowBounceG: slowBounceG[i]!,
    movementG: movementG[i]!,
    periodicity: periodicity[tick]!,
    likeness: Math.max(likeNext[i] ?? 0, likeNext[i - 2] ?? 0),
    posture: mapTriple(gravity, (axis) => axis[tick]!),
  }));
}

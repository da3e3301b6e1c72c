/**
 * Decides which beats were steps.
 * 1. Find the steady walking. It shows how hard this person steps and how the phone lies when they do.
 * 2. Keep the beats that are strong for this walker, or weak but like the same foot's last or next step, or missing
 *    from an otherwise even rhythm.
 * 3. Group them into bouts between pauses.
 * 4. Count a bout's beats while the phone lies as it did in steady walking. Without that evidence a bout must stand
 *    on its own: long enough, firm enough, and much longer if the phone was turned over around that time.
 */
import { median } from '../statistics';
import type { Beat } from './beats';
import { liesAlike, usualPosture, wasTurnedOver } from './posture';
import { STEADY } from './rhythm';
import { TICKS_PER_S } from './series';

/** Below these, a beat cannot be told from a person standing. */
const MIN_PEAK_G = 0.005;
const MIN_BOUNCE_G = 0.01;
const STRONG_SHARE_OF_USUAL = 0.2;
const WEAK_SHARE_OF_USUAL = 0.1;
/** Tremor and clonus are rhythmic too, but have almost nothing at walking's frequencies. */
const MIN_SLOW_SHARE = 0.2;
/** Rocking from side to side barely changes the acceleration's length. */
const MIN_BOUNCE_SHARE = 0.08;
const MIN_LIKENESS = 0.6;
const PAUSE_TICKS = 3 * TICKS_PER_S;
/** A hand goes on settling the phone for about this long after it has turned it upright. */
const POCKETING_TICKS = 3 * TICKS_PER_S;
const UNSTEADY_BOUT = { steps: 8, stepsIfHandled: 40, peakG: 0.013 };
const HANDLING_REACH_TICKS = 10 * TICKS_PER_S;

function splitAtGaps(beats: Beat[], longestGapTicks: (beat: Beat) => number): Beat[][] {
  const runs: Beat[][] = [];
  beats.forEach((beat, i) => {
    if (i > 0 && beat.tick - beats[i - 1]!.tick <= longestGapTicks(beat)) runs[runs.length - 1]!.push(beat);
    else runs.push([beat]);
  });
  return runs;
}

/** The index of the first beat at or after the tick. */
function indexFrom(beats: Beat[], tick: number): number {
  let [low, high] = [0, beats.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (beats[middle]!.tick < tick) low = middle + 1;
    else high = middle;
  }
  return low;
}

const between = (beats: Beat[], fromTick: number, toTick: number) =>
  beats.slice(indexFrom(beats, fromTick), indexFrom(beats, toTick));

const couldBeStep = ({ slowBounceG, bounceG, movementG }: Beat) =>
  slowBounceG > MIN_SLOW_SHARE * bounceG && bounceG > MIN_BOUNCE_SHARE * movementG;

const isPeriodic = (beat: Beat) =>
  beat.periodicity > STEADY.periodicity && beat.bounceG > MIN_BOUNCE_G && couldBeStep(beat);

function steadyBeats(beats: Beat[]): Beat[] {
  // One beat may be missing from a run.
  return splitAtGaps(beats.filter(isPeriodic), (beat) => 2.5 * beat.stepTicks)
    .filter((run) => run.length >= STEADY.steps)
    .flat();
}

function liesAsInSteadyWalking(beat: Beat, steady: Beat[]): boolean {
  const next = indexFrom(steady, beat.tick);
  return steady.slice(Math.max(0, next - 1), next + 1).some(({ posture }) => liesAlike(posture, beat.posture));
}

function stepsOfUnsteadyBout(bout: Beat[], beats: Beat[]): Beat[] {
  const usual = usualPosture(bout.map(({ posture }) => posture));
  const steps = bout.filter(({ posture }) => liesAlike(posture, usual));
  const around = between(
    beats,
    bout[0]!.tick - HANDLING_REACH_TICKS,
    bout[bout.length - 1]!.tick + HANDLING_REACH_TICKS,
  );
  const handled = wasTurnedOver(around.map(({ posture }) => posture));
  const longEnough = steps.length >= (handled ? UNSTEADY_BOUT.stepsIfHandled : UNSTEADY_BOUT.steps);
  return longEnough && median(steps.map(({ peakG }) => peakG)) > UNSTEADY_BOUT.peakG ? steps : [];
}

export function selectSteps(beats: Beat[]): Beat[] {
  const steady = steadyBeats(beats);
  const usualPeakG = steady.length > 0 ? median(steady.map(({ peakG }) => peakG)) : 0;
  const misplaced = steady.length > 0 ? beats.filter((beat) => !liesAsInSteadyWalking(beat, steady)) : [];

  const isStrong = ({ peakG }: Beat) => peakG > Math.max(MIN_PEAK_G, STRONG_SHARE_OF_USUAL * usualPeakG);
  const isRepeated = ({ likeness, bounceG }: Beat) =>
    likeness > MIN_LIKENESS && bounceG > Math.max(MIN_BOUNCE_G, WEAK_SHARE_OF_USUAL * usualPeakG);
  const isPocketing = (beat: Beat) =>
    !isPeriodic(beat) && between(misplaced, beat.tick - POCKETING_TICKS, beat.tick).length > 0;
  const clear = beats.map((beat) => couldBeStep(beat) && (isRepeated(beat) || (isStrong(beat) && !isPocketing(beat))));
  const candidates = beats.filter((beat, i) => clear[i] || (isPeriodic(beat) && clear[i - 1] && clear[i + 1]));

  return splitAtGaps(candidates, () => PAUSE_TICKS).flatMap((bout) => {
    const steps = bout.filter((beat) => liesAsInSteadyWalking(beat, steady));
    return steps.length > 0 ? steps : stepsOfUnsteadyBout(bout, beats);
  });
}

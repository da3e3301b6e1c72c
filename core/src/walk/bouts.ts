/**
 * Decides which beats were steps.
 * 1. Find the steady walking. It shows how hard this person steps and how the phone lies when they do.
 * 2. Keep the beats that are strong for this walker, or weak but like the same foot's last or next step.
 * 3. Group them into bouts between pauses.
 * 4. Count a bout's beats while the phone lies as it did in steady walking. Without that evidence a bout must stand
 *    on its own: long enough, firm enough, and much longer if the phone was turned over around that time.
 */
import { median } from '../statistics';
import type { Beat } from './beats';
import { STEADY } from './rhythm';
import { mapTriple, TICKS_PER_S, type Triple } from './series';

/** Below these, a beat cannot be told from a person standing. */
const MIN_PEAK_G = 0.005;
const MIN_BOUNCE_G = 0.01;
const STRONG_SHARE_OF_USUAL = 0.2;
const WEAK_SHARE_OF_USUAL = 0.1;
const MIN_LIKENESS = 0.55;
const PAUSE_TICKS = 3 * TICKS_PER_S;
const SAME_POSTURE_DEGREES = 35;
const UNSTEADY_BOUT = { steps: 8, stepsIfHandled: 25, peakG: 0.015 };
const HANDLING_REACH_TICKS = 10 * TICKS_PER_S;

type Posture = Triple<number>;

function liesAlike(a: Posture, b: Posture): boolean {
  const cosine = (a[0] * b[0] + a[1] * b[1] + a[2] * b[2]) / (Math.hypot(...a) * Math.hypot(...b));
  return cosine > Math.cos((SAME_POSTURE_DEGREES * Math.PI) / 180);
}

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

function steadyBeats(beats: Beat[]): Beat[] {
  const periodic = beats.filter((beat) => beat.periodicity > STEADY.periodicity && beat.bounceG > MIN_BOUNCE_G);
  return splitAtGaps(periodic, (beat) => 2.5 * beat.stepTicks)
    .filter((run) => run.length >= STEADY.steps)
    .flat();
}

function liesAsInSteadyWalking(beat: Beat, steady: Beat[]): boolean {
  const next = indexFrom(steady, beat.tick);
  return steady.slice(Math.max(0, next - 1), next + 1).some(({ posture }) => liesAlike(posture, beat.posture));
}

function stepsOfUnsteadyBout(bout: Beat[], beats: Beat[]): Beat[] {
  const usualPosture = mapTriple([0, 1, 2], (axis) => median(bout.map(({ posture }) => posture[axis]!)));
  const steps = bout.filter(({ posture }) => liesAlike(posture, usualPosture));
  const around = beats.slice(
    indexFrom(beats, bout[0]!.tick - HANDLING_REACH_TICKS),
    indexFrom(beats, bout[bout.length - 1]!.tick + HANDLING_REACH_TICKS),
  );
  const handled = around.filter(({ posture }) => !liesAlike(posture, usualPosture)).length > 1;
  const longEnough = steps.length >= (handled ? UNSTEADY_BOUT.stepsIfHandled : UNSTEADY_BOUT.steps);
  return longEnough && median(steps.map(({ peakG }) => peakG)) > UNSTEADY_BOUT.peakG ? steps : [];
}

export function selectSteps(beats: Beat[]): Beat[] {
  const steady = steadyBeats(beats);
  const usualPeakG = steady.length > 0 ? median(steady.map(({ peakG }) => peakG)) : 0;
  const isStrong = ({ peakG }: Beat) => peakG > Math.max(MIN_PEAK_G, STRONG_SHARE_OF_USUAL * usualPeakG);
  const isRepeated = ({ likeness, bounceG }: Beat) =>
    likeness > MIN_LIKENESS && bounceG > Math.max(MIN_BOUNCE_G, WEAK_SHARE_OF_USUAL * usualPeakG);

  const candidates = beats.filter((beat) => isStrong(beat) || isRepeated(beat));
  return splitAtGaps(candidates, () => PAUSE_TICKS).flatMap((bout) => {
    const steps = bout.filter((beat) => liesAsInSteadyWalking(beat, steady));
    return steps.length > 0 ? steps : stepsOfUnsteadyBout(bout, beats);
  });
}

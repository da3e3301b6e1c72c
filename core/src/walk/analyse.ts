/**
 * Counts a walk's steps from the accelerometer (docs/step-counting.md) and its turns from the gyroscope.
 * 1. Clean and check the samples (motion.ts).
 * 2. Resample them and take out gravity (bodyMotion.ts).
 * 3. Follow the stride period (rhythm.ts), place a beat for each possible step (beats.ts), and keep the beats that
 *    were steps (bouts.ts).
 * 4. Follow the heading (heading.ts) and find the U-turns in it (turns.ts).
 * 5. Summarise what falls in the window.
 */
import { mean, roundTo, sum } from '../statistics';
import { findBeats } from './beats';
import { bodyMotion } from './bodyMotion';
import { selectSteps } from './bouts';
import { followHeading } from './heading';
import {
  checkTrace,
  dropStraySamples,
  type MotionSample,
  samplesWithin,
  type TimeWindow,
  type TraceFault,
} from './motion';
import { followRhythm } from './rhythm';
import { TICK_MS } from './series';
import { findTurns } from './turns';

export type { MotionSample };

/** Movement this close to the window helps to recognise the steps at its edges. */
const CONTEXT_MS = 10_000;
const SHORTEST_WALK_MS = 1000;
const PART_MS = 30_000;
const MIN_REST_MS = 2000;
const MIN_STEPS_FOR_REGULARITY = 10;

export interface UTurn extends TimeWindow {
  degPerS: number;
}

type WalkAnalysis =
  | {
      valid: true;
      steps: number;
      /** Sums to `steps`. The last part may be shorter. */
      stepsPer30s: number[];
      restS: number;
      /** How alike successive strides are, from 0 to 1. Null with too few steps to tell. */
      regularity: number | null;
      /** Null without a gyroscope that worked throughout. */
      turns: UTurn[] | null;
      sampleRateHz: number;
      droppedSamples: number;
    }
  | { valid: false; reason: TraceFault };

interface Step {
  atMs: number;
  lengthMs: number;
  likeness: number;
}

function findStepsAndTurns(samples: readonly MotionSample[]): { steps: Step[]; turns: UTurn[] | null } {
  const startMs = samples[0]!.tMs;
  if (samples[samples.length - 1]!.tMs - startMs < SHORTEST_WALK_MS) return { steps: [], turns: null };
  const timeOf = (tick: number) => startMs + (tick + 0.5) * TICK_MS;
  const motion = bodyMotion(samples);
  const steps = selectSteps(findBeats(motion, followRhythm(motion))).map(({ tick, stepTicks, likeness }) => ({
    atMs: timeOf(tick),
    lengthMs: stepTicks * TICK_MS,
    likeness,
  }));
  const heading = followHeading(samples, motion.gravity);
  if (!heading) return { steps, turns: null };
  const turns = findTurns(heading, motion.gravity).map(({ startTick, endTick, degPerS }) => ({
    startMs: timeOf(startTick),
    endMs: timeOf(endTick),
    degPerS,
  }));
  return { steps, turns };
}

function stepsPerPart(steps: Step[], { startMs, endMs }: TimeWindow): number[] {
  // Rounding keeps a sliver of clock error from opening another part.
  const parts = Math.max(1, Math.ceil(roundTo((endMs - startMs) / PART_MS, 2)));
  const counts = new Array<number>(parts).fill(0);
  for (const { atMs } of steps) counts[Math.min(parts - 1, Math.floor((atMs - startMs) / PART_MS))]!++;
  return counts;
}

/** Each step fills its own length, so a slow step is not a rest. */
function restMs(steps: Step[], { startMs, endMs }: TimeWindow): number {
  const stops = [startMs, ...steps.map(({ atMs, lengthMs }) => atMs + lengthMs / 2)];
  const starts = [...steps.map(({ atMs, lengthMs }) => atMs - lengthMs / 2), endMs];
  return sum(starts.map((resumeMs, i) => resumeMs - stops[i]!).filter((idleMs) => idleMs >= MIN_REST_MS));
}

/** With a window, only steps inside it count and the samples must cover it. Without one, the whole trace counts. */
export function analyseWalk(samples: readonly MotionSample[], window?: TimeWindow): WalkAnalysis {
  const clean = dropStraySamples(samples);
  if (clean.length === 0) return { valid: false, reason: 'noMotionData' };
  const { startMs, endMs } = window ?? { startMs: clean[0]!.tMs, endMs: clean[clean.length - 1]!.tMs };
  const timed = { startMs, endMs };
  const trace = checkTrace(samplesWithin(clean, timed), timed);
  if ('fault' in trace) return { valid: false, reason: trace.fault };

  const withContext = samplesWithin(clean, { startMs: startMs - CONTEXT_MS, endMs: endMs + CONTEXT_MS });
  const found = findStepsAndTurns(withContext);
  const isTimed = (atMs: number) => atMs >= startMs && atMs < endMs;
  const steps = found.steps.filter(({ atMs }) => isTimed(atMs));
  return {
    valid: true,
    steps: steps.length,
    stepsPer30s: stepsPerPart(steps, timed),
    restS: roundTo(restMs(steps, timed) / 1000, 1),
    regularity: steps.length < MIN_STEPS_FOR_REGULARITY ? null : roundTo(mean(steps.map((step) => step.likeness)), 2),
    turns: found.turns?.filter((turn) => isTimed((turn.startMs + turn.endMs) / 2)) ?? null,
    sampleRateHz: trace.sampleRateHz,
    droppedSamples: samples.length - clean.length,
  };
}

import type { Outcome } from '../session/lifecycle';
import { median } from '../statistics';
import { analyseWalk } from './analyse';
import type { MotionSample } from './motion';
import { walkPace, walkTurning } from './rules';
import { WALK_DURATION_S, type WalkConditions } from './schema';

/** A sample, and when it reached the app. The sensor's clock and the app's start from different zeros. */
export interface ArrivedSample extends MotionSample {
  arrivedMs: number;
}

/** The median ignores samples that a stall held up. */
export const onSensorClock = (samples: readonly ArrivedSample[], appMs: number): number =>
  appMs - median(samples.map(({ arrivedMs, tMs }) => arrivedMs - tMs).filter(Number.isFinite));

/** Scores the two minutes from `startMs` on the app's clock. */
export function walkOutcome(
  samples: readonly ArrivedSample[],
  startMs: number,
  conditions: WalkConditions,
): Outcome<'walk'> {
  const sensorStartMs = onSensorClock(samples, startMs);
  const analysis = analyseWalk(samples, { startMs: sensorStartMs, endMs: sensorStartMs + WALK_DURATION_S * 1000 });
  if (!analysis.valid) return { conditions, results: [], flags: [analysis.reason] };

  const { steps, stepsPer30s, restS, regularity, turns } = analysis;
  const turning = turns && walkTurning(turns.map(({ degPerS }) => degPerS));
  const pace = walkPace(steps, conditions.heightCm);
  return {
    conditions,
    results: [{ steps, ...pace, durationS: WALK_DURATION_S, stepsPer30s, restS, regularity, ...turning }],
    flags: [],
  };
}

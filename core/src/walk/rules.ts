import { median, roundTo, sum } from '../statistics';
import { WALK_DURATION_S, type WalkResult } from './schema';

const MIN_VALID_STEPS = 40;
/** One turn's speed can be a fifth off. */
export const MIN_TURNS_FOR_SPEED = 4;
const LONG_REST_S = 15;
const STEP_LENGTH_PER_HEIGHT = 0.415;
const DEFAULT_STEP_LENGTH_M = 0.7;

export function walkPace(steps: number, heightCm: number | null): Pick<WalkResult, 'cadence' | 'speedMs'> {
  const cadence = steps / (WALK_DURATION_S / 60);
  const stepLengthM = heightCm === null ? DEFAULT_STEP_LENGTH_M : (STEP_LENGTH_PER_HEIGHT * heightCm) / 100;
  return { cadence, speedMs: roundTo((cadence / 60) * stepLengthM, 2) };
}

export function walkTurning(speeds: readonly number[]): Pick<WalkResult, 'turns' | 'turnDegPerS'> {
  const turns = speeds.length;
  return turns < MIN_TURNS_FOR_SPEED ? { turns } : { turns, turnDegPerS: Math.round(median(speeds)) };
}

export function walkProblem({ steps, stepsPer30s, turns = 0, turnDegPerS }: WalkResult): string | null {
  if (sum(stepsPer30s) !== steps) return 'stepsPer30s must add up to steps';
  const unfounded = turnDegPerS !== undefined && turns < MIN_TURNS_FOR_SPEED;
  return unfounded ? `turnDegPerS needs at least ${MIN_TURNS_FOR_SPEED} turns` : null;
}

export function walkFlags({ steps, restS }: Pick<WalkResult, 'steps' | 'restS'>): ('tooFewSteps' | 'longRest')[] {
  if (steps < MIN_VALID_STEPS) return ['tooFewSteps'];
  return restS >= LONG_REST_S ? ['longRest'] : [];
}

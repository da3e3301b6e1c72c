import { distanceMm, midpoint, OPEN_RADIUS_MM, type Point } from './geometry';
import { gripOf, roundAt, type Round, type RoundPlan } from './round';

/** What the patient should do next. */
export type Cue = 'pinch' | 'startWider' | 'drag' | 'lift';

export interface Scene {
  /** Null between targets, and once the round is over. */
  shown: { target: Point; goal: Point; held: boolean } | null;
  cue: Cue;
  pinches: number;
  secondsLeft: number;
  over: boolean;
}

function cueOf({ fingers }: Round, target: Point): Cue {
  'worklet';
  const fresh = fingers.filter(({ role }) => role !== 'spent');
  if (fresh.some(({ landedAt }) => distanceMm(landedAt, target) < OPEN_RADIUS_MM)) return 'startWider';
  return fresh.length < 2 && fresh.length < fingers.length ? 'lift' : 'pinch';
}

/** What to draw. Drawing never feeds back into the round, so a late or missed frame changes no score. */
export function sceneAt({ trials }: RoundPlan, latest: Round, nowMs: number): Scene {
  'worklet';
  const round = roundAt(latest, nowMs);
  const pinches = round.pinchTimesMs.length;
  const trial = trials[pinches];
  const secondsLeft = Math.max(0, Math.ceil((round.deadlineMs - nowMs) / 1000));
  const betweenTargets = nowMs < round.targetShownMs;
  if (!trial || secondsLeft === 0 || betweenTargets) {
    return { shown: null, cue: 'lift', pinches, secondsLeft, over: secondsLeft === 0 || !betweenTargets };
  }

  const grip = gripOf(round);
  return {
    shown: { target: grip ? midpoint(grip[0].at, grip[1].at) : trial.target, goal: trial.goal, held: grip !== null },
    cue: grip ? 'drag' : cueOf(round, trial.target),
    pinches,
    secondsLeft,
    over: false,
  };
}

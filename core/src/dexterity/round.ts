/*
 * One round of pinch and drag, as a pure function of timestamped touches:
 *   1. Two fingers land on opposite sides of the target, outside its ring.
 *   2. They close until both are within gripping distance. The target then follows their midpoint.
 *   3. Its centre enters the goal, and the next target shows after a short gap.
 * A target that is let go returns to its place, so every success covers the same distance.
 *
 * On a phone these functions are worklets and run on the UI thread. A worklet may call only other worklets,
 * and only those defined above it.
 */
import { followFingers, isGone, type Finger, type Touch } from './fingers';
import {
  distanceMm,
  GOAL_RADIUS_MM,
  GRIP_RADIUS_MM,
  midpoint,
  onOppositeSides,
  OPEN_RADIUS_MM,
  type Point,
} from './geometry';
import type { Trial } from './trials';

export const NEXT_TARGET_AFTER_MS = 250;
/** So long with neither a frame nor a touch is a frozen screen. */
const FROZEN_FROM_MS = 250;

/** A round ends when its trials or its time run out. */
export interface RoundPlan {
  trials: Trial[];
  durationMs: number;
}

/** Everything that touches the screen at one moment of a monotonic clock. */
export interface TouchFrame {
  atMs: number;
  touches: Touch[];
  /** The system took the touches away, which is not the patient's doing. */
  cancelled?: boolean;
}

export interface Round {
  deadlineMs: number;
  targetShownMs: number;
  /** The latest frame or touch. */
  lastAliveMs: number;
  stalledMs: number;
  fingers: Finger[];
  /** From target shown to success. Its length is the index of the present trial. */
  pinchTimesMs: number[];
  fingerLagsMs: number[];
  attempts: number;
  drops: number;
  /** The most touches that the screen has felt at once. */
  mostFingers: number;
}

export function startRound({ durationMs }: RoundPlan, firstTargetShownMs: number): Round {
  'worklet';
  return {
    deadlineMs: firstTargetShownMs + durationMs,
    targetShownMs: firstTargetShownMs,
    lastAliveMs: firstTargetShownMs,
    stalledMs: 0,
    fingers: [],
    pinchTimesMs: [],
    fingerLagsMs: [],
    attempts: 0,
    drops: 0,
    mostFingers: 0,
  };
}

function giveBack(round: Round, atMs: number, lostMs: number): Round {
  'worklet';
  return {
    ...round,
    lastAliveMs: Math.max(atMs, round.lastAliveMs),
    stalledMs: round.stalledMs + lostMs,
    deadlineMs: round.deadlineMs + lostMs,
    targetShownMs: round.targetShownMs + lostMs,
  };
}

/** Call it for every frame and touch. Time spent waiting for a frozen screen is given back to the patient. */
export function noteAlive(round: Round, atMs: number): Round {
  'worklet';
  const waitMs = atMs - round.lastAliveMs;
  return giveBack(round, atMs, waitMs > FROZEN_FROM_MS && round.lastAliveMs < round.deadlineMs ? waitMs : 0);
}

/** The two fingers that hold the target, if any do. */
export function gripOf({ fingers }: Round): [Finger, Finger] | null {
  'worklet';
  const [first, second] = fingers.filter(({ role }) => role === 'holding');
  return first && second ? [first, second] : null;
}

function isAttempting({ fingers }: Round): boolean {
  'worklet';
  return fingers.filter(({ role }) => role === 'closing' || role === 'holding').length >= 2;
}

/** An attempt that is cut short from outside counts neither as a try nor as a drop. */
function cancelTouches(round: Round): Round {
  'worklet';
  return { ...round, fingers: [], attempts: round.attempts - (isAttempting(round) ? 1 : 0) };
}

/** Takes the place of `noteAlive` while the clock is stopped. */
export function notePaused(round: Round, atMs: number): Round {
  'worklet';
  return giveBack(cancelTouches(round), atMs, Math.max(0, atMs - round.lastAliveMs));
}

function letGo(round: Round): Round {
  'worklet';
  const down = round.fingers.filter(({ liftedMs }) => liftedMs === null);
  return { ...round, fingers: down.map((finger) => ({ ...finger, role: 'spent' })) };
}

function drop(round: Round): Round {
  'worklet';
  return letGo({ ...round, drops: round.drops + 1 });
}

/** The round at a later moment, when nothing has touched or left the screen since. */
export function roundAt(round: Round, nowMs: number): Round {
  'worklet';
  const untilMs = Math.min(nowMs, round.deadlineMs);
  if (gripOf(round)?.some((finger) => isGone(finger, untilMs))) return drop(round);
  return { ...round, fingers: round.fingers.filter((finger) => !isGone(finger, untilMs)) };
}

function tryToGrip(round: Round, target: Point): Round {
  'worklet';
  const closed = round.fingers.filter(
    ({ role, at, landedAt, liftedMs }) =>
      role === 'closing' &&
      liftedMs === null &&
      distanceMm(landedAt, target) >= OPEN_RADIUS_MM &&
      distanceMm(at, target) <= GRIP_RADIUS_MM,
  );
  for (const first of closed) {
    const second = closed.find(({ landedAt }) => onOppositeSides(target, first.landedAt, landedAt));
    if (!second) continue;
    return {
      ...round,
      fingers: round.fingers.map((finger) =>
        finger === first || finger === second ? { ...finger, role: 'holding' } : finger,
      ),
      fingerLagsMs: [...round.fingerLagsMs, Math.abs(first.landedMs - second.landedMs)],
    };
  }
  return round;
}

function carry(round: Round, [first, second]: [Finger, Finger], goal: Point, nowMs: number): Round {
  'worklet';
  if (distanceMm(first.at, second.at) > 2 * OPEN_RADIUS_MM) return drop(round);
  if (distanceMm(midpoint(first.at, second.at), goal) > GOAL_RADIUS_MM) return round;
  return letGo({
    ...round,
    pinchTimesMs: [...round.pinchTimesMs, nowMs - round.targetShownMs],
    targetShownMs: nowMs + NEXT_TARGET_AFTER_MS,
  });
}

export function applyTouches({ trials }: RoundPlan, previous: Round, { atMs, touches, cancelled }: TouchFrame): Round {
  'worklet';
  const trial = trials[previous.pinchTimesMs.length];
  if (!trial || atMs >= previous.deadlineMs) return previous;

  const before = roundAt(previous, atMs);
  // On web a cancel also follows the last lift, when there is nothing left to take away.
  if (cancelled && before.fingers.some(({ liftedMs }) => liftedMs === null)) return cancelTouches(before);

  const moved = {
    ...before,
    fingers: followFingers(before.fingers, touches, trial.target, atMs),
    mostFingers: Math.max(before.mostFingers, touches.length),
  };
  const round = isAttempting(moved) && !isAttempting(before) ? { ...moved, attempts: moved.attempts + 1 } : moved;

  const grip = gripOf(round);
  if (grip) return carry(round, grip, trial.goal, atMs);
  return atMs > round.targetShownMs ? tryToGrip(round, trial.target) : round;
}

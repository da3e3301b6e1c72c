import type { RowOf } from '../session/schema';
import { mean, median } from '../statistics';
import { NEXT_TARGET_AFTER_MS, roundAt, type Round, type RoundPlan } from './round';
import { HAND_DURATION_S, type Hand, type Side } from './schema';
import { seededTrials } from './trials';

export const PRACTICE_TARGETS = 3;
/** Someone who cannot finish the practice still gets to take the test. */
const PRACTICE_LIMIT_S = 60;

export const practicePlan = (seed: number): RoundPlan => ({
  trials: seededTrials(seed, PRACTICE_TARGETS),
  durationMs: PRACTICE_LIMIT_S * 1000,
});

export function timedPlan(seed: number): RoundPlan {
  const durationMs = HAND_DURATION_S * 1000;
  return { trials: seededTrials(seed, durationMs / NEXT_TARGET_AFTER_MS), durationMs };
}

export function sideOf(hand: Hand, dominantHand: Side): Side {
  if (hand === 'dominant') return dominantHand;
  return dominantHand === 'right' ? 'left' : 'right';
}

export function scoreHand(hand: Hand, round: Round): RowOf<'dexterity'> {
  const { pinchTimesMs, fingerLagsMs, attempts, drops } = roundAt(round, round.deadlineMs);
  return {
    hand,
    pinches: pinchTimesMs.length,
    attempts,
    drops,
    ...(pinchTimesMs.length > 0 && { meanMs: Math.max(1, Math.round(mean(pinchTimesMs))) }),
    ...(fingerLagsMs.length > 0 && { medianFingerLagMs: Math.round(median(fingerLagsMs)) }),
  };
}

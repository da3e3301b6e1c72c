import { z } from 'zod';
import { mayCarryOver } from '../session/carryOver';
import { FLAG_CODES, type Flag } from '../session/flags';
import type { Outcome } from '../session/lifecycle';
import type { Session } from '../session/schema';
import type { Round } from './round';
import { dexterityConditionsSchema, dexterityResultSchema, HANDS, type DexterityConditions, type Hand } from './schema';
import { scoreHand } from './scoring';

const finishedHandSchema = z.object({
  row: dexterityResultSchema.omit({ sessionId: true }),
  feltTwoFingers: z.boolean(),
  flags: z.array(z.enum(FLAG_CODES)),
});
export type FinishedHand = z.infer<typeof finishedHandSchema>;

/** `flags` tell what has disturbed the session so far. They stay with the hand if it is carried over. */
export const finishHand = (hand: Hand, round: Round, flags: Flag[] = []): FinishedHand => ({
  row: scoreHand(hand, round),
  feltTwoFingers: round.mostFingers >= 2,
  flags: round.mostFingers === 0 ? [...flags, 'noTouch'] : flags,
});

export function dexterityOutcome(
  conditions: DexterityConditions,
  hands: readonly FinishedHand[],
  practice: Round | null,
): Outcome<'dexterity'> {
  const results = HANDS.flatMap((hand) => hands.find(({ row }) => row.hand === hand)?.row ?? []);
  const flags = hands.flatMap((hand) => hand.flags);
  if (results.length + (conditions.untestable?.length ?? 0) < HANDS.length) flags.unshift('handSkipped');
  // A screen that feels one touch at a time must not pass for a hand that cannot pinch.
  if ((practice?.mostFingers ?? 0) < 2 && !hands.some((hand) => hand.feltTwoFingers)) {
    return { conditions, results: [], flags: [...flags, 'noMultiTouch'] };
  }
  return { conditions, results, flags };
}

/** The phone keeps the first hand for a retry. */
export const keptHandSchema = finishedHandSchema.extend({
  conditions: dexterityConditionsSchema,
  finishedAtMs: z.number(),
});
type KeptHand = z.infer<typeof keptHandSchema>;

export function handToCarry(
  kept: KeptHand | null,
  sessions: readonly Session[],
  today: DexterityConditions,
  nowMs: number,
): FinishedHand | null {
  if (!kept?.feltTwoFingers || today.untestable?.length || !mayCarryOver(kept.finishedAtMs, sessions, nowMs))
    return null;
  const { conditions, finishedAtMs, ...hand } = kept;
  const sameSetUp = conditions.dominantHand === today.dominantHand && conditions.pointsPerMm === today.pointsPerMm;
  return sameSetUp ? { ...hand, flags: [...hand.flags, 'handCarriedOver'] } : null;
}

import { z } from 'zod';
import { SIDES, untestableSchema } from '../task/sides';

export { SIDES, type Side } from '../task/sides';

export const HAND_DURATION_S = 30;
export const HANDS = ['dominant', 'nonDominant'] as const;
export type Hand = (typeof HANDS)[number];

export const dexterityConditionsSchema = z.object({
  dominantHand: z.enum(SIDES),
  pointsPerMm: z.number().positive().max(30),
  untestable: untestableSchema.optional(),
});
export type DexterityConditions = z.infer<typeof dexterityConditionsSchema>;

/** A skipped hand has no row. */
export const dexterityResultSchema = z.object({
  sessionId: z.uuid(),
  hand: z.enum(HANDS),
  pinches: z.int().min(0).max(120),
  /** Absent when no pinch succeeded. */
  meanMs: z
    .int()
    .min(1)
    .max(HAND_DURATION_S * 1000)
    .optional(),
  attempts: z.int().min(0).max(1000),
  drops: z.int().min(0).max(1000),
  medianFingerLagMs: z
    .int()
    .min(0)
    .max(HAND_DURATION_S * 1000)
    .optional(),
});
export type DexterityResult = z.infer<typeof dexterityResultSchema>;

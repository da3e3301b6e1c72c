import { z } from 'zod';

export const WALK_COUNTDOWN_S = 6;
export const WALK_DURATION_S = 120;
export const HEIGHT_CM = { min: 90, max: 230 };
const MAX_STEPS = 600;
/** Beyond a gyroscope's range, so that no reading can cost a patient their step count. */
const MAX_TURN_DEG_PER_S = 10_000;

export const WALKING_AIDS = ['none', 'oneStick', 'twoSticks', 'frame', 'footSupport', 'otherAid'] as const;
export const CARRY_PLACES = ['frontPocket', 'backPocket', 'belt', 'jacketOrBag'] as const;

export const walkConditionsSchema = z.object({
  aid: z.enum(WALKING_AIDS),
  carriedIn: z.enum(CARRY_PLACES),
  heightCm: z.number().min(HEIGHT_CM.min).max(HEIGHT_CM.max).nullable(),
});
export type WalkConditions = z.infer<typeof walkConditionsSchema>;

export const walkResultSchema = z.object({
  sessionId: z.uuid(),
  steps: z.int().min(0).max(MAX_STEPS),
  cadence: z.number().min(0).max(MAX_STEPS),
  speedMs: z.number().min(0).max(10),
  durationS: z.literal(WALK_DURATION_S),
  stepsPer30s: z.array(z.int().min(0).max(MAX_STEPS)).length(WALK_DURATION_S / 30),
  restS: z.number().min(0).max(WALK_DURATION_S),
  regularity: z.number().min(0).max(1).nullable(),
  /** U-turns. Absent without a gyroscope. */
  turns: z.int().min(0).max(MAX_STEPS).optional(),
  /** Their median speed. Absent with too few of them. */
  turnDegPerS: z.number().positive().max(MAX_TURN_DEG_PER_S).optional(),
});
export type WalkResult = z.infer<typeof walkResultSchema>;

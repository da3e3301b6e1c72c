import { z } from 'zod';

export const COGNITION_DURATION_S = 90;
export const MAX_VALID_CORRECT = 110;
export const PACE_SPAN_S = 30;

const answerCount = z.int().min(0).max(500);
const responseMs = z
  .int()
  .min(0)
  .max(COGNITION_DURATION_S * 1000);

export const INPUTS = ['touch', 'keyboard', 'screenReader'] as const;

/** `input` is the way in which most answers were given. A browser cannot tell a screen reader from a keyboard. */
export const cognitionConditionsSchema = z.object({ input: z.enum(INPUTS) });
export type CognitionConditions = z.infer<typeof cognitionConditionsSchema>;

export const cognitionResultSchema = z.object({
  sessionId: z.uuid(),
  correct: answerCount,
  errors: answerCount,
  durationS: z.literal(COGNITION_DURATION_S),
  correctPer30s: z.array(answerCount).length(COGNITION_DURATION_S / PACE_SPAN_S),
  medianResponseMs: responseMs.optional(),
  /** The digit-to-digit part, which tells slow hands from slow thinking. */
  baselineCorrect: answerCount.optional(),
  baselineMedianResponseMs: responseMs.optional(),
});
export type CognitionResult = z.infer<typeof cognitionResultSchema>;

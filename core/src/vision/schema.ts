import { z } from 'zod';

export const EYES = ['right', 'left'] as const;
export type Eye = (typeof EYES)[number];
export const CONTRASTS = [1, 0.025, 0.0125] as const;
export type Contrast = (typeof CONTRASTS)[number];
export const LETTERS_PER_LINE = 5;
export const LINE_COUNT = 11;

export const visionConditionsSchema = z.object({
  answeredBy: z.enum(['keypad', 'speech', 'companion']),
  pointsPerMm: z.number().positive().max(30),
  /** Lines that this screen can draw, from the largest. */
  linesShown: z.int().min(1).max(LINE_COUNT),
});
export type VisionConditions = z.infer<typeof visionConditionsSchema>;

/** A skipped eye has no rows. */
export const visionResultSchema = z.object({
  sessionId: z.uuid(),
  eye: z.enum(EYES),
  contrast: z.literal(CONTRASTS),
  correctLetters: z
    .int()
    .min(0)
    .max(LINE_COUNT * LETTERS_PER_LINE),
});
export type VisionResult = z.infer<typeof visionResultSchema>;

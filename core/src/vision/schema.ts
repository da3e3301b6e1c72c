import { z } from 'zod';
import { untestableSchema } from '../task/sides';

export const EYES = ['right', 'left'] as const;
export type Eye = (typeof EYES)[number];
export const CONTRASTS = [1, 0.025, 0.0125] as const;
export type Contrast = (typeof CONTRASTS)[number];
export const LETTERS_PER_LINE = 5;
export const LINE_COUNT = 11;

export const ANSWER_MODES = ['keypad', 'speech', 'companion'] as const;
export type AnswerMode = (typeof ANSWER_MODES)[number];

const readingSchema = z.object({
  /** The way in which most answers were given. */
  answeredBy: z.enum(ANSWER_MODES),
  pointsPerMm: z.number().positive().max(30),
  /** Lines that this screen can draw, from the largest. */
  linesShown: z.int().min(1).max(LINE_COUNT),
});
export const visionConditionsSchema = readingSchema.extend({ untestable: untestableSchema.optional() });

const lettersSchema = z
  .int()
  .min(0)
  .max(LINE_COUNT * LETTERS_PER_LINE);

/** A skipped eye has no rows. */
export const visionResultSchema = z.object({
  sessionId: z.uuid(),
  eye: z.enum(EYES),
  contrast: z.literal(CONTRASTS),
  correctLetters: lettersSchema,
  /** Letters shown well above the reader's limit, and how many of them were missed. Absent in method 1. */
  easyLetters: lettersSchema.optional(),
  easySlips: lettersSchema.optional(),
});
export type VisionResult = z.infer<typeof visionResultSchema>;

/** A chart that was read to its end. The phone keeps these for a retry. */
export const finishedChartSchema = visionResultSchema.omit({ sessionId: true }).extend({
  ...readingSchema.shape,
  creditedLetters: lettersSchema.optional(),
  ranOutOfLines: z.boolean(),
  brightnessForced: z.boolean(),
});
export type FinishedChart = z.infer<typeof finishedChartSchema>;

export type ChartId = Pick<VisionResult, 'eye' | 'contrast'>;

/** In the order in which they are read. */
export const CHARTS: readonly ChartId[] = EYES.flatMap((eye) => CONTRASTS.map((contrast) => ({ eye, contrast })));

export const isSameChart = (a: ChartId, b: ChartId): boolean => a.eye === b.eye && a.contrast === b.contrast;

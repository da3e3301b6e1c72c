import { z } from 'zod';

export const INSTRUMENT_KINDS = ['fatigue', 'mood'] as const;
export type InstrumentKind = (typeof INSTRUMENT_KINDS)[number];

export const SHAPES = {
  fatigue: { items: 21, maxScore: 4 },
  mood: { items: 14, maxScore: 3 },
} as const;

export const KIND_OF_TASK = { fatigueQ: 'fatigue', moodQ: 'mood' } as const;
export type QuestionnaireTask = keyof typeof KIND_OF_TASK;

export const isQuestionnaire = <Taken extends { taskType: string }>(
  session: Taken,
): session is Taken & { taskType: QuestionnaireTask } => session.taskType in KIND_OF_TASK;

/** A mood subtotal from which the app offers help and marks the patient for the clinician. */
export const MOOD_HELP_FROM = 11;

export const questionnaireConditionsSchema = z.object({
  /** The instrument's id and version. Scores of different instruments are never compared. */
  instrumentId: z.string().min(1).max(80),
  instrumentName: z.string().min(1).max(120),
  /** False for this app's own items. */
  validated: z.boolean(),
});
export type QuestionnaireConditions = z.infer<typeof questionnaireConditionsSchema>;

export function questionnaireResponseSchema<Kind extends InstrumentKind>(kind: Kind) {
  const { items, maxScore } = SHAPES[kind];
  const score = z
    .int()
    .min(0)
    .max(items * maxScore);
  return z.object({
    sessionId: z.uuid(),
    instrument: z.literal(kind),
    /** The score of the option chosen for each item. */
    answers: z.array(z.int().min(0).max(maxScore)).length(items),
    total: score,
    subA: score.nullable(),
    subB: score.nullable(),
  });
}
export type QuestionnaireResponse = z.infer<ReturnType<typeof questionnaireResponseSchema<InstrumentKind>>>;

export const suggestsHelp = ({ subA, subB }: Pick<QuestionnaireResponse, 'subA' | 'subB'>): boolean =>
  Math.max(subA ?? 0, subB ?? 0) >= MOOD_HELP_FROM;

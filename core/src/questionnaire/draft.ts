import { z } from 'zod';
import { DAY_MS } from '../calendar';
import type { Outcome } from '../session/lifecycle';
import { instrumentIdOf, scoreAnswers, type Instrument } from './instrument';
import type { QuestionnaireTask } from './schema';

/** The score chosen for each item, or null while it is unanswered. */
export type DraftAnswers = (number | null)[];

export const draftSchema = z.object({
  instrumentId: z.string(),
  answers: z.array(z.int().nullable()),
  savedAtMs: z.number(),
});
type Draft = z.infer<typeof draftSchema>;

/** A draft holds for 24 hours from its last answer, and only for the wording that it answered. */
export const isDraftUsable = (draft: Draft, instrument: Instrument, nowMs: number): boolean =>
  draft.instrumentId === instrumentIdOf(instrument) && Math.abs(nowMs - draft.savedAtMs) < DAY_MS;

/** The indexes of the unanswered items. */
export const gapsIn = (answers: DraftAnswers): number[] =>
  answers.flatMap((answer, index) => (answer === null ? [index] : []));

export const progressOf = (answers: DraftAnswers) => ({
  answered: answers.length - gapsIn(answers).length,
  total: answers.length,
});

/** Null until every item is answered. */
export function questionnaireOutcome(instrument: Instrument, draft: DraftAnswers): Outcome<QuestionnaireTask> | null {
  const answers = draft.filter((answer) => answer !== null);
  if (answers.length !== instrument.items.length) return null;
  return {
    conditions: {
      instrumentId: instrumentIdOf(instrument),
      instrumentName: instrument.name,
      validated: instrument.validated,
    },
    results: [{ instrument: instrument.kind, answers, ...scoreAnswers(instrument, answers) }],
    flags: [],
  };
}

import { z } from 'zod';
import { sum } from '../statistics';
import { INSTRUMENT_KINDS, type QuestionnaireResponse } from './schema';

const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .normalize()
    .min(1)
    .max(maxLength)
    .regex(/^(?:[^\p{Cc}\p{Cs}]|[\t\r\n])*$/u, 'must hold no control characters');
const wording = text(500);

export const instrumentSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]{1,50}$/, 'use 1 to 50 lower-case letters, digits or hyphens'),
  version: z.string().regex(/^[\w.-]{1,20}$/, 'use 1 to 20 letters, digits, dots or hyphens'),
  kind: z.enum(INSTRUMENT_KINDS),
  name: text(120),
  language: text(20).min(2),
  rightsHolder: wording,
  validated: z.boolean(),
  instructions: text(2000),
  items: z
    .array(
      z.object({
        text: wording,
        subscale: z.enum(['subA', 'subB']).optional(),
        options: z.array(z.object({ label: wording, score: z.int() })).max(10),
      }),
    )
    .max(50),
});
export type Instrument = z.infer<typeof instrumentSchema>;

export const instrumentIdOf = ({ id, version }: Pick<Instrument, 'id' | 'version'>): string => `${id}@${version}`;

export function scoreAnswers(
  { items }: Instrument,
  answers: readonly number[],
): Pick<QuestionnaireResponse, 'total' | 'subA' | 'subB'> {
  const subtotal = (subscale: 'subA' | 'subB') => {
    const scores = answers.filter((_, index) => items[index]?.subscale === subscale);
    return scores.length > 0 ? sum(scores) : null;
  };
  return { total: sum(answers), subA: subtotal('subA'), subB: subtotal('subB') };
}

import { phoneField } from '@ms-monitoring/core/api/fields';
import type { Day } from '@ms-monitoring/core/calendar';
import { noteField, SIDES, SYMPTOMS, TRIGGERS } from '@ms-monitoring/core/reports/report';
import { dayField } from '@ms-monitoring/core/typedDay';
import { z } from 'zod';
import type { ReportContent } from './useSaveReport';

export const NOVELTIES = ['new', 'known'] as const;
export const TRIGGER_ANSWERS = [...TRIGGERS, 'none'] as const;
type TriggerAnswer = (typeof TRIGGER_ANSWERS)[number];

/** From the answers on screen to a report. */
export const changeFormSchema = (today: Day) =>
  z
    .object({
      symptoms: z.array(z.enum(SYMPTOMS)).min(1),
      sides: z.partialRecord(z.enum(SYMPTOMS), z.enum(SIDES)),
      since: dayField({ today, latest: today }),
      novelty: z.enum(NOVELTIES).nullable().refine(Boolean),
      triggers: z.array(z.enum(TRIGGER_ANSWERS)),
      note: noteField,
      callBack: z
        .string()
        .transform((typed) => typed.trim() || null)
        .pipe(phoneField.nullable()),
    })
    .transform(({ symptoms, sides, novelty, triggers, ...rest }): ReportContent => ({
      kind: 'change',
      symptoms: symptoms.map((symptom) => ({ symptom, side: sides[symptom] ?? null })),
      isNew: novelty === 'new',
      triggers: triggers.length > 0 ? triggers.filter((answer) => answer !== 'none') : null,
      ...rest,
    }));

export type ChangeValues = z.input<ReturnType<typeof changeFormSchema>>;

export const NO_ANSWERS: ChangeValues = {
  symptoms: [],
  sides: {},
  since: '',
  novelty: null,
  triggers: [],
  note: '',
  callBack: '',
};

/** "None of these" and the others rule each other out, and the later tap wins. */
export const withoutContradiction = (before: TriggerAnswer[], after: TriggerAnswer[]): TriggerAnswer[] =>
  after.includes('none') && !before.includes('none') ? ['none'] : after.filter((answer) => answer !== 'none');

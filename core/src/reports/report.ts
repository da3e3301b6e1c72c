import { z } from 'zod';
import { phoneField, textField } from '../api/fields';
import { instantSchema } from '../session/schema';

export const SYMPTOMS = [
  'sight',
  'weakness',
  'numbness',
  'balance',
  'bladderBowel',
  'spasmsPain',
  'fatigue',
  'thinkingSpeech',
  'fall',
  'other',
] as const;
export type Symptom = (typeof SYMPTOMS)[number];

const SIDED: Symptom[] = ['sight', 'weakness', 'numbness', 'spasmsPain'];
export const hasSide = (symptom: Symptom): boolean => SIDED.includes(symptom);

export const SIDES = ['left', 'right', 'both'] as const;
export type Side = (typeof SIDES)[number];

/** What can bring old symptoms back for a while. */
export const TRIGGERS = ['fever', 'infection', 'heat'] as const;
export type Trigger = (typeof TRIGGERS)[number];

export const NOTE_LENGTH = 500;
export const noteField = textField(NOTE_LENGTH);
export const questionField = noteField.min(1, 'questionRequired');

/** In one spelling, since records name each other by it. */
export const recordIdSchema = z.uuid().toLowerCase();
export const daySchema = z.iso.date().regex(/^(19|[2-8]\d)/, 'yearOutOfRange');

const symptomSchema = z
  .object({ symptom: z.enum(SYMPTOMS), side: z.enum(SIDES).nullable().default(null) })
  .refine(({ symptom, side }) => side === null || hasSide(symptom), { path: ['side'], error: 'does not apply' });

const isEachOnce = (values: string[]) => new Set(values).size === values.length;

const common = {
  id: recordIdSchema,
  patientId: recordIdSchema,
  madeAt: instantSchema.regex(/^(19|[2-8]\d)/, 'yearOutOfRange'),
};

const changeSchema = z.object({
  ...common,
  kind: z.literal('change'),
  symptoms: z
    .array(symptomSchema)
    .min(1)
    .max(SYMPTOMS.length)
    .refine((all) => isEachOnce(all.map(({ symptom }) => symptom)), 'must name each symptom once'),
  since: daySchema,
  /** False for something that the patient has had before. */
  isNew: z.boolean(),
  /** Empty if the patient said "none of these", and null if they did not say. */
  triggers: z
    .array(z.enum(TRIGGERS))
    .max(TRIGGERS.length)
    .refine(isEachOnce, 'must name each once')
    .nullable()
    .default(null),
  note: noteField.default(''),
  callBack: phoneField.nullable().default(null),
});

/** What a patient tells their team. It never changes: taking one back is a further report. */
export const reportSchema = z.discriminatedUnion('kind', [
  changeSchema,
  z.object({ ...common, kind: z.literal('question'), text: questionField }),
  z.object({ ...common, kind: z.literal('takenBack'), reportId: recordIdSchema }),
]);
export type Report = z.output<typeof reportSchema>;
export type ReportOf<Kind extends Report['kind']> = Extract<Report, { kind: Kind }>;

export const receivedReportSchema = z.intersection(reportSchema, z.object({ receivedAt: instantSchema }));
export type ReceivedReport = Report & { receivedAt: string };

export const takenBackIds = (reports: readonly Report[]): Set<string> =>
  new Set(reports.flatMap((report) => (report.kind === 'takenBack' ? [report.reportId] : [])));

/** The reports of one kind that have not been taken back, in the order given. */
export function standing<Kind extends 'change' | 'question', One extends Report>(kind: Kind, reports: readonly One[]) {
  const takenBack = takenBackIds(reports);
  return reports.filter((report): report is One & ReportOf<Kind> => report.kind === kind && !takenBack.has(report.id));
}

/** When it was made, in epoch milliseconds. A phone's clock may be ahead, so it is never later than its receipt. */
export const toldAt = ({ madeAt, receivedAt = madeAt }: { madeAt: string; receivedAt?: string }): number =>
  Math.min(Date.parse(madeAt), Date.parse(receivedAt));

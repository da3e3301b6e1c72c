import { z } from 'zod';
import { textField } from '../api/fields';
import { instantSchema } from '../session/schema';
import { daySchema, recordIdSchema } from './report';

export const EVENT_KINDS = [
  'treatmentStarted',
  'treatmentStopped',
  'steroidCourse',
  'visit',
  'edss',
  'episode',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const JUDGEMENTS = ['relapse', 'pseudoRelapse', 'progression'] as const;
export type Judgement = (typeof JUDGEMENTS)[number];

/** The scale has no 0.5. */
export const EDSS_SCORES = [0, ...Array.from({ length: 19 }, (_, step) => 1 + step / 2)];

const treatmentNameField = textField(80).min(1, 'nameRequired');

const common = { id: recordIdSchema, patientId: recordIdSchema };
const dated = {
  ...common,
  day: daySchema,
  /** The entry that this one replaces. */
  corrects: recordIdSchema.nullable().default(null),
};

/** What a clinician enters. An entry never changes: a correction or a removal is a further one. */
export const eventEntrySchema = z.discriminatedUnion('kind', [
  z.object({ ...dated, kind: z.enum(['treatmentStarted', 'treatmentStopped']), name: treatmentNameField }),
  z
    .object({ ...dated, kind: z.literal('steroidCourse'), lastDay: daySchema.nullable().default(null) })
    .refine(({ day, lastDay }) => lastDay === null || lastDay >= day, { path: ['lastDay'], error: 'endsBeforeStart' }),
  z.object({ ...dated, kind: z.literal('visit') }),
  z.object({ ...dated, kind: z.literal('edss'), score: z.literal(EDSS_SCORES, 'edssInvalid') }),
  z.object({ ...dated, kind: z.literal('episode'), judgement: z.enum(JUDGEMENTS) }),
  z.object({ ...common, kind: z.literal('removed'), corrects: recordIdSchema }),
]);
export type EventEntry = z.output<typeof eventEntrySchema>;

const receiptSchema = z.object({
  receivedAt: instantSchema,
  /** The name at the time, which stays when the author leaves. */
  authorName: z.string(),
});
export const receivedEventSchema = z.intersection(eventEntrySchema, receiptSchema);
export type ReceivedEvent = EventEntry & z.output<typeof receiptSchema>;

/** An entry that says what happened, as a removal does not. */
export type CareEvent = Exclude<ReceivedEvent, { kind: 'removed' }>;

export const correctedIds = (entries: readonly EventEntry[]): Set<string | null> =>
  new Set(entries.map(({ corrects }) => corrects));

/** The events as they now stand, by date and then in the order entered. */
export function currentEvents(entries: readonly ReceivedEvent[]): CareEvent[] {
  const corrected = correctedIds(entries);
  return entries
    .filter((entry): entry is CareEvent => entry.kind !== 'removed' && !corrected.has(entry.id))
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day) || Date.parse(a.receivedAt) - Date.parse(b.receivedAt));
}

/** What an entry replaced, and what that replaced, latest first. */
export function earlierVersions(entry: ReceivedEvent, entries: readonly ReceivedEvent[]): ReceivedEvent[] {
  const before = entry.corrects && entries.find(({ id }) => id === entry.corrects);
  return before ? [before, ...earlierVersions(before, entries)] : [];
}

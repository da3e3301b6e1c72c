import { z } from 'zod';
import { MEASURES, type MeasureId, type SeriesId } from '../measures';
import { instantSchema } from '../session/schema';
import { TASK_TYPES } from '../tasks';

/** What a clinician can be told of, most pressing first. */
export const MARK_KINDS = [
  'highMood',
  'unwell',
  'confirmedChange',
  'largeDrop',
  'sideSkipped',
  'repeatedlyUnable',
  'newAid',
  'improved',
] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

const measureIds = MEASURES.map(({ id }): MeasureId => id);
const seriesIds = [...new Set(MEASURES.flatMap(({ series }) => series.map(({ id }): SeriesId => id)))];

export const markSchema = z.object({
  kind: z.enum(MARK_KINDS),
  taskType: z.enum(TASK_TYPES),
  measureId: z.enum(measureIds).nullable(),
  /** The hand or eye, as `left` or `right`, or the subscale. */
  seriesId: z.enum(seriesIds).nullable(),
  /** The earlier level, and the present one. Once a change is over, `now` is the furthest that it went. */
  from: z.number().nullable(),
  now: z.number().nullable(),
  /** The distance between them as a share of `from`, without a sign. */
  percent: z.number().nullable(),
  /** How many times in a row, for what is counted and not measured. */
  count: z.int().nullable(),
  since: instantSchema,
  /** When it was over. Null while it goes on. */
  endedAt: instantSchema.nullable(),
  /** No published size of a meaningful change stands behind it. */
  unvalidated: z.boolean(),
  /** `from` and `now` were measured under different setups, such as another phone or aid. */
  acrossSetup: z.boolean(),
  /** The place, in order of receipt, of the session that raised it. A review up to there clears it. */
  position: z.int(),
  /** When that one was received. */
  raisedAt: instantSchema,
});
export type Mark = z.infer<typeof markSchema>;

type Essentials = Pick<Mark, 'kind' | 'taskType' | 'since' | 'position' | 'raisedAt'>;

export const markOf = (facts: Essentials & Partial<Mark>): Mark => ({
  measureId: null,
  seriesId: null,
  from: null,
  now: null,
  percent: null,
  count: null,
  endedAt: null,
  unvalidated: false,
  acrossSetup: false,
  ...facts,
});

/** No two of a patient's open marks share it. */
export const markKey = ({ kind, taskType, seriesId }: Mark): string => `${kind} ${taskType} ${seriesId}`;

/** Marks that are over come after all that go on. */
const ENDED_RANK = MARK_KINDS.length;
/** Good news, and no mark at all. Every lower rank needs attention. */
export const NO_ATTENTION_RANK = ENDED_RANK + 1;

/** Lower is more pressing. One better form does not make a low mood any less so. */
export function rankOf({ kind, endedAt }: Pick<Mark, 'kind' | 'endedAt'>): number {
  if (kind === 'improved') return NO_ATTENTION_RANK;
  return endedAt && kind !== 'highMood' ? ENDED_RANK : MARK_KINDS.indexOf(kind);
}

export const needsAttention = (mark: Mark): boolean => rankOf(mark) < NO_ATTENTION_RANK;
export const isUrgent = (mark: Mark): boolean => rankOf(mark) < ENDED_RANK;

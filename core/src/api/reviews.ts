import { z } from 'zod';
import { instantSchema } from '../session/schema';
import { linesField } from './fields';

export const REVIEW_OUTCOMES = ['noAction', 'contacted', 'visitBooked', 'watching'] as const;
export type ReviewOutcome = (typeof REVIEW_OUTCOMES)[number];

const MAX_REVIEW_NOTE_LENGTH = 2000;
export const MAX_LOOK_AGAIN_DAYS = 731;

export const reviewNoteField = linesField(MAX_REVIEW_NOTE_LENGTH);

export const newReviewSchema = z.object({
  /** Made by the caller, so that a repeat after a lost reply is stored once. */
  id: z.uuid().optional(),
  /** The `cursor` of the sessions that the clinician saw, so that a later arrival stays new. */
  cursor: z.string().max(100),
  /** The same for reports. Without it, no report counts as seen. */
  reportsCursor: z.string().max(100).optional(),
  outcome: z.enum(REVIEW_OUTCOMES).optional(),
  note: reviewNoteField.optional(),
  /** Null cancels a planned look. Left out, a look that is still ahead stays and one that is due is done. */
  lookAgainOn: z.iso.date().nullable().optional(),
});
export type NewReview = z.output<typeof newReviewSchema>;

export const reviewSchema = z.object({
  id: z.uuid(),
  at: instantSchema,
  authorId: z.uuid().nullable(),
  /** The name at the time. Empty for a review from release 1.0.0, which kept none. */
  authorName: z.string(),
  outcome: z.enum(REVIEW_OUTCOMES).nullable(),
  note: z.string(),
  lookAgainOn: z.iso.date().nullable(),
  /** An undone review stays listed, without its note. */
  undoneAt: instantSchema.nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

import type { Review } from '@ms-monitoring/core/api/reviews';
import { desc, eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { reviews } from '../db/schema';
import { isoOrNull } from '../time';

/** Newest first. Row-level security shows a clinician only their own facility's. */
export const reviewRows = (tx: Tx, patientId: string) =>
  tx.select().from(reviews).where(eq(reviews.patientId, patientId)).orderBy(desc(reviews.position));

export async function reviewsOf(tx: Tx, patientId: string): Promise<Review[]> {
  const rows = await reviewRows(tx, patientId);
  return rows.map(({ id, at, authorId, authorName, outcome, note, lookAgainOn, undoneAt }) => {
    return {
      id,
      at: at.toISOString(),
      authorId,
      authorName,
      outcome,
      note,
      lookAgainOn,
      undoneAt: isoOrNull(undoneAt),
    };
  });
}

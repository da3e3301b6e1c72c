import { MAX_LOOK_AGAIN_DAYS, type NewReview } from '@ms-monitoring/core/api/reviews';
import { DAY_MS, daysBetween, type Day } from '@ms-monitoring/core/calendar';
import { and, eq } from 'drizzle-orm';
import { dayAt } from '../clinic/filters';
import { lockRecord, type Visit } from '../clinic/visit';
import type { Tx } from '../db/queries';
import { reports, reviews, sessions } from '../db/schema';
import { Refusal } from '../http/refusal';
import { sharesNotes } from '../reports/ledger';
import { parseSessionCursor } from '../sessions/read';
import { followReviews } from './follow';
import { reviewRows } from './read';

/** For one patient. It stops a runaway client. */
const MAX_REVIEWS_A_DAY = 200;

/** A cursor from before a restore may count rows that the clinician never saw, so its last row must still be there. */
async function countSeen(
  tx: Tx,
  table: typeof sessions | typeof reports,
  patientId: string,
  field: string,
  cursor = '',
) {
  const { position, idStart } = parseSessionCursor(field, cursor);
  if (position === 0) return 0;
  const [last] = await tx
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.patientId, patientId), eq(table.position, position)));
  if (!last?.id.startsWith(idStart)) throw new Refusal('badRequest', `${field}: must come from this patient's record`);
  return position;
}

function nextLook(asked: NewReview['lookAgainOn'], planned: Day | null, today: Day): Day | null {
  if (asked === undefined) return planned !== null && planned > today ? planned : null;
  if (asked !== null && (asked <= today || daysBetween(today, asked) > MAX_LOOK_AGAIN_DAYS)) {
    throw new Refusal('badRequest', 'lookAgainOn: must be after today, and within two years');
  }
  return asked;
}

export async function addReview(tx: Tx, visit: Visit, review: NewReview): Promise<void> {
  const { patientId, facilityId, clinicianId, now } = visit;
  const { id, outcome = null, note = '' } = review;
  const { patient, clinicianName } = await lockRecord(tx, visit);
  const earlier = await reviewRows(tx, patientId);
  const stored = earlier.find((one) => one.id === id?.toLowerCase());
  const sameDate = review.lookAgainOn === undefined || review.lookAgainOn === stored?.lookAgainOn;
  if (stored?.outcome === outcome && stored.note === note && sameDate && !stored.undoneAt) return;

  if (earlier.filter(({ at }) => Math.abs(now.getTime() - at.getTime()) < DAY_MS).length >= MAX_REVIEWS_A_DAY) {
    throw new Refusal('tooManyRequests');
  }
  if (note !== '' && !(await sharesNotes(tx, patientId))) {
    throw new Refusal('consentRequired', 'note: the patient has not accepted the consent text that covers notes');
  }
  const { rowCount } = await tx
    .insert(reviews)
    .values({
      ...{ id, patientId, facilityId, outcome, note },
      authorId: clinicianId,
      authorName: clinicianName,
      at: now,
      position: (earlier[0]?.position ?? 0) + 1,
      sessionsSeen: await countSeen(tx, sessions, patientId, 'cursor', review.cursor),
      reportsSeen: await countSeen(tx, reports, patientId, 'reportsCursor', review.reportsCursor),
      lookAgainOn: nextLook(review.lookAgainOn, patient.lookAgainOn, (await dayAt(tx, facilityId, now)).today),
    })
    .onConflictDoNothing({ target: reviews.id });
  if (!rowCount) throw new Refusal('editConflict', 'id: a different review is already stored under it');
  await followReviews(tx, patientId, await reviewRows(tx, patientId));
}

/** The note goes, since it may have been written about someone else and the patient can export it. */
export async function undoReview(tx: Tx, visit: Visit, reviewId: string): Promise<void> {
  await lockRecord(tx, visit);
  const review = (await reviewRows(tx, visit.patientId)).find(({ id }) => id === reviewId.toLowerCase());
  if (!review) throw new Refusal('notFound');
  if (review.authorId !== visit.clinicianId) throw new Refusal('forbidden', 'Only its author can undo a review.');
  if (review.undoneAt) return;
  await tx.update(reviews).set({ undoneAt: visit.now, note: '' }).where(eq(reviews.id, review.id));
  await followReviews(tx, visit.patientId, await reviewRows(tx, visit.patientId));
}

import { eq } from 'drizzle-orm';
import { lockUser } from '../account/account';
import { currentConsent, recordConsent } from '../consent/records';
import type { Tx } from '../db/queries';
import { patients, users } from '../db/schema';
import { followReviews } from '../reviews/follow';

/**
 * Ends a patient's link, and with it their sharing. They keep their role, history and schedule; the
 * facility's record number, assignment, requests and reviews do not follow them. Needs a system transaction.
 */
export async function unlinkPatient(tx: Tx, userId: string, now: Date): Promise<void> {
  await lockUser(tx, userId);
  await tx.update(users).set({ facilityId: null }).where(eq(users.id, userId));
  const consent = await currentConsent(tx, userId);
  if (consent) await recordConsent(tx, { ...consent, facilityId: null }, now);
  await tx
    .update(patients)
    .set({ recordNumber: '', recordKey: '', assigneeId: null, testRequests: [] })
    .where(eq(patients.userId, userId));
  if (consent) await followReviews(tx, userId, []);
}

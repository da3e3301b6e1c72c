import type { Account } from '@ms-monitoring/core/api/account';
import { eq } from 'drizzle-orm';
import { lockUser, readAccount } from '../account/account';
import type { Tx } from '../db/queries';
import { users } from '../db/schema';

/** Puts a patient who has not answered a facility's consent back as they were. Needs a system transaction. */
export async function undoEnrolment(tx: Tx, userId: string): Promise<Account> {
  await lockUser(tx, userId);
  const { consentNeeded, consent } = await readAccount(tx, userId);
  const role = consent ? 'patient' : null;
  if (consentNeeded) await tx.update(users).set({ facilityId: null, role }).where(eq(users.id, userId));
  return readAccount(tx, userId);
}

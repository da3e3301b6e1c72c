import { randomUUID } from 'node:crypto';
import type { DeletionRequest } from '@ms-monitoring/core/api/privacy';
import { eq } from 'drizzle-orm';
import { lockUser } from '../account/account';
import { makeEntriesAnonymous, recordAboutPatient } from '../audit/patients';
import { addressHashOf } from '../auth/signInCodes';
import { one, type Tx } from '../db/queries';
import { deletionRequests, enrolmentCodes, passkeys, patients, signInCodes, tokens, users } from '../db/schema';
import type { Services } from '../services';
import { receiptsFolder, writeReceipt, type Receipt } from './receipts';

type RequestRow = typeof deletionRequests.$inferSelect;

export async function receiptOf(tx: Tx, { id, userId, requestedAt }: RequestRow): Promise<Receipt> {
  const revoked = await tx.select({ hash: tokens.hash }).from(tokens).where(eq(tokens.deletionId, id));
  return { id, userId, requestedAt: requestedAt.toISOString(), tokenHashes: revoked.map(({ hash }) => hash) };
}

/** Ends every way in, hides the person from staff and frees their address. Needs a system transaction. */
export async function closeAccount(services: Services, tx: Tx, { id, userId }: RequestRow): Promise<void> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) return;
  await tx.update(users).set({ authSubject: userId, facilityId: null }).where(eq(users.id, userId));
  await tx
    .update(tokens)
    .set({ deletionId: id, deviceName: '', signedInAt: null, byPasskey: false })
    .where(eq(tokens.userId, userId));
  await tx
    .update(patients)
    .set({ facilityId: null, monitoring: false, sharing: false })
    .where(eq(patients.userId, userId));
  await tx.delete(passkeys).where(eq(passkeys.userId, userId));
  await tx.delete(enrolmentCodes).where(eq(enrolmentCodes.invitedEmail, user.authSubject));
  await tx.delete(signInCodes).where(eq(signInCodes.addressHash, addressHashOf(services, user.authSubject)));
  await makeEntriesAnonymous(tx, user);
}

/** Needs a system transaction. The receipt is on disk before the commit, so no acknowledged request lacks one. */
export async function requestDeletion(
  services: Services,
  tx: Tx,
  userId: string,
  by: 'patient' | 'operator' = 'patient',
): Promise<DeletionRequest> {
  await lockUser(tx, userId);
  // A repeat takes no lock on the request, which the erasure job holds while it waits for the user.
  const [isNew] = await tx
    .insert(deletionRequests)
    .values({ id: randomUUID(), userId, requestedAt: services.now(), state: 'received' })
    .onConflictDoNothing()
    .returning();
  if (isNew) await recordAboutPatient(tx, { patientId: userId, at: services.now(), by, action: 'patientErased' });
  const request = one(await tx.select().from(deletionRequests).where(eq(deletionRequests.userId, userId)));
  await closeAccount(services, tx, request);
  await writeReceipt(receiptsFolder(services.settings), await receiptOf(tx, request));
  return { ...request, requestedAt: request.requestedAt.toISOString() };
}

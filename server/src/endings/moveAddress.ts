import { and, eq, gt, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import type { UserRow } from '../account/account';
import { isStaff } from '../auth/tokens';
import type { Tx } from '../db/queries';
import { accessEndings, enrolmentCodes, passkeys, tokens, users } from '../db/schema';
import type { Ending } from './ending';
import { unsealAddress } from './sealedAddress';

async function dropSignIns(tx: Tx, userId: string): Promise<void> {
  await tx.delete(tokens).where(and(eq(tokens.userId, userId), isNull(tokens.deletionId)));
  await tx.delete(passkeys).where(eq(passkeys.userId, userId));
}

/** Another holder has an empty account, or one that a restore has brought back. An id in its place is no address. */
async function freeAddress(tx: Tx, address: string, forUserId: string): Promise<void> {
  const [holder] = await tx
    .update(users)
    .set({ authSubject: sql`${users.id}::text` })
    .where(and(eq(users.authSubject, address), ne(users.id, forUserId)))
    .returning();
  if (holder) await dropSignIns(tx, holder.id);
}

/** Removal and erasure find invitations by address. Those that another facility can still see must not learn it. */
async function moveInvitations(tx: Tx, { authSubject, facilityId }: UserRow, address: string): Promise<void> {
  const isTheirs = or(isNotNull(enrolmentCodes.usedAt), sql`${enrolmentCodes.facilityId} = ${facilityId}`);
  await tx
    .update(enrolmentCodes)
    .set({ invitedEmail: address })
    .where(and(eq(enrolmentCodes.invitedEmail, authSubject), isTheirs));
}

const changesAfter = (tx: Tx, userId: string, at: Date) =>
  tx.$count(
    accessEndings,
    and(eq(accessEndings.userId, userId), gt(accessEndings.at, at), sql`ending ->> 'kind' = 'addressChanged'`),
  );

export async function moveAddress(tx: Tx, ending: Ending & { kind: 'addressChanged' }, at: Date): Promise<void> {
  const { userId, sealedAddress, endsSignIns } = ending;
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) return;
  if (endsSignIns) await dropSignIns(tx, userId);
  const opened = await unsealAddress(user, sealedAddress);
  if (!opened && (await changesAfter(tx, userId, at))) return;
  // If the receipt of an earlier change is lost, the old address must still stop working.
  const address = opened ?? userId;
  await freeAddress(tx, address, userId);
  await tx.update(users).set({ authSubject: address }).where(eq(users.id, userId));
  if (isStaff(user.role)) await moveInvitations(tx, user, address);
}

import { eq } from 'drizzle-orm';
import { lockUser, type UserRow } from '../account/account';
import { recordAudit } from '../audit/record';
import { isStaff, limitTokensToStaffLife } from '../auth/tokens';
import type { Tx } from '../db/queries';
import { enrolmentCodes, facilities, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import type { CodeRow } from './codes';

function assertUsable(code: CodeRow, user: UserRow, now: Date): void {
  if (code.revoked) throw new Refusal('codeRevoked');
  if (code.invitedEmail !== null && code.invitedEmail !== user.authSubject) throw new Refusal('codeForAnotherAddress');
  if (code.usedAt) throw new Refusal('codeUsed');
  if (code.expiresAt <= now) throw new Refusal('codeExpired');
  const changesSides = user.role !== null && isStaff(user.role) !== isStaff(code.role);
  if (user.facilityId !== null || changesSides) throw new Refusal('alreadyEnrolled');
}

/** Where a code leads this user, or the reason why they cannot use it. Needs a system transaction. */
export async function checkCode(tx: Tx, userId: string, typed: string, now: Date) {
  const user = await lockUser(tx, userId);
  const [found] = await tx
    .select({ code: enrolmentCodes, facilityName: facilities.name })
    .from(enrolmentCodes)
    .innerJoin(facilities, eq(facilities.id, enrolmentCodes.facilityId))
    .where(eq(enrolmentCodes.code, typed));
  if (!found) throw new Refusal('codeUnknown');
  // Someone whose first reply was lost asks again, and is told the same.
  const joinedAlready = user.facilityId === found.code.facilityId && user.role === found.code.role;
  if (!joinedAlready) assertUsable(found.code, user, now);
  return { ...found, user, joinedAlready };
}

/** Needs a system transaction. A patient's name is not stored here: it comes with their consent. */
export async function enrol(tx: Tx, userId: string, form: { code: string; displayName?: string }, now: Date) {
  const { code, user, joinedAlready } = await checkCode(tx, userId, form.code, now);
  if (joinedAlready) return;
  const { role, facilityId } = code;
  let { displayName } = user;
  if (isStaff(role)) {
    displayName = form.displayName ?? displayName;
    if (!displayName) throw new Refusal('badRequest', 'displayName: is needed to join as staff');
    const [used] = await tx
      .update(enrolmentCodes)
      .set({ usedAt: now })
      .where(eq(enrolmentCodes.code, code.code))
      .returning();
    // An administrator may have revoked it since it was checked.
    if (!used || used.revoked) throw new Refusal('codeRevoked');
    await limitTokensToStaffLife(tx, userId, now);
  }
  await tx.update(users).set({ role, facilityId, displayName }).where(eq(users.id, userId));
  if (isStaff(role)) {
    await recordAudit(tx, {
      facilityId,
      at: now,
      by: { userId },
      action: 'staffJoined',
      detail: user.authSubject,
      role,
    });
  }
}

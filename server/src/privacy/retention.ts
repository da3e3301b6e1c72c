import { DAY_MS } from '@ms-monitoring/core/calendar';
import { and, eq, inArray, isNotNull, isNull, lt, ne, notExists, or, sql } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { auditLog, enrolmentCodes, patients, tokens, users } from '../db/schema';
import type { Job } from '../job';
import { HOUR_MS, plusMs } from '../time';

/** Also how long an expired code is still answered as expired rather than unknown. */
const KEPT_MS = 30 * DAY_MS;
const BATCH_SIZE = 500;

async function eraseSomeWhoNeverConsented(tx: Tx, createdBefore: Date): Promise<boolean> {
  const neverConsented = and(
    lt(users.createdAt, createdBefore),
    or(isNull(users.role), eq(users.role, 'patient')),
    notExists(tx.select().from(patients).where(eq(patients.userId, users.id))),
  );
  const locked = await tx
    .select({ id: users.id })
    .from(users)
    .where(neverConsented)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  // Asked again under the lock, since someone may have consented while the search ran.
  const ids = locked.map(({ id }) => id);
  const leaving = and(inArray(users.id, ids), neverConsented);
  const theirs = inArray(tokens.userId, tx.select({ id: users.id }).from(users).where(leaving));
  await tx.delete(tokens).where(and(theirs, isNull(tokens.deletionId)));
  await tx.delete(users).where(leaving);
  return locked.length === BATCH_SIZE;
}

/** The audit log keeps that someone was invited, and the address only of those who joined. */
async function forgetCodes(tx: Tx, expiredBefore: Date): Promise<void> {
  await tx.delete(enrolmentCodes).where(lt(enrolmentCodes.expiresAt, expiredBefore));
  const { facilityId, action, role, detail, at } = auditLog;
  const namesInvitee = and(isNotNull(role), ne(detail, ''), inArray(action, ['staffInvited', 'invitationRevoked']));
  const joiners = tx
    .select({ facilityId, detail })
    .from(auditLog)
    .where(and(isNotNull(role), eq(action, 'staffJoined')));
  const neverJoined = sql`(${facilityId}, ${detail}) not in ${joiners}`;
  await tx
    .update(auditLog)
    .set({ detail: '' })
    .where(and(namesInvitee, neverJoined, lt(at, expiredBefore)));
}

export const retentionJob: Job = {
  name: 'retention',
  everyMs: 6 * HOUR_MS,
  async run({ db, now }) {
    const cutOff = plusMs(now(), -KEPT_MS);
    while (await db.asSystem((tx) => eraseSomeWhoNeverConsented(tx, cutOff)));
    await db.direct((tx) => forgetCodes(tx, cutOff));
  },
};

import type { Member } from '@ms-monitoring/core/api/facility';
import { and, eq, inArray } from 'drizzle-orm';
import { recordAudit } from '../audit/record';
import { facilityIdOf, type Caller } from '../auth/caller';
import type { Tx } from '../db/queries';
import { facilities, users } from '../db/schema';
import { endAccess } from '../endings/endAccess';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { invitationsTo, revokeAll } from './codes';

export async function listStaff(tx: Tx, facilityId: string): Promise<Member[]> {
  const rows = await tx
    .select()
    .from(users)
    .where(and(eq(users.facilityId, facilityId), inArray(users.role, ['clinician', 'admin'])));
  return rows
    .flatMap(({ id, displayName, authSubject, role }) => (role ? [{ id, displayName, email: authSubject, role }] : []))
    .sort((a, b) => a.displayName.localeCompare(b.displayName, 'en') || a.email.localeCompare(b.email, 'en'));
}

/** Needs a system transaction. */
export async function removeStaff(services: Services, tx: Tx, admin: Caller, userId: string): Promise<void> {
  const facilityId = facilityIdOf(admin);
  // Removals take turns, or two administrators could remove each other and leave none.
  await tx.select().from(facilities).where(eq(facilities.id, facilityId)).for('no key update');
  const staff = await listStaff(tx, facilityId);
  const leaver = staff.find(({ id }) => id === userId.toLowerCase());
  if (!leaver) throw new Refusal('notFound');
  if (leaver.role === 'admin' && !staff.some((other) => other !== leaver && other.role === 'admin')) {
    throw new Refusal('lastAdministrator');
  }
  const { displayName: detail, role } = leaver;
  await recordAudit(tx, { facilityId, at: services.now(), by: admin, action: 'staffRemoved', detail, role });
  await endAccess(services, tx, { kind: 'staffRemoved', userId: leaver.id, facilityId });
  // A spare invitation would let them back in.
  await revokeAll(services, tx, admin, await invitationsTo(tx, facilityId, leaver.email));
}

import type { AuditAction } from '@ms-monitoring/core/api/audit';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { auditLog, consents, facilities } from '../db/schema';
import { recordAudit, type Doer } from './record';

/** Where the patient consents or, if they are unlinked, last did. Undefined before any consent. */
export async function lastFacilityOf(tx: Tx, patientId: string) {
  const [last] = await tx
    .select({ id: facilities.id, name: facilities.name })
    .from(consents)
    .innerJoin(facilities, eq(facilities.id, consents.facilityId))
    .where(eq(consents.userId, patientId))
    .orderBy(desc(consents.position))
    .limit(1);
  return last;
}

/** No facility hears of someone who has not consented there. */
export async function recordAboutPatient(
  tx: Tx,
  entry: { patientId: string; at: Date; by: Doer; action: AuditAction },
): Promise<void> {
  const facility = await lastFacilityOf(tx, entry.patientId);
  if (facility) await recordAudit(tx, { ...entry, facilityId: facility.id });
}

/** The entries stay, with nothing that leads to the person. Their address may once have been invited as staff. */
export async function makeEntriesAnonymous(tx: Tx, user: { id: string; authSubject: string }): Promise<void> {
  await tx.update(auditLog).set({ patientId: null }).where(eq(auditLog.patientId, user.id));
  const namesAddress = and(isNotNull(auditLog.role), eq(auditLog.detail, user.authSubject));
  await tx.update(auditLog).set({ detail: '' }).where(namesAddress);
}

/** Oldest first. */
export async function auditEntriesAbout(tx: Tx, patientId: string) {
  const { at, turn, action, actor, actorName } = auditLog;
  const rows = await tx
    .select({ at, action, actor, actorName })
    .from(auditLog)
    .where(eq(auditLog.patientId, patientId))
    .orderBy(at, turn);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

import type { AccessEntry } from '@ms-monitoring/core/api/privacy';
import { and, eq, gt, sql } from 'drizzle-orm';
import { facilityIdOf, type Caller } from '../auth/caller';
import { one, prepared, type Tx } from '../db/queries';
import { accessLog, facilities, patients, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { MINUTE_MS, plusMs } from '../time';

/** A visit ends after this long without a look at the record. */
const VISIT_GAP_MS = 30 * MINUTE_MS;
/** Polls extend a visit only this often, so that most of them write nothing. */
const EXTEND_EVERY_MS = 2 * MINUTE_MS;

const { placeholder } = sql;

const patientAndVisit = prepared((tx) =>
  tx
    .select({ visitId: accessLog.id, lastSeenAt: accessLog.lastSeenAt })
    .from(patients)
    .leftJoin(
      accessLog,
      and(
        eq(accessLog.patientId, patients.userId),
        eq(accessLog.viewerId, placeholder('viewerId')),
        eq(accessLog.action, placeholder('action')),
        gt(accessLog.lastSeenAt, placeholder('since')),
      ),
    )
    .where(
      and(
        eq(patients.userId, placeholder('patientId')),
        eq(patients.facilityId, placeholder('facilityId')),
        patients.sharing,
      ),
    )
    .prepare('patientAndVisit'),
);

/**
 * The way in to a patient's record for a clinician. Anyone who is not sharing with their facility is
 * "not found". It logs the access, once for each viewer and visit.
 */
export async function openRecord(
  tx: Tx,
  caller: Caller,
  patientId: string,
  now: Date,
  action: AccessEntry['action'] = 'viewed',
): Promise<void> {
  const viewerId = caller.userId;
  const since = plusMs(now, -VISIT_GAP_MS).toISOString();
  const lookUp = async () => {
    const facilityId = facilityIdOf(caller);
    const [found] = await patientAndVisit(tx).execute({ viewerId, patientId, facilityId, action, since });
    if (!found) throw new Refusal('notFound', 'No such patient shares results with this facility.');
    return found;
  };

  const { visitId, lastSeenAt } = await lookUp();
  if (visitId && lastSeenAt) {
    if (plusMs(lastSeenAt, EXTEND_EVERY_MS) > now) return;
    await tx.update(accessLog).set({ lastSeenAt: now }).where(eq(accessLog.id, visitId));
    return;
  }

  // A screen opens with several requests at once. They take turns here, and only the first writes.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${viewerId}), hashtext(${patientId.toLowerCase()}))`);
  if ((await lookUp()).visitId) return;
  const names = await tx
    .select({ viewerName: users.displayName, facilityName: facilities.name })
    .from(users)
    .innerJoin(facilities, eq(facilities.id, users.facilityId))
    .where(eq(users.id, viewerId));
  await tx.insert(accessLog).values({ patientId, viewerId, action, at: now, lastSeenAt: now, ...one(names) });
}

/** On routes that patients and clinicians share: whose record is meant. */
export async function openOwnOrNamedRecord(
  tx: Tx,
  caller: Caller,
  named: string | undefined,
  now: Date,
): Promise<string> {
  if (caller.role === 'patient') {
    if (named !== undefined && named.toLowerCase() !== caller.userId) throw new Refusal('notFound');
    return caller.userId;
  }
  if (named === undefined) throw new Refusal('badRequest', 'patientId: clinicians must name the patient');
  await openRecord(tx, caller, named, now);
  return named;
}

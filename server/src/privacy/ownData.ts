import type { AccessEntry, ServerExport } from '@ms-monitoring/core/api/privacy';
import { desc, eq } from 'drizzle-orm';
import { readAccount } from '../account/account';
import { toConsent } from '../consent/records';
import type { Tx } from '../db/queries';
import { accessLog, consents, deviceRegistrations, events, patients, reports } from '../db/schema';
import { passkeysOf, toPasskey } from '../passkeys/stored';
import { readDetails } from '../patients/details';
import { reviewsOf } from '../reviews/read';
import { entriesOf } from '../reports/ledger';
import { readSchedule } from '../schedule/schedule';
import { allSessionsOf } from '../sessions/read';

/** Newest first. */
export async function accessLogOf(tx: Tx, patientId: string, limit?: number): Promise<AccessEntry[]> {
  const { at, viewerName, facilityName, action } = accessLog;
  const query = tx
    .select({ at, viewerName, facilityName, action })
    .from(accessLog)
    .where(eq(accessLog.patientId, patientId))
    .orderBy(desc(at), action);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

export async function everythingAbout(
  tx: Tx,
  userId: string,
  now: Date,
): Promise<Omit<ServerExport, 'accessEndings' | 'reminderMails'>> {
  const { user, facility } = await readAccount(tx, userId);
  const [patient] = await tx.select().from(patients).where(eq(patients.userId, userId));
  const records = await tx.select().from(consents).where(eq(consents.userId, userId)).orderBy(consents.position);
  return {
    exportedAt: now.toISOString(),
    user,
    facility,
    recordNumber: patient?.recordNumber ?? '',
    assigneeId: patient?.assigneeId ?? null,
    reviews: await reviewsOf(tx, userId),
    testRequests: patient?.testRequests ?? [],
    details: await readDetails(tx, userId),
    consents: records.map(toConsent),
    schedule: await readSchedule(tx, userId),
    sessions: await allSessionsOf(tx, userId),
    reports: await entriesOf(tx, reports, userId),
    events: await entriesOf(tx, events, userId),
    accessLog: await accessLogOf(tx, userId),
    devices: await tx.select().from(deviceRegistrations).where(eq(deviceRegistrations.userId, userId)),
    passkeys: (await passkeysOf(tx, userId)).map(toPasskey),
  };
}

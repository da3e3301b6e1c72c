import type { AccessEntry, ServerExport } from '@ms-monitoring/core/api/privacy';
import { desc, eq } from 'drizzle-orm';
import { readAccount } from '../account/account';
import { auditEntriesAbout } from '../audit/patients';
import { liveTokensOf, toSignIn } from '../auth/signIns';
import { toConsent } from '../consent/records';
import type { Actor, Database } from '../db/database';
import type { Tx } from '../db/queries';
import { accessLog, consents, deviceRegistrations, events, patients, reports } from '../db/schema';
import { endingsOf } from '../endings/read';
import { passkeysOf, toPasskey } from '../passkeys/stored';
import { readDetails } from '../patients/details';
import { noticesAgreedBy } from '../privacyNotice/read';
import { reminderMailsOf } from '../reminders/choice';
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

async function whatTheyMayRead(tx: Tx, userId: string, now: Date) {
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
    privacyNotices: await noticesAgreedBy(tx, userId),
    schedule: await readSchedule(tx, userId),
    sessions: await allSessionsOf(tx, userId),
    reports: await entriesOf(tx, reports, userId),
    events: await entriesOf(tx, events, userId),
    accessLog: await accessLogOf(tx, userId),
    auditEntries: await auditEntriesAbout(tx, userId),
    devices: await tx.select().from(deviceRegistrations).where(eq(deviceRegistrations.userId, userId)),
    passkeys: (await passkeysOf(tx, userId)).map(toPasskey),
  };
}

/** Everything that the server holds about a patient. */
export async function exportOf(db: Database, patient: Actor, now: Date): Promise<ServerExport> {
  const { userId } = patient;
  const own = await db.as(patient, (tx) => whatTheyMayRead(tx, userId, now));
  return db.asSystem(async (tx) => ({
    ...own,
    accessEndings: await endingsOf(tx, userId),
    reminderMails: await reminderMailsOf(tx, userId),
    signIns: (await liveTokensOf(tx, userId, now)).map(toSignIn),
  }));
}

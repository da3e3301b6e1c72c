import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { readAccount } from '../account/account';
import { prepared, type Tx } from '../db/queries';
import { events, patientDetails, patients, reports, sessions } from '../db/schema';
import { readSchedule } from '../schedule/schedule';

const patientId = sql.placeholder('patientId');

const latestIdIn = (table: typeof sessions | typeof reports | typeof events) =>
  sql`(select id from ${table} where patient_id = ${patientId} order by position desc limit 1)`;

const latest = prepared((tx) =>
  tx
    .select({
      session: latestIdIn(sessions),
      report: latestIdIn(reports),
      event: latestIdIn(events),
      details: patientDetails.details,
    })
    .from(patients)
    .leftJoin(patientDetails, eq(patientDetails.patientId, patients.userId))
    .where(eq(patients.userId, patientId))
    .prepare('latestOfEachKind'),
);

/** Changes with the account, the schedule, the details and each new entry. It reads no history. */
export async function fingerprintOf(tx: Tx, userId: string): Promise<string> {
  const parts = [
    await readAccount(tx, userId),
    await readSchedule(tx, userId),
    await latest(tx).execute({ patientId: userId }),
  ];
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

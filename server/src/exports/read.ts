import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { facilityIdOf } from '../auth/caller';
import { openRecord } from '../clinic/openRecord';
import { one, RowMissing, type Tx } from '../db/queries';
import { events, facilities, patients, reports, sessions, users } from '../db/schema';
import type { DataAccess } from '../http/dataAccess';
import { entriesOf } from '../reports/ledger';
import { printable } from '../sessions/printable';
import type { PatientRecord } from './record';

export const SESSIONS_AT_A_TIME = 200;

const { patientId, position, startedAt, document } = sessions;

async function positionsOldestFirst(tx: Tx, id: string): Promise<number[]> {
  const positions = sql<number[] | null>`array_agg(${position} order by ${startedAt}, ${position})`;
  return one(await tx.select({ positions }).from(sessions).where(eq(patientId, id))).positions ?? [];
}

async function sessionsAt(tx: Tx, id: string, positions: number[]): Promise<ReceivedSession[]> {
  const rows = await tx
    .select({ document })
    .from(sessions)
    .where(and(eq(patientId, id), inArray(position, positions)))
    .orderBy(startedAt, position);
  if (rows.length < positions.length) throw new RowMissing();
  return rows.map((row) => JSON.parse(printable(row.document)));
}

async function namesOf(tx: Tx, id: string, facilityId: string): Promise<Pick<PatientRecord, 'patient' | 'facility'>> {
  const { reference, recordNumber } = patients;
  return one(
    await tx
      .select({
        patient: { id: users.id, displayName: users.displayName, reference, recordNumber },
        facility: facilities,
      })
      .from(patients)
      .innerJoin(users, eq(users.id, patients.userId))
      .innerJoin(facilities, eq(facilities.id, facilityId))
      .where(eq(patients.userId, id)),
  );
}

/**
 * Opens a patient's record for a download. Each later page has a transaction of its own, so a slow reader holds no
 * connection, and a withdrawal breaks the download off.
 */
export function readRecord(data: DataAccess, id: string, now: Date): Promise<PatientRecord> {
  const inRecord = <Result>(read: (tx: Tx) => Promise<Result>) =>
    data.asCaller(async (tx) => {
      await openRecord(tx, id, now, 'exported');
      return read(tx);
    });

  async function* pages(first: ReceivedSession[], unread: number[]) {
    yield first;
    while (unread.length > 0) {
      // The embedded database answers without yielding.
      await letOthersRun();
      yield await inRecord((tx) => sessionsAt(tx, id, unread.splice(0, SESSIONS_AT_A_TIME)));
    }
  }

  return inRecord(async (tx) => {
    const unread = await positionsOldestFirst(tx, id);
    const first = await sessionsAt(tx, id, unread.splice(0, SESSIONS_AT_A_TIME));
    const story = { reports: await entriesOf(tx, reports, id), events: await entriesOf(tx, events, id) };
    // Read last, so that what a withdrawal has just hidden cannot pass for an empty record.
    const names = await namesOf(tx, id, facilityIdOf(data.caller));
    return { ...names, ...story, sessionPages: pages(first, unread) };
  });
}

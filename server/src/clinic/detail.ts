import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { and, eq, gte, sql } from 'drizzle-orm';
import { prepared, type Tx } from '../db/queries';
import { patients, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { readSchedule } from '../schedule/schedule';
import { isoOrNull } from '../time';
import { rowColumns, todayAt, toPatientRow } from './list';

const detailRow = prepared((tx) =>
  tx
    .select({
      ...rowColumns,
      displayName: users.displayName,
      recordNumber: patients.recordNumber,
      firstConsentAt: patients.firstConsentAt,
      reviewedAt: patients.reviewedAt,
    })
    .from(patients)
    .innerJoin(users, eq(users.id, patients.userId))
    .where(eq(patients.userId, sql.placeholder('patientId')))
    .prepare('patientDetail'),
);

export async function readDetail(tx: Tx, facilityId: string, patientId: string, now: Date): Promise<PatientDetail> {
  const [row] = await detailRow(tx).execute({ patientId });
  if (!row) throw new Refusal('notFound');
  return {
    ...toPatientRow(row, await todayAt(tx, facilityId, now)),
    displayName: row.displayName,
    recordNumber: row.recordNumber,
    firstConsentAt: row.firstConsentAt.toISOString(),
    reviewedAt: isoOrNull(row.reviewedAt),
    schedule: await readSchedule(tx, row.userId),
  };
}

/** Covers the first `seenCount` sessions only, and never undoes a colleague's later review. */
export async function markReviewed(tx: Tx, patientId: string, seenCount: number, now: Date): Promise<void> {
  const [marked] = await tx
    .update(patients)
    .set({ reviewedCount: sql`greatest(${patients.reviewedCount}, ${seenCount})`, reviewedAt: now, summaryStale: true })
    .where(and(eq(patients.userId, patientId), gte(patients.receivedCount, seenCount)))
    .returning({ id: patients.userId });
  if (!marked) throw new Refusal('badRequest', "cursor: must come from a list of this patient's sessions");
}

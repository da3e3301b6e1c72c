import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Tx } from '../db/queries';
import { patients, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { sharesNotes } from '../reports/ledger';
import { reviewsOf } from '../reviews/read';
import { readSchedule } from '../schedule/schedule';
import { isoOrNull } from '../time';
import { dayAt } from './filters';
import { rowColumns, toPatientRow } from './rows';

const detailRow = prepared((tx) =>
  tx
    .select({
      ...rowColumns,
      displayName: users.displayName,
      recordNumber: patients.recordNumber,
      reviewedAt: patients.reviewedAt,
      reviewedReports: patients.reviewedReports,
      testRequests: patients.testRequests,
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
    ...toPatientRow(row, await dayAt(tx, facilityId, now)),
    displayName: row.displayName,
    recordNumber: row.recordNumber,
    firstConsentAt: row.firstConsentAt.toISOString(),
    reviewedAt: isoOrNull(row.reviewedAt),
    reviewed: { sessions: row.reviewedCount, reports: row.reviewedReports },
    reviews: await reviewsOf(tx, row.userId),
    notesAllowed: await sharesNotes(tx, row.userId),
    testRequests: row.testRequests,
    schedule: await readSchedule(tx, row.userId),
  };
}

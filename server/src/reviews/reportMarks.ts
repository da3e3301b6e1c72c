import { reportMarks } from '@ms-monitoring/core/reports/marks';
import { eq } from 'drizzle-orm';
import { one, type Tx } from '../db/queries';
import { patients, reports } from '../db/schema';
import { entriesOf } from '../reports/ledger';

/** Call it with the patient's row locked, after a report arrives or the reviewed position moves. */
export async function refreshReportMarks(tx: Tx, patientId: string): Promise<void> {
  const ofPatient = eq(patients.userId, patientId);
  const { seen } = one(await tx.select({ seen: patients.reviewedReports }).from(patients).where(ofPatient));
  const unreviewed = await entriesOf(tx, reports, patientId, seen);
  const marks = reportMarks(unreviewed);
  const newest = unreviewed.find(({ id }) => id === marks[0]?.id);
  await tx
    .update(patients)
    .set({ reportMarks: marks, reportedAt: newest ? new Date(newest.receivedAt) : null })
    .where(ofPatient);
}

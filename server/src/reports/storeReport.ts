import type { Report } from '@ms-monitoring/core/reports/report';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { patients, reports } from '../db/schema';
import { Refusal } from '../http/refusal';
import { refreshReportMarks } from '../reviews/reportMarks';
import { findEntry, isRepeatOf, lockForEntry, nextPosition } from './ledger';

export async function storeReport(tx: Tx, report: Report, now: Date) {
  const { id, patientId } = report;
  await lockForEntry(tx, patientId);
  const stored = await findEntry(tx, reports, patientId, id);
  if (stored && isRepeatOf(stored, report)) throw new Refusal('duplicateReport', undefined, { id });

  const position = await nextPosition(tx, reports, patientId, now);
  const receivedAt = now.toISOString();
  const { rowCount } = await tx
    .insert(reports)
    .values({ id, patientId, position, receivedAt: now, document: { ...report, receivedAt } })
    .onConflictDoNothing({ target: reports.id });
  if (!rowCount) throw new Refusal('reportClash');
  await tx.update(patients).set({ reportCount: position }).where(eq(patients.userId, patientId));
  await refreshReportMarks(tx, patientId);
  return { id, receivedAt };
}

import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { patients, type reviews } from '../db/schema';
import { refreshReportMarks } from './reportMarks';

/** Makes the patient's row follow the reviews that stand. One that saw less never takes back a colleague's. */
export async function followReviews(
  tx: Tx,
  patientId: string,
  newestFirst: (typeof reviews.$inferSelect)[],
): Promise<void> {
  const standing = newestFirst.filter(({ undoneAt }) => undoneAt === null);
  const [latest] = standing;
  const most = (key: 'sessionsSeen' | 'reportsSeen') => standing.reduce((seen, one) => Math.max(seen, one[key]), 0);
  await tx
    .update(patients)
    .set({
      reviewedCount: most('sessionsSeen'),
      reviewedReports: most('reportsSeen'),
      reviewedAt: latest?.at ?? null,
      reviewedBy: latest?.authorName || null,
      lookAgainOn: latest?.lookAgainOn ?? null,
      marksStale: true,
    })
    .where(eq(patients.userId, patientId));
  await refreshReportMarks(tx, patientId);
}

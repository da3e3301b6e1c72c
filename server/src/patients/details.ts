import { NO_DETAILS, type Details } from '@ms-monitoring/core/api/details';
import { eq, sql } from 'drizzle-orm';
import { one, type Tx } from '../db/queries';
import { patientDetails, patients } from '../db/schema';
import { Refusal } from '../http/refusal';

export async function readDetails(tx: Tx, patientId: string): Promise<Details> {
  const [row] = await tx.select().from(patientDetails).where(eq(patientDetails.patientId, patientId));
  return { ...NO_DETAILS, ...row?.details };
}

export async function changeDetails(tx: Tx, patientId: string, details: Partial<Details>): Promise<Details> {
  const [patient] = await tx
    .select({ sharing: patients.sharing })
    .from(patients)
    .where(eq(patients.userId, patientId))
    .for('no key update');
  if (!patient?.sharing) throw new Refusal('consentRequired');
  const rows = await tx
    .insert(patientDetails)
    .values({ patientId, details })
    .onConflictDoUpdate({
      target: patientDetails.patientId,
      set: { details: sql`${patientDetails.details} || excluded.details` },
    })
    .returning();
  return { ...NO_DETAILS, ...one(rows).details };
}

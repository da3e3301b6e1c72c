import { eq } from 'drizzle-orm';
import { one, type Tx } from '../db/queries';
import { patients, users } from '../db/schema';
import { Refusal } from '../http/refusal';

/** A clinician at work in one patient's record. */
export interface Visit {
  patientId: string;
  clinicianId: string;
  facilityId: string;
  now: Date;
}

/** Changes to a record take turns, and none gets past a withdrawal or an unlinking. */
export async function lockRecord(tx: Tx, { patientId, clinicianId }: Visit) {
  const [patient] = await tx
    .select({ lookAgainOn: patients.lookAgainOn, testRequests: patients.testRequests })
    .from(patients)
    .where(eq(patients.userId, patientId))
    .for('no key update');
  if (!patient) throw new Refusal('notFound');
  const { displayName } = one(await tx.select().from(users).where(eq(users.id, clinicianId)));
  return { patient, clinicianName: displayName };
}

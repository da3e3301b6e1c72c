import type { TaskType } from '@ms-monitoring/core/tasks';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { patients } from '../db/schema';
import { Refusal } from '../http/refusal';
import { readSchedule } from '../schedule/schedule';
import { lockRecord, type Visit } from './visit';

/** Asks for a test in place of any earlier request for it, or takes the request back. */
export async function setTestRequest(tx: Tx, visit: Visit, taskType: TaskType, wanted: boolean): Promise<void> {
  const { patient, clinicianName } = await lockRecord(tx, visit);
  const testRequests = patient.testRequests.filter((request) => request.taskType !== taskType);
  if (wanted) {
    const { entries } = await readSchedule(tx, visit.patientId);
    if (entries.some((entry) => entry.taskType === taskType && entry.paused)) {
      throw new Refusal('editConflict', 'This task is paused for the patient. Resume it first.');
    }
    testRequests.push({ taskType, requestedAt: visit.now.toISOString(), requestedBy: clinicianName });
  }
  await tx.update(patients).set({ testRequests }).where(eq(patients.userId, visit.patientId));
}

import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { reminderMails } from '../db/schema';

/** Has the job look at a patient again. New results and schedules do the same where their marks are stored. */
export const replanMails = (tx: Tx, patientId: string) =>
  tx.update(reminderMails).set({ plannedAt: null }).where(eq(reminderMails.patientId, patientId));

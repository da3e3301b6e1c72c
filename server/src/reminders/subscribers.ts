import type { ScheduleFacts } from '@ms-monitoring/core/schedule';
import { eq, getTableColumns, gt, isNull, lte, or, sql } from 'drizzle-orm';
import { readAccount } from '../account/account';
import type { Tx } from '../db/queries';
import { reminderMails, taskWatches } from '../db/schema';
import type { Digest } from '../marks/stalePatients';
import { readSchedule } from '../schedule/schedule';
import { allowsMail } from './choice';

const { nextAt, plannedAt } = reminderMails;

/** Changes whenever the row does. */
export const rowVersion = sql<string>`xmin::text`;

/** Whose mail is due, or whose plan is outdated or was made by a clock that ran ahead. Indexes find all three. */
export const waitingSubscribers = (tx: Tx, now: Date, most: number) =>
  tx
    .select({ patientId: reminderMails.patientId })
    .from(reminderMails)
    .where(or(lte(nextAt, now), isNull(plannedAt), gt(plannedAt, now)))
    // By `nextAt` itself, the planner might walk its whole index.
    .orderBy(sql`${gt(nextAt, now)}`)
    .limit(most);

async function lastCompletedOf(tx: Tx, patientId: string): Promise<ScheduleFacts['lastCompleted']> {
  const { taskType, digest } = taskWatches;
  const rows = await tx.select({ taskType, digest }).from(taskWatches).where(eq(taskWatches.patientId, patientId));
  return Object.fromEntries(rows.map((row) => [row.taskType, (JSON.parse(row.digest) as Digest).lastCompletedAt]));
}

/** Null for someone who must get no mail. */
async function recipientOf(tx: Tx, patientId: string): Promise<{ address: string; facts: ScheduleFacts } | null> {
  const { user, facility, consent, consentNeeded, firstConsentAt } = await readAccount(tx, patientId);
  if (!facility || !firstConsentAt || consentNeeded || !allowsMail(consent)) return null;
  const facts = {
    schedule: (await readSchedule(tx, patientId)).entries,
    lastCompleted: await lastCompletedOf(tx, patientId),
    consentedAt: firstConsentAt,
    timeZone: facility.timezone,
  };
  return { address: user.authSubject, facts };
}

/** The row is read first, so whatever changes during the rest also changes its `version`. */
export async function readSubscriber(tx: Tx, patientId: string) {
  const [row] = await tx
    .select({ ...getTableColumns(reminderMails), version: rowVersion })
    .from(reminderMails)
    .where(eq(reminderMails.patientId, patientId));
  return row && { ...row, recipient: row.enabled ? await recipientOf(tx, patientId) : null };
}

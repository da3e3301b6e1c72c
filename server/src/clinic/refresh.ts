import { and, eq, sql, type SQL } from 'drizzle-orm';
import { prepared, type Tx } from '../db/queries';
import { facilities, patients } from '../db/schema';
import type { Job } from '../job';
import { readSchedule } from '../schedule/schedule';
import type { Services } from '../services';
import { allSessionsOf } from '../sessions/read';
import { summarise } from './summary';

// An upload only marks its patient's summary as stale. Whatever reads summaries brings the stale ones up to
// date first, and a job does so in the background, so that a poll seldom finds any.

const isStale = sql`${patients.summaryStale} and ${patients.sharing}`;

const staleIn = (name: string, scope?: SQL) =>
  prepared((tx) => tx.select({ id: patients.userId }).from(patients).where(and(isStale, scope)).prepare(name));

const inFacility = eq(patients.facilityId, sql.placeholder('facilityId'));
const staleInFacility = staleIn('staleInFacility', inFacility);
const stalePatient = staleIn('stalePatient', and(inFacility, eq(patients.userId, sql.placeholder('patientId'))));

/** The patient's row is locked meanwhile, so no upload can slip between reading the sessions and clearing the mark. */
async function refreshOne(tx: Tx, patientId: string, now: Date): Promise<void> {
  const ofPatient = eq(patients.userId, patientId);
  const [row] = await tx
    .select({ reviewedCount: patients.reviewedCount, consented: patients.firstConsentAt, zone: facilities.timezone })
    .from(patients)
    .innerJoin(facilities, eq(facilities.id, patients.facilityId))
    .where(and(ofPatient, isStale))
    .for('no key update', { of: patients });
  if (!row) return;
  const facts = {
    sessions: await allSessionsOf(tx, patientId),
    schedule: (await readSchedule(tx, patientId)).entries,
    reviewedCount: row.reviewedCount,
    consentedAt: row.consented.toISOString(),
    timeZone: row.zone,
  };
  await tx
    .update(patients)
    .set({ ...summarise(facts, now), summaryStale: false })
    .where(ofPatient);
}

async function refresh({ db, now }: Services, find: (tx: Tx) => PromiseLike<{ id: string }[]>, budgetMs = Infinity) {
  const deadline = performance.now() + budgetMs;
  for (const { id } of await db.direct(find)) {
    await db.asSystem((tx) => refreshOne(tx, id, now()));
    if (performance.now() > deadline) return;
    // The embedded database answers without yielding, which would starve every other request.
    await new Promise(setImmediate);
  }
}

export const refreshFacility = (services: Services, facilityId: string): Promise<void> =>
  refresh(services, (tx) => staleInFacility(tx).execute({ facilityId }));

export const refreshPatient = (services: Services, facilityId: string, patientId: string): Promise<void> =>
  refresh(services, (tx) => stalePatient(tx).execute({ facilityId, patientId }));

const JOB_BUDGET_MS = 250;
const JOB_BATCH = 200;

/** It takes at most about a tenth of a process's time. In random order, processes seldom pick the same patient. */
export const summaryJob: Job = {
  name: 'summaries',
  everyMs: 10 * JOB_BUDGET_MS,
  run: (services) =>
    refresh(
      services,
      (tx) =>
        tx
          .select({ id: patients.userId })
          .from(patients)
          .where(isStale)
          .orderBy(sql`random()`)
          .limit(JOB_BATCH),
      JOB_BUDGET_MS,
    ),
};

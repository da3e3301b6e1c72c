import { MODEL_VERSION } from '@ms-monitoring/core/trends/model/settings';
import { and, ne, not } from 'drizzle-orm';
import { patients } from '../db/schema';
import type { Job } from '../job';
import type { Services } from '../services';
import { catchUp } from './catchUp';
import { listEntryOf } from './listEntry';
import { PATIENTS_AT_ONCE, stalePatients, type Scope } from './stalePatients';
import { storeMarks, type Refreshed } from './store';

// An upload, review or new schedule only notes that its patient's marks are stale. A job brings them up to date within
// moments, and whatever shows marks first does so for any that are left.

/** Work is counted in sessions read, so that it is the same on a slow machine. */
const WORK = { ofPatient: 5, ofRound: 100, forList: 10_000, forJob: 4_000 };

async function refresh({ db, now }: Services, scope: Scope, mostWork: number): Promise<void> {
  for (let work = 0; work < mostWork; work += WORK.ofRound) {
    const stale = await stalePatients(db, scope);
    if (stale.length === 0) return;
    const refreshed: Refreshed[] = [];
    for (const patient of stale) {
      const { changed, sessionsRead } = await catchUp(db, patient);
      refreshed.push({ patient, changed, entry: listEntryOf(patient, changed, now()) });
      work += WORK.ofPatient + sessionsRead;
      if (work >= mostWork) break;
      // The embedded database answers without yielding, which would starve every other request.
      if (sessionsRead > patient.arrivals.length) await new Promise(setImmediate);
    }
    const isStored = await storeMarks(db, refreshed);
    if (isStored && refreshed.length === stale.length && stale.length < PATIENTS_AT_ONCE) return;
    await new Promise(setImmediate);
  }
}

/** Does a bounded amount of work. Whoever that leaves stale is shown as being updated. */
export const refreshFacility = (services: Services, facilityId: string, mostWork = WORK.forList): Promise<void> =>
  refresh(services, [facilityId], mostWork);

export const refreshPatient = (services: Services, facilityId: string, patientId: string): Promise<void> =>
  refresh(services, [facilityId, patientId], WORK.forList);

export const marksJob: Job = { name: 'marks', everyMs: 200, run: (services) => refresh(services, [], WORK.forJob) };

/** Run before serving, so that marks from another version of the model never pass for current. */
export async function outdateOlderMarks({ db }: Services): Promise<void> {
  const isOfOtherModel = and(ne(patients.watchedBy, MODEL_VERSION), not(patients.marksStale));
  await db.direct((tx) => tx.update(patients).set({ marksStale: true }).where(isOfOtherModel));
}

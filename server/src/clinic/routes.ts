import { eq } from 'drizzle-orm';
import { facilityIdOf } from '../auth/caller';
import type { Tx } from '../db/queries';
import { patients } from '../db/schema';
import { listStaff } from '../facility/staff';
import type { Api } from '../http/api';
import type { DataAccess } from '../http/dataAccess';
import { Refusal } from '../http/refusal';
import { addReview, undoReview } from '../reviews/write';
import { readDetail } from './detail';
import { listPage } from './list';
import { openRecord } from './openRecord';
import { listOverview } from './overview';
import { refreshFacility, refreshPatient } from '../marks/refresh';
import { recordKeyOf } from './search';
import { setTestRequest } from './testRequests';
import type { Visit } from './visit';

interface PatientRequest {
  data: DataAccess;
  params: { id: string };
  now: Date;
}

/** Row-level security hides a colleague's row, which holds their address, so their names are read past it. */
async function colleaguesOf(data: DataAccess) {
  const staff = await data.asSystem((tx) => listStaff(tx, facilityIdOf(data.caller)));
  return staff.filter(({ role }) => role === 'clinician').map(({ id, displayName }) => ({ id, displayName }));
}

const setColumns = (columns: Partial<typeof patients.$inferInsert>) => (tx: Tx, visit: Visit) =>
  tx.update(patients).set(columns).where(eq(patients.userId, visit.patientId));

function inRecord<Result>({ data, params, now }: PatientRequest, work: (tx: Tx, visit: Visit) => PromiseLike<Result>) {
  const visit = { patientId: params.id, clinicianId: data.caller.userId, facilityId: facilityIdOf(data.caller), now };
  return data.asCaller(async (tx) => {
    await openRecord(tx, params.id, now);
    return work(tx, visit);
  });
}

export function clinicRoutes(api: Api): void {
  async function currentDetail(request: PatientRequest) {
    await refreshPatient(api.services, facilityIdOf(request.data.caller), request.params.id);
    return inRecord(request, (tx, { facilityId, patientId, now }) => readDetail(tx, facilityId, patientId, now));
  }

  async function detailAfter(request: PatientRequest, change: (tx: Tx, visit: Visit) => PromiseLike<unknown>) {
    await inRecord(request, change);
    return currentDetail(request);
  }

  api.handle('listPatients', async ({ caller, data, query, now }) => {
    const facilityId = facilityIdOf(caller);
    await refreshFacility(api.services, facilityId);
    const viewer = { facilityId, userId: caller.userId };
    // A search and the counts each read the whole facility, so they run side by side.
    const [page, overview] = await Promise.all([
      data.asCaller((tx) => listPage(tx, viewer, query, now)),
      data.asCaller((tx) => listOverview(tx, viewer, now)),
    ]);
    return { ...page, ...overview };
  });

  api.handle('listClinicians', async ({ data }) => ({ clinicians: await colleaguesOf(data) }));

  api.handle('getPatient', currentDetail);

  api.handle('setRecordNumber', (request) => {
    const { recordNumber } = request.body;
    return detailAfter(request, setColumns({ recordNumber, recordKey: recordKeyOf(recordNumber) }));
  });

  api.handle('assignPatient', async (request) => {
    const { assigneeId } = request.body;
    if (assigneeId !== null && !(await colleaguesOf(request.data)).some(({ id }) => id === assigneeId)) {
      throw new Refusal('badRequest', 'assigneeId: must be a clinician of this facility');
    }
    return detailAfter(request, setColumns({ assigneeId }));
  });

  api.handle('markReviewed', (request) => detailAfter(request, (tx, visit) => addReview(tx, visit, request.body)));

  api.handle('undoReview', (request) =>
    detailAfter(request, (tx, visit) => undoReview(tx, visit, request.params.reviewId)),
  );

  api.handle('requestTest', (request) =>
    detailAfter(request, (tx, visit) => setTestRequest(tx, visit, request.body.taskType, true)),
  );

  api.handle('cancelTestRequest', (request) =>
    detailAfter(request, (tx, visit) => setTestRequest(tx, visit, request.params.taskType, false)),
  );
}

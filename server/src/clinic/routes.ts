import { eq } from 'drizzle-orm';
import { facilityIdOf } from '../auth/caller';
import type { Tx } from '../db/queries';
import { patients } from '../db/schema';
import type { Api } from '../http/api';
import type { DataAccess } from '../http/dataAccess';
import { parseSessionCursor } from '../sessions/read';
import { markReviewed, readDetail } from './detail';
import { listPatients } from './list';
import { openRecord } from './openRecord';
import { refreshFacility, refreshPatient } from './refresh';

interface PatientRequest {
  data: DataAccess;
  params: { id: string };
  now: Date;
}

export function clinicRoutes(api: Api): void {
  const inRecord = <Result>({ data, params, now }: PatientRequest, work: (tx: Tx) => PromiseLike<Result>) =>
    data.asCaller(async (tx) => {
      await openRecord(tx, params.id, now);
      return work(tx);
    });

  async function currentDetail(request: PatientRequest) {
    const facilityId = facilityIdOf(request.data.caller);
    await refreshPatient(api.services, facilityId, request.params.id);
    return inRecord(request, (tx) => readDetail(tx, facilityId, request.params.id, request.now));
  }

  api.handle('listPatients', async ({ caller, data, query, now }) => {
    const facilityId = facilityIdOf(caller);
    await refreshFacility(api.services, facilityId);
    return data.asCaller((tx) => listPatients(tx, facilityId, query, now));
  });

  api.handle('getPatient', currentDetail);

  api.handle('setRecordNumber', async (request) => {
    await inRecord(request, (tx) =>
      tx.update(patients).set(request.body).where(eq(patients.userId, request.params.id)),
    );
    return currentDetail(request);
  });

  api.handle('markReviewed', async (request) => {
    const seenCount = parseSessionCursor('cursor', request.body.cursor).position;
    await inRecord(request, (tx) => markReviewed(tx, request.params.id, seenCount, request.now));
    return currentDetail(request);
  });
}

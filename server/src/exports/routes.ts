import { eq } from 'drizzle-orm';
import { facilityIdOf } from '../auth/caller';
import { openRecord } from '../clinic/openRecord';
import { one } from '../db/queries';
import { facilities, patients, users } from '../db/schema';
import type { Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { allSessionsOf } from '../sessions/read';
import { HOUR_MS } from '../time';
import { resultsAsCsv } from './csv';
import { resultsAsFhir } from './fhir';
import type { PatientRecord } from './record';

const DOWNLOADS_PER_USER = { name: 'downloadsPerUser', max: 300, windowMs: HOUR_MS };

const FILES = {
  csv: { name: 'results.csv', type: 'text/csv; charset=utf-8' },
  fhir: { name: 'results.json', type: 'application/fhir+json; charset=utf-8' },
};

export function exportRoutes(api: Api): void {
  api.handle('downloadResults', async ({ caller, data, params: { id }, query: { format }, reply, now }) => {
    await enforceLimit(api.services, DOWNLOADS_PER_USER, caller.userId);
    const record = await data.asCaller(async (tx): Promise<PatientRecord> => {
      await openRecord(tx, id, now, 'exported');
      const { reference, recordNumber } = patients;
      const patient = await tx
        .select({ id: users.id, displayName: users.displayName, reference, recordNumber })
        .from(patients)
        .innerJoin(users, eq(users.id, patients.userId))
        .where(eq(patients.userId, id));
      const facility = await tx
        .select()
        .from(facilities)
        .where(eq(facilities.id, facilityIdOf(caller)));
      return { patient: one(patient), facility: one(facility), sessions: await allSessionsOf(tx, id) };
    });
    reply.type(FILES[format].type).header('content-disposition', `attachment; filename="${FILES[format].name}"`);
    return format === 'csv' ? resultsAsCsv(record) : resultsAsFhir(record, api.services.publicUrl, now);
  });
}

import { randomUUID } from 'node:crypto';
import { exportSchema } from '@ms-monitoring/core/api/privacy';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { ALL_ON } from '../support/people';
import { NOW, refusalOf, standInForFile, upload } from '../support/suite';
import { addBusyPatient } from './everyRow';

const server = await standInForFile();
const facility = await server.addFacility();
const clinician = await server.addClinician(facility, { name: 'Dr Synthetic' });

test("the export holds everything about the patient and nothing of another's, also after withdrawal", async () => {
  const patient = await addBusyPatient(server, facility, clinician);
  const other = await addBusyPatient(server, facility, clinician);
  await patient.ok('putConsent', { body: { ...ALL_ON, monitoring: false } });
  const exported = await patient.ok('exportData');
  expect(exportSchema.parse(exported)).toEqual(exported);
  expect(exported).toMatchObject({
    user: { authSubject: patient.email, displayName: 'Zoë Synthetic' },
    facility: { id: facility.id },
    recordNumber: 'REC-4711',
    consents: [{ monitoring: true, withdrawnAt: NOW }, { monitoring: false }],
    schedule: { revision: 1 },
    sessions: TASK_TYPES.map((taskType) => ({ taskType })),
    accessLog: [{ viewerName: 'Dr Synthetic' }],
    devices: [{ platform: 'ios', pushHandle: '', tags: [] }],
    passkeys: [{ createdAt: NOW }],
  });
  expect(JSON.stringify(exported)).not.toContain(other.id);
});

test('someone who has not consented can export too', async () => {
  const undecided = await server.addPatient(facility, { consent: null });
  expect(await undecided.ok('exportData')).toMatchObject({ consents: [], sessions: [], recordNumber: '' });
});

test("a clinician's download is a file of the results, and the patient sees it in the log, newest first", async () => {
  const patient = await server.addPatient(facility);
  const params = { id: patient.id };
  await upload(patient, 'walk', { score: 224 });
  await clinician.ok('getPatient', { params });
  server.advanceClock(MINUTE_MS);

  const csv = await clinician.call('downloadResults', { params, query: { format: 'csv' } });
  expect(csv.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(csv.body).toMatch(/^patient_name,.*\r\nSynthetic Patient,.*,steps,all,Steps in 2 minutes,224,/);
  const fhir = await clinician.call('downloadResults', { params, query: { format: 'fhir' } });
  expect(fhir.headers.get('content-type')).toBe('application/fhir+json; charset=utf-8');
  expect(JSON.parse(fhir.body).entry[1].resource.valueQuantity.value).toBe(224);

  expect((await patient.ok('accessLog')).entries).toMatchObject([
    { action: 'exported', viewerName: 'Dr Synthetic', facilityName: facility.name },
    { action: 'viewed', at: NOW },
  ]);
  await patient.ok('putConsent', { body: { ...ALL_ON, sharing: false } });
  expect(refusalOf(await clinician.call('downloadResults', { params, query: { format: 'csv' } }))).toBe('404 notFound');
});

test('an installation is recorded once, and only with consent', async () => {
  const body = { installationId: randomUUID(), platform: 'android' };
  const patient = await server.addPatient(facility, { consent: null });
  expect(refusalOf(await patient.call('registerDevice', { body }))).toBe('403 consentRequired');
  await patient.ok('putConsent', { body: { ...ALL_ON, displayName: 'Synthetic' } });
  await patient.ok('registerDevice', { body });
  await patient.ok('registerDevice', { body });
  expect((await patient.ok('exportData')).devices).toEqual([{ ...body, userId: patient.id, pushHandle: '', tags: [] }]);
});

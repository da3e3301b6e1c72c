import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { resultsAsCsv } from '../../src/exports/csv';
import { readRecord, SESSIONS_AT_A_TIME } from '../../src/exports/read';
import { DataAccess } from '../../src/http/dataAccess';
import { HOUR_MS } from '../../src/time';
import { ALL_ON } from '../support/people';
import { NOW, refusalOf, standInForFile, upload } from '../support/suite';

const server = await standInForFile();
const facility = await server.addFacility();
const clinician = await server.addClinician(facility);

const download = ({ id }, format) => clinician.call('downloadResults', { params: { id }, query: { format } });
const share = (patient, sharing) => patient.ok('putConsent', { body: { ...ALL_ON, sharing } });

test('a long record is streamed oldest first, and a withdrawal breaks it off', async () => {
  server.setNow('2026-01-01T00:00:00Z');
  const patient = await server.addPatient(facility);
  server.setNow(NOW);
  const oldestFirst = [];
  for (let hoursAgo = 0; hoursAgo <= SESSIONS_AT_A_TIME; hoursAgo++) {
    const endedAt = new Date(Date.parse(NOW) - hoursAgo * HOUR_MS).toISOString();
    oldestFirst.unshift((await upload(patient, 'fatigueQ', { endedAt })).id);
  }

  const csv = await download(patient, 'csv');
  expect(csv.headers.get('transfer-encoding')).toBe('chunked');
  expect(parse(csv.body, { columns: true }).map((row) => row.session_id)).toEqual(oldestFirst);
  const [, ...observations] = JSON.parse((await download(patient, 'fhir')).body).entry;
  expect(observations.map(({ resource }) => resource.id.slice(0, 36))).toEqual(oldestFirst);

  const data = new DataAccess(server.services.db, { userId: clinician.id, role: 'clinician', facilityId: facility.id });
  const underWay = resultsAsCsv(await readRecord(data, patient.id, new Date(NOW)));
  await share(patient, false);
  await expect(text(underWay)).rejects.toMatchObject({ code: 'notFound' });
});

test('a read that races a withdrawal is whole or not found', async () => {
  const patient = await server.addPatient(facility);
  const { id } = await upload(patient, 'fatigueQ');
  for (let round = 0; round < 15; round++) {
    const reads = Array.from({ length: 4 }, () => download(patient, 'csv'));
    const detail = clinician.call('getPatient', { params: { id: patient.id } });
    await share(patient, false);
    for (const answer of await Promise.all(reads)) {
      expect(answer.status === 200 ? answer.body : refusalOf(answer)).toMatch(new RegExp(`${id}|404 notFound`));
    }
    expect([200, 404]).toContain((await detail).status);
    await share(patient, true);
  }
});

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { expect, test } from 'vitest';
import { ALL_ON } from '../support/people';
import { sessionOf, standInForFile } from '../support/suite';
import { POSTGRES_URL } from '../support/testDatabase';

// The embedded database runs one transaction at a time.
const server = POSTGRES_URL && (await standInForFile());

test.runIf(server)('a deletion is received whatever else is being written about that patient', async () => {
  const facility = await server.addFacility();
  const clinician = await server.addClinician(facility);
  for (let round = 0; round < 8; round++) {
    server.advanceClock(-2 * DAY_MS);
    const patient = await server.addPatient(facility);
    // An upload renews this token, and so locks it too.
    const otherPhone = await server.addUser(patient.email);
    server.advanceClock(2 * DAY_MS);
    const patientId = patient.id;
    const writes = (phone) => [
      ...Array.from({ length: 4 }, () => phone.call('uploadSession', { body: sessionOf(patient, 'walk') })),
      patient.call('putConsent', { body: { ...ALL_ON, reminders: false } }),
      patient.call('changeDetails', { body: { dominantHand: 'left' } }),
      clinician.call('addEvent', { body: { id: randomUUID(), patientId, kind: 'visit', day: '2026-03-01' } }),
      clinician.call('markReviewed', { params: { id: patientId }, body: { cursor: '0' } }),
    ];
    const [before, deletion, after] = [writes(patient), patient.call('requestDeletion'), writes(otherPhone)];
    expect((await deletion).status).toBe(202);
    expect((await Promise.all([...before, ...after])).filter(({ status }) => status >= 500)).toEqual([]);
  }
});

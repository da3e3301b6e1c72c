import { DAY_MS } from '@ms-monitoring/core/calendar';
import { licensedFile } from '@ms-monitoring/core/test/questionnaire/licensedFile';
import { describe, expect, test } from 'vitest';
import { expiryJob } from '../src/db/upkeep';
import { loadInstrument } from '../src/instruments/load';
import { HOUR_MS } from '../src/time';
import { newEmail } from './support/people';
import { NOW, refusalOf, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const facility = await server.addFacility();

async function whileAhead(act) {
  server.advanceClock(30 * DAY_MS);
  return act().finally(() => server.setNow(NOW));
}

describe("after the server's clock has jumped 30 days ahead and back", () => {
  test('visits are still logged, and results get their true time of receipt', async () => {
    const [patient, clinician] = [await server.addPatient(facility), await server.addClinician(facility)];
    const visit = (viewer) => viewer.ok('getPatient', { params: { id: patient.id } });
    await whileAhead(async () => [await visit(await server.addUser(clinician.email)), await upload(patient, 'walk')]);

    expect((await upload(patient, 'walk')).receivedAt).toBe(NOW);
    await visit(clinician);
    server.advanceClock(HOUR_MS);
    await visit(clinician);
    expect((await patient.ok('accessLog')).entries).toHaveLength(3);
  });

  test('limits start afresh, and codes and staff tokens from that time are void', async () => {
    const email = newEmail();
    const ask = () => server.nobody.call('requestCode', { body: { email } });
    const clinician = await whileAhead(async () => {
      while ((await ask()).status === 200);
      return server.addClinician(facility);
    });
    const body = { email, code: server.lastCodeFor(email) };
    expect(refusalOf(await server.nobody.call('verifyCode', { body }))).toBe('400 wrongCode');
    expect((await ask()).status).toBe(200);
    expect((await clinician.call('getAccount')).status).toBe(401);
    await expiryJob.run(server.services);
    expect((await whileAhead(() => clinician.call('getAccount'))).status).toBe(401);
  });

  test('the questionnaire loaded last is the one in use', async () => {
    const load = (version) => loadInstrument.run(server.services, { instrument: { ...licensedFile('mood'), version } });
    await whileAhead(() => load('1'));
    await load('2');
    expect((await (await server.addPatient(facility)).ok('listInstruments')).instruments).toMatchObject([
      { version: '2' },
    ]);
  });
});

import { DAY_MS } from '@ms-monitoring/core/calendar';
import { expect, test } from 'vitest';
import { hashToken } from '../../src/auth/tokens';
import { tokens } from '../../src/db/schema';
import { erasureJob } from '../../src/privacy/erasure';
import { plusMs } from '../../src/time';
import { tryCode, withNewPasskey } from '../passkeys/steps';
import { everyRow } from '../privacy/everyRow';
import { clientOf } from '../support/client';
import { NOW, refusalOf, standInForFile } from '../support/suite';

const server = await standInForFile();
const facility = await server.addFacility();

test('devices are listed with this one first, and one is ended, also if its token is from 1.0.0', async () => {
  const patient = await server.addPatient(facility);
  const old = { hash: hashToken('old'), userId: patient.id, slides: true, expiresAt: plusMs(new Date(NOW), DAY_MS) };
  const expired = { ...old, hash: hashToken('expired'), expiresAt: new Date(NOW) };
  await server.services.db.direct((tx) => tx.insert(tokens).values([old, expired]));
  server.advanceClock(1000);
  await withNewPasskey(server, patient);
  const { signIns } = await patient.ok('listSignIns');
  expect(signIns).toMatchObject([
    { isCurrent: true, signedInAt: NOW, byPasskey: false },
    { isCurrent: false, deviceName: 'Key', byPasskey: true },
    { isCurrent: false, deviceName: '', signedInAt: null },
  ]);

  const oldPhone = clientOf(server.url, 'old');
  await oldPhone.ok('getAccount');
  expect(refusalOf(await clientOf(server.url, signIns[2].id).call('getAccount'))).toBe('401 unauthenticated');
  await patient.ok('endSignIn', { params: signIns[2] });
  expect(refusalOf(await oldPhone.call('getAccount'))).toBe('401 unauthenticated');
  expect((await patient.ok('listSignIns')).signIns).toEqual(signIns.slice(0, 2));
});

test("a device's name is in the export, and goes with the account", async () => {
  const patient = await server.addPatient(facility);
  await tryCode(server, patient.email, { deviceName: ' Synthetic  phone 9' });
  expect((await patient.ok('exportData')).signIns).toContainEqual({
    deviceName: 'Synthetic phone 9',
    signedInAt: NOW,
    byPasskey: false,
  });
  await patient.ok('requestDeletion');
  await erasureJob.run(server.services);
  expect((await everyRow(server.services.db)).join()).not.toContain('Synthetic phone 9');
});

import { expect, test } from 'vitest';
import { storesLeftBehind } from '../../app/src/data/leftBehind';
import { ALL_ON } from '../../server/test/support/people';
import { refusalOf, standInForFile } from '../../server/test/support/suite';
import { phoneOnLine } from './faults/phoneOnLine';

const server = await standInForFile();
const facility = await server.addFacility();
const NOT_SHARING = { monitoring: true, sharing: false, reminders: true };
const shares = async (patient) => (await patient.ok('getAccount')).consent.sharing;

async function withdrawnOffline() {
  const patient = await server.addPatient(facility);
  const { phone, line } = await phoneOnLine(server, patient);
  line.isUp = false;
  await phone.takeTest('walk', 200);
  await phone.data.changeConsent(NOT_SHARING);
  await phone.idle();
  return { patient, phone, line };
}

test.each(['signOut', 'wipeDevice'])('a withdrawal made offline is sent after %s, with no token', async (leave) => {
  const { patient, phone, line } = await withdrawnOffline();
  const { auth } = phone;
  await auth[leave]();
  await auth.withdrawals.send();
  expect([auth.withdrawals.isWaiting, await auth.device.lastingToken.read()]).toEqual([true, null]);
  expect(await shares(patient)).toBe(true);

  line.isUp = true;
  phone.clock.advance(60_000);
  await expect.poll(() => auth.withdrawals.isWaiting, { timeout: 30_000 }).toBe(false);
  expect((await patient.ok('getAccount')).consent).toMatchObject(NOT_SHARING);

  // Having been sent, it does not undo a consent given later.
  await patient.ok('putConsent', { body: ALL_ON });
  await phone.launch();
  await phone.data.sync();
  expect([await shares(patient), (await patient.ok('listSessions')).sessions]).toEqual([true, []]);
});

test('a secret withdraws its own consent, and neither reads anything nor reaches a later one', async () => {
  const patient = await server.addPatient(facility, { consent: { reminders: false } });
  const { withdrawalSecret: secret } = await patient.ok('getAccount');
  const withdraw = () => server.nobody.ok('withdrawBySecret', { body: { secret, purposes: ['sharing'] } });
  await patient.ok('putConsent', { body: ALL_ON });
  expect([await withdraw(), await withdraw()]).toEqual([{ withdrawn: true }, { withdrawn: true }]);
  expect((await patient.ok('getAccount')).consent).toMatchObject(NOT_SHARING);
  await patient.ok('putConsent', { body: ALL_ON });
  expect([await withdraw(), await shares(patient)]).toEqual([{ withdrawn: false }, true]);
  expect(JSON.stringify(await patient.ok('exportData'))).not.toContain(secret);

  const { withdrawalSecret: latest } = await patient.ok('getAccount');
  await patient.ok('requestDeletion');
  const late = await server.nobody.call('withdrawBySecret', { body: { secret: latest, purposes: ['reminders'] } });
  expect(refusalOf(late)).toBe('404 notFound');
});

test('an unreadable withdrawal is sent from the copy that is kept for after a sign-out', async () => {
  const { patient, phone, line } = await withdrawnOffline();
  phone.storage.items.set(`ms/${patient.id}/withdrawn`, 'damaged');
  line.isUp = true;
  await phone.launch();
  await phone.data.refresh();
  expect([await shares(patient), (await patient.ok('listSessions')).sessions]).toEqual([false, []]);
});

test('when the stored withdrawal cannot be read, nothing is sent until the patient chooses again', async () => {
  const { patient, phone, line } = await withdrawnOffline();
  await phone.auth.withdrawals.remove(patient.id);
  phone.storage.items.set(`ms/${patient.id}/withdrawn`, 'damaged');
  line.isUp = true;
  await phone.launch();
  await phone.takeTest('walk', 200);
  await phone.data.changeConsent({ reminders: false });
  await phone.data.refresh();
  expect(phone.data.view).toMatchObject({ sharingUnknown: true, consent: { sharing: false }, notSharedCount: 2 });
  expect((await patient.ok('listSessions')).sessions).toEqual([]);

  await phone.data.changeConsent({ sharing: true });
  const { id } = await phone.takeTest('walk', 200);
  await phone.idle();
  expect((await patient.ok('listSessions')).sessions).toMatchObject([{ id }]);

  phone.storage.items.set(`ms/${patient.id}/withdrawn`, 'damaged');
  await phone.launch();
  await phone.data.changeConsent({ sharing: false });
  await phone.idle();
  expect([phone.data.view.sharingUnknown, await shares(patient)]).toEqual([false, false]);
});

test('a device that was signed out before the account was deleted can still be cleared', async () => {
  const { patient, phone, line } = await withdrawnOffline();
  await phone.auth.signOut();
  await patient.ok('requestDeletion');
  line.isUp = true;
  await phone.auth.withdrawals.send();
  const stores = await storesLeftBehind(phone.auth.device);
  expect(stores).toMatchObject([{ onlyHereCount: 1 }]);
  await stores[0].vault.wipe();
  expect([...phone.storage.items.keys()]).toEqual(['ms/installation']);
});

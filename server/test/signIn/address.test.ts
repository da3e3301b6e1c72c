import { expect, test, vi } from 'vitest';
import { lockUser } from '../../src/account/account';
import { applyEnding } from '../../src/endings/apply';
import { sealAddress } from '../../src/endings/sealedAddress';
import { tryCode, tryPasskey, withNewPasskey } from '../passkeys/steps';
import { newEmail } from '../support/people';
import { refusalOf, standInForFile } from '../support/suite';

const server = await standInForFile();
const facility = await server.addFacility();

const ask = (person, email) => person.call('requestAddressCode', { body: { email } });
const confirm = (person, email, code = server.lastCodeFor(email)) =>
  person.call('changeAddress', { body: { email, code } });
const ownerOf = async (email) => (await server.addUser(email)).id;

test('an address is confirmed at the new one and announced at the old, and devices and passkeys stay', async () => {
  const patient = await withNewPasskey(server, await server.addPatient(facility));
  const email = newEmail();
  expect(refusalOf(await ask(patient, patient.email))).toBe('400 sameAddress');
  await ask(patient, ` ${email.toUpperCase()} `);
  expect(await ownerOf(patient.email)).toBe(patient.id);
  for (let tries = 0; tries < 2; tries++) expect((await confirm(patient, email)).body.user.authSubject).toBe(email);

  const notices = server.mails.filter(({ to }) => to === patient.email);
  expect(notices).toMatchObject([{ subject: 'Your e-mail address was changed' }]);
  expect(notices[0].text).not.toContain(email);
  expect((await tryCode(server, email)).body.account.user.id).toBe(patient.id);
  expect((await tryPasskey(server, patient.passkey)).status).toBe(200);
  expect(await ownerOf(patient.email)).not.toBe(patient.id);
});

test('a code works only for the purpose and the account that asked for it', async () => {
  const [patient, other, email] = [await server.addPatient(facility), await server.addPatient(facility), newEmail()];
  await server.nobody.ok('requestCode', { body: { email } });
  expect(refusalOf(await confirm(patient, email))).toBe('400 wrongCode');
  await ask(patient, email);
  const body = { email, code: server.lastCodeFor(email) };
  expect(refusalOf(await server.nobody.call('verifyCode', { body }))).toBe('400 wrongCode');
  expect(refusalOf(await confirm(other, email))).toBe('400 wrongCode');
  expect((await confirm(patient, email)).status).toBe(200);
});

test('only the owner of a mailbox learns that it has an account, and an empty account gives way', async () => {
  const [patient, holder, empty] = [
    await server.addPatient(facility),
    await server.addPatient(facility),
    await server.addUser(),
  ];
  const seenFor = async (email) => [
    (await ask(patient, email)).body,
    (await confirm(patient, email, '0'.repeat(12))).body,
  ];
  expect(await seenFor(holder.email)).toEqual(await seenFor(newEmail()));
  expect(refusalOf(await confirm(patient, holder.email))).toBe('409 addressTaken');
  expect(await ownerOf(holder.email)).toBe(holder.id);

  await ask(patient, empty.email);
  await confirm(patient, empty.email);
  expect(await ownerOf(empty.email)).toBe(patient.id);
  expect(refusalOf(await empty.call('getAccount'))).toBe('401 unauthenticated');
});

test('a dead old mailbox stops nothing, and a spare invitation to it does not outlast a removal', async () => {
  const [clinician, admin, email] = [await server.addClinician(facility), await server.addAdmin(facility), newEmail()];
  const { code } = await server.addCode(facility, { role: 'clinician', email: clinician.email });
  await ask(clinician, email);
  vi.spyOn(server.services, 'sendMail').mockRejectedValueOnce(new Error('No such mailbox'));
  expect((await confirm(clinician, email)).status).toBe(200);
  await admin.ok('removeStaff', { params: clinician });
  const answer = await (await server.addUser(clinician.email)).call('enrol', { body: { code, displayName: 'Back' } });
  expect(refusalOf(answer)).toBe('410 codeRevoked');
});

test('a receipt that follows a lost one still shuts out the old address', async () => {
  const patient = await server.addPatient(facility);
  await server.services.db.asSystem(async (tx) => {
    const sealedAddress = await sealAddress(
      { ...(await lockUser(tx, patient.id)), authSubject: newEmail() },
      newEmail(),
    );
    await applyEnding(
      tx,
      { kind: 'addressChanged', userId: patient.id, sealedAddress, endsSignIns: false },
      new Date(),
    );
  });
  expect(await ownerOf(patient.email)).not.toBe(patient.id);
});

import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { afterAll, expect, test } from 'vitest';
import { changeAddress } from '../../src/account/changeAddress';
import { backUp } from '../../src/backup/backUp';
import { restore } from '../../src/backup/restore';
import { reminderMails } from '../../src/db/schema';
import { endingSchema } from '../../src/endings/ending';
import { erasureJob, receiptsJob } from '../../src/privacy/erasure';
import { receiptsFolder } from '../../src/privacy/receipts';
import { stopPath } from '../../src/reminders/stopLink';
import { withNewPasskey } from '../passkeys/steps';
import { addBusyPatient } from '../privacy/everyRow';
import { clientOf } from '../support/client';
import { ALL_ON, newEmail, peopleOf } from '../support/people';
import { startStandIn } from '../support/standIn';
import { refusalOf } from '../support/suite';
import { newTarget, serve } from './target';

const source = await startStandIn();
afterAll(source.close);
const RECEIPTS_DIR = receiptsFolder(source.services.settings);
const FOLDER = join(RECEIPTS_DIR, 'endings');
await receiptsJob.run(source.services);
const facility = await source.addFacility();

const share = (patient, sharing) => patient.ok('putConsent', { body: { ...ALL_ON, sharing } });
const receipts = async () => Promise.all((await readdir(FOLDER)).map((name) => readFile(join(FOLDER, name), 'utf8')));
const kindsIn = (texts) => new Set(texts.map((text) => JSON.parse(text).ending.kind));
const kindsAbout = async ({ id }) => kindsIn((await receipts()).filter((text) => text.includes(id)));

test('every ending of access survives a restore, and is applied only once', async () => {
  const [admin, staying, removed] = [
    await source.addAdmin(facility),
    await source.addClinician(facility),
    await source.addClinician(facility),
  ];
  const [withdrawing, unlinked] = [await source.addPatient(facility), await source.addPatient(facility)];
  const signedOut = await source.addPatient(facility);
  const moved = await source.addPatient(facility, { consent: { sharing: false } });
  const strictAdmin = await source.addAdmin(await source.addFacility());
  const sharer = await addBusyPatient(source, facility, staying);
  const lostPhone = await source.addUser(sharer.email);
  await share(sharer, false);
  await share(sharer, true);
  const invitation = await admin.ok('inviteStaff', { body: { email: newEmail(), role: 'clinician' } });
  const path = join(source.services.settings.DATA_DIR, 'backup.gz');
  await backUp.run(source.services, { path });

  await share(withdrawing, false);
  const { withdrawalSecret: secret } = await signedOut.ok('getAccount');
  await source.nobody.ok('withdrawBySecret', { body: { secret, purposes: ['sharing'] } });
  await admin.ok('unlinkPatient', { params: { id: unlinked.id } });
  const locum = await source.addUser(invitation.invitedEmail);
  await locum.ok('enrol', { body: { code: invitation.code, displayName: 'Synthetic locum' } });
  for (const { id } of [removed, locum]) await admin.ok('removeStaff', { params: { id } });
  await lostPhone.ok('signOut');
  await sharer.ok('removePasskey', { params: (await sharer.ok('listPasskeys')).passkeys[0] });
  await admin.ok('revokeCode', { params: { code: facility.patientCode } });
  const [{ stopSecret }] = await source.services.db.direct((tx) => tx.select().from(reminderMails));
  await fetch(source.url + stopPath(stopSecret), { method: 'POST' });
  const addresses = [newEmail(), newEmail()];
  for (const email of addresses) {
    const change = { userId: moved.id, email, endsSignIns: true };
    await source.services.db.asSystem((tx) => changeAddress(source.services, tx, change));
  }
  await (await withNewPasskey(source, strictAdmin)).ok('requirePasskeys');
  // A new kind belongs in this test.
  expect(kindsIn(await receipts())).toEqual(new Set(endingSchema.options.map(({ shape }) => shape.kind.value)));
  expect((await receipts()).join()).not.toMatch(/@|synthetic/i);

  // As an operator's own tools would put it back: the server meets the receipts when it starts.
  const settings = await newTarget();
  await restore(settings, path, { withoutReceipts: true });
  const { services, url } = await serve({ ...settings, RECEIPTS_DIR });
  const { addUser } = peopleOf(services, url);
  const clinician = await addUser(staying.email);
  const listed = async () => new Set((await clinician.ok('listPatients')).patients.map(({ id }) => id));
  expect(await listed()).toEqual(new Set([sharer.id]));
  expect((await clientOf(url, unlinked.token).ok('getAccount')).facility).toBeNull();
  expect((await (await addUser(removed.email)).call('listPatients')).status).toBe(403);
  expect(refusalOf(await clientOf(url, lostPhone.token).call('getAccount'))).toBe('401 unauthenticated');
  expect(await clientOf(url, sharer.token).ok('listPasskeys')).toEqual({ passkeys: [] });
  expect((await clientOf(url, sharer.token).ok('getReminderMail')).choice.enabled).toBe(false);
  expect(refusalOf(await clientOf(url, moved.token).call('getAccount'))).toBe('401 unauthenticated');
  expect((await addUser(addresses[1])).id).toBe(moved.id);
  expect((await addUser(moved.email)).id).not.toBe(moved.id);
  expect(refusalOf(await (await addUser(strictAdmin.email)).call('getFacility'))).toBe('403 passkeyNeeded');
  for (const code of [facility.patientCode, invitation.code]) {
    const answer = await (await addUser(locum.email)).call('enrol', { body: { code, displayName: 'Synthetic' } });
    expect(refusalOf(answer)).toBe('410 codeRevoked');
  }

  await share(clientOf(url, withdrawing.token), true);
  await receiptsJob.run(services);
  expect(await listed()).toEqual(new Set([sharer.id, withdrawing.id]));
});

test('access ends even while receipts cannot be written, and the job writes them later', async () => {
  const patient = await source.addPatient(facility);
  await rm(FOLDER, { recursive: true, force: true });
  await writeFile(FOLDER, '');
  expect((await share(patient, false)).consent.sharing).toBe(false);
  await expect(receiptsJob.run(source.services)).rejects.toThrow();
  expect((await patient.ok('exportData')).accessEndings).toMatchObject([{ kind: 'consentWithdrawn' }]);
  await rm(FOLDER);
  await receiptsJob.run(source.services);
  expect(await kindsAbout(patient)).toEqual(new Set(['consentWithdrawn']));
});

test("a sign-out's receipt goes when no backup can hold its token, and the rest go with the person", async () => {
  const patient = await source.addPatient(facility);
  await share(patient, false);
  await patient.ok('signOut');
  source.advanceClock(181 * DAY_MS);
  await receiptsJob.run(source.services);
  expect(await kindsAbout(patient)).toEqual(new Set(['consentWithdrawn']));

  await (await source.addUser(patient.email)).ok('requestDeletion');
  for (const job of [erasureJob, receiptsJob]) await job.run(source.services);
  expect(await kindsAbout(patient)).toEqual(new Set());
});

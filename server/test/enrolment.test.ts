import { DAY_MS } from '@ms-monitoring/core/calendar';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { enrolmentCodes, users } from '../src/db/schema';
import { refusalOf, standInForFile } from './support/suite';

const server = await standInForFile();
const facility = await server.addFacility({ name: 'Synthetic north' });
const elsewhere = await server.addFacility();
const { db } = server.services;
const enrol = (person, code, displayName = 'Typed Name') => person.call('enrol', { body: { code, displayName } });

test('a code works as typed, shows the facility first, and stores no name before consent', async () => {
  const user = await server.addUser();
  const code = ` ${facility.patientCode.slice(0, 4)} ${facility.patientCode.slice(4)}\n`.toLowerCase();
  const preview = await user.ok('previewEnrolment', { body: { code } });
  expect(preview).toEqual({ facilityName: 'Synthetic north', role: 'patient' });
  expect((await user.ok('getAccount')).user.role).toBeNull();

  const joined = (await enrol(user, code)).body;
  expect(joined).toMatchObject({ user: { role: 'patient', displayName: '' }, consentNeeded: true, consent: null });
  expect((await enrol(user, code)).body).toEqual(joined);
  expect(refusalOf(await user.call('rename', { body: { displayName: 'Ada' } }))).toBe('403 consentRequired');
});

test('a wrong, revoked or expired code says which it is', async () => {
  const user = await server.addUser();
  const { code } = await server.addCode(facility);
  await db.direct((tx) => tx.update(enrolmentCodes).set({ revoked: true }).where(eq(enrolmentCodes.code, code)));
  expect(refusalOf(await enrol(user, '22222222'))).toBe('404 codeUnknown');
  expect((await enrol(user, '0000OOOO')).body.message).toMatch(/^code: .*never 0, O/);
  expect(refusalOf(await enrol(user, code))).toBe('410 codeRevoked');
  server.advanceClock(30 * DAY_MS);
  expect(refusalOf(await enrol(user, facility.patientCode))).toBe('410 codeExpired');
});

test('an invitation works once, for its own address, and needs a name', async () => {
  const [invited, stranger] = [await server.addUser(), await server.addUser()];
  const { code } = await server.addCode(facility, { role: 'clinician', email: invited.email });
  expect(refusalOf(await enrol(stranger, code))).toBe('403 codeForAnotherAddress');
  expect(refusalOf(await invited.call('enrol', { body: { code } }))).toBe('400 badRequest');
  expect((await enrol(invited, code)).body.user).toMatchObject({ role: 'clinician', displayName: 'Typed Name' });
  await db.direct((tx) => tx.update(users).set({ role: null, facilityId: null }).where(eq(users.id, invited.id)));
  expect(refusalOf(await enrol(invited, code))).toBe('410 codeUsed');
});

test('an account has one role and one facility', async () => {
  const [patient, clinician] = [await server.addPatient(facility), await server.addClinician(facility)];
  const { code } = await server.addCode(facility, { role: 'clinician', email: patient.email });
  const answers = [
    await enrol(patient, elsewhere.patientCode),
    await enrol(patient, code),
    await enrol(clinician, facility.patientCode),
  ];
  expect(answers.map(refusalOf)).toEqual(Array(3).fill('409 alreadyEnrolled'));
});

test('guessing codes is limited', async () => {
  const user = await server.addUser();
  for (let tries = 0; tries < 30; tries++) await user.call('previewEnrolment', { body: { code: '22222222' } });
  expect(refusalOf(await enrol(user, facility.patientCode))).toBe('429 tooManyRequests');
});

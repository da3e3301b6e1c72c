import { PATIENT_PAGE_SIZE } from '@ms-monitoring/core/api/clinic';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { describe, expect, test, vi } from 'vitest';
import { createFacility } from '../../src/commands/facilityOperations';
import { countryField } from '../../src/commands/placeFields';
import { ALL_ON, newEmail } from '../support/people';
import { refusalOf, standInForFile, upload } from '../support/suite';

const server = await standInForFile();

async function newClinic() {
  const facility = await server.addFacility();
  const admin = await server.addAdmin(facility);
  const codes = async () => (await admin.ok('getFacility')).codes.map(({ code }) => code);
  const names = async (query = {}) => (await admin.ok('listMembers', { query })).patients.map((row) => row.displayName);
  const invite = (email, role = 'clinician') => admin.call('inviteStaff', { body: { email, role } });
  return { facility, admin, codes, names, invite };
}

const enrolWith = async (code, email?) =>
  (await server.addUser(email)).call('enrol', { body: { code, displayName: 'Synthetic Joiner' } });

describe('codes', () => {
  test('a new code enrols patients until it is revoked, however it is typed', async () => {
    const { admin, codes } = await newClinic();
    const { code, link } = await admin.ok('createCode');
    expect(link).toBe(`${server.services.publicUrl}/app/join/${code}`);
    expect(await codes()).toContain(code);
    expect((await enrolWith(code)).body.user.role).toBe('patient');

    await admin.ok('revokeCode', { params: { code: code.toLowerCase() } });
    expect(await codes()).not.toContain(code);
    expect(refusalOf(await enrolWith(code))).toBe('410 codeRevoked');
  });

  test("expired codes are not listed, and another facility's cannot be revoked", async () => {
    const [ours, theirs] = [await newClinic(), await newClinic()];
    const params = { code: theirs.facility.patientCode };
    expect(refusalOf(await ours.admin.call('revokeCode', { params }))).toBe('404 notFound');
    expect(await theirs.codes()).toEqual([params.code]);
    server.advanceClock(31 * DAY_MS);
    expect((await (await server.addUser(ours.admin.email)).ok('getFacility')).codes).toEqual([]);
  });
});

describe('invitations', () => {
  test('an invitation is mailed without the name of the facility, and replaces an earlier one', async () => {
    const { facility, invite } = await newClinic();
    const email = newEmail();
    const [first, second] = [(await invite(email)).body, (await invite(` ${email.toUpperCase()} `)).body];
    expect(server.mails.at(-1)).toMatchObject({ to: email, text: expect.stringContaining(second.link) });
    expect(JSON.stringify(server.mails)).not.toContain(facility.name);
    expect(refusalOf(await enrolWith(first.code, email))).toBe('410 codeRevoked');
    expect((await enrolWith(second.code, email)).body.user).toMatchObject({
      role: 'clinician',
      facilityId: facility.id,
    });
    expect(refusalOf(await invite(email))).toBe('409 alreadyEnrolled');
  });

  test('revoking a used invitation is refused, since it would not end the access', async () => {
    const { admin, invite } = await newClinic();
    const { code, invitedEmail } = (await invite(newEmail())).body;
    await enrolWith(code, invitedEmail);
    expect(refusalOf(await admin.call('revokeCode', { params: { code } }))).toBe('410 codeUsed');
  });

  test('inviting an address does not show whether it belongs to a patient', async () => {
    const { facility, invite } = await newClinic();
    expect((await invite((await server.addPatient(facility)).email)).status).toBe(200);
  });

  test('an invitation that could not be mailed is reported and not kept', async () => {
    const { facility, invite, codes } = await newClinic();
    vi.spyOn(server.services, 'sendMail').mockRejectedValueOnce(new Error('refused'));
    expect(refusalOf(await invite(newEmail()))).toBe('503 mailUnavailable');
    expect(await codes()).toEqual([facility.patientCode]);
  });
});

describe('staff', () => {
  test('a removed clinician loses access at once, and needs a new invitation to return', async () => {
    const { facility, admin, invite } = await newClinic();
    const clinician = await server.addClinician(facility);
    const spare = await server.addCode(facility, { role: 'clinician', email: clinician.email });
    await admin.ok('removeStaff', { params: { id: clinician.id } });
    expect(refusalOf(await clinician.call('listPatients'))).toBe('403 forbidden');
    expect((await admin.ok('getFacility')).staff.map(({ id }) => id)).toEqual([admin.id]);
    expect(refusalOf(await enrolWith(spare.code, clinician.email))).toBe('410 codeRevoked');
    expect((await enrolWith((await invite(clinician.email)).body.code, clinician.email)).status).toBe(200);
  });

  test('the last administrator cannot be removed, even by two who remove each other at once', async () => {
    const { facility, admin } = await newClinic();
    const remove = (actor, { id }) => actor.call('removeStaff', { params: { id } });
    expect(refusalOf(await remove(admin, admin))).toBe('409 lastAdministrator');
    const other = await server.addAdmin(facility);
    const answers = await Promise.all([remove(admin, other), remove(other, admin)]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test("a patient, or another facility's clinician, is not staff to be removed", async () => {
    const [{ facility, admin }, theirs] = [await newClinic(), await newClinic()];
    for (const { id } of [await server.addPatient(facility), await server.addClinician(theirs.facility)]) {
      expect(refusalOf(await admin.call('removeStaff', { params: { id } }))).toBe('404 notFound');
    }
  });
});

describe('patients', () => {
  test('an administrator sees only the names of those who have consented, and can search them', async () => {
    const { facility, admin, names } = await newClinic();
    await server.addPatient(facility, { name: 'Zoë O’Neil', consent: { sharing: false } });
    await server.addPatient(facility, { name: '<b>=1+1' });
    const undecided = await server.addPatient(facility, { consent: null });
    await server.addPatient((await newClinic()).facility, { name: 'Zoe Elsewhere' });
    expect(await names()).toEqual(['<b>=1+1', 'Zoë O’Neil']);
    expect(await names({ query: "zoe o'neil" })).toEqual(['Zoë O’Neil']);
    expect(Object.keys((await admin.ok('listMembers')).patients[0])).toEqual(['id', 'displayName', 'reference']);
    expect(refusalOf(await admin.call('unlinkPatient', { params: { id: undecided.id } }))).toBe('404 notFound');
  });

  test('the list comes in pages', async () => {
    const { facility, admin } = await newClinic();
    for (let count = 0; count <= PATIENT_PAGE_SIZE; count++) await server.addPatient(facility);
    const first = await admin.ok('listMembers');
    const second = await admin.ok('listMembers', { query: { after: first.next } });
    expect(new Set([...first.patients, ...second.patients].map(({ id }) => id)).size).toBe(PATIENT_PAGE_SIZE + 1);
    expect(second.next).toBeNull();
    expect(refusalOf(await admin.call('listMembers', { query: { after: 'x' } }))).toBe('400 badRequest');
  });

  test('unlinking ends access at once; the patient keeps their history and is asked again elsewhere', async () => {
    const [{ facility, admin, names }, next] = [await newClinic(), await newClinic()];
    const [clinician, nextClinician] = [await server.addClinician(facility), await server.addClinician(next.facility)];
    const patient = await server.addPatient(facility);
    const params = { id: patient.id };
    await upload(patient, 'walk');
    expect(refusalOf(await next.admin.call('unlinkPatient', { params }))).toBe('404 notFound');

    await admin.ok('unlinkPatient', { params });
    expect(await names()).toEqual([]);
    expect(refusalOf(await clinician.call('getPatient', { params }))).toBe('404 notFound');
    expect((await patient.ok('listSessions')).sessions).toHaveLength(1);

    expect((await patient.ok('enrol', { body: { code: next.facility.patientCode } })).consentNeeded).toBe(true);
    expect(await next.names()).toEqual([]);
    expect((await nextClinician.call('getPatient', { params })).status).toBe(404);
    await patient.ok('putConsent', { body: ALL_ON });
    expect((await nextClinician.call('getPatient', { params })).status).toBe(200);
  });
});

test("new phone numbers reach the facility's patients, and bad ones are refused by name", async () => {
  const [{ facility, admin }, theirs] = [await newClinic(), await newClinic()];
  const body = { phone: '+33 1 99 00 56 78', emergencyPhone: '15' };
  await admin.ok('setFacilityNumbers', { body });
  expect((await (await server.addPatient(facility)).ok('getAccount')).facility).toMatchObject(body);
  expect((await theirs.admin.ok('getFacility')).facility.emergencyPhone).toBe('112');
  const refused = await admin.call('setFacilityNumbers', { body: { ...body, emergencyPhone: 'soon' } });
  expect(refused.body.message).toBe('emergencyPhone: must be a phone number');
});

test("two administrators never undo each other's numbers", async () => {
  const { facility: was, admin } = await newClinic();
  const save = (change) => admin.call('setFacilityNumbers', { body: { was, ...change } });
  await save({ emergencyPhone: '15' });
  expect((await save({ phone: '01 99 00 56 78 ext 23' })).body).toMatchObject({ emergencyPhone: '15' });
  expect(refusalOf(await save({ emergencyPhone: '18' }))).toBe('409 editConflict');
  expect((await save({ emergencyPhone: '15' })).status).toBe(200);
  expect(refusalOf(await save({}))).toBe('400 badRequest');
});

test('a new facility needs an ISO country code and a name of its own', async () => {
  const problemOf = (country) => countryField.safeParse(country).error?.issues[0].message;
  expect(problemOf('uk')).toBe('must be an ISO code, which for United Kingdom is GB');
  expect(['EU', 'ZZ', 'XX', 'GBR', 'DD', ' gb ', 'CH'].filter((country) => !problemOf(country))).toEqual([
    ' gb ',
    'CH',
  ]);

  const { id, patientCode, ...fields } = await server.addFacility({ name: 'Hôpital Synthétique' });
  const again = createFacility.input.parse({ ...fields, name: ' hôpital  SYNTHÉTIQUE' });
  await expect(createFacility.run(server.services, again)).rejects.toThrow(`(${id}) exists already`);
});

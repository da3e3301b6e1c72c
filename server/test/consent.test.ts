import { consentCovers } from '@ms-monitoring/core/api/consentText';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { consents } from '../src/db/schema';
import { unlinkPatient } from '../src/enrolment/unlink';
import { ALL_ON } from './support/people';
import { NOW, refusalOf, sessionOf, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const { db, now } = server.services;
const ALL_OFF = { monitoring: false, sharing: false, reminders: false };

async function newClinic(details = {}) {
  const facility = await server.addFacility();
  const clinician = await server.addClinician(facility);
  const patient = await server.addPatient(facility, details);
  const listed = async () => (await clinician.ok('listPatients')).patients.map(({ id }) => id);
  return { facility, clinician, patient, listed };
}
const consent = (patient, change = {}) => patient.ok('putConsent', { body: { ...ALL_ON, ...change } });
const tryUpload = async (patient) =>
  refusalOf(await patient.call('uploadSession', { body: sessionOf(patient, 'walk') }));
const unlink = (patient) => db.asSystem((tx) => unlinkPatient(tx, patient.id, now()));

test('nobody sees a patient until they consent, which needs their name', async () => {
  const { patient, listed } = await newClinic({ consent: null });
  expect(await listed()).toEqual([]);
  expect(refusalOf(await patient.call('putConsent', { body: ALL_ON }))).toBe('400 badRequest');
  const account = await consent(patient, { displayName: '  Zoë   李 ' });
  expect(account).toMatchObject({ user: { displayName: 'Zoë 李' }, consentNeeded: false, firstConsentAt: NOW });
  expect(await listed()).toEqual([patient.id]);
});

test('check 1: declining removes the link and the role, stores nothing, and no session can be created', async () => {
  const { patient } = await newClinic({ consent: null });
  const account = await consent(patient, { monitoring: false, displayName: 'Ada' });
  expect(account).toMatchObject({ user: { role: null, displayName: '' }, facility: null, consent: null });
  expect(await tryUpload(patient)).toBe('403 forbidden');
});

test('each change is a new record, a repeat is none, and a withdrawal is dated', async () => {
  const { patient } = await newClinic({ consent: { reminders: false } });
  await consent(patient);
  await consent(patient);
  await consent(patient, { sharing: false });
  const records = await db.direct((tx) =>
    tx.select().from(consents).where(eq(consents.userId, patient.id)).orderBy(consents.position),
  );
  expect(records).toMatchObject([
    { reminders: false, withdrawnAt: null, version: ALL_ON.version },
    { reminders: true, sharing: true, withdrawnAt: new Date(NOW) },
    { sharing: false, withdrawnAt: null },
  ]);
});

test('withdrawing sharing hides earlier results and stops uploads, and sharing again brings them back', async () => {
  const { patient, clinician, listed } = await newClinic();
  const query = { patientId: patient.id };
  await upload(patient, 'walk');
  server.advanceClock(1000);
  expect((await consent(patient, { reminders: false })).sharingSince).toBe(NOW);
  expect((await consent(patient, { sharing: false })).sharingSince).toBeNull();
  expect([await listed(), await tryUpload(patient)]).toEqual([[], '403 consentRequired']);
  expect(refusalOf(await clinician.call('listSessions', { query }))).toBe('404 notFound');
  expect((await consent(patient)).sharingSince).toBe(now().toISOString());
  expect((await clinician.ok('listSessions', { query })).sessions).toHaveLength(1);
});

test('withdrawing monitoring turns everything off, and leaves the link and their own history', async () => {
  const { patient, facility, listed } = await newClinic();
  await upload(patient, 'walk');
  const account = await consent(patient, { monitoring: false });
  expect(account).toMatchObject({ consent: ALL_OFF, facility: { id: facility.id }, consentNeeded: false });
  expect([await listed(), await tryUpload(patient)]).toEqual([[], '403 consentRequired']);
  expect((await patient.ok('listSessions')).sessions).toHaveLength(1);
});

test('a withdrawal that waited offline switches nothing back on', async () => {
  const { patient } = await newClinic({ consent: { sharing: false } });
  const account = await consent(patient, { reminders: false, withdrawOnly: true });
  expect(account.consent).toMatchObject({ monitoring: true, sharing: false, reminders: false });
});

test('an unlinked patient keeps their history, and shares with a new facility only once they answer', async () => {
  const [old, next] = [await newClinic(), await newClinic({ consent: null })];
  const { patient } = old;
  const params = { id: patient.id };
  await upload(patient, 'walk');
  await old.clinician.ok('setRecordNumber', { params, body: { recordNumber: 'OLD-1' } });
  await old.clinician.ok('markReviewed', { params, body: { cursor: '1' } });
  await unlink(patient);
  expect(await consent(patient)).toMatchObject({
    user: { role: 'patient' },
    facility: null,
    consent: { sharing: false },
  });
  expect((await patient.ok('listSessions')).sessions).toHaveLength(1);

  await patient.ok('enrol', { body: { code: next.facility.patientCode } });
  expect((await consent(patient, { reminders: false, withdrawOnly: true })).consentNeeded).toBe(true);
  expect([await old.listed(), await next.listed(), await tryUpload(patient)]).toEqual([[], [], '403 consentRequired']);

  await consent(patient);
  const detail = await next.clinician.ok('getPatient', { params });
  expect(detail).toMatchObject({ recordNumber: '', reviewedAt: null, hasNewResults: true });
  expect(await old.listed()).toEqual([]);
});

test('declining a second facility removes that link, and keeps the role', async () => {
  const { patient, facility } = await newClinic();
  await unlink(patient);
  expect((await patient.ok('enrol', { body: { code: facility.patientCode } })).consentNeeded).toBe(true);
  expect(await consent(patient, ALL_OFF)).toMatchObject({
    user: { role: 'patient' },
    facility: null,
    consent: ALL_OFF,
  });
});

test('only accepting the second text records version 2, and an older phone does not undo it', async () => {
  const { patient, facility } = await newClinic({ consent: { version: '1' } });
  const covers = async (change) => consentCovers((await consent(patient, change)).consent, 'reports');
  await upload(patient, 'walk');
  expect(await covers({ reminders: false, withdrawOnly: true })).toBe(false);
  expect(await covers(ALL_OFF)).toBe(false);
  expect(await covers({ version: '1' })).toBe(false);
  expect(await covers({ version: '2026-01' })).toBe(false);
  await unlink(patient);
  await patient.ok('enrol', { body: { code: facility.patientCode } });
  expect(await covers(ALL_OFF)).toBe(false);
  expect(await covers({ version: '2' })).toBe(true);
  expect(await covers({ version: '1', reminders: false })).toBe(true);
});

test('going back from the consent screen undoes the joining and nothing else', async () => {
  const { patient, facility } = await newClinic({ consent: null });
  const join = () => patient.ok('enrol', { body: { code: facility.patientCode } });
  expect(await patient.ok('undoEnrolment')).toMatchObject({ user: { role: null }, facility: null, consent: null });
  await join();
  const consented = await consent(patient, { displayName: 'Ada' });
  expect(await patient.ok('undoEnrolment')).toEqual(consented);
  await unlink(patient);
  const unlinked = await patient.ok('getAccount');
  await join();
  expect(await patient.ok('undoEnrolment')).toEqual(unlinked);
});

import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { codeOf } from '../src/logging';
import { ALL_ON } from './support/people';
import { standInForFile, upload } from './support/suite';

// These queries have no filter of their own: what they do not return, the database withheld.

const server = await standInForFile();
const { db } = server.services;

async function newClinic() {
  const facility = await server.addFacility();
  const actor = (person, role) => ({ ...person, userId: person.id, role, facilityId: facility.id });
  const clinician = actor(await server.addClinician(facility), 'clinician');
  const patients = [];
  for (const sharing of [true, false]) {
    const patient = actor(await server.addPatient(facility), 'patient');
    await upload(patient, 'walk');
    const entries = [{ taskType: 'walk', everyDays: 3, paused: false }];
    await clinician.ok('putSchedule', { body: { patientId: patient.id, revision: 0, entries } });
    await patient.ok('putConsent', { body: { ...ALL_ON, sharing } });
    patients.push(patient);
  }
  await server.addPatient(facility, { consent: null });
  const [sharer, keeper] = patients;
  return { facility, clinician, sharer, keeper, admin: actor(await server.addAdmin(facility), 'admin') };
}
const [here, elsewhere] = [await newClinic(), await newClinic()];

const run = (actor, statement) => db.as(actor, (tx) => tx.execute(sql.raw(statement)));
const seenBy = async (actor, column, table) =>
  (await run(actor, `select distinct ${column} as id from ${table} order by 1`)).rows.map(({ id }) => id);
const ids = (...people) => people.map(({ id }) => id).sort();

test.each([
  ['patient_id', 'schedules'],
  ['patient_id', 'access_log'],
  ['user_id', 'patients'],
])('row-level security alone limits %s of %s to the patient and their own clinicians', async (column, table) => {
  expect(await seenBy(here.clinician, column, table)).toEqual(ids(here.sharer));
  expect(await seenBy(elsewhere.clinician, column, table)).toEqual(ids(elsewhere.sharer));
  expect(await seenBy(here.keeper, column, table)).toEqual(ids(here.keeper));
  expect(await seenBy(here.admin, column, table)).toEqual([]);
  expect(await seenBy({ ...here.clinician, facilityId: null }, column, table)).toEqual([]);
});

test("row-level security alone hides another facility's sessions, whichever record the caller claims to have open", async () => {
  const everyPatient = [here.sharer, here.keeper, elsewhere.sharer, elsewhere.keeper];
  async function sessionsSeenBy(actor) {
    const seen = new Set();
    for (const { id } of everyPatient) {
      const { rows } = await db.as(actor, async (tx) => {
        await tx.execute(sql`select set_config('caller.record', ${id}, true)`);
        return tx.execute(sql`select patient_id from sessions`);
      });
      for (const row of rows) seen.add(row.patient_id);
    }
    return [...seen];
  }
  expect(await sessionsSeenBy(here.clinician)).toEqual(ids(here.sharer));
  expect(await sessionsSeenBy(here.keeper)).toEqual(ids(here.keeper));
  expect(await sessionsSeenBy(here.admin)).toEqual([]);
  expect(await seenBy(here.clinician, 'patient_id', 'sessions')).toEqual([]);
});

test('an administrator sees their staff and the names of those who consented, and nobody else', async () => {
  expect(await seenBy(here.admin, 'id', 'users')).toEqual(ids(here.admin, here.clinician));
  expect(await seenBy(here.admin, 'id', 'patient_names')).toEqual(ids(here.sharer, here.keeper));
  expect(await seenBy(here.admin, 'facility_id', 'enrolment_codes')).toEqual(ids(here.facility));
  expect(await seenBy(here.clinician, 'id', 'users')).toEqual(ids(here.clinician, here.sharer));
  expect(await seenBy(here.sharer, 'id', 'users')).toEqual(ids(here.sharer));
  expect(await seenBy(here.sharer, 'id', 'patient_names')).toEqual([]);
});

test('no caller reads a secret, changes a session or gives themselves a role', async () => {
  for (const actor of [here.sharer, here.clinician, here.admin]) {
    for (const statement of [
      ...['tokens', 'server_secrets', 'sign_in_codes'].map((table) => `select from ${table}`),
      "update sessions set document = ''",
      'delete from sessions',
      'delete from access_log',
      "update users set role = 'admin'",
    ]) {
      expect((await run(actor, statement)).rowCount, statement).toBe(0);
    }
  }
});

test('the database refuses a session for someone else, or without sharing', async () => {
  for (const [actor, owner] of [
    [here.sharer, elsewhere.sharer],
    [here.clinician, here.sharer],
    [here.keeper, here.keeper],
  ]) {
    const statement = `insert into sessions values ('${randomUUID()}', '${owner.id}', 9, 'walk', now(), '', '{}')`;
    expect(await run(actor, statement).catch(codeOf)).toBe('42501');
  }
});

test('every table has row-level security, and the caller ends with the transaction', async () => {
  await upload(here.sharer, 'walk');
  const open = sql`select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity`;
  expect((await db.direct((tx) => tx.execute(open))).rows).toEqual([]);
  const who =
    'select caller_id() as id, current_user as name, (select rolsuper or rolbypassrls from pg_roles where rolname = current_user) as exempt';
  expect((await run(here.sharer, who)).rows).toEqual([
    { id: here.sharer.id, name: 'ms_monitoring_caller', exempt: false },
  ]);
  const [after] = (await db.direct((tx) => tx.execute(sql.raw(who)))).rows;
  expect([after.id, after.name === 'ms_monitoring_caller']).toEqual([null, false]);
});

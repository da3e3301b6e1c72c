import { AUDIT_PAGE_SIZE } from '@ms-monitoring/core/api/audit';
import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ENTRIES_AT_A_TIME } from '../../src/audit/csv';
import { auditLog } from '../../src/db/schema';
import { codeOf } from '../../src/logging';
import { ALL_ON } from '../support/people';
import { NOW, refusalOf, standInForFile, upload } from '../support/suite';

const server = await standInForFile();
const { db } = server.services;

async function newClinic() {
  const facility = await server.addFacility();
  const admin = await server.addAdmin(facility, { name: '=Admin' });
  const clinician = await server.addClinician(facility, { name: 'Dr C' });
  let seen = (await admin.ok('listAudit')).entries.length;
  /** Oldest first, since the last call. */
  async function news() {
    const entries = (await admin.ok('listAudit')).entries.toReversed().slice(seen);
    seen += entries.length;
    return entries.map(({ actor, actorName, action, patientReference, detail, role }) =>
      [actorName || actor, action, patientReference, detail, role].filter(Boolean).join(' '),
    );
  }
  const referenceOf = async ({ id }) => (await admin.ok('listMembers')).patients.find((one) => one.id === id).reference;
  return { facility, admin, clinician, news, referenceOf };
}

test('the audit log holds each change of codes and staff once, with who made it', async () => {
  const { facility, admin, clinician, news } = await newClinic();
  expect((await admin.ok('listAudit')).entries.toReversed().slice(0, 3)).toMatchObject([
    { actor: 'operator', action: 'codeCreated', detail: facility.patientCode, at: NOW },
    { actor: 'operator', action: 'staffInvited', detail: admin.email, role: 'admin' },
    { actorName: '=Admin', action: 'staffJoined', detail: admin.email, role: 'admin' },
  ]);
  const { code } = await admin.ok('createCode');
  for (let tap = 0; tap < 2; tap++) {
    await admin.ok('revokeCode', { params: { code } });
    await admin.ok('inviteStaff', { body: { email: 'new@example.org', role: 'clinician' } });
  }
  await admin.ok('removeStaff', { params: { id: clinician.id } });
  expect(refusalOf(await admin.call('removeStaff', { params: { id: admin.id } }))).toBe('409 lastAdministrator');
  expect(await news()).toEqual([
    `=Admin codeCreated ${code}`,
    `=Admin codeRevoked ${code}`,
    '=Admin staffInvited new@example.org clinician',
    '=Admin staffInvited new@example.org clinician',
    '=Admin invitationRevoked new@example.org clinician',
    '=Admin staffRemoved Dr C clinician',
  ]);
});

test('a patient is in the log only after consent, by reference, with no result or review, and anonymous once erased', async () => {
  const { facility, admin, clinician, news, referenceOf } = await newClinic();
  const decliner = await server.addPatient(facility, { consent: null });
  await decliner.ok('putConsent', { body: { ...ALL_ON, monitoring: false } });
  await (await server.addPatient(facility, { consent: null })).ok('requestDeletion');
  const patient = await server.addPatient(facility, { consent: null });
  expect(await news()).toEqual(Array(3).fill(expect.stringMatching(/^operator codeCreated/)));

  for (let tap = 0; tap < 2; tap++) await patient.ok('putConsent', { body: { ...ALL_ON, displayName: 'Ada' } });
  const [reference, params] = [await referenceOf(patient), { id: patient.id }];
  await upload(patient, 'walk');
  for (let poll = 0; poll < 3; poll++) await clinician.ok('getPatient', { params });
  await clinician.ok('markReviewed', { params, body: { cursor: '1', note: 'Worse' } });
  await clinician.ok('downloadResults', { params, query: { format: 'csv' } });
  await admin.ok('unlinkPatient', { params });
  const actions = ['patient patientLinked', 'Dr C recordOpened', 'Dr C recordDownloaded', '=Admin patientUnlinked'];
  expect(await news()).toEqual(actions.map((action) => `${action} ${reference}`));
  expect((await patient.ok('exportData')).auditEntries).toHaveLength(actions.length);

  const next = await newClinic();
  await patient.ok('enrol', { body: { code: next.facility.patientCode } });
  await patient.ok('requestDeletion');
  expect([await news(), await next.news()]).toEqual([['patient patientErased'], []]);
  const rows = parse(await admin.ok('downloadAudit'), { columns: true, bom: true });
  expect(rows.map((row) => row.patient_reference).filter(Boolean)).toEqual(Array(5).fill('erased'));
});

test('pages and the CSV miss no entry of one instant, the download is logged, and a name is no formula', async () => {
  const { facility, admin } = await newClinic();
  const details = Array.from({ length: ENTRIES_AT_A_TIME + 5 }, (_, index) => `C${index}`);
  const entry = { facilityId: facility.id, at: new Date(NOW), actor: 'operator', action: 'codeCreated' };
  await db.direct((tx) => tx.insert(auditLog).values(details.map((detail) => ({ ...entry, detail }))));
  details.reverse();

  const first = await admin.ok('listAudit');
  const [newest, ...rows] = parse(await admin.ok('downloadAudit'), { columns: true, bom: true });
  const second = await admin.ok('listAudit', { query: { after: first.next } });
  expect([...first.entries, ...second.entries].map(({ detail }) => detail)).toEqual(
    details.slice(0, 2 * AUDIT_PAGE_SIZE),
  );
  expect(rows.slice(0, details.length).map(({ detail }) => detail)).toEqual(details);
  expect(newest).toMatchObject({ at: '2026-03-02T11:00:00+01:00', actor_name: "'=Admin", action: 'auditDownloaded' });
  for (const keys of ['nonsense', { at: 9e15, turn: 1 }]) {
    const after = Buffer.from(JSON.stringify(keys)).toString('base64url');
    expect(refusalOf(await admin.call('listAudit', { query: { after } }))).toBe('400 badRequest');
  }
});

test('the database shows the log to its own administrators alone, and lets no caller change it or write as another', async () => {
  const { facility, admin, clinician } = await newClinic();
  const run = ({ id }, role, statement) =>
    db
      .as({ userId: id, role, facilityId: facility.id }, (tx) => tx.execute(sql.raw(statement)))
      .then(({ rowCount }) => rowCount, codeOf);
  expect(await run(admin, 'admin', 'select id from audit_entries')).toBe(5);
  expect(await run(clinician, 'clinician', 'select id from audit_entries')).toBe(0);
  for (const statement of ['select id from audit_log', 'delete from audit_log', "update audit_log set detail = ''"]) {
    expect(await run(admin, 'admin', statement), statement).toBe(0);
  }
  const asAnother = `insert into audit_log (facility_id, staff_id, at, action, actor) values ('${facility.id}', '${clinician.id}', now(), 'codeCreated', 'staff')`;
  for (const statement of [asAnother, 'delete from audit_entries', "update audit_entries set detail = ''"]) {
    expect(await run(admin, 'admin', statement), statement).toBe('42501');
  }
});

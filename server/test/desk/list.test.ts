import { PATIENT_FILTERS, PATIENT_PAGE_SIZE } from '@ms-monitoring/core/api/clinic';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordKeyOf } from '../../src/clinic/search';
import { NOW, refusalOf, standInForFile, upload } from '../support/suite';
import { newClinic, report } from './clinic';

const server = await standInForFile();

test('each count is the length of its filter, whatever is searched for, and reports come first', async () => {
  const { facility, clinician, params, list, initials } = await newClinic(server, 'Mia Mine');
  await clinician.ok('assignPatient', { params, body: { assigneeId: clinician.id } });
  const joined = (name, daysAgo) => {
    server.setNow(new Date(Date.parse(NOW) - daysAgo * DAY_MS));
    return server.addPatient(facility, { name });
  };
  await joined('Sam Silent', 30);
  await joined('Olu Overdue', 29);
  await upload(await joined('Ada Mood', 0), 'moodQ', { score: [2, 15] });
  await report(await joined('Zed Report', 0));

  expect(await initials()).toEqual(['ZR', 'AM', 'SS', 'OO', 'MM']);
  const shown = { attention: ['ZR', 'AM'], followUp: [], overdue: ['SS', 'OO'], silent: ['SS'], mine: ['MM'] };
  const { counts } = await list({ query: 'nobody', only: 'mine' });
  for (const only of PATIENT_FILTERS) {
    expect([await initials({ only }), counts[only]]).toEqual([shown[only], shown[only].length]);
  }
  expect(counts.all).toBe(5);
  expect((await list()).patients.map(({ silent }) => silent)).toEqual([false, false, true, false, false]);
});

test('an abandoned attempt is not a new result, and a routine result needs no attention', async () => {
  const { patient, list } = await newClinic(server);
  await upload(patient, 'walk', { status: 'aborted' });
  expect((await list()).patients).toMatchObject([{ hasNewResults: false }]);
  await upload(patient, 'walk');
  expect(await list()).toMatchObject({ patients: [{ hasNewResults: true, needsAttention: false }], newestUrgent: [] });
});

test('search finds a record number however it is spaced or punctuated, and a reference as printed', async () => {
  const { facility, clinician, params, initials } = await newClinic(server);
  await server.addPatient(facility, { name: 'Refik Ref' });
  const { reference } = await clinician.ok('setRecordNumber', { params, body: { recordNumber: 'H 123-45.67' } });
  const numbers = [
    'H1234567',
    'h 12 34 567',
    'H-123/4567',
    '1234567',
    'Ｈ１２３４５６７',
    'zoe 4567',
    'Record no. H 123-45.67',
  ];
  for (const query of [...numbers, `Ref. ${reference}`, `ref.${reference}`, `ZO Ref. ${reference}`]) {
    expect(await initials({ query }), query).toEqual(['ZO']);
  }
  expect([await initials({ query: 'H1234568' }), await initials({ query: 'Refik' })]).toEqual([[], ['RR']]);
  const admin = await server.addAdmin(facility);
  expect((await admin.ok('listMembers', { query: { query: 'H1234567' } })).patients).toEqual([]);
});

test('no separator changes the key of a record number', () => {
  const part = fc.tuple(fc.stringMatching(/^[A-Za-z0-9]{1,4}$/), fc.constantFrom(...' -./_#,:–\u00a0', ''));
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      expect(recordKeyOf(parts.flat().join(''))).toBe(parts.map(([letters]) => letters.toLowerCase()).join(''));
    }),
  );
});

test('exact initials come first, on every page', async () => {
  const { facility, patient, list } = await newClinic(server, 'Amanda Blue');
  await upload(patient, 'moodQ', { score: [2, 15] });
  for (let count = 0; count < PATIENT_PAGE_SIZE; count++) await server.addPatient(facility, { name: 'Emma Cole' });
  await server.addPatient(facility, { name: 'Milo Adler' });
  for (const query of ['ma', 'M.A.', 'M A']) {
    const first = await list({ query });
    expect(first.patients.slice(0, 3).map(({ initials }) => initials)).toEqual(['MA', 'AB', 'EC']);
    expect((await list({ query, after: first.next })).patients).toMatchObject([{ initials: 'EC' }, { initials: 'EC' }]);
  }
});

test('a patient is assigned only to a clinician of the facility, until that one is removed', async () => {
  const { facility, clinician, colleague, patient, params } = await newClinic(server);
  const admin = await server.addAdmin(facility);
  const assign = ({ id }) => clinician.call('assignPatient', { params, body: { assigneeId: id } });
  for (const other of [admin, patient, (await newClinic(server)).clinician]) {
    expect(refusalOf(await assign(other))).toBe('400 badRequest');
  }
  await assign(colleague);
  const mine = async (who) => (await who.ok('listPatients')).counts.mine;
  expect([await mine(colleague), await mine(clinician)]).toEqual([1, 0]);
  expect((await patient.ok('exportData')).assigneeId).toBe(colleague.id);

  await admin.ok('removeStaff', { params: { id: colleague.id } });
  expect((await clinician.ok('getPatient', { params })).assigneeId).toBeNull();
  expect(await clinician.ok('listClinicians')).toEqual({
    clinicians: [{ id: clinician.id, displayName: 'Dr Synthetic' }],
  });
});

test("a request for a test reaches the patient's account, can be taken back, and is refused for a paused task", async () => {
  const { clinician, colleague, patient, params, query } = await newClinic(server);
  const ask = (by, taskType) => by.call('requestTest', { params, body: { taskType } });
  const requests = async () => (await patient.ok('getAccount')).testRequests;
  await Promise.all([ask(clinician, 'vision'), ask(clinician, 'cognition')]);
  await ask(colleague, 'vision');
  expect(await requests()).toHaveLength(2);
  await clinician.ok('cancelTestRequest', { params: { ...params, taskType: 'cognition' } });
  expect(await requests()).toEqual([{ taskType: 'vision', requestedAt: NOW, requestedBy: 'Dr Other' }]);

  const entries = [{ taskType: 'walk', everyDays: 7, paused: true }];
  await clinician.ok('putSchedule', { body: { ...query, revision: 0, entries } });
  expect(refusalOf(await ask(clinician, 'walk'))).toBe('409 editConflict');
});

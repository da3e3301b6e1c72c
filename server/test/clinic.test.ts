import { PATIENT_PAGE_SIZE, PATIENT_SORTS } from '@ms-monitoring/core/api/clinic';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { DEFAULT_SCHEDULE } from '@ms-monitoring/core/schedule';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { marksJob } from '../src/marks/refresh';
import { accessLog, patients, schedules } from '../src/db/schema';
import { MINUTE_MS } from '../src/time';
import { ALL_ON } from './support/people';
import { NOW, refusalOf, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const { db } = server.services;

async function newClinic(name = 'Zoë O’Neil') {
  const facility = await server.addFacility();
  const clinician = await server.addClinician(facility, { name: 'Dr Synthetic' });
  const patient = await server.addPatient(facility, { name });
  const list = async (query = {}) => (await clinician.ok('listPatients', { query })).patients;
  return { facility, clinician, patient, list, params: { id: patient.id }, query: { patientId: patient.id } };
}

describe('the patient list', () => {
  test('check 8: a clinician of facility A who searches for a patient of facility B finds nothing', async () => {
    const [a, b] = [await newClinic('Ada Alpha'), await newClinic('Bea Beta')];
    const [{ reference }] = await b.list({ query: 'Bea Beta' });
    for (const query of ['Bea Beta', 'BB', reference]) expect(await a.list({ query })).toEqual([]);
    expect(refusalOf(await a.clinician.call('getPatient', { params: b.params }))).toBe('404 notFound');
  });

  test('shows initials and never the name, and a result by the next poll', async () => {
    const { patient, list } = await newClinic();
    const row = { id: patient.id, initials: 'ZO', reference: expect.stringMatching(/^\w{5}$/), overdue: false };
    expect(await list()).toMatchObject([{ ...row, lastSessionAt: null, hasNewResults: false, attention: [] }]);
    await upload(patient, 'moodQ', { score: [11, 2] });
    const attention = [{ kind: 'highMood', taskType: 'moodQ' }];
    expect(await list()).toMatchObject([{ ...row, lastSessionAt: NOW, hasNewResults: true, attention }]);
    expect(JSON.stringify(await list())).not.toMatch(/Neil/i);
  });

  test('searches name, initials and reference, whatever the case or accents', async () => {
    const { facility, list } = await newClinic();
    for (const name of ['Łukasz Groß', '李明', '<b>=1+1']) await server.addPatient(facility, { name });
    const found = async (query) => (await list({ query })).map(({ initials }) => initials);
    const [{ reference }] = await list({ query: 'zoe' });
    for (const query of ['ZOE', " o'neil  zoë ", 'neil', 'Z.O.', reference.toLowerCase(), `ZO ${reference}`]) {
      expect(await found(query), query).toEqual(['ZO']);
    }
    expect(await found('lukasz gross')).toEqual(['ŁG']);
    expect(await found('明')).toEqual(['李']);
    expect(await found('<b>=1+1')).toEqual(['B']);
    for (const query of ['%', '_', '\\', "' or 1=1 --"]) expect(await found(query), query).toEqual([]);
  });

  test('puts attention first, then the longest overdue, and can show attention alone', async () => {
    const { facility, list } = await newClinic('Eve Recent');
    server.advanceClock(-9 * DAY_MS);
    await server.addPatient(facility, { name: 'Zed Overdue' });
    server.setNow(NOW);
    await upload(await server.addPatient(facility, { name: 'Yan New' }), 'walk');
    await upload(await server.addPatient(facility, { name: 'Xia Mood' }), 'moodQ', { score: [2, 15] });
    const order = async (query) => (await list(query)).map(({ initials }) => initials);
    expect(await order({ sort: 'attention' })).toEqual(['XM', 'ZO', 'ER', 'YN']);
    expect(await order({ sort: 'name' })).toEqual(['ER', 'XM', 'YN', 'ZO']);
    expect(await order({ sort: 'name', only: 'attention' })).toEqual(['XM']);
  });

  test('pages without a gap or a repeat, even when the last patient of a page withdraws', async () => {
    const { facility, clinician, patient } = await newClinic('Same Name');
    const everyone = [patient];
    while (everyone.length < PATIENT_PAGE_SIZE + 3)
      everyone.push(await server.addPatient(facility, { name: 'Same Name' }));
    for (const sort of PATIENT_SORTS) {
      const first = await clinician.ok('listPatients', { query: { sort } });
      const leaver = everyone.find(({ id }) => id === first.patients.at(-1).id);
      await leaver.ok('putConsent', { body: { ...ALL_ON, sharing: false } });
      const second = await clinician.ok('listPatients', { query: { sort, after: first.next } });
      const ids = [...first.patients, ...second.patients].map(({ id }) => id);
      expect([ids.sort(), second.next]).toEqual([everyone.map(({ id }) => id).sort(), null]);
      await leaver.ok('putConsent', { body: ALL_ON });
    }
    expect(refusalOf(await clinician.call('listPatients', { query: { after: 'x' } }))).toBe('400 badRequest');
  });

  test("overdue starts two days after the due day, in the facility's zone, and a future date cannot put it off", async () => {
    const { clinician, patient, query } = await newClinic();
    const entries = DEFAULT_SCHEDULE.map((entry) => ({ ...entry, paused: entry.taskType !== 'walk' }));
    await clinician.ok('putSchedule', { body: { ...query, revision: 0, entries } });
    await upload(patient, 'walk', { endedAt: '2027-01-01T10:00:00Z' });
    server.advanceClock(3 * DAY_MS);
    await upload(patient, 'walk', { status: 'aborted', endedAt: '2026-03-05T09:00:00Z' });
    const overdueAt = async (instant) => {
      server.setNow(instant);
      return (await (await server.addUser(clinician.email)).ok('listPatients')).patients[0].overdue;
    };
    expect(await overdueAt('2026-03-10T22:59:00Z')).toBe(false);
    expect(await overdueAt('2026-03-10T23:00:00Z')).toBe(true);
  });

  test("a phone's wildly wrong clock cannot break the facility's list", async () => {
    const { patient, list } = await newClinic();
    for (const endedAt of ['1900-01-02T00:00:00Z', '1970-01-01T00:00:00-23:59', '8999-12-31T23:59:59.999999999Z']) {
      for (const task of TASK_TYPES) await upload(patient, task, { endedAt });
      expect(await list()).toHaveLength(1);
    }
    expect((await list())[0].lastSessionAt).toMatch(/^2026-03-02/);
  });

  test('an upload leaves a durable mark that the background job clears', async () => {
    const { patient, list } = await newClinic();
    await list();
    await upload(patient, 'moodQ', { score: [14, 0] });
    const row = async () =>
      (await db.direct((tx) => tx.select().from(patients).where(eq(patients.userId, patient.id))))[0];
    expect(await row()).toMatchObject({ marksStale: true, attention: [] });
    for (let runs = 0; runs < 100 && (await row()).marksStale; runs++) await marksJob.run(server.services);
    expect(await row()).toMatchObject({ marksStale: false, attention: [{ kind: 'highMood' }] });
  });
});

describe('a record', () => {
  test('an unchanged poll is a 304 that is never cached, and a withdrawal ends even that', async () => {
    const { clinician, patient, params, query } = await newClinic();
    const polls = [
      ['listPatients', {}],
      ['getPatient', { params }],
      ['listSessions', { query }],
    ];
    const poll = (etags = []) =>
      Promise.all(
        polls.map(([name, options], i) =>
          clinician.call(name, { ...options, headers: { 'if-none-match': etags[i] ?? '' } }),
        ),
      );
    const etagsOf = (answers) => answers.map(({ headers }) => headers.get('etag'));
    const first = etagsOf(await poll());
    server.advanceClock(30_000);
    const unchanged = (await poll(first)).map(({ status, headers }) => [status, headers.get('cache-control')]);
    expect(unchanged).toEqual(Array(3).fill([304, 'no-store']));

    await upload(patient, 'walk');
    const changed = await poll(first);
    expect(changed.map(({ status }) => status)).toEqual([200, 200, 200]);
    await patient.ok('putConsent', { body: { ...ALL_ON, sharing: false } });
    const [list, ...record] = await poll(etagsOf(changed));
    expect([list.body.patients, ...record.map(refusalOf)]).toEqual([[], '404 notFound', '404 notFound']);
  });

  test('a review clears what the clinician saw, leaves a later arrival new, and shows to the patient', async () => {
    const { clinician, patient, params, query } = await newClinic();
    await upload(patient, 'moodQ', { score: [12, 0] });
    const { cursor } = await clinician.ok('listSessions', { query });
    await upload(patient, 'walk');
    const review = (seen) => clinician.call('markReviewed', { params, body: { cursor: seen } });
    expect((await review(cursor)).body).toMatchObject({ attention: [], hasNewResults: true, reviewedAt: NOW });
    expect((await review('2')).body.hasNewResults).toBe(false);
    expect((await review(cursor)).body.hasNewResults).toBe(false);
    expect(refusalOf(await review('3'))).toBe('400 badRequest');
    expect((await patient.ok('getAccount')).reviewedAt).toBe(NOW);
  });

  test('keeps a record number, and follows a change of name', async () => {
    const { clinician, patient, params, list } = await newClinic();
    await clinician.ok('setRecordNumber', { params, body: { recordNumber: ' 00-12/A ' } });
    await patient.ok('rename', { body: { displayName: 'Émile van der Berg' } });
    const detail = { displayName: 'Émile van der Berg', initials: 'ÉB', recordNumber: '00-12/A' };
    expect(await clinician.ok('getPatient', { params })).toMatchObject(detail);
    expect([(await list({ query: 'emile' })).length, (await list({ query: 'zoe' })).length]).toEqual([1, 0]);
  });

  test('is logged once for each viewer and visit, not for each poll', async () => {
    const { facility, clinician, patient, params, query, list } = await newClinic();
    const log = () =>
      db.direct((tx) => tx.select().from(accessLog).where(eq(accessLog.patientId, patient.id)).orderBy(accessLog.at));
    const open = (who) =>
      Promise.all([
        who.ok('getPatient', { params }),
        who.ok('listSessions', { query }),
        who.ok('getSchedule', { query }),
      ]);
    await Promise.all([list(), patient.ok('listSessions')]);
    expect(await log()).toEqual([]);
    for (let polls = 0; polls < 8; polls++) {
      await open(clinician);
      server.advanceClock(10 * MINUTE_MS);
    }
    await open(await server.addClinician(facility, { name: 'Dr Other' }));
    server.advanceClock(31 * MINUTE_MS);
    await open(clinician);
    expect((await log()).map(({ viewerName }) => viewerName)).toEqual(['Dr Synthetic', 'Dr Other', 'Dr Synthetic']);
  });
});

describe('the schedule', () => {
  const walkEvery = (everyDays) => [{ taskType: 'walk', everyDays, paused: false }];
  const spell = (from, everyDays) => ({ from, everyDays, paused: false });

  test('starts at the defaults, and an edit reaches the patient', async () => {
    const { clinician, patient, query } = await newClinic();
    expect((await patient.ok('getSchedule')).entries.map(({ everyDays }) => everyDays)).toEqual([7, 7, 7, 28, 28, 28]);
    await clinician.ok('putSchedule', { body: { ...query, revision: 0, entries: walkEvery(90) } });
    const { revision, entries } = await patient.ok('getSchedule');
    expect([revision, entries[0], entries[1].lastSetBy]).toEqual([
      1,
      { ...walkEvery(90)[0], lastSetBy: clinician.id, updatedAt: NOW, history: [spell(null, 7), spell(NOW, 90)] },
      null,
    ]);
  });

  test('claims nothing of the time before an edit that release 1.0.0 stored', async () => {
    const { clinician, patient, query } = await newClinic();
    const editedAt = '2026-01-10T09:00:00.000Z';
    await db.direct((tx) =>
      tx.insert(schedules).values({ ...query, ...walkEvery(3)[0], updatedAt: new Date(editedAt) }),
    );
    await clinician.ok('putSchedule', { body: { ...query, revision: 0, entries: walkEvery(14) } });
    expect((await patient.ok('getSchedule')).entries[0].history).toEqual([spell(editedAt, 3), spell(NOW, 14)]);
  });

  test('of two editors who start from one revision, one is told of the conflict', async () => {
    const { clinician, query } = await newClinic();
    const edit = (entries) => clinician.call('putSchedule', { body: { ...query, revision: 0, entries } });
    const answers = await Promise.all([edit(walkEvery(3)), edit(walkEvery(14))]);
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    expect([won.status, refusalOf(lost)]).toEqual([200, '409 editConflict']);
    expect((await edit(walkEvery(won.body.entries[0].everyDays))).body).toEqual(won.body);
  });

  test('refuses 0 or 91 days, and a task named twice', async () => {
    const { clinician, query } = await newClinic();
    for (const entries of [walkEvery(0), walkEvery(91), [...walkEvery(2), ...walkEvery(3)]]) {
      const answer = await clinician.call('putSchedule', { body: { ...query, revision: 0, entries } });
      expect([refusalOf(answer), answer.body.message]).toEqual(['400 badRequest', expect.stringMatching(/^entries/)]);
    }
  });
});

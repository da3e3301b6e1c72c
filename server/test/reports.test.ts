import { currentEvents, earlierVersions } from '@ms-monitoring/core/reports/event';
import { syntheticEvent, syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { reports } from '../src/db/schema';
import { codeOf } from '../src/logging';
import { LEDGER_PAGE_SIZE, MAX_ENTRIES_A_DAY } from '../src/reports/ledger';
import { ALL_ON } from './support/people';
import { NOW, refusalOf, standInForFile } from './support/suite';

const server = await standInForFile();
const facility = await server.addFacility();
const clinician = await server.addClinician(facility, { name: 'Dr Synthetic' });
const admin = await server.addAdmin(facility);

async function newPatient(version = '2') {
  const patient = await server.addPatient(facility);
  const consent = (change) => patient.ok('putConsent', { body: { ...ALL_ON, version, ...change } });
  await server.services.db.direct((tx) =>
    tx.execute(sql`update consents set version = ${version} where user_id = ${patient.id}`),
  );
  return {
    ...patient,
    consent,
    query: { patientId: patient.id },
    report: (fields = {}) => syntheticReport({ patientId: patient.id, madeAt: NOW, ...fields }),
    event: (fields = {}) => syntheticEvent({ patientId: patient.id, ...fields }),
  };
}

test('a report is stored once however often it is sent, and never changes', async () => {
  const [patient, other] = [await newPatient(), await newPatient()];
  const body = patient.report({ note: '=1+1 <b>"left" hand</b>', callBack: '06 39 98 12 34', triggers: ['fever'] });
  const answers = await Promise.all([1, 2, 3].map(() => patient.call('uploadReport', { body })));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(answers.map((answer) => answer.body.id)).toEqual([body.id, body.id, body.id]);

  expect(refusalOf(await patient.call('uploadReport', { body: { ...body, note: '' } }))).toBe('422 reportClash');
  const stolen = { ...body, patientId: other.id };
  expect(refusalOf(await other.call('uploadReport', { body: stolen }))).toBe('422 reportClash');
  const { reports } = await clinician.ok('listReports', { query: patient.query });
  expect(reports).toEqual([{ ...body, receivedAt: NOW }]);
  expect((await patient.ok('accessLog')).entries).toMatchObject([{ viewerName: 'Dr Synthetic', action: 'viewed' }]);
});

test.each([
  [{ symptoms: [] }, 'symptoms: '],
  [{ symptoms: [{ symptom: 'fall', side: 'left' }] }, 'symptoms.0.side: does not apply'],
  [{ symptoms: [{ symptom: 'fall' }, { symptom: 'fall' }] }, 'symptoms: must name each symptom once'],
  [{ since: '2026-02-30' }, 'since: '],
  [{ since: '0026-02-01' }, 'since: must be in the years 1900 to 8999'],
  [{ note: 'x'.repeat(501) }, 'note: is too long'],
  [{ note: 'a\0b' }, 'note: must hold no control characters'],
  [{ callBack: 'mum' }, 'callBack: must be a phone number'],
])('a report with %j is refused, naming the field', async (fields, message) => {
  const patient = await newPatient();
  const { status, body } = await patient.call('uploadReport', { body: { ...patient.report(), ...fields } });
  expect([status, body.message]).toEqual([400, expect.stringContaining(message)]);
});

test('reports and events need sharing under the second consent text, and are hidden once sharing ends', async () => {
  const early = await newPatient('1');
  expect(refusalOf(await early.call('uploadReport', { body: early.report() }))).toBe('403 consentRequired');
  expect(refusalOf(await clinician.call('addEvent', { body: early.event() }))).toBe('403 consentRequired');
  expect(await clinician.ok('listEvents', { query: early.query })).toMatchObject({ events: [], consented: false });

  const patient = await newPatient();
  await patient.ok('uploadReport', { body: patient.report() });
  await clinician.ok('addEvent', { body: patient.event() });
  expect(await clinician.ok('listEvents', { query: patient.query })).toMatchObject({ consented: true });
  await patient.consent({ sharing: false });
  expect(refusalOf(await patient.call('uploadReport', { body: patient.report() }))).toBe('403 consentRequired');
  expect(refusalOf(await clinician.call('addEvent', { body: patient.event() }))).toBe('404 notFound');
  for (const route of ['listReports', 'listEvents']) {
    expect(refusalOf(await clinician.call(route, { query: patient.query }))).toBe('404 notFound');
    expect(await patient.ok(route)).toMatchObject({ countToCursor: 1 });
  }
});

test('a correction keeps the earlier version and its author, and two corrections of one entry clash', async () => {
  const patient = await newPatient();
  const locum = await server.addClinician(facility, { name: 'Dr Locum' });
  const first = patient.event({ kind: 'edss', score: 3.5 });
  const stored = await locum.ok('addEvent', { body: first });
  expect(await locum.ok('addEvent', { body: first })).toEqual(stored);
  expect(refusalOf(await locum.call('addEvent', { body: { ...first, score: 4 } }))).toBe('422 eventClash');
  await admin.ok('removeStaff', { params: { id: locum.id } });

  const correct = (score) =>
    clinician.call('addEvent', { body: patient.event({ kind: 'edss', score, corrects: first.id }) });
  const answers = await Promise.all([correct(2.5), correct(2.5)]);
  expect(answers.map(refusalOf).sort()).toEqual(['201 undefined', '409 editConflict']);
  const { events } = await patient.ok('listEvents');
  const [current, ...others] = currentEvents(events);
  expect([current, others]).toMatchObject([{ score: 2.5, authorName: 'Dr Synthetic' }, []]);
  expect(earlierVersions(current, events)).toMatchObject([{ score: 3.5, authorName: 'Dr Locum' }]);

  const removal = await clinician.ok('addEvent', { body: patient.event({ kind: 'removed', corrects: current.id }) });
  for (const kind of ['visit', 'removed']) {
    const answer = await clinician.call('addEvent', { body: patient.event({ kind, corrects: removal.id }) });
    expect(answer.body).toMatchObject({ code: 'badRequest', message: expect.stringMatching(/^corrects: .*removal/) });
  }
  const after = await patient.ok('listEvents');
  expect([after.events.length, currentEvents(after.events)]).toEqual([3, []]);
});

test("an event is refused for a future day in the facility's zone, a score off the scale, or another's entry", async () => {
  const [patient, other] = [await newPatient(), await newPatient()];
  const { id } = await clinician.ok('addEvent', { body: other.event() });
  const problem = async (fields) =>
    (await clinician.call('addEvent', { body: { ...patient.event(), ...fields } })).body.message;
  expect(await problem({ day: '2026-03-02' })).toBeUndefined();
  expect(await problem({ day: '2026-03-03' })).toBe('day: must not be in the future');
  for (const score of [0.5, 3.25, 10.5]) {
    expect(await problem({ kind: 'edss', score })).toBe('score: must be 0, or 1 to 10 in halves');
  }
  expect(await problem({ kind: 'steroidCourse', lastDay: '2026-02-01' })).toBe(
    'lastDay: must not be before the first day',
  );
  expect(await problem({ kind: 'treatmentStarted', name: ' ' })).toBe('name: must not be empty');
  expect(await problem({ corrects: id })).toMatch(/^corrects: /);
});

test("reports come in pages after a cursor, a stale cursor starts afresh, and a day's flood is stopped", async () => {
  const patient = await newPatient();
  const rows = Array.from({ length: MAX_ENTRIES_A_DAY }, (_, index) => {
    const document = { ...patient.report(), receivedAt: NOW };
    return { id: document.id, patientId: patient.id, position: index + 1, receivedAt: new Date(NOW), document };
  });
  await server.services.db.direct((tx) => tx.insert(reports).values(rows));
  const page = (after) => patient.ok('listReports', { query: { after } });
  const first = await page();
  const second = await page(first.cursor);
  expect([first.more, first.countToCursor, second.more]).toEqual([true, LEDGER_PAGE_SIZE, false]);
  expect([...first.reports, ...second.reports]).toEqual(rows.map(({ document }) => document));
  expect(await page(second.cursor)).toMatchObject({ reports: [], cursor: second.cursor });
  expect((await page('7.00000000')).cursor).toBe(first.cursor);

  expect(refusalOf(await patient.call('uploadReport', { body: patient.report() }))).toBe('429 tooManyRequests');
  server.setNow('2026-03-03T10:00:01.000Z');
  await patient.ok('uploadReport', { body: patient.report() });
});

test('row-level security alone keeps reports and events to the patient and the open record, and unchanged', async () => {
  const [patient, early] = [await newPatient(), await newPatient('1')];
  await patient.ok('uploadReport', { body: patient.report() });
  await clinician.ok('addEvent', { body: patient.event() });
  const elsewhere = await server.addFacility();
  const as = (person, role, { id } = facility) => ({ userId: person.id, role, facilityId: id });
  const [owner, carer] = [as(patient, 'patient'), as(clinician, 'clinician')];
  const strangers = [as(early, 'patient'), as(admin, 'admin'), as(clinician, 'clinician', elsewhere)];
  const run = (actor, statement, opened = patient) =>
    server.services.db
      .as(actor, async (tx) => {
        await tx.execute(sql`select set_config('caller.record', ${opened.id}, true)`);
        return (await tx.execute(sql.raw(statement))).rowCount;
      })
      .catch(codeOf);
  const insert = (table, actor, { id }) =>
    `insert into ${table} values (gen_random_uuid(), '${id}', 9, now(), '{}'${table === 'events' ? `, '${actor.userId}'` : ''})`;

  for (const table of ['reports', 'events']) {
    for (const actor of [owner, carer]) {
      expect(await run(actor, `select from ${table}`)).toBe(1);
      expect(await run(actor, `update ${table} set document = '{}'`)).toBe(0);
      expect(await run(actor, `delete from ${table}`)).toBe(0);
    }
    for (const actor of strangers) expect(await run(actor, `select from ${table}`)).toBe(0);
    const [writer, reader] = table === 'reports' ? [owner, carer] : [carer, owner];
    for (const actor of [reader, ...strangers]) expect(await run(actor, insert(table, actor, patient))).toBe('42501');
    expect(await run(writer, insert(table, writer, patient))).toBe(1);
  }
  expect(await run(strangers[0], insert('reports', strangers[0], early))).toBe('42501');
  expect(await run(carer, insert('events', carer, early), early)).toBe('42501');
});

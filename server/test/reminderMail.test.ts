import { randomUUID } from 'node:crypto';
import { addDays } from '@ms-monitoring/core/calendar';
import { DEFAULT_SCHEDULE } from '@ms-monitoring/core/schedule';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { reminderMails } from '../src/db/schema';
import { marksJob } from '../src/marks/refresh';
import { reminderMailJob } from '../src/reminders/mailJob';
import { waitingSubscribers } from '../src/reminders/subscribers';
import { createServices } from '../src/services';
import { ALL_ON } from './support/people';
import { startSmtpServer } from './support/smtpServer';
import { refusalOf, standInForFile, upload } from './support/suite';

const smtp = await startSmtpServer();
const server = await standInForFile({ SMTP_URL: smtp.url });
const { services } = server;
const facility = await server.addFacility();
afterAll(smtp.close);
beforeEach(async () => {
  smtp.reset();
  await services.db.direct((tx) => tx.delete(reminderMails));
});

const AT_NINE = { enabled: true, timeLocal: '09:00', timeZone: 'Europe/Paris' };
const DUE_AT_NINE = '2026-03-09T08:00:00Z';
const choose = (patient, choice = {}) => patient.call('putReminderMail', { body: { ...AT_NINE, ...choice } });
const consent = (patient, choices) => patient.ok('putConsent', { body: { ...ALL_ON, ...choices } });

async function scheduleWalks({ id: patientId }, everyDays, revision = 0) {
  const entries = DEFAULT_SCHEDULE.map(({ taskType }) => ({ taskType, everyDays, paused: taskType !== 'walk' }));
  await (await server.addClinician(facility)).ok('putSchedule', { body: { patientId, revision, entries } });
}

/** Whom the jobs mail at that time. */
async function mailedAt(instant) {
  server.setNow(instant);
  const before = smtp.inbox.length;
  await marksJob.run(services);
  await reminderMailJob.run(services);
  return smtp.inbox.slice(before).map(({ to }) => to);
}

/** Walked on 2 March in Paris, is due again on the 9th, and has no other task. */
async function walker(choice = {}) {
  const patient = await server.addPatient(facility, { name: 'Zoë Quist' });
  await scheduleWalks(patient, 7);
  await upload(patient, 'walk');
  await choose(patient, choice);
  expect(await mailedAt(services.now())).toEqual([]);
  return patient;
}

const lastMessage = () => smtp.inbox.at(-1).message.replaceAll('=\r\n', '');
const stopLink = () => server.url + /\/stop\/[\da-f-]{36}/.exec(lastMessage().split('\r\n\r\n').slice(1).join())[0];

test('a reminder is mailed on the due day, when overdue, then weekly for two months, and again after the next test', async () => {
  const patient = await walker();
  await walker({ enabled: false });
  const daysLate = [];
  for (let late = -3; late < 80; late++) {
    if ((await mailedAt(`${addDays('2026-03-09', late)}T08:30:00Z`)).length) daysLate.push(late);
  }
  expect(daysLate).toEqual([0, 2, 9, 16, 23, 30, 37, 44, 51, 58]);
  expect(smtp.inbox.map(({ to }) => to)).toEqual(daysLate.map(() => patient.email));

  await upload(patient, 'walk', { endedAt: services.now().toISOString() });
  expect(await mailedAt(services.now())).toEqual([]);
  expect(await mailedAt('2026-06-03T07:00:00Z')).toEqual([patient.email]);
});

test('one neutral mail stands for all that is due, with a link into the app', async () => {
  const patient = await server.addPatient(facility, { name: 'Zoë Quist' });
  expect(await patient.ok('getReminderMail')).toEqual({ choice: null, canSend: true });
  await choose(patient, { timeLocal: '18:00' });
  expect(await mailedAt('2026-03-02T17:00:00Z')).toEqual([patient.email]);
  expect(lastMessage()).toContain(`${services.publicUrl}/app\r\n`);
  const telling = `Quist|${patient.id}|sclerosis|\\bMS\\b|clinic|patient|walk|mood|\\btest|health`;
  expect(lastMessage()).not.toMatch(new RegExp(telling, 'i'));
  const exported = { ...AT_NINE, timeLocal: '18:00', days: ['2026-03-02'] };
  expect((await patient.ok('exportData')).reminderMails).toEqual(exported);
});

test('someone who asks after the chosen time gets no mail that day', async () => {
  const patient = await server.addPatient(facility);
  await choose(patient);
  expect(await mailedAt('2026-03-02T10:01:00Z')).toEqual([]);
  expect(await mailedAt('2026-03-04T08:00:00Z')).toEqual([patient.email]);
});

test("the mail comes at the chosen time in the patient's zone, never before the task is due at the facility", async () => {
  const east = await walker({ timeZone: 'Pacific/Auckland' });
  const west = await walker({ timeLocal: '18:30', timeZone: 'America/New_York' });
  expect(await mailedAt('2026-03-09T19:59:00Z')).toEqual([]);
  expect(await mailedAt('2026-03-09T20:00:00Z')).toEqual([east.email]);
  expect(await mailedAt('2026-03-09T22:29:00Z')).toEqual([]);
  expect(await mailedAt('2026-03-09T22:30:00Z')).toEqual([west.email]);
});

test('a new schedule moves the mail, and a result that has only just arrived cancels it', async () => {
  const [sooner, done] = [await walker(), await walker()];
  await scheduleWalks(sooner, 2, 1);
  await mailedAt(services.now());
  expect(await mailedAt('2026-03-04T08:00:00Z')).toEqual([sooner.email]);
  server.setNow(DUE_AT_NINE);
  await upload(done, 'walk', { endedAt: '2026-03-09T07:59:00.000Z' });
  await reminderMailJob.run(services);
  expect(smtp.inbox).toHaveLength(1);
});

test('no reminder is mailed twice, across processes, a new time or zone, and a clock that jumps', async () => {
  const patient = await walker();
  server.setNow(DUE_AT_NINE);
  const another = { ...(await createServices(services.settings, services.db)), now: services.now };
  await Promise.all([services, another, services].map(reminderMailJob.run));
  expect(smtp.inbox).toHaveLength(1);
  await choose(patient, { timeZone: 'Pacific/Auckland' });
  expect(await mailedAt('2026-03-09T20:00:00Z')).toEqual([]);
  await choose(patient);
  for (const instant of ['2027-03-09T08:00:00Z', '2026-03-09T07:00:00Z', DUE_AT_NINE]) {
    expect(await mailedAt(instant), instant).toEqual([]);
  }
  expect(await mailedAt('2026-03-11T08:00:00Z')).toEqual([patient.email]);
});

test.each([
  ['skip', '2026-03-29'],
  ['repeat', '2026-10-25'],
])('a time that the clocks %s brings exactly one mail', async (_, day) => {
  server.setNow(`${addDays(day, -2)}T12:00:00Z`);
  await choose(await server.addPatient(facility), { timeLocal: '02:30' });
  for (const time of ['00:00', '00:30', '01:00', '01:30', '02:00', '02:30']) await mailedAt(`${day}T${time}:00Z`);
  expect(smtp.inbox).toHaveLength(1);
});

test.each([
  ['tryLater', 0, 1],
  ['refuse', 0, 0],
  ['takeAndHangUp', 1, 0],
])('when the mail server answers by %s, %i reminder arrives then and %i later', async (manner, first, second) => {
  const [troubled, other] = [await walker(), await walker()];
  smtp.manners.set(troubled.email, manner);
  await expect(mailedAt(DUE_AT_NINE)).rejects.toThrow();
  const count = ({ email }) => smtp.inbox.filter(({ to }) => to === email).length;
  expect([count(troubled), count(other)]).toEqual([first, 1]);
  smtp.reset();
  await mailedAt('2026-03-09T08:05:00Z');
  expect([count(troubled), count(other)]).toEqual([second, 0]);
});

test('mails need sharing, reminders and a consent text that names them, and end with any ending of those', async () => {
  for (const given of [{ sharing: false }, { reminders: false }, { version: '1' }, null]) {
    expect(refusalOf(await choose(await server.addPatient(facility, { consent: given })))).toBe('403 consentRequired');
  }
  const admin = await server.addAdmin(facility);
  for (const purpose of ['monitoring', 'sharing']) await consent(await walker(), { [purpose]: false });
  await admin.ok('unlinkPatient', { params: { id: (await walker()).id } });
  await (await walker()).ok('requestDeletion');
  const wavering = await walker();
  await consent(wavering, { reminders: false });
  expect(await mailedAt(DUE_AT_NINE)).toEqual([]);

  await consent(wavering, {});
  await mailedAt(services.now());
  expect(await mailedAt('2026-03-11T08:00:00Z')).toEqual([wavering.email]);
});

test.each([{ timeZone: 'Europe/Nowhere' }, { timeZone: '' }, { timeLocal: '24:00' }])('%o is refused', async (bad) => {
  const { status, body } = await choose(await server.addPatient(facility), bad);
  expect([status, body.message]).toEqual([400, expect.stringContaining(Object.keys(bad)[0])]);
});

test('opening the stop link changes nothing, and its button stops only that patient’s mails', async () => {
  const staying = await walker({ timeLocal: '08:00' });
  const leaving = await walker();
  await mailedAt('2026-03-09T07:00:00Z');
  await mailedAt(DUE_AT_NINE);
  const link = stopLink();
  await fetch(link, { method: 'HEAD' });
  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  expect((await leaving.ok('getReminderMail')).choice).toEqual(AT_NINE);

  const press = (url) => fetch(url, { method: 'POST', body: new URLSearchParams() });
  for (let times = 0; times < 2; times++) expect(await (await press(link)).text()).toContain('have stopped');
  for (const wrong of [randomUUID(), 'cut-sho']) expect((await press(`${server.url}/stop/${wrong}`)).status).toBe(404);
  expect(await mailedAt('2026-03-11T08:00:00Z')).toEqual([staying.email]);
  expect(await leaving.ok('exportData')).toMatchObject({
    consents: [ALL_ON],
    reminderMails: { enabled: false },
    accessEndings: [{ kind: 'reminderMailsStopped' }],
  });
  expect(server.logLines.join()).not.toContain(link.slice(-36));
});

test("a mail app's own unsubscribe button stops the mails", async () => {
  const patient = await walker();
  await mailedAt(DUE_AT_NINE);
  expect(lastMessage()).toMatch(/^List-Unsubscribe-Post: List-Unsubscribe=One-Click/m);
  const { pathname } = new URL(/^List-Unsubscribe:\s+<(.*)>/m.exec(lastMessage())[1]);
  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');
  expect((await fetch(server.url + pathname, { method: 'POST', body })).status).toBe(200);
  expect((await patient.ok('getReminderMail')).choice.enabled).toBe(false);
});

test('the job does not read the patients whose mail is not due', async () => {
  await walker();
  const plan = await services.db.direct(async (tx) => {
    await tx.execute(sql`
      with crowd as (
        insert into users (auth_subject, created_at) select gen_random_uuid(), now() from generate_series(1, 3000) returning id
      )
      insert into reminder_mails (patient_id, enabled, time_local, time_zone, next_at, planned_at)
      select id, true, '09:00', 'UTC', '2026-04-01', '2026-03-01' from crowd`);
    await tx.execute(sql`analyze reminder_mails`);
    const query = waitingSubscribers(tx, new Date(DUE_AT_NINE), 200).getSQL();
    return JSON.stringify((await tx.execute(sql`explain analyze ${query}`)).rows);
  });
  expect(plan).toContain('reminder_mails_by_next');
  expect(plan).not.toMatch(/Seq Scan|Rows Removed/);
});

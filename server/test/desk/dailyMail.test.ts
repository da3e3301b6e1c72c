import { afterAll, beforeEach, expect, test } from 'vitest';
import { worklistMailJob } from '../../src/dailyMail/worklistMail';
import { mailChoices } from '../../src/db/schema';
import { createServices } from '../../src/services';
import { ALL_ON } from '../support/people';
import { startSmtpServer } from '../support/smtpServer';
import { standInForFile, upload } from '../support/suite';
import { newClinic, report } from './clinic';

const smtp = await startSmtpServer();
const server = await standInForFile({ SMTP_URL: smtp.url });
const { services } = server;
afterAll(smtp.close);
beforeEach(async () => {
  smtp.reset();
  await services.db.direct((tx) => tx.delete(mailChoices));
});

const subscribe = (clinician, enabled = true) => clinician.ok('putDailyMail', { body: { enabled } });

/** Whom a run of the job mails. The facility is in Paris. */
async function mailedAt(instant) {
  server.setNow(instant);
  await worklistMailJob.run(services);
  return smtp.inbox.splice(0).map(({ to }) => to);
}

async function clinicWithReport() {
  const clinic = await newClinic(server);
  await subscribe(clinic.clinician);
  await report(clinic.patient);
  return clinic;
}

test('the daily e-mail goes only to who chose it, when something needs them, and names no patient, result or disease', async () => {
  const { clinician, colleague, patient, params } = await newClinic(server);
  expect(await clinician.ok('getDailyMail')).toEqual({ enabled: false, canSend: true });
  await subscribe(clinician);
  await subscribe(colleague);
  await subscribe(colleague, false);
  await upload(patient, 'walk');
  expect(await mailedAt('2026-03-02T10:00:00Z')).toEqual([]);

  await upload(patient, 'moodQ', { score: [15, 2] });
  await worklistMailJob.run(services);
  const { reference } = await clinician.ok('getPatient', { params });
  expect(smtp.inbox).toEqual([{ to: clinician.email, message: expect.stringContaining(`${services.publicUrl}/app`) }]);
  const telling = new RegExp(`Neil|\\b${reference}\\b|${patient.id}|mood|sclerosis|\\bMS\\b|clinic|patient`, 'i');
  expect(smtp.inbox[0].message).not.toMatch(telling);
});

test("a colleague's patient, one who has withdrawn and a facility that one has left bring no mail", async () => {
  const [assigned, withdrawn, left] = [await clinicWithReport(), await clinicWithReport(), await clinicWithReport()];
  await subscribe(assigned.colleague);
  await assigned.clinician.ok('assignPatient', {
    params: assigned.params,
    body: { assigneeId: assigned.colleague.id },
  });
  await withdrawn.patient.ok('putConsent', { body: { ...ALL_ON, sharing: false } });
  await (await server.addAdmin(left.facility)).ok('removeStaff', { params: { id: left.clinician.id } });
  expect(await mailedAt('2026-03-02T10:00:00Z')).toEqual([assigned.colleague.email]);
});

test("a follow-up brings a mail on its day, from seven by the facility's clock", async () => {
  const { clinician, review } = await newClinic(server);
  await subscribe(clinician);
  await review({ lookAgainOn: '2026-03-29' });
  expect(await mailedAt('2026-03-28T12:00:00Z')).toEqual([]);
  expect(await mailedAt('2026-03-29T04:59:00Z')).toEqual([]);
  expect(await mailedAt('2026-03-29T05:00:00Z')).toEqual([clinician.email]);
});

test('the daily e-mail is never sent twice, across processes and clock changes', async () => {
  const { clinician } = await clinicWithReport();
  const another = { ...(await createServices(services.settings, services.db)), now: services.now };
  await Promise.all([services, another, services].map(worklistMailJob.run));
  expect(smtp.inbox.splice(0)).toHaveLength(1);
  for (const [instant, mailed] of [
    ['2026-03-02T22:59:00Z', false],
    ['2026-04-01T10:00:00Z', true],
    ['2026-03-02T11:00:00Z', false],
    ['2026-03-03T06:00:00Z', true],
    ['2026-10-25T06:00:00Z', true],
    ['2026-10-25T22:30:00Z', false],
  ]) {
    expect(await mailedAt(instant), instant).toEqual(mailed ? [clinician.email] : []);
  }
});

test.each([
  ['tryLater', 0, 1],
  ['refuse', 0, 0],
  ['takeAndHangUp', 1, 0],
])('when the mail server answers by %s, %i mail arrives then and %i at the next run', async (manner, first, second) => {
  const [troubled, other] = [await clinicWithReport(), await clinicWithReport()];
  smtp.manners.set(troubled.clinician.email, manner);
  await expect(worklistMailJob.run(services)).rejects.toThrow();
  const count = ({ clinician }) => smtp.inbox.filter(({ to }) => to === clinician.email).length;
  expect([count(troubled), count(other)]).toEqual([first, 1]);
  smtp.reset();
  await worklistMailJob.run(services);
  expect([count(troubled), count(other)]).toEqual([second, 0]);
});

test('a mail that found the mail server down is sent once it is back', async () => {
  const { clinician } = await clinicWithReport();
  const down = await startSmtpServer();
  await down.close();
  const cutOff = await createServices({ ...services.settings, SMTP_URL: down.url }, services.db);
  await expect(worklistMailJob.run({ ...cutOff, now: services.now })).rejects.toThrow();
  expect(await mailedAt('2026-03-02T10:05:00Z')).toEqual([clinician.email]);
});

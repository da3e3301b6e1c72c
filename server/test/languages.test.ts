import { LANGUAGE_CODES } from '@ms-monitoring/core/locales/languages';
import { licensedFile } from '@ms-monitoring/core/test/questionnaire/licensedFile';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inviteStaff } from '../src/commands/facilityOperations';
import { worklistMailJob } from '../src/dailyMail/worklistMail';
import { loadInstrument } from '../src/instruments/load';
import { reminderMailJob } from '../src/reminders/mailJob';
import { languageOf, wordsIn } from '../src/words';
import { newEmail } from './support/people';
import { refusalOf, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const services = { ...server.services, settings: { ...server.services.settings, SMTP_URL: 'smtp://localhost' } };
const lastMailTo = (email) => server.mails.findLast(({ to }) => to === email);
const asking = (language) => ({ headers: { 'accept-language': language } });

test.each([
  [undefined, 'en'],
  ['*', 'en'],
  ['constructor', 'en'],
  ['FR-ca', 'fr'],
  ['it, de;q=0.8, en;q=0.5', 'de'],
  ['en;q=0.2, fr', 'fr'],
  ['de;q=0', 'en'],
])('Accept-Language %j is %s', (header, language) => {
  expect(languageOf(asking(header))).toBe(language);
});

test('any Accept-Language gives a language that we have', () => {
  fc.assert(fc.property(fc.string(), (header) => LANGUAGE_CODES.includes(languageOf(asking(header)))));
});

test.each(LANGUAGE_CODES)('mails and the stop page come in %s', async (language) => {
  const { mails, stopPage } = wordsIn(language);
  const facility = await server.addFacility();
  const [patient, clinician] = [await server.addPatient(facility), await server.addClinician(facility)];
  const [stranger, invited] = [newEmail(), newEmail()];
  const admin = await server.addAdmin(facility);
  await admin.ok('requestCode', { body: { email: stranger }, ...asking(language) });
  await admin.ok('inviteStaff', { body: { email: invited, role: 'clinician' }, ...asking(language) });

  for (const person of [patient, clinician]) await person.ok('putLanguage', { body: { language } });
  await clinician.ok('putDailyMail', { body: { enabled: true } });
  await patient.ok('putReminderMail', { body: { enabled: true, timeLocal: '18:00', timeZone: 'Europe/Paris' } });
  await upload(patient, 'moodQ', { score: [15, 2] });
  await reminderMailJob.run(services);
  server.setNow('2026-03-02T17:00:00Z');
  for (const job of [reminderMailJob, worklistMailJob]) await job.run(services);

  const sent = [stranger, invited, patient.email, clinician.email].map(lastMailTo);
  const expected = [mails.signInCode, mails.invitation, mails.reminder, mails.worklist];
  expect(sent).toMatchObject(expected.map(({ subject }) => ({ subject })));
  for (const { text } of sent) expect(text).not.toMatch(/{{|undefined|s[ck]l[eé]ros|\b(MS|SEP)\b/);
  const page = await fetch(server.url + new URL(sent[2].stopUrl).pathname);
  expect(await page.text()).toMatch(new RegExp(`lang="${language}".*${stopPage.stopButton}`, 's'));
  expect((await patient.ok('exportData')).user.language).toBe(language);
});

test("an operator's invitation is in the language of the facility's country", async () => {
  const [facility, email] = [await server.addFacility(), newEmail()];
  await inviteStaff.run(services, { facility: facility.id, admin: [email], clinician: [] });
  expect([facility.country, lastMailTo(email).subject]).toEqual(['FR', wordsIn('fr').mails.invitation.subject]);
});

test('a language that we lack is refused', async () => {
  const user = await server.addUser();
  expect(refusalOf(await user.call('putLanguage', { body: { language: 'tlh' } }))).toBe('400 badRequest');
});

test('a facility has one licensed instrument for each language, the newest first', async () => {
  const facility = await server.addFacility();
  const files = ['fr-FR', 'de', 'fr'].map((language, index) => ({
    ...licensedFile('mood'),
    id: `m${index}`,
    language,
  }));
  for (const instrument of files) await loadInstrument.run(services, { facility: facility.id, instrument });
  const patient = await server.addPatient(facility);
  expect((await patient.ok('listInstruments')).instruments).toEqual([files[2], files[1]]);
});

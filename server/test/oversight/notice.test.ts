import { NOTICE_LENGTHS } from '@ms-monitoring/core/api/privacyNotice';
import { expect, test } from 'vitest';
import { ALL_ON } from '../support/people';
import { refusalOf, standInForFile } from '../support/suite';

const server = await standInForFile();
const PARTS = { controller: 'Synthetic Trust', contact: 'privacy@example.org', retention: 'Ten years', text: '' };

async function newClinic() {
  const facility = await server.addFacility();
  const admin = await server.addAdmin(facility);
  const publish = (replaces, parts = {}) =>
    admin.call('publishPrivacyNotice', { body: { ...PARTS, ...parts, replaces } });
  return { facility, admin, publish };
}

test('each change of the notice is a version, a repeat is none, and nobody replaces one that they have not seen', async () => {
  const { admin, publish } = await newClinic();
  expect(await admin.ok('getPrivacyNotice')).toEqual({ notice: null, agreedVersion: null });
  const { body: first } = await publish(0, { text: ' One\r\n\r\n<b>Two</b>\t' });
  expect(first).toMatchObject({ version: 1, text: 'One\n\n<b>Two</b>' });
  expect((await publish(0, { text: first.text })).body).toEqual(first);
  expect(refusalOf(await publish(0, { text: 'Unseen' }))).toBe('409 editConflict');
  const together = await Promise.all([publish(1, { text: 'A' }), publish(1, { text: 'B' })]);
  expect(together.map(({ status }) => status).sort()).toEqual([200, 409]);

  expect((await publish(2, { contact: ' ' })).body.message).toContain('contact');
  const longest = Object.fromEntries(Object.entries(NOTICE_LENGTHS).map(([part, most]) => [part, '個'.repeat(most)]));
  expect(refusalOf(await publish(2, { text: `${longest.text}.` }))).toBe('400 badRequest');
  expect((await publish(2, longest)).body.version).toBe(3);
  const logged = (await admin.ok('listAudit')).entries.filter(({ action }) => action === 'noticePublished');
  expect(logged.map(({ detail }) => detail)).toEqual(['3', '2', '1']);
});

test('a consent records the notice and language that were on screen, and the export holds both', async () => {
  const [here, next] = [await newClinic(), await newClinic()];
  await here.publish(0);
  const { body: elsewhere } = await next.publish(0);
  const patient = await server.addPatient(here.facility, { consent: null });
  const consent = (fields) => patient.call('putConsent', { body: { ...ALL_ON, displayName: 'Ada', ...fields } });
  const { notice: first } = await patient.ok('getPrivacyNotice');
  const { body: second } = await here.publish(1, { retention: 'Five years' });

  for (const wrong of [{ noticeId: elsewhere.id }, { language: 'French' }]) {
    expect(refusalOf(await consent(wrong))).toBe('400 badRequest');
  }
  for (let tap = 0; tap < 2; tap++) await consent({ noticeId: first.id, language: 'fr' });
  expect(await patient.ok('getPrivacyNotice')).toEqual({ notice: second, agreedVersion: 1 });
  await consent({ sharing: false, withdrawOnly: true });
  await consent({ noticeId: second.id, language: 'de' });
  await here.admin.ok('unlinkPatient', { params: { id: patient.id } });
  await here.publish(2, { retention: 'One year' });
  expect(await patient.ok('getPrivacyNotice')).toEqual({ notice: second, agreedVersion: 2 });
  await patient.ok('enrol', { body: { code: next.facility.patientCode } });
  expect(await patient.ok('getPrivacyNotice')).toEqual({ notice: elsewhere, agreedVersion: null });
  // A program that follows the first release's docs names neither.
  await consent({});

  const { consents, privacyNotices } = await patient.ok('exportData');
  expect(consents.map(({ noticeId, language }) => [noticeId, language])).toEqual([
    [first.id, 'fr'],
    [first.id, 'fr'],
    [second.id, 'de'],
    [second.id, 'de'],
    [null, null],
  ]);
  expect(privacyNotices).toEqual([first, second]);
});

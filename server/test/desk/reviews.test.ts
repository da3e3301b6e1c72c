import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { ALL_ON } from '../support/people';
import { NOW, refusalOf, standInForFile, upload } from '../support/suite';
import { newClinic, report } from './clinic';

const server = await standInForFile();

test("a review keeps its author, outcome and note; the patient's account says who and when, and their export all", async () => {
  const { clinician, patient, review } = await newClinic(server);
  const { body } = await review({ outcome: 'contacted', note: ' Rang,\tno answer.\r\n<b>=1+1 ' });
  const kept = { at: NOW, authorId: clinician.id, authorName: 'Dr Synthetic', outcome: 'contacted' };
  expect(body.reviews).toMatchObject([{ ...kept, note: 'Rang, no answer.\n<b>=1+1', undoneAt: null }]);
  const account = await patient.ok('getAccount');
  expect(account).toMatchObject({ reviewedAt: NOW, reviewedBy: 'Dr Synthetic' });
  expect(JSON.stringify(account)).not.toMatch(/contacted|Rang/);
  expect((await patient.ok('exportData')).reviews).toEqual(body.reviews);
});

test('a review clears only the results and reports that were on screen', async () => {
  const { patient, onScreen, review } = await newClinic(server);
  await report(patient);
  const seen = await onScreen();
  await upload(patient, 'moodQ', { score: [14, 2] });
  const later = await report(patient);
  expect((await review(seen)).body).toMatchObject({ attention: [{ kind: 'highMood' }], reports: [{ id: later.id }] });
  // A program written for release 1.0.0 has shown no report.
  expect((await review({ reportsCursor: undefined })).body).toMatchObject({ attention: [], needsAttention: true });
  expect((await review()).body).toMatchObject({ reports: [], needsAttention: false });
  for (const unseen of [{ reportsCursor: '3' }, { reportsCursor: '2.00000000' }, { cursor: '1.00000000' }]) {
    expect(refusalOf(await review(unseen))).toBe('400 badRequest');
  }
});

test('a question raises no mark, and a report that is taken back loses its own', async () => {
  const { patient, list } = await newClinic(server);
  await report(patient, { kind: 'question', text: 'May I swim?' });
  expect((await list()).counts.attention).toBe(0);
  const { id } = await report(patient);
  expect(await list()).toMatchObject({ counts: { attention: 1 }, newestUrgent: [{ id: patient.id, at: NOW }] });
  await report(patient, { kind: 'takenBack', reportId: id });
  expect(await list()).toMatchObject({ counts: { attention: 0 }, newestUrgent: [], patients: [{ reports: [] }] });
});

test('undoing a review brings back its marks and the review before, and drops its note', async () => {
  const { clinician, colleague, patient, params, review } = await newClinic(server);
  await review({ lookAgainOn: '2026-04-01' }, colleague);
  server.advanceClock(MINUTE_MS);
  await upload(patient, 'moodQ', { score: [14, 2] });
  await report(patient);
  const { reviews, ...before } = await clinician.ok('getPatient', { params });
  const [mistake] = (await review({ note: 'About someone else', lookAgainOn: null })).body.reviews;

  const undo = (by) => by.call('undoReview', { params: { ...params, reviewId: mistake.id } });
  expect(refusalOf(await undo(colleague))).toBe('403 forbidden');
  const { body } = await undo(clinician);
  expect(body).toEqual({ ...before, reviews: [{ ...mistake, note: '', undoneAt: mistake.at }, ...reviews] });
  expect((await undo(clinician)).body).toEqual(body);
  expect(await patient.ok('getAccount')).toMatchObject({ reviewedAt: NOW, reviewedBy: 'Dr Other' });
});

test('a review sent twice is stored once, and another under its id is refused', async () => {
  const { review } = await newClinic(server);
  const body = { id: randomUUID(), outcome: 'watching', note: 'Once' };
  const answers = await Promise.all([review(body), review(body)]);
  expect(answers.map((answer) => answer.body.reviews.length)).toEqual([1, 1]);
  expect(refusalOf(await review({ ...body, note: 'Changed' }))).toBe('409 editConflict');
  expect(refusalOf(await (await newClinic(server)).review(body))).toBe('409 editConflict');
});

test("a date to look again brings the patient back on the facility's day, and outlasts a review meanwhile", async () => {
  const { facility, clinician, params, list, initials, review } = await newClinic(server);
  await server.addPatient(facility, { name: 'Ada Alpha' });
  for (const lookAgainOn of ['2026-03-02', '2028-04-01', '2026-02-30']) {
    expect(refusalOf(await review({ lookAgainOn }))).toBe('400 badRequest');
  }
  await review({ lookAgainOn: '2026-03-16' });
  expect((await review()).body).toMatchObject({ lookAgainOn: '2026-03-16', followUpDue: false });
  server.setNow('2026-03-15T22:59:00Z');
  expect([await initials(), await initials({ only: 'followUp' })]).toEqual([['AA', 'ZO'], []]);
  server.setNow('2026-03-15T23:00:00Z');
  expect([await initials(), await initials({ only: 'followUp' })]).toEqual([['ZO', 'AA'], ['ZO']]);
  await (await server.addUser(clinician.email)).ok('markReviewed', { params, body: { cursor: '0' } });
  expect((await list()).counts.followUp).toBe(0);
});

test('no note is kept about a patient who has accepted only the first consent text', async () => {
  const { facility, clinician } = await newClinic(server);
  const { id } = await server.addPatient(facility, { consent: { version: '1' } });
  const review = (note) => clinician.call('markReviewed', { params: { id }, body: { cursor: '0', note } });
  expect(refusalOf(await review('A note'))).toBe('403 consentRequired');
  expect((await review(' ')).body).toMatchObject({ notesAllowed: false, reviews: [{ note: '' }] });
});

test("reviews, assignment and requests do not follow a patient to another facility, but stay in the patient's export", async () => {
  const { facility, clinician, patient, params, review } = await newClinic(server);
  await report(patient);
  await review({ note: 'Ours', lookAgainOn: '2026-04-01' });
  await clinician.ok('assignPatient', { params, body: { assigneeId: clinician.id } });
  await clinician.ok('requestTest', { params, body: { taskType: 'walk' } });
  await clinician.ok('setRecordNumber', { params, body: { recordNumber: 'H 123' } });
  await (await server.addAdmin(facility)).ok('unlinkPatient', { params });
  const next = await newClinic(server, 'Ada Alpha');
  await patient.ok('enrol', { body: { code: next.facility.patientCode } });
  await patient.ok('putConsent', { body: ALL_ON });

  const afresh = { reviews: [], lookAgainOn: null, assigneeId: null, testRequests: [], needsAttention: true };
  expect(await next.clinician.ok('getPatient', { params })).toMatchObject(afresh);
  expect(await next.initials({ query: 'H123' })).toEqual([]);
  await next.clinician.ok('markReviewed', { params, body: { cursor: '0' } });
  expect((await patient.ok('exportData')).reviews).toHaveLength(2);

  const notesSeenBy = (userId, role, { id: facilityId }) =>
    server.services.db.as({ userId, role, facilityId }, async (tx) => {
      await tx.execute(sql`select set_config('caller.record', ${patient.id}, true)`);
      return (await tx.execute(sql`select from reviews where note <> ''`)).rowCount;
    });
  expect(await notesSeenBy(patient.id, 'patient', next.facility)).toBe(1);
  expect(await notesSeenBy(next.clinician.id, 'clinician', next.facility)).toBe(0);
  expect(await notesSeenBy(clinician.id, 'clinician', facility)).toBe(0);
  expect(await notesSeenBy(next.patient.id, 'patient', facility)).toBe(0);
});

test("an upgrade keeps 1.0.0's last review for an undo to return to, and makes its record numbers searchable", async () => {
  const { clinician, patient, params, initials, review } = await newClinic(server);
  await upload(patient, 'moodQ', { score: [14, 2] });
  const migration = await readFile(new URL('../../migrations/0003_reviews.sql', import.meta.url), 'utf8');
  await server.services.db.direct((_tx, client) =>
    client.query(`
      delete from reviews;
      update patients set reviewed_count = 1, reviewed_at = '${NOW}', record_number = 'É–12.34' where user_id = '${patient.id}';
      ${migration.slice(migration.indexOf('INSERT INTO reviews'))}`),
  );
  const [latest] = (await review()).body.reviews;
  const undone = await clinician.ok('undoReview', { params: { ...params, reviewId: latest.id } });
  expect(undone).toMatchObject({ attention: [], reviewedAt: NOW, reviews: [{}, { authorName: '', outcome: null }] });
  expect(await initials({ query: 'é 1234' })).toEqual(['ZO']);
});

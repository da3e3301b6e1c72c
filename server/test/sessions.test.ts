import { ROUTES } from '@ms-monitoring/core/api/routes';
import { BUILT_IN_INSTRUMENTS } from '@ms-monitoring/core/questionnaire/builtIn';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { instruments, patients } from '../src/db/schema';
import { unlinkPatient } from '../src/enrolment/unlink';
import { SESSION_PAGE_SIZE } from '../src/sessions/read';
import { MAX_UPLOADS_A_DAY } from '../src/sessions/store';
import { ALL_ON } from './support/people';
import { NOW, refusalOf, sessionOf, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const facility = await server.addFacility();
const { db } = server.services;
const stored = async (patient, query = {}) => (await patient.ok('listSessions', { query })).sessions;

describe('uploading', () => {
  test.each(TASK_TYPES)('a %s session comes back as it was sent, with its time of receipt', async (task) => {
    const patient = await server.addPatient(facility);
    const body = sessionOf(patient, task, { deviceModel: '"Zoë\'s" \\ 李 😀' });
    const answer = await patient.call('uploadSession', { body });
    expect([answer.status, answer.body]).toEqual([201, { id: body.id, receivedAt: NOW }]);
    const reply = ROUTES.listSessions.reply.parse(await patient.ok('listSessions'));
    expect(reply.sessions).toEqual([{ ...body, receivedAt: NOW }]);
  });

  test('a repeat is a 409 that names the id, whatever the order of its keys, and is stored once', async () => {
    const patient = await server.addPatient(facility);
    const body = sessionOf(patient, 'walk');
    const reordered = Object.fromEntries(Object.entries(body).reverse());
    const answers = await Promise.all(
      [body, reordered, body, body].map((b) => patient.call('uploadSession', { body: b })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    expect(answers.map((answer) => answer.body.id)).toEqual(Array(4).fill(body.id));
    expect(await patient.ok('listSessions')).toMatchObject({ sessions: [{ id: body.id }], countToCursor: 1 });
  });

  test('the same id with other content or another owner is a 422, and changes nothing', async () => {
    const [patient, other] = [await server.addPatient(facility), await server.addPatient(facility)];
    const { id } = await upload(patient, 'walk', { score: 200 });
    for (const [who, score] of [
      [patient, 201],
      [other, 200],
    ]) {
      const answer = await who.call('uploadSession', { body: sessionOf(who, 'walk', { id, score }) });
      expect([refusalOf(answer), answer.body.id]).toEqual(['422 sessionClash', undefined]);
    }
    expect(await stored(patient)).toMatchObject([{ results: [{ steps: 200 }] }]);
    expect(await stored(other)).toEqual([]);
  });

  test('nothing is stored without consent to share', async () => {
    for (const consent of [null, { sharing: false }]) {
      const patient = await server.addPatient(facility, { consent });
      const answer = await patient.call('uploadSession', { body: sessionOf(patient, 'walk') });
      expect(refusalOf(answer)).toBe('403 consentRequired');
      expect(await stored(patient)).toEqual([]);
    }
  });

  test.each([
    ['results.0.steps', (s) => (s.results[0].steps = 601)],
    ['stepsPer30s must add up', (s) => (s.results[0].steps += 1)],
    ['endedAt is before', (s) => (s.endedAt = '2020-01-01T00:00:00Z')],
    ['status', (s) => (s.status = 'inProgress')],
    ['startedAt: must be in the years', (s) => (s.startedAt = '0000-01-01T00:00:00Z')],
    ['endedAt: must be in the years', (s) => (s.endedAt = '9999-12-31T23:59:59-23:59')],
  ])('an invalid session is a 422 that says "%s"', async (cause, spoil) => {
    const patient = await server.addPatient(facility);
    const body = sessionOf(patient, 'walk');
    spoil(body);
    const answer = await patient.call('uploadSession', { body });
    expect([refusalOf(answer), answer.body.message]).toEqual(['422 sessionInvalid', expect.stringContaining(cause)]);
  });

  test('derived values, totals and validity are recomputed', async () => {
    const patient = await server.addPatient(facility);
    const walk = sessionOf(patient, 'walk', { score: 200 });
    Object.assign(walk.results[0], { cadence: 1, speedMs: 9 });
    const shortWalk = { ...sessionOf(patient, 'walk', { score: 25 }), status: 'completed', reason: null, flags: [] };
    const mood = sessionOf(patient, 'moodQ', { score: [12, 3], conditions: { validated: true } });
    Object.assign(mood.results[0], { total: 0, subA: 0, subB: 0 });
    for (const body of [walk, shortWalk, mood]) await patient.ok('uploadSession', { body });
    expect(await stored(patient)).toMatchObject([
      { results: [{ cadence: 100, speedMs: 1.18 }] },
      { status: 'invalid', reason: 'tooFewSteps' },
      { conditions: { validated: false }, results: [{ total: 15, subA: 12, subB: 3 }] },
    ]);
  });

  test('a licensed questionnaire is scored by the version that was answered, also after a move', async () => {
    const [licensed, other] = [await server.addFacility(), await server.addFacility()];
    const { mood } = BUILT_IN_INSTRUMENTS;
    for (const [version, items] of [
      ['1', mood.items.toReversed()],
      ['2', mood.items],
    ]) {
      const definition = { ...mood, id: 'licensed', version, items, validated: true };
      const row = { facilityId: licensed.id, instrumentId: `licensed@${version}`, kind: 'mood', definition };
      await db.direct((tx) => tx.insert(instruments).values({ ...row, loadedAt: new Date(NOW) }));
    }
    const answers = { score: [12, 3], conditions: { instrumentId: 'licensed@1' } };
    const patient = await server.addPatient(licensed);
    await db.asSystem((tx) => unlinkPatient(tx, patient.id, new Date(NOW)));
    await patient.ok('enrol', { body: { code: other.patientCode } });
    await patient.ok('putConsent', { body: ALL_ON });
    await upload(patient, 'moodQ', answers);
    expect(await stored(patient)).toMatchObject([
      { conditions: { validated: true }, results: [{ subA: 3, subB: 12 }] },
    ]);

    const stranger = await server.addPatient(other);
    const refused = await stranger.call('uploadSession', { body: sessionOf(stranger, 'moodQ', answers) });
    expect(refusalOf(refused)).toBe('422 sessionInvalid');
  });

  test('a session dated in the future is kept and flagged, and its repeat is still a 409 later', async () => {
    const patient = await server.addPatient(facility);
    await upload(patient, 'walk', { endedAt: '2026-03-02T10:04:00Z' });
    const body = sessionOf(patient, 'walk', { endedAt: '2026-03-05T10:00:00Z' });
    await patient.ok('uploadSession', { body });
    expect((await stored(patient)).map(({ flags }) => flags)).toEqual([[], ['datedInFuture']]);
    server.setNow('2026-03-06T10:00:00Z');
    expect(refusalOf(await patient.call('uploadSession', { body }))).toBe('409 duplicateSession');
  });

  test("a runaway client is held until the next day, and no other patient's uploads are", async () => {
    const [patient, other] = [await server.addPatient(facility), await server.addPatient(facility)];
    await upload(patient, 'walk');
    const nearlyFull = { receivedThatDay: MAX_UPLOADS_A_DAY - 1 };
    await db.direct((tx) => tx.update(patients).set(nearlyFull).where(eq(patients.userId, patient.id)));
    await upload(patient, 'walk');
    const body = sessionOf(patient, 'walk');
    expect(refusalOf(await patient.call('uploadSession', { body }))).toBe('429 tooManyRequests');
    await upload(other, 'walk');
    server.setNow('2026-03-03T00:00:00Z');
    expect((await patient.call('uploadSession', { body })).status).toBe(201);
  });
});

describe('reading', () => {
  test("filters by type, and by a date that starts at the facility's midnight", async () => {
    const patient = await server.addPatient(facility);
    const before = await upload(patient, 'walk', { startedAt: '2026-02-09T22:59:00Z' });
    const after = await upload(patient, 'walk', { startedAt: '2026-02-10T23:00:00+23:59' });
    const vision = await upload(patient, 'vision');
    const ids = async (query) => (await stored(patient, query)).map(({ id }) => id);
    expect(await ids({ type: 'walk' })).toEqual([before.id, after.id]);
    expect(await ids({ from: '2026-02-10' })).toEqual([after.id, vision.id]);
    expect(await ids({ type: 'vision', from: '2026-02-09T22:00:00Z' })).toEqual([vision.id]);
    for (const query of [{ from: '0000-01-01' }, { from: '2026-02-30' }, { after: 'x' }, { type: 'run' }]) {
      expect(refusalOf(await patient.call('listSessions', { query }))).toBe('400 badRequest');
    }
  });

  test('a reader who follows the cursor during concurrent uploads sees each session exactly once', async () => {
    const patient = await server.addPatient(facility);
    const total = SESSION_PAGE_SIZE + 4;
    const seen = [];
    let after;
    let uploading = true;
    const senders = Array.from({ length: 8 }, async () => {
      for (let sent = 0; sent < total / 8; sent++) await upload(patient, 'cognition');
    });
    const finished = Promise.all(senders).finally(() => (uploading = false));
    for (let again = true; again;) {
      const wasUploading = uploading;
      const page = await patient.ok('listSessions', { query: { after } });
      seen.push(...page.sessions);
      after = page.cursor;
      again = wasUploading || page.more;
    }
    await finished;
    expect([seen.length, new Set(seen.map(({ id }) => id)).size]).toEqual([total, total]);
    const receipts = seen.map(({ receivedAt }) => receivedAt);
    expect(receipts).toEqual([...new Set(receipts)].sort());

    const first = await patient.ok('listSessions');
    expect([first.sessions.length, first.more]).toEqual([SESSION_PAGE_SIZE, true]);
    const rest = await patient.ok('listSessions', { query: { after: first.cursor } });
    expect([rest.sessions.length, rest.more]).toEqual([4, false]);
  });

  test('a cursor from before a restore starts again from the beginning', async () => {
    const patient = await server.addPatient(facility);
    await upload(patient, 'walk');
    expect(await stored(patient, { after: '1' })).toHaveLength(0);
    expect(await stored(patient, { after: '7' })).toHaveLength(1);
  });
});

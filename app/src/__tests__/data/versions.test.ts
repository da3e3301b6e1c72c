import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { accountOf, PATIENT_ID, rawReply, refusal, server } from '../support/fakeServer';
import { runApp } from '../support/runningApp';

const uploads = () => server.requestsTo('uploadSession').length;
const received = (taskType) => ({
  ...syntheticSession(taskType, { patientId: PATIENT_ID }),
  receivedAt: '2026-03-01T10:00:00.000Z',
});
const serveAs = (version) =>
  (server.on.getAccount = ({ account }) => rawReply(200, JSON.stringify(account), { 'server-version': version }));

async function synced(appVersion, account = accountOf()) {
  const app = await runApp(account, { appVersion });
  await app.data.sync();
  return app;
}

test('an unknown task or flag is left out, the app says so, and an update fetches it', async () => {
  const [walk, cognition] = [received('walk'), { ...received('cognition'), flags: ['longPause'] }];
  server.sessions = [
    { ...walk, taskType: 'balance' },
    { ...cognition, flags: ['fromTheFuture'] },
  ];
  const schedule = server.schedule;
  server.schedule = [...schedule, { ...schedule[0], taskType: 'balance' }];
  await synced('1');
  const old = await synced('1');
  expect([await old.stored('walk'), await old.stored()]).toMatchObject([[], [{ id: cognition.id, flags: [] }]]);
  expect(old.data.view).toMatchObject({ history: 'known', scheduleFacts: { schedule } });
  expect(old.auth.server.known.isNewer).toBe(true);

  // To a build that knows them, the same sessions read like this.
  Object.assign(server, { sessions: [walk, cognition], schedule });
  expect((await synced('1')).auth.server.known.isNewer).toBe(true);
  const updated = await synced('2');
  expect([await updated.stored('walk'), await updated.stored()]).toMatchObject([[walk], [cognition]]);
  expect(updated.auth.server.known.isNewer).toBe(false);
});

test('a refused result is offered again when either version changes, and only then', async () => {
  serveAs('1');
  const app = await synced('1');
  server.on.uploadSession = () => refusal('sessionInvalid');
  const { id } = await app.takeTest();
  await synced('1');
  expect(uploads()).toBe(1);
  const updated = await synced('2');
  await updated.data.refresh();
  expect([uploads(), updated.data.view.refusedCount]).toEqual([2, 1]);

  serveAs('2');
  await synced('2', accountOf({ consent: { sharing: false } }));
  expect(uploads()).toBe(2);
  server.on.uploadSession = () => refusal('unavailable');
  await updated.data.sync();
  server.on.uploadSession = server.usual.uploadSession;
  await updated.data.sync();
  expect([server.sessions, await updated.stored()]).toMatchObject([[{ id }], [{ sharing: 'synced' }]]);
});

test('a field that an older server drops stays on the phone', async () => {
  const app = await runApp();
  const session = await app.takeTest();
  const withMore = { ...session, results: [{ ...session.results[0], sway: 3 }] };
  const { sessions } = app.data.store;
  await sessions.change(() => [{ item: { ...sessions.get(session.id).item, ...withMore } }]);
  server.sessions[0].flags = ['datedInFuture'];
  await app.data.sync();
  expect(await app.stored()).toMatchObject([{ ...withMore, flags: ['datedInFuture'] }]);
});

test('a new device does not claim to know the history until it has it, and soon tries again', async () => {
  server.sessions = [received('cognition')];
  server.on.listSessions = () => refusal('unavailable');
  const app = await runApp();
  expect(app.data.view.history).toBe('loading');
  await app.data.sync();
  for (const seconds of [2, 5, 15, 30, 60]) {
    expect([app.data.view.history, app.clock.nextTimerInMs]).toEqual(['failed', seconds * 1000]);
    if (seconds === 60) server.on.listSessions = server.usual.listSessions;
    await app.wait(seconds * 1000);
  }
  expect([app.data.view.history, (await app.restart()).data.view.history]).toEqual(['known', 'known']);
});

test.each([
  ['this release', (record) => record],
  ['a release that stored no period', ({ item }) => ({ item })],
])('after a break in sharing, a result refused under %s leaves only when the patient asks', async (_, asStored) => {
  const account = accountOf({ sharingSince: '2026-01-01T09:00:00.000Z' });
  const app = await synced('1', account);
  server.on.uploadSession = () => refusal('sessionInvalid');
  const { id, endedAt } = await app.takeTest();
  const { sessions } = app.data.store;
  await sessions.change(() => [asStored(sessions.get(id))]);
  await app.data.changeConsent({ sharing: false });
  await app.idle();
  account.sharingSince = new Date(Date.parse(endedAt) + 1000).toISOString();
  await app.data.changeConsent({ sharing: true });
  await app.idle();

  server.on.uploadSession = server.usual.uploadSession;
  const updated = await synced('2', account);
  expect([uploads(), updated.data.view.refusedCount]).toEqual([1, 1]);
  await updated.data.changeConsent({}, { sendNotShared: true });
  await updated.idle();
  expect(server.sessions).toMatchObject([{ id }]);
});

import { DAY_MS } from '@ms-monitoring/core/calendar';
import { network, storage } from '../support/fakeDevice';
import { rawReply, refusal, server } from '../support/fakeServer';
import { runApp } from '../support/runningApp';

const MINUTE_MS = 60_000;
const uploads = () => server.requestsTo('uploadSession').length;
const failUploads = () => (server.on.uploadSession = () => refusal('unavailable'));
const mendUploads = () => (server.on.uploadSession = server.usual.uploadSession);

test('a result is sent at once, exactly as it was saved', async () => {
  const app = await runApp();
  const session = await app.takeTest();
  expect(server.sessions).toEqual([{ ...session, receivedAt: expect.any(String) }]);
  expect(await app.stored()).toEqual([{ ...server.sessions[0], syncState: 'synced', sharing: 'synced' }]);
});

test('retries come after 1, 5 and 30 minutes, then hourly, across restarts', async () => {
  failUploads();
  let app = await runApp();
  await app.takeTest();
  for (const minutes of [1, 5, 30, 60, 60]) {
    const before = uploads();
    app = await app.restart();
    await app.data.sync();
    await app.wait(minutes * MINUTE_MS - 1);
    expect(uploads()).toBe(before);
    await app.wait(1);
    expect(uploads()).toBe(before + 1);
  }
});

test('a request is given up after 15 s, and the session stays pending', async () => {
  const arrived = new Promise((resolve) => (server.on.uploadSession = () => new Promise(() => resolve(true))));
  const app = await runApp();
  await app.finish(await app.data.startSession('cognition', []));
  await arrived;
  expect(app.clock.nextTimerInMs).toBe(15_000);
  await app.wait(15_000);
  expect(await app.stored()).toMatchObject([{ syncState: 'pending' }]);
  expect(app.clock.nextTimerInMs).toBe(MINUTE_MS);
});

test('reconnecting does not wait for the back-off, and failing early does not lengthen it', async () => {
  failUploads();
  const app = await runApp();
  await app.takeTest();
  await app.data.refresh();
  expect([uploads(), app.clock.nextTimerInMs]).toEqual([2, MINUTE_MS]);
  mendUploads();
  await app.data.refresh();
  expect(app.data.view.unsentCount).toBe(0);
});

test('what was saved offline is sent at the next launch with a connection', async () => {
  network.online = false;
  const offline = await runApp();
  await offline.takeTest();
  network.online = true;
  await (await offline.restart()).data.sync();
  expect(server.sessions).toHaveLength(1);
});

test('a clock that is put back does not hold up a retry', async () => {
  failUploads();
  const app = await runApp();
  await app.takeTest();
  mendUploads();
  await (await app.restart(-365 * DAY_MS)).data.sync();
  expect(server.sessions).toHaveLength(1);
});

const ANOTHER_ID = '11111111-1111-4111-8111-111111111111';

test.each([
  ['a 409 that names it', ({ body }) => refusal('duplicateSession', body.id), 'synced', 'synced'],
  ['a 409 that names another', () => refusal('duplicateSession', ANOTHER_ID), 'pending', 'pending'],
  ['a 201 that names another', ({ body }) => ({ id: ANOTHER_ID, receivedAt: body.endedAt }), 'pending', 'pending'],
  ["a captive portal's 200", () => rawReply(200, '<html>Welcome</html>'), 'pending', 'pending'],
  ["a proxy's 401", () => rawReply(401, 'Log in to the Wi-Fi'), 'pending', 'pending'],
  ["a proxy's 403", () => rawReply(403, '<html>Blocked</html>'), 'pending', 'pending'],
  ['a 429', () => refusal('tooManyRequests'), 'pending', 'pending'],
  ['a 500', () => refusal('serverError'), 'pending', 'pending'],
  ['a 403', () => refusal('consentRequired'), 'failed', 'notShared'],
  ['a 422', () => refusal('sessionClash'), 'failed', 'refused'],
])('the outcome of an upload answered by %s', async (_, reply, syncState, sharing) => {
  server.on.uploadSession = reply;
  const app = await runApp();
  await app.takeTest();
  expect(await (await app.restart()).stored()).toMatchObject([{ syncState, sharing }]);
});

test.each([
  ['refused', () => refusal('sessionInvalid')],
  ['always fails', () => refusal('serverError')],
  ['loses its connection', () => Promise.reject(new Error('Network Error'))],
])('a session that is %s does not block the rest', async (_, reply) => {
  const app = await runApp();
  network.online = false;
  const first = await app.takeTest();
  await app.wait(1000);
  const second = await app.takeTest();
  server.on.uploadSession = (request) => (request.body.id === first.id ? reply() : server.usual.uploadSession(request));
  network.online = true;
  await app.data.refresh();
  expect(server.sessions.map(({ id }) => id)).toEqual([second.id]);
});

test('a lost reply leads to one stored session, which gets its time of receipt', async () => {
  server.on.uploadSession = (request) => {
    mendUploads()(request);
    throw new Error('Network Error');
  };
  const app = await runApp();
  await app.takeTest();
  await app.wait(MINUTE_MS);
  expect(server.sessions).toHaveLength(1);
  expect(await app.stored()).toMatchObject([{ syncState: 'synced', receivedAt: server.sessions[0].receivedAt }]);
});

test('triggers that come together, in two tabs too, send a session once', async () => {
  const app = await runApp();
  network.online = false;
  await app.takeTest();
  const tab = await app.secondTab();
  network.online = true;
  await Promise.all([app.data.refresh(), tab.data.refresh(), app.data.sync(), app.data.refresh()]);
  expect([uploads(), app.data.view.unsentCount, tab.data.view.unsentCount]).toEqual([1, 0, 0]);
});

test('the banner shows after 7 days, and counts only results that may be shared', async () => {
  const app = await runApp();
  server.on.uploadSession = () => refusal('consentRequired');
  await app.takeTest();
  failUploads();
  await app.takeTest();
  await app.wait(7 * DAY_MS - MINUTE_MS);
  expect(app.data.view).toMatchObject({ unsentTooLong: false });
  await app.wait(5 * MINUTE_MS);
  expect(app.data.view).toMatchObject({ unsentTooLong: true, unsentCount: 1, notSharedCount: 1 });
  await app.data.changeConsent({ monitoring: true, sharing: false, reminders: true });
  expect(app.data.view).toMatchObject({ unsentTooLong: false, unsentCount: 0, notSharedCount: 2 });
  await app.idle();
});

test('a full disk does not turn the retry timer into a busy loop', async () => {
  failUploads();
  const app = await runApp();
  await app.takeTest();
  storage.full = true;
  await app.wait(MINUTE_MS);
  expect(app.clock.nextTimerInMs).toBe(MINUTE_MS);
});

import { BUILT_IN_INSTRUMENTS } from '@ms-monitoring/core/questionnaire/builtIn';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { Platform } from 'react-native';
import { keychain, network, storage } from '../support/fakeDevice';
import { accountOf, PATIENT_ID, refusal, server } from '../support/fakeServer';
import { launch, signInOnPhone } from '../support/phone';
import { runApp } from '../support/runningApp';

const OTHER_ID = '22222222-2222-4222-8222-222222222222';
const tracesOf = (id) => [...storage.items.keys(), ...keychain.items.keys()].filter((key) => key.includes(id));

async function withOneWaiting() {
  const app = await runApp();
  network.online = false;
  const session = await app.takeTest();
  network.online = true;
  return { app, session };
}

test('a patient launches offline, and the token is only in the keychain', async () => {
  await signInOnPhone();
  network.online = false;
  expect((await launch()).state).toEqual({ status: 'signedIn', account: accountOf() });
  const [token] = server.accounts.keys();
  expect([...keychain.items.values()].join()).toContain(token);
  expect([...storage.items.values()].join()).not.toContain(token);
});

test('a locked keychain means try later, never signed out or a new key', async () => {
  const { session } = await withOneWaiting();
  const keys = [...keychain.items];
  keychain.locked = true;
  const auth = await launch();
  expect(auth.state.status).toBe('unavailable');
  keychain.locked = false;
  await auth.start();
  expect([auth.state.status, [...keychain.items]]).toEqual(['signedIn', keys]);
  expect(await (await runApp()).stored()).toMatchObject([{ id: session.id }]);
});

test('a keychain that outlived a reinstall signs nobody in', async () => {
  await signInOnPhone();
  storage.reset();
  expect((await launch()).state.status).toBe('signedOut');
});

test('a staff phone stores nothing but its token, and needs the server to launch', async () => {
  await signInOnPhone(accountOf({ role: 'clinician' }));
  expect([[...storage.items.keys()], [...keychain.items.keys()]]).toEqual([['ms/installation'], ['ms.token']]);
  expect((await launch()).state.status).toBe('signedIn');
  network.online = false;
  expect((await launch()).state.status).toBe('unavailable');
});

test('a 401 drops the token and nothing else, and the result is sent after the next sign-in', async () => {
  const { app, session } = await withOneWaiting();
  server.accounts.clear();
  await app.data.refresh();
  expect([app.auth.state.status, (await launch()).state.status]).toEqual(['signedOut', 'signedOut']);
  await (await runApp()).data.sync();
  expect(server.sessions).toMatchObject([{ id: session.id }]);
});

test('a wrong sign-in code does not sign out', async () => {
  const auth = await signInOnPhone();
  server.on.verifyCode = () => refusal('wrongCode');
  const body = { email: 'zoe@example.org', code: '000000' };
  await expect(auth.api('verifyCode', { body })).rejects.toMatchObject({ code: 'wrongCode' });
  expect(auth.state.status).toBe('signedIn');
});

test("another patient on the phone never sees or sends the first one's results", async () => {
  const { app, session } = await withOneWaiting();
  await app.auth.signOut();
  await app.auth.completeSignIn({ token: 'next', account: accountOf({ id: OTHER_ID }) });
  await app.data.refresh();
  const other = await runApp(accountOf({ id: OTHER_ID }));
  await other.data.refresh();
  expect([await other.stored(), server.requestsTo('uploadSession')]).toEqual([[], []]);
  await expect(other.data.saveSession(session)).rejects.toThrow('another patient');
});

test("a late 401 for an earlier user's token does not sign out the next", async () => {
  const auth = await signInOnPhone();
  const earlierApi = auth.api;
  server.accounts.clear();
  const account = accountOf({ id: OTHER_ID });
  await auth.completeSignIn({ token: server.tokenFor(account), account });
  await expect(earlierApi('getAccount')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect([auth.state.status, (await launch()).state.status]).toEqual(['signedIn', 'signedIn']);
});

test('a phone wipes a deleted account when it next connects, and only that account', async () => {
  await (await runApp(accountOf({ id: OTHER_ID }))).takeTest();
  const othersTraces = tracesOf(OTHER_ID);
  const { app } = await withOneWaiting();
  const open = await app.data.startSession('walk', []);
  server.on.getAccount = () => refusal('accountDeleted');
  await app.data.refresh();
  await expect(app.finish(open)).rejects.toThrow('wiped');
  expect([app.auth.state.status, tracesOf(PATIENT_ID), tracesOf(OTHER_ID)]).toEqual(['signedOut', [], othersTraces]);
});

test("another phone's results are merged by id, and only what is new is fetched", async () => {
  const app = await runApp();
  const own = await app.takeTest();
  const theirs = syntheticSession('cognition', { patientId: PATIENT_ID });
  server.sessions.push({ ...theirs, receivedAt: theirs.endedAt });
  await app.data.sync();
  await app.data.sync();
  expect(await app.stored()).toMatchObject([{ id: theirs.id, syncState: 'synced' }, { id: own.id }]);
  expect(server.requestsTo('listSessions').map(({ query }) => query.after)).toEqual([undefined, '2']);
});

test("a download does not replace a refused session with the server's of the same id", async () => {
  server.on.uploadSession = () => refusal('sessionClash');
  const app = await runApp();
  const session = await app.takeTest('cognition', { score: 52 });
  server.sessions.push({
    ...syntheticSession('cognition', { ...session, results: undefined, score: 7 }),
    receivedAt: session.endedAt,
  });
  await app.data.sync();
  expect(await app.stored()).toMatchObject([{ sharing: 'refused', results: [{ correct: 52 }] }]);
});

test('schedule edits, the review date and licensed instruments reach the phone, and stay offline', async () => {
  const account = accountOf();
  const app = await runApp(account);
  await app.data.sync();
  account.reviewedAt = '2026-03-01T09:00:00.000Z';
  server.schedule = server.schedule.map((entry) => ({ ...entry, everyDays: 3, paused: entry.taskType === 'walk' }));
  server.instruments = [{ ...BUILT_IN_INSTRUMENTS.mood, id: 'licensed' }];
  await app.wait(app.clock.nextTimerInMs);
  network.online = false;
  expect((await app.restart()).data.view).toMatchObject({
    account: { reviewedAt: account.reviewedAt },
    scheduleFacts: { schedule: server.schedule },
    instruments: server.instruments,
  });
});

test('a phone registers under one installation id', async () => {
  const app = await runApp();
  await app.data.sync();
  await (await app.restart()).data.sync();
  const [first, second] = server.requestsTo('registerDevice').map(({ body }) => body);
  expect([first.platform, second]).toEqual([Platform.OS, first]);
});

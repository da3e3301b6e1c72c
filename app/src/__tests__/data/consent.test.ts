import { network, storage } from '../support/fakeDevice';
import { accountOf, FACILITY, server } from '../support/fakeServer';
import { runApp } from '../support/runningApp';

const ALL_ON = { monitoring: true, sharing: true, reminders: true };
const NOT_SHARING = { ...ALL_ON, sharing: false };
const uploads = () => server.requestsTo('uploadSession');
const fromAnotherPhone = (account, choices) => server.usual.putConsent({ account, body: choices });

async function withOneWaiting(account = accountOf()) {
  const app = await runApp(account);
  network.online = false;
  await app.takeTest();
  return app;
}

test('no session can start without monitoring consent', async () => {
  const app = await runApp(accountOf({ consent: { monitoring: false } }));
  await expect(app.data.startSession('walk', [])).rejects.toThrow('monitoring consent');
  expect([...storage.items.keys()].filter((key) => key.includes('/open/'))).toEqual([]);
});

test('with sharing off, a result stays on the phone as not shared', async () => {
  const app = await runApp(accountOf({ consent: { sharing: false } }));
  await app.takeTest();
  await app.data.refresh();
  expect(await app.stored()).toMatchObject([{ syncState: 'pending', sharing: 'notShared' }]);
  expect(uploads()).toEqual([]);
});

test('a withdrawal holds offline and across a restart, and is the first thing sent', async () => {
  const account = accountOf();
  let app = await withOneWaiting(account);
  await app.data.changeConsent(NOT_SHARING);
  await app.idle();
  app = await app.restart();
  expect(app.data.view).toMatchObject({ consent: NOT_SHARING, withdrawalPending: true, notSharedCount: 1 });

  network.online = true;
  await app.data.sync();
  expect(server.requests[0].name).toBe('putConsent');
  expect([account.consent.sharing, app.data.view.withdrawalPending, uploads()]).toEqual([false, false, []]);
});

test('a withdrawal that could not be sent is tried again by itself', async () => {
  const account = accountOf();
  const app = await runApp(account);
  network.online = false;
  await app.data.changeConsent(NOT_SHARING);
  await app.idle();
  network.online = true;
  await app.wait(60_000);
  expect(account.consent.sharing).toBe(false);
});

test('withdrawing during an upload stops those behind it', async () => {
  const app = await withOneWaiting();
  await app.takeTest();
  server.on.uploadSession = async (request) => {
    await app.data.changeConsent(NOT_SHARING);
    return server.usual.uploadSession(request);
  };
  network.online = true;
  await app.data.refresh();
  await app.idle();
  expect(uploads()).toHaveLength(1);
  expect((await app.stored()).map(({ sharing }) => sharing).sort()).toEqual(['notShared', 'synced']);
});

test('a withdrawal in one tab stops the uploads of another', async () => {
  const app = await runApp();
  const tab = await app.secondTab();
  network.online = false;
  await app.data.changeConsent(NOT_SHARING);
  await tab.takeTest();
  expect(await tab.stored()).toMatchObject([{ sharing: 'notShared' }]);
});

test('withdrawing monitoring stops tests, reminders and sharing', async () => {
  const app = await withOneWaiting();
  await app.data.changeConsent({ ...ALL_ON, monitoring: false });
  expect(app.data.view.consent).toEqual({ monitoring: false, sharing: false, reminders: false });
  expect(app.data.view.unsentCount).toBe(0);
  await expect(app.data.startSession('walk', [])).rejects.toThrow();
});

test.each([
  [undefined, 1],
  [{ sendNotShared: true }, 2],
])('sharing again sends the results taken meanwhile only if asked (%j)', async (options, sent) => {
  const app = await runApp();
  await app.data.changeConsent(NOT_SHARING);
  await app.takeTest();
  await app.data.changeConsent(ALL_ON, options);
  await app.takeTest();
  expect(server.sessions).toHaveLength(sent);
});

test('switching on needs the server, and changes nothing without it', async () => {
  const app = await runApp(accountOf({ consent: { sharing: false } }));
  network.online = false;
  await expect(app.data.changeConsent(ALL_ON)).rejects.toMatchObject({ code: 'unreachable' });
  expect(app.data.view.consent.sharing).toBe(false);
});

test.each([
  ['another phone withdrew', (account) => fromAnotherPhone(account, NOT_SHARING)],
  ['another phone withdrew and shared again', (account) => (account.sharingSince = '2026-03-02T11:00:00.000Z')],
  ['the patient was unlinked', (account) => (account.facility = null)],
  ['the patient moved facility', (account) => (account.facility = { ...FACILITY, id: account.user.id })],
])('nothing leaves the phone after %s', async (_, change) => {
  const account = accountOf();
  const app = await withOneWaiting(account);
  change(account);
  network.online = true;
  await app.data.refresh();
  expect(uploads()).toEqual([]);
  expect(await app.stored()).toMatchObject([{ sharing: 'notShared' }]);
});

test.each([true, false])('switching reminders to %s never undoes a withdrawal made elsewhere', async (reminders) => {
  const account = accountOf({ consent: { reminders: !reminders } });
  const app = await runApp(account);
  fromAnotherPhone(account, { sharing: false });
  await app.data.changeConsent({ ...app.data.view.consent, reminders });
  await app.idle();
  expect(account.consent).toMatchObject({ sharing: false, reminders });
  expect(app.data.view.consent).toEqual({ ...NOT_SHARING, reminders });
});

test('a withdrawal that still waits after a wipe holds when the patient signs in again', async () => {
  const account = accountOf({ withdrawalSecret: '3f2b1c4d-5e6f-4a7b-8c9d-0e1f2a3b4c5d' });
  const wiped = await runApp(account);
  network.online = false;
  await wiped.data.changeConsent(NOT_SHARING);
  await wiped.idle();
  await wiped.auth.wipeDevice('deviceWiped');
  wiped.data.close();

  network.online = true;
  const app = await runApp(account);
  expect(app.data.view).toMatchObject({ consent: NOT_SHARING, withdrawalPending: true });
  await app.takeTest();
  await app.data.sync();
  expect([account.consent.sharing, uploads()]).toEqual([false, []]);

  await app.data.changeConsent(ALL_ON);
  await app.idle();
  expect((await app.restart()).data.view.consent).toEqual(ALL_ON);
});

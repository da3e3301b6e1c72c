import { DAY_MS } from '@ms-monitoring/core/calendar';
import { abortSession } from '@ms-monitoring/core/session/lifecycle';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { syntheticHistory } from '@ms-monitoring/core/synthetic/history';
import { z } from 'zod';
import { withoutDelivery } from '../../data/localSession';
import { migrate } from '../../data/migrations';
import { defineSetting } from '../../data/settings';
import { network, storage } from '../support/fakeDevice';
import { accountOf, PATIENT_ID, server } from '../support/fakeServer';
import { launch } from '../support/phone';
import { runApp } from '../support/runningApp';

const keyOf = (id: string) => [...storage.items.keys()].find((key) => key.endsWith(`/${id}`));
const damage = (id: string) => storage.items.set(keyOf(id), `AAAA${storage.items.get(keyOf(id)).slice(4)}`);

test('every kind of session comes back from disk as it was saved, and none is readable there', async () => {
  const app = await runApp(accountOf({ consent: { sharing: false } }));
  const saved = [];
  for (const taskType of TASK_TYPES) saved.push(await app.takeTest(taskType, { deviceModel: 'Zoë 李 📱' }));
  const later = await app.restart();
  for (const session of saved) expect((await later.stored(session.taskType)).map(withoutDelivery)).toEqual([session]);

  const onDisk = [...storage.items].map(([key, value]) => key + value + Buffer.from(value, 'base64'));
  expect(onDisk.join()).not.toMatch(/cognition|completed|example\.org|Synthetic/);
});

test('a failed save rejects, and can be repeated', async () => {
  const app = await runApp();
  const open = await app.data.startSession('cognition', []);
  storage.full = true;
  await expect(app.finish(open)).rejects.toThrow('full');
  expect(await app.stored()).toEqual([]);
  storage.full = false;
  await app.finish(open);
  expect(await app.stored()).toMatchObject([{ id: open.id, status: 'completed' }]);
});

test('a session found in progress at launch is aborted, and sent as an attempt', async () => {
  const app = await runApp();
  const { id } = await app.data.startSession('walk', []);
  await (await app.restart()).data.sync();
  expect(server.sessions).toMatchObject([{ id, status: 'aborted', reason: 'appClosed' }]);
});

test('a finished session never changes', async () => {
  const app = await runApp();
  const open = await app.data.startSession('cognition', []);
  await Promise.all([app.finish(open), app.data.saveSession(abortSession(open, 'leftScreen', open.startedAt))]);
  await app.idle();
  expect(await (await app.restart()).stored()).toMatchObject([{ status: 'completed' }]);
});

test('a clock put back during a test does not make the session unacceptable', async () => {
  const app = await runApp();
  const { startedAt } = await app.takeTest('cognition', { endedAt: '2020-01-01T00:00:00.000Z' });
  expect(server.sessions).toMatchObject([{ startedAt, endedAt: startedAt }]);
});

test('a session dated far ahead does not count as done today', async () => {
  const app = await runApp(accountOf({ consent: { sharing: false } }));
  await app.takeTest();
  const later = await app.restart(-30 * DAY_MS);
  await later.stored();
  expect(later.data.view.scheduleFacts.lastCompleted).toEqual({});
});

test("a second tab neither aborts a running test nor loses the first tab's results", async () => {
  network.online = false;
  const app = await runApp();
  const open = await app.data.startSession('cognition', []);
  const tab = await app.secondTab();
  await Promise.all([app.finish(open), tab.takeTest()]);
  await tab.data.sync();
  expect(await tab.stored()).toMatchObject([{ status: 'completed' }, { status: 'completed' }]);
  expect(await (await app.restart()).stored()).toHaveLength(2);
});

test.each([true, false])('a crash at any write loses no saved result (sharing: %s)', async (sharing) => {
  for (let changes = 0, crashed = true; crashed; changes++) {
    storage.reset();
    server.reset();
    const app = await runApp(accountOf({ consent: { sharing } }));
    await app.stored();
    storage.changesUntilCrash = changes;
    const saved = await app.takeTest().catch(() => undefined);
    const choices = { monitoring: true, sharing: !sharing, reminders: true };
    await app.data.changeConsent(choices, { sendNotShared: true }).catch(() => undefined);
    await app.idle();
    crashed = storage.changesUntilCrash <= 0;

    storage.changesUntilCrash = Infinity;
    const later = await app.restart();
    expect(later.data.view.scheduleFacts.lastCompleted.cognition).toBe(saved?.endedAt);
    await later.data.refresh();
    const completed = (await later.stored()).filter(({ status }) => status === 'completed');
    expect(completed.map(withoutDelivery)).toEqual(saved ? [saved] : []);
    expect(later.data.view).toMatchObject({ unsentCount: 0, unreadableCount: 0 });
  }
});

test('an unreadable record is set aside and reported while the rest load', async () => {
  const app = await runApp(accountOf({ consent: { sharing: false } }));
  const [bad, good] = [await app.takeTest(), await app.takeTest()];
  damage(bad.id);
  const later = await app.restart();
  expect(await later.stored()).toMatchObject([{ id: good.id }]);
  expect(keyOf(bad.id)).toContain('/setAside/');
  expect((await later.restart()).data.view.unreadableCount).toBe(1);
});

test('an unreadable record that the server holds comes back', async () => {
  const app = await runApp();
  const { id } = await app.takeTest();
  await app.data.sync();
  damage(id);
  const later = await app.restart();
  await later.stored();
  await later.data.sync();
  expect([await later.stored(), later.data.view.unreadableCount]).toMatchObject([[{ id }], 0]);
});

test('2,000 sessions take under 2 MB, and a launch reads none of them', async () => {
  const app = await runApp();
  const history = syntheticHistory('stable', { patientId: PATIENT_ID, now: new Date(app.clock.nowMs()), weeks: 560 });
  server.sessions = history.slice(-2000).map((session) => ({ ...session, receivedAt: session.endedAt }));
  await app.data.sync();
  await app.idle();
  expect(app.data.store.sessions.count('synced')).toBe(2000);
  expect(storage.bytes).toBeLessThan(2 * 1024 * 1024);

  storage.recordsRead = 0;
  const later = await app.restart();
  expect(storage.recordsRead).toBeLessThan(15);
  expect(later.data.view.scheduleFacts).toEqual(app.data.view.scheduleFacts);
  expect(await later.stored('walk')).toEqual(await app.stored('walk'));
});

test("a task's list stays the same array until one of its own sessions changes", async () => {
  const app = await runApp();
  await app.takeTest('walk');
  const walks = await app.stored('walk');
  await app.takeTest('cognition');
  await app.data.refresh();
  expect(await app.stored('walk')).toBe(walks);
});

test('a setting lasts, and one that no longer fits its schema reads as the fallback', async () => {
  const height = defineSetting('height', z.number(), 0);
  const app = await runApp();
  await app.data.store.settings.save(height, 172);
  expect((await app.restart()).data.store.settings.get(height)).toBe(172);
  expect((await app.restart()).data.store.settings.get(defineSetting('height', z.string(), 'none'))).toBe('none');
});

test('migrations run once each, resume after a crash, and a newer format is left untouched', async () => {
  const { vault } = (await runApp()).data.store;
  await vault.writeFormat(1);
  const steps = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('crash'))];
  await expect(migrate(vault, steps)).rejects.toThrow('crash');
  await migrate(vault, steps);
  await migrate(vault, steps);
  expect(steps.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);

  const before = [...storage.items];
  expect((await launch()).state.status).toBe('unavailable');
  expect([...storage.items]).toEqual(before);
});

test('a test that could not start on a full disk does not hold up the poll', async () => {
  const app = await runApp();
  storage.full = true;
  await expect(app.data.startSession('walk', [])).rejects.toThrow('full');
  storage.full = false;
  await app.data.poll();
  expect(server.requestsTo('getFingerprint')).toHaveLength(1);
});

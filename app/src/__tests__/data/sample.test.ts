import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_REMINDERS } from '@ms-monitoring/core/reminders';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { version } from '../../../package.json';
import { ANSWER_MODE } from '../../components/vision/settings';
import { WALK_HABITS } from '../../components/walk/WalkSetUp';
import { DOMINANT_HAND, HEIGHT } from '../../config/profileSettings';
import { REMINDERS } from '../../hooks/useReminders';
import { keychain, network, storage } from '../support/fakeDevice';
import { accountOf, refusal, server } from '../support/fakeServer';
import { ManualClock } from '../support/manualClock';
import { measuredScreen } from '../support/measuredScreen';
import { launch, openPatient } from '../support/phone';
import { runApp } from '../support/runningApp';

// A synthetic phone's storage and keychain for each release. Every later release must open them as they are.
const SAMPLES = join(__dirname, 'samples');
const SETTINGS = [
  measuredScreen(),
  [HEIGHT, { cm: 172 }],
  [DOMINANT_HAND, 'left'],
  [ANSWER_MODE, 'companion'],
  [WALK_HABITS, { aid: 'oneStick', carriedIn: 'belt', moreTime: true }],
  [REMINDERS, DEFAULT_REMINDERS.map((reminder) => ({ ...reminder, timeLocal: '18:30' }))],
];

async function sessionsOf({ store: { sessions } }) {
  await sessions.loadAll();
  return Object.fromEntries(sessions.items().map((session) => [session.id, session]));
}

/** Every task synced, and one session each that is not shared, refused, pending and in progress. */
async function writeSample(path) {
  server.schedule = server.schedule.map((entry) => ({ ...entry, everyDays: 14 }));
  const app = await runApp();
  for (const [setting, value] of SETTINGS) await app.data.store.settings.save(setting, value);
  for (const taskType of TASK_TYPES) await app.takeTest(taskType);
  await app.data.sync();
  for (const code of ['consentRequired', 'sessionClash']) {
    server.on.uploadSession = () => refusal(code);
    await app.takeTest();
  }
  network.online = false;
  await app.takeTest('walk');
  await app.data.startSession('vision', []);
  const [token] = server.accounts.keys();
  const known = { token, view: app.data.view, sessions: await sessionsOf(app.data) };
  writeFileSync(path, JSON.stringify({ storage: [...storage.items], keychain: [...keychain.items], known }));
}

test('this release has a stored sample (WRITE_SAMPLE=1 makes a missing one)', async () => {
  const path = join(SAMPLES, `${version}.json`);
  if (process.env.WRITE_SAMPLE && !existsSync(path)) await writeSample(path);
  expect(existsSync(path)).toBe(true);
});

test.each(readdirSync(SAMPLES))('the phone store of release %s opens, with nothing lost', async (file) => {
  const { known, ...stored } = JSON.parse(readFileSync(join(SAMPLES, file), 'utf8'));
  await storage.multiSet(stored.storage);
  keychain.items = new Map(stored.keychain);
  network.online = false;
  const data = await openPatient(await launch({ clock: new ManualClock(), appVersion: 'later' }));
  // The session that was in progress has now ended, and counts too.
  expect(data.view).toMatchObject({ ...known.view, unsentCount: 2, onlyHereCount: 4, history: 'known' });
  expect(await sessionsOf(data)).toMatchObject(known.sessions);
  for (const [setting, value] of SETTINGS) expect(data.store.settings.get(setting)).toEqual(value);

  network.online = true;
  server.accounts.set(known.token, accountOf());
  await data.refresh();
  // The one that was in progress, the pending one, and the refused one, which is offered again after an update.
  expect(server.sessions.map(({ status }) => status).sort()).toEqual(['aborted', 'completed', 'completed']);
});

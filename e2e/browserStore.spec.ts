import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import manifest from '../package.json' with { type: 'json' };
import { answerDialog, openTab, originOf, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { HISTORY, untilFetched } from './support/network';
import { upload } from './support/sessions';

// A synthetic browser's storage and keys for each release. Every later release must open them as they are.
const SAMPLES = new URL('samples/', import.meta.url);

const loseTheApi = (page) =>
  page.route('**', (route) => (route.request().resourceType() === 'xhr' ? route.abort() : route.continue()));

async function exportOfThisBrowser(page) {
  await openTab(page, 'Profile');
  await press(page, 'My data');
  await press(page, /^Export/);
  const [file] = await Promise.all([page.waitForEvent('download'), answerDialog(page, 'Export this phone only')]);
  return JSON.parse(readFileSync(await file.path(), 'utf8')).phone;
}

/** Runs in the page. It stores the keys that it is given, and returns all that are stored. */
async function exchangeKeys(given) {
  const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const opening = indexedDB.open('ms-monitoring');
  opening.onupgradeneeded = () => opening.result.createObjectStore('keys');
  const database = await settled(opening);
  const store = () => database.transaction('keys', 'readwrite').objectStore('keys');
  for (const [owner, jwk] of given) {
    const key = await crypto.subtle.importKey('jwk', jwk, 'AES-GCM', true, jwk.key_ops);
    await settled(store().put(key, owner));
  }
  const withKey = async (owner) => [owner, await crypto.subtle.exportKey('jwk', await settled(store().get(owner)))];
  return Promise.all((await settled(store().getAllKeys())).map(withKey));
}

/** Signed in, with every task synced and one result still to send. */
async function writeSample(path, { page, server, patient }) {
  for (const taskType of TASK_TYPES) await upload(patient, taskType);
  // The app's own keys cannot be read out.
  await page.addInitScript(() => {
    const generate = crypto.subtle.generateKey.bind(crypto.subtle);
    crypto.subtle.generateKey = (algorithm, _extractable, uses) => generate(algorithm, true, uses);
  });
  await page.goto(originOf(server));
  await page.getByRole('textbox').fill(patient.email);
  await page.keyboard.press('Enter');
  await expect.poll(() => server.lastCodeFor(patient.email)).not.toBe('');
  await page.getByRole('textbox', { name: /code/i }).fill(server.lastCodeFor(patient.email));
  await page.keyboard.press('Enter');
  await untilFetched(page, HISTORY);
  await loseTheApi(page);
  await press(page, /^Mood/);
  await press(page, 'Start');
  for (let item = 1; item <= 14; item++) {
    await page.getByRole('radio', { name: 'On a few days' }).click();
    await press(page, item < 14 ? 'Next' : 'Submit');
  }
  await press(page, 'Done');
  const known = await exportOfThisBrowser(page);
  const storage = await page.evaluate(() => ({ ...localStorage }));
  writeFileSync(path, JSON.stringify({ storage, keys: await page.evaluate(exchangeKeys, []), known }));
}

test('this release has a stored browser (WRITE_SAMPLE=1 makes a missing one)', async ({ page, server, patient }) => {
  const path = new URL(`${manifest.version}.json`, SAMPLES);
  if (process.env.WRITE_SAMPLE && !existsSync(path)) await writeSample(path, { page, server, patient });
  expect(existsSync(path)).toBe(true);
});

for (const file of readdirSync(SAMPLES)) {
  test(`the browser store in ${file} opens, with nothing lost`, async ({ page, server }) => {
    const { storage, keys, known } = JSON.parse(readFileSync(new URL(file, SAMPLES), 'utf8'));
    const unsent = known.sessions.find(({ sharing }) => sharing === 'pending');
    await page.goto(`${originOf(server)}/health`);
    await page.evaluate((items) => void Object.assign(localStorage, items), storage);
    await page.evaluate(exchangeKeys, keys);
    await page.clock.setFixedTime(unsent.endedAt);
    await loseTheApi(page);

    await page.goto(originOf(server));
    await expect(text(page, 'Nothing due today')).toBeVisible();
    const { sessions, ...rest } = await exportOfThisBrowser(page);
    const byId = (some) => Object.fromEntries(some.map((session) => [session.id, session]));
    expect(sessions).toHaveLength(known.sessions.length);
    expect({ ...rest, sessions: byId(sessions) }).toMatchObject({ ...known, sessions: byId(known.sessions) });
  });
}

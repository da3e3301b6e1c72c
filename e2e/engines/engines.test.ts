import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startStandIn } from '../../server/test/support/standIn';
import { originOf } from '../support/browser';
import { sessionsOf, upload } from '../support/sessions';
import { pageOf } from './drive';
import { ENGINES } from './launch';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

test.each(Object.keys(ENGINES))(
  'in %s a patient signs in, hears the cues of a walk taken offline, and its result is sent',
  async (name) => {
    const patient = await server.addPatient(await server.addFacility());
    await upload(patient, 'walk', { endedAt: '2026-01-05T10:00:00.000Z' });
    const [earlier] = await sessionsOf(patient);
    const { driver, close } = await ENGINES[name]();
    onTestFinished(close);
    await driver.manage().setTimeouts({ script: 120_000 });
    const page = pageOf(driver);

    await driver.get(originOf(server));
    await page.fill('E-mail address', patient.email);
    const mailsBefore = server.mails.length;
    await page.press('Send me a code');
    await expect.poll(() => server.mails.length).toBeGreaterThan(mailsBefore);
    await page.fill('One-time code', server.lastCodeFor(patient.email));
    await page.press('Sign in');
    await page.shows('Dexterity');

    await expect.poll(() => driver.executeScript('return navigator.serviceWorker.controller !== null')).toBe(true);
    server.setReachable(false);
    onTestFinished(() => server.setReachable(true));

    // Loaded directly, the page has had no tap that could have unlocked a sound.
    await driver.get(`${originOf(server)}/app/task/walk`);
    await page.shows(/How tall are you|No motion sensor/);
    await driver.executeScript(readFileSync(new URL('walker.js', import.meta.url), 'utf8'));
    for (const state of ['hidden', 'visible']) await driver.executeScript('setVisibility(arguments[0])', state);
    await page.press('Next');
    await page.press('Start');
    await page.shows(/Start anyway|Hold to stop/);
    if ((await page.text()).includes('Start anyway')) {
      // A machine without a desktop may have no wake lock to give.
      expect(await page.text()).not.toContain('The sounds would not play');
      await page.press('Start anyway');
    }
    // One long wait, because WebKit takes each script that the driver runs for a tap.
    expect(await driver.executeAsyncScript('cuesHeard.then(arguments[0])')).toEqual(['start', 'halfway', 'end']);
    // A sound that Start did not unlock is refused, so the cues prove something.
    if (name === 'WebKit')
      expect(await driver.executeAsyncScript('control.then(arguments[0])')).toBe('NotAllowedError');
    await page.shows('U-turns');
    await page.shows('waiting to send');
    await driver.get(originOf(server));
    await page.shows(/Walking[^]*Done/);

    server.setReachable(true);
    await driver.get(originOf(server));
    await expect.poll(() => sessionsOf(patient)).toHaveLength(2);
    const { steps, turnDegPerS } = (await sessionsOf(patient))
      .flatMap(({ results }) => results)
      .find(({ sessionId }) => sessionId !== earlier.id);
    expect(Math.abs(steps - 200)).toBeLessThanOrEqual(2);
    expect(turnDegPerS).toBe(60);
  },
);

import { DAY_MS } from '@ms-monitoring/core/calendar';
import { enter, openTab, press, text } from './support/browser';
import { poll } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { HISTORY } from './support/network';
import { upload } from './support/sessions';

test('a second device claims nothing until it has the history, then follows the server and its clock', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  await followSystemTheme(page);
  await upload(patient, 'walk');
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  let isMended = false;
  await page.route(HISTORY, async (route) => {
    await failing;
    if (!isMended) return route.abort();
    const json = await patient.ok('listSessions');
    await route.fulfill({
      json: { ...json, sessions: [...json.sessions, { ...json.sessions[0], taskType: 'balance' }] },
    });
  });
  await page.clock.install({ time: Date.now() - 365 * DAY_MS });
  await enter(page, server, patient);
  await expect(text(page, 'clock is wrong')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  fail();
  await expect(text(page, 'You can still take a test')).toBeVisible();
  await expect(text(page, /^Due$/)).toHaveCount(0);
  await inspect(page, 'home-not-loaded');
  await openTab(page, 'History');
  await press(page, 'Try again');
  await expect(text(page, 'Complete your first test')).toHaveCount(0);

  await openTab(page, 'Home');
  isMended = true;
  await page.clock.fastForward(60_000);
  await expect(page.getByTestId('task-walk')).toContainText('Done');
  await expect(text(page, 'Reload this page to see everything').first()).toBeVisible();
  const entries = [{ taskType: 'cognition', everyDays: 7, paused: true }];
  await clinician.ok('putSchedule', { body: { patientId: patient.id, revision: 0, entries } });
  await poll(page);
  await expect(page.getByTestId('task-cognition')).toContainText('Paused');
  await inspect(page, 'home-clock');
});

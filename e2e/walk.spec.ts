import { syntheticWalk } from '@ms-monitoring/core/test/walk/syntheticWalk';
import { button, enter, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { sessionsOf } from './support/sessions';
import { feedMotion, reachWalkStart, standStill, startWalk } from './support/walk';

test.beforeEach(async ({ page }) => {
  await followSystemTheme(page);
  await page.clock.install();
});

test('a walk goes from the intro to a result with its pace and rest', async ({ page, server, patient }) => {
  await enter(page, server, patient);
  await press(page, /^Walking/);
  await expect(text(page, 'Is it safe for you to walk today?')).toBeVisible();
  await inspect(page, 'walk-intro');
  await press(page, 'Yes, it is safe');
  await page.getByRole('radio', { name: 'One stick or crutch' }).click();
  await inspect(page, 'walk-set-up');
  await press(page, 'Next');
  await page.getByLabel('Height (optional)').fill('5.8');
  await press(page, 'Next');
  await expect(text(page, 'Add the unit')).toBeVisible();
  await inspect(page, 'walk-height');
  await page.getByLabel('Height (optional)').fill('1,72');
  await press(page, 'Next');
  await press(page, 'Practise first');
  await press(page, /^Start walking/);
  await inspect(page, 'walk-practice');
  await press(page, 'I know the signals');
  await page.getByRole('checkbox', { name: 'Heat' }).click();
  await expect(text(page, 'The motion sensor is silent')).toBeVisible();
  await inspect(page, 'walk-ready');

  await startWalk(page);
  const { samples, trueSteps } = syntheticWalk({ cadenceSpm: 84, rests: [{ fromS: 65, toS: 85 }] });
  await feedMotion(page, samples);
  await expect(text(page, 'This is your first result.')).toBeVisible();
  await expect(text(page, 'discuss with your care team')).toBeVisible();
  await expect(text(page, 'The walk included 15 seconds or more of rest.')).toBeVisible();
  await expect(text(page, 'sent to your care team')).toBeVisible();
  await inspect(page, 'walk-result');

  const [{ conditions, context, results }] = await sessionsOf(patient);
  expect({ conditions, context }).toEqual({
    conditions: { aid: 'oneStick', carriedIn: 'frontPocket', heightCm: 172 },
    context: ['heat'],
  });
  expect(Math.abs(results[0].steps - trueSteps)).toBeLessThanOrEqual(3);
  expect(results[0].speedMs).toBeCloseTo((results[0].steps / 120) * 0.415 * 1.72, 1);
  await press(page, 'Done');
  await expect(page.getByTestId('task-walk')).toContainText('Done');
});

test('check 3: with motion denied, the walking card and intro say so and link to settings', async ({
  page,
  context,
  server,
  patient,
}) => {
  const cdp = await context.newCDPSession(page);
  const { browserContextId } = (await cdp.send('Target.getTargetInfo')).targetInfo;
  await cdp.send('Browser.setPermission', {
    browserContextId,
    permission: { name: 'accelerometer' },
    setting: 'denied',
  });
  await enter(page, server, patient);
  await expect(page.getByTestId('task-walk')).toContainText('Motion access needed');
  await inspect(page, 'home-motion-denied');

  await press(page, /^Walking/);
  await expect(text(page, 'Allow it in settings')).toBeVisible();
  await expect(text(page, 'Motion access needed')).toBeVisible();
  await expect(button(page, 'Yes, it is safe')).toBeDisabled();
  await page.getByRole('link', { name: 'Open settings' }).click();
  await expect(text(page, 'allow motion sensors')).toBeVisible();
  await inspect(page, 'walk-denied');
});

test('check 4: a walk of 25 steps is invalid, offers Retry and leaves the task due', async ({
  page,
  server,
  patient,
}) => {
  await enter(page, server, patient);
  await reachWalkStart(page);
  await startWalk(page);
  await feedMotion(page, syntheticWalk({ maxSteps: 25 }).samples);
  await expect(text(page, 'Fewer than 40 steps were counted.')).toBeVisible();
  await expect(text(page, /counted 2[456] steps/)).toBeVisible();
  await inspect(page, 'walk-invalid');
  await expect.poll(() => sessionsOf(patient)).toMatchObject([{ status: 'invalid', reason: 'tooFewSteps' }]);

  await press(page, 'Retry');
  await expect(button(page, 'Start')).toBeEnabled();
  await page.goBack();
  await expect(page.getByTestId('task-walk')).toContainText('Due');
});

test('a silent sensor ends the walk early, as a technical fault', async ({ page, server, patient }) => {
  await enter(page, server, patient);
  await reachWalkStart(page);
  await startWalk(page);
  await page.clock.runFor(5100);
  await expect(text(page, 'The phone reported no movement data.')).toBeVisible();
});

test('a device without a sensor says so', async ({ page, server, patient }) => {
  await page.addInitScript(() => delete window.DeviceMotionEvent);
  await enter(page, server, patient, '/app/task/walk');
  await expect(text(page, /^No motion sensor/)).toBeVisible();
  await expect(button(page, 'Yes, it is safe')).toBeDisabled();
});

test('only a hold and then a confirmation stops a pocketed walk', async ({ page, server, patient }) => {
  await enter(page, server, patient);
  await reachWalkStart(page);
  await standStill(page);
  await press(page, 'Start');
  await expect(text(page, 'Keep walking')).toBeVisible();
  await inspect(page, 'walk-running');
  await press(page, 'Hold to stop');
  await expect(button(page, 'Stop the test')).toBeHidden();
  await button(page, 'Hold to stop').hover();
  await page.mouse.down();
  await expect(button(page, 'Stop the test')).toBeVisible();
  await page.mouse.up();
  await press(page, 'Stop the test');
  await expect.poll(() => sessionsOf(patient)).toMatchObject([{ status: 'aborted', reason: 'stopped' }]);
});

test('a patient for whom walking is unsafe records an attempt and is not made to walk', async ({
  page,
  server,
  patient,
}) => {
  await enter(page, server, patient, '/app/task/walk');
  await press(page, "I can't do this today");
  await page.getByRole('radio', { name: 'Not safe today' }).click();
  await inspect(page, 'unable');
  await press(page, 'Save');
  await expect(text(page, 'Noted for today')).toBeVisible();
  await inspect(page, 'unable-saved');
  await expect.poll(() => sessionsOf(patient)).toMatchObject([{ status: 'aborted', reason: 'unsafe', results: [] }]);
});

import { answerDialog, awayFor, button, enter, press, text } from './support/browser';
import { calibrate } from './support/calibration';
import { openChart, poll, sessionRowsOf, watchRecord } from './support/dashboard';
import { feelSeveralFingers, handOn, reachFirstHand, runOutHand, target, untilTarget } from './support/dexterity';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { HISTORY, TASK_SCRIPTS, untilFetched } from './support/network';
import { sessionsOf, upload } from './support/sessions';

test.beforeEach(async ({ page }) => {
  await followSystemTheme(page);
  await page.clock.install();
  await feelSeveralFingers(page);
});

async function skipHand(page) {
  await press(page, "I can't use this hand");
  await answerDialog(page, 'Skip this hand');
}

test('both hands are scored from two-finger touches, at true size, and compared with last time', async ({
  page,
  server,
  patient,
}) => {
  await upload(patient, 'dexterity', {
    score: [2, 5],
    conditions: { dominantHand: 'left' },
    endedAt: '2026-01-05T10:00:00.000Z',
  });
  await enter(page, server, patient);
  await expect(page.getByTestId('task-dexterity')).toContainText('Overdue');
  await press(page, /^Dexterity/);
  await expect(button(page, 'Next')).toBeDisabled();
  await page.getByRole('radio', { name: 'Left' }).click();
  await inspect(page, 'dexterity-dominant-hand');
  await press(page, 'Next');
  await expect(text(page, 'Measure your screen')).toBeVisible();
  await inspect(page, 'calibration');
  const pointsPerMm = await calibrate(page);
  const hand = await handOn(page, pointsPerMm);
  await inspect(page, 'dexterity-ready');
  await press(page, 'Start');
  await expect(text(page, 'Left hand first')).toBeVisible();
  await inspect(page, 'dexterity-hand');

  await press(page, 'Start left hand');
  await hand.pinch(2);
  expect((await target(page).boundingBox()).width / pointsPerMm).toBeCloseTo(16, 1);
  const between = await (await hand.grip())(0.4);
  await expect.poll(hand.targetCentre).toEqual({ x: expect.closeTo(between.x, -1), y: expect.closeTo(between.y, -1) });
  await hand.touch('touchEnd');
  await page.waitForTimeout(500);
  await (
    await hand.grip()
  )(0.4);
  await hand.touch('touchCancel');
  await page.waitForTimeout(500);
  await hand.pinch(1);
  expect(await page.evaluate(() => [visualViewport.scale, scrollX, scrollY])).toEqual([1, 0, 0]);
  await runOutHand(page);

  await press(page, 'Start right hand');
  await untilTarget(page);
  await inspect(page, 'dexterity-round');
  await runOutHand(page);
  await expect(text(page, 'Did you try with your right hand?')).toBeVisible();
  await inspect(page, 'dexterity-no-touch');
  await press(page, 'I tried, but could not');
  await expect(text(page, /^1 pinch higher than last time/)).toBeVisible();
  await expect(text(page, /^5 pinches lower than last time/)).toBeVisible();
  await inspect(page, 'dexterity-result');
  await expect.poll(() => sessionsOf(patient)).toHaveLength(2);
  const [, { conditions, results }] = await sessionsOf(patient);
  expect(conditions).toEqual({ dominantHand: 'left', pointsPerMm });
  expect(results).toMatchObject([
    { hand: 'dominant', pinches: 3, attempts: 4, drops: 1, meanMs: expect.any(Number) },
    { hand: 'nonDominant', pinches: 0 },
  ]);
  expect(results[1]).not.toHaveProperty('meanMs');
});

test('check 7: dexterity taken offline goes from pending to synced, and the clinician sees it once', async ({
  page,
  context,
  anotherPage,
  server,
  patient,
  clinician,
}) => {
  const desk = await watchRecord(await anotherPage(), server, clinician, patient);
  await enter(page, server, patient);
  await untilFetched(page, ...TASK_SCRIPTS);
  await context.setOffline(true);
  const hand = await reachFirstHand(page);
  await press(page, 'Start right hand');
  await hand.pinch(2);
  await runOutHand(page);
  await skipHand(page);
  await expect(text(page, 'Not tested').first()).toBeVisible();
  await expect(text(page, 'waiting to send')).toBeVisible();
  expect(await sessionsOf(patient)).toEqual([]);

  await context.setOffline(false);
  await expect(text(page, 'sent to your care team')).toBeVisible();
  await page.reload({ waitUntil: 'commit' });
  // A launch sends whatever it takes to be pending before it asks for the history.
  await page.waitForRequest((request) => request.method() === 'GET' && HISTORY.test(request.url()));
  await poll(desk);
  await openChart(desk, 'dexterity');
  await expect(sessionRowsOf(desk)).toHaveText([/^Right hand\s2/]);
});

for (const [name, interrupt, ending] of [
  [
    'leaving',
    (page) => page.goBack().then(() => answerDialog(page, 'Stop the test')),
    { status: 'aborted', reason: 'leftScreen' },
  ],
  ['11 s away', (page) => awayFor(page, 11_000), { status: 'aborted', reason: 'inBackground' }],
  ['9 s away', (page) => awayFor(page, 9000), { status: 'invalid', reason: 'timedPartInterrupted' }],
]) {
  test(`${name} in the middle of a hand ends the test as ${ending.status}`, async ({ page, server, patient }) => {
    await enter(page, server, patient);
    const hand = await reachFirstHand(page);
    await press(page, 'Start right hand');
    await hand.pinch(1);
    await interrupt(page);
    await expect.poll(() => sessionsOf(patient)).toMatchObject([{ ...ending, results: [] }]);
    await expect(button(page, 'Retry')).toHaveCount(name === 'leaving' ? 0 : 1);
  });
}

test('turning the phone interrupts a hand, and the finished one carries over to the retry', async ({
  page,
  server,
  patient,
}) => {
  const upright = page.viewportSize();
  await enter(page, server, patient);
  const hand = await reachFirstHand(page);
  await press(page, 'Start right hand');
  await hand.pinch(1);
  await press(page, 'Stop');
  await expect(target(page)).toHaveCount(0);
  await answerDialog(page, 'Keep going');
  await hand.pinch(1);
  await runOutHand(page);
  await expect(text(page, 'stay in the app')).toBeVisible();

  await press(page, 'Start left hand');
  await untilTarget(page);
  await page.setViewportSize({ width: upright.height, height: upright.width });
  await expect(text(page, 'Your right hand is done')).toBeVisible();
  await page.setViewportSize(upright);
  await press(page, 'Retry');
  await inspect(page, 'dexterity-carry-over');
  await press(page, 'Start');
  await press(page, "I can't use this hand");
  await page.getByRole('switch', { name: 'Always leave this hand out' }).click();
  await answerDialog(page, 'Skip this hand');
  await expect
    .poll(() => sessionsOf(patient))
    .toMatchObject([
      { status: 'invalid', reason: 'timedPartInterrupted', results: [] },
      { flags: ['paused', 'handCarriedOver'], conditions: { untestable: ['left'] }, results: [{ pinches: 2 }] },
    ]);
});

test('a half-second flicker in the middle of a hand is only noted', async ({ page, server, patient }) => {
  await enter(page, server, patient);
  const hand = await reachFirstHand(page);
  await skipHand(page);
  await press(page, 'Start left hand');
  await hand.pinch(1);
  await awayFor(page, 500);
  await hand.pinch(1);
  await runOutHand(page);
  await expect
    .poll(() => sessionsOf(patient))
    .toMatchObject([{ flags: ['handSkipped', 'briefInterruption'], results: [{ hand: 'nonDominant', pinches: 2 }] }]);
});

test('a frozen screen takes none of the 30 seconds', async ({ page, server, patient }) => {
  await enter(page, server, patient);
  const hand = await reachFirstHand(page);
  await skipHand(page);
  await press(page, 'Start left hand');
  await untilTarget(page);
  await page.clock.fastForward(40_000);
  await hand.pinch(1);
  await runOutHand(page);
  await expect.poll(() => sessionsOf(patient)).toMatchObject([{ status: 'completed', results: [{ pinches: 1 }] }]);
  expect((await sessionsOf(patient))[0].results[0].meanMs).toBeLessThan(10_000);
});

test('an implausible card size is refused with the reason', async ({ page, server, patient }) => {
  await enter(page, server, patient, '/app/task/vision');
  await press(page, 'Next');
  await press(page, 'Measure with a card');
  await inspect(page, 'calibration-gauge');
  const gapPt = async () => (await page.getByTestId('card-gap').boundingBox()).height;
  const before = await gapPt();
  await button(page, 'Larger gap').press('Enter');
  await expect.poll(gapPt).toBe(before + 2);
  await page.getByRole('slider').click({ position: { x: 12, y: 28 } });
  await press(page, 'Save');
  await expect(text(page, 'too small for a bank card')).toBeVisible();
});

test('a device without multi-touch is told so, and cannot start', async ({ page, server, patient }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'maxTouchPoints', { value: 1 }));
  await enter(page, server, patient, '/app/task/dexterity');
  await expect(text(page, 'cannot feel two fingers')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
  await inspect(page, 'dexterity-intro');
});

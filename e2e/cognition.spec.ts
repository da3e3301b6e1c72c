import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { awayFor, button, enter, press, text } from './support/browser';
import {
  answer,
  centreOfKey,
  keypad,
  passLeadIn,
  prompt,
  rightDigit,
  runOut,
  startRound,
  tapKey,
  wrongDigit,
} from './support/cognition';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';

const latestOf = async (patient) => (await patient.ok('listSessions')).sessions.slice(1).at(-1);

test.beforeEach(async ({ page }) => {
  await followSystemTheme(page);
  await page.clock.install();
});

/** An earlier score of 47 makes practice optional. */
async function begin(page, server, patient) {
  await patient.ok('uploadSession', { body: syntheticSession('cognition', { patientId: patient.id, score: 47 }) });
  await enter(page, server, patient);
  await expect(page.getByTestId('task-cognition')).toContainText('Overdue');
  await press(page, /^Cognition/);
  await startRound(page);
}

async function finishWithoutBaseline(page) {
  await runOut(page);
  await press(page, 'Skip this part');
  await expect(text(page, 'All done')).toBeVisible();
}

test('a first test goes from Home through practice and baseline to the clinician', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  await enter(page, server, patient);
  await press(page, /^Cognition/);
  await expect(text(page, 'Each symbol has a number')).toBeVisible();
  await inspect(page, 'cognition-intro-key');
  await press(page, 'Next');
  await inspect(page, 'cognition-intro-tap');
  await press(page, 'Next');
  await expect(button(page, 'Start')).toBeHidden();

  await press(page, 'Practise first');
  await answer(page, 1, wrongDigit);
  await expect(text(page, `Look: it is ${await rightDigit(page)}`)).toBeVisible();
  await inspect(page, 'cognition-practice');
  await answer(page, 10);
  await expect(button(page, 'Start')).toBeVisible();

  await startRound(page);
  await answer(page, 12);
  await page.clock.resume();
  await inspect(page, 'cognition-test');
  await runOut(page);
  await expect(text(page, 'One last, short part')).toBeVisible();
  await inspect(page, 'cognition-baseline-intro');
  await startRound(page);
  await answer(page, 5);
  await runOut(page);

  await expect(text(page, 'This is your first result.')).toBeVisible();
  await expect(page.getByRole('img', { name: '0–30 s: 12' })).toBeVisible();
  await expect(text(page, 'sent to your care team')).toBeVisible();
  await inspect(page, 'cognition-result');
  const { sessions } = await clinician.ok('listSessions', { query: { patientId: patient.id } });
  expect(sessions).toMatchObject([
    { status: 'completed', results: [{ correct: 12, errors: 0, medianResponseMs: 1000, baselineCorrect: 5 }] },
  ]);
  await press(page, 'Done');
  await expect(page.getByTestId('task-cognition')).toContainText('Done');
});

test('check 5: 52 correct and 3 errors show 52 and the difference from the previous session', async ({
  page,
  server,
  patient,
}) => {
  await begin(page, server, patient);
  await answer(page, 52);
  await answer(page, 3, wrongDigit);
  await finishWithoutBaseline(page);
  await expect(text(page, /^52$/)).toBeVisible();
  await expect(text(page, /^5 answers higher than last time/)).toBeVisible();
  await expect.poll(() => latestOf(patient)).toMatchObject({ results: [{ correct: 52, errors: 3 }] });
  await inspect(page, 'cognition-result-compared');
});

for (const fontSize of ['100%', '200%']) {
  test(`key, symbol and keypad fit 320 x 568 at ${fontSize} text`, async ({ page, server, patient }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await begin(page, server, patient);
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
    const keys = await keypad(page).getByRole('button').all();
    const parts = [page.getByRole('group', { name: 'Key', exact: true }), prompt(page), ...keys];
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });

    const [key, symbol, ...boxes] = await Promise.all(parts.map((part) => part.boundingBox()));
    expect(boxes).toHaveLength(9);
    expect(key.y + key.height).toBeLessThan(symbol.y);
    expect(symbol.y + symbol.height).toBeLessThan(boxes[0].y);
    expect(Math.min(...boxes.flatMap(({ width, height }) => [width, height]))).toBeGreaterThanOrEqual(56);
  });
}

test('digit keys and Enter answer, and a held key answers once', async ({ page, server, patient }) => {
  await begin(page, server, patient);
  await page.clock.fastForward(1000);
  const held = String(await rightDigit(page));
  await page.keyboard.down(held);
  await page.clock.fastForward(1000);
  await page.keyboard.down(held);
  await page.keyboard.up(held);
  await page.keyboard.press(`Digit${await rightDigit(page)}`);
  await page.clock.fastForward(1000);
  await button(page, String(await rightDigit(page))).press('Enter');
  await finishWithoutBaseline(page);
  await expect
    .poll(() => latestOf(patient))
    .toMatchObject({ conditions: { input: 'keyboard' }, results: [{ correct: 3, errors: 0 }] });
});

test('a resting finger, a bounce and a cancelled touch change no score', async ({ page, context, server, patient }) => {
  await begin(page, server, patient);
  const cdp = await context.newCDPSession(page);
  const touch = (type, touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  const palm = { id: 0, x: 20, y: 300 };
  const nextKey = async () => ({ id: 1, ...(await centreOfKey(page, await rightDigit(page))) });

  await touch('touchStart', [palm]);
  for (let count = 0; count < 3; count++) {
    await page.clock.fastForward(1000);
    const finger = await nextKey();
    for (let bounce = 0; bounce < 3; bounce++) {
      await touch('touchStart', [palm, finger]);
      await touch('touchEnd', [finger]);
      await page.clock.fastForward(250);
    }
  }
  await touch('touchStart', [palm, await nextKey()]);
  await touch('touchCancel', []);
  await finishWithoutBaseline(page);
  await expect.poll(() => latestOf(patient)).toMatchObject({ results: [{ correct: 4, errors: 0 }] });
});

test('a 3 s stall and a changed wall clock change no score', async ({ page, server, patient }) => {
  await begin(page, server, patient);
  await answer(page, 2);
  const now = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(now + 3_600_000);
  await answer(page, 1);
  await page.clock.setSystemTime(now - 3_600_000);

  // A touch at 4 s and an impatient second one, both heard only at 7 s.
  const point = await centreOfKey(page, await rightDigit(page));
  await page.clock.fastForward(4000);
  for (const agoMs of [3000, 1500]) {
    await keypad(page).evaluate(
      (element, { x, y, agoMs }) => {
        const event = new PointerEvent('pointerdown', { clientX: x, clientY: y });
        element.dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: performance.now() - agoMs }));
      },
      { ...point, agoMs },
    );
  }
  await page.clock.fastForward(85_900);
  await tapKey(page, await rightDigit(page));
  await page.clock.fastForward(300);
  await tapKey(page, 5);
  await finishWithoutBaseline(page);
  await expect
    .poll(() => latestOf(patient))
    .toMatchObject({ status: 'completed', results: [{ correct: 5, errors: 0, correctPer30s: [4, 0, 1] }] });
});

test('leaving mid-test aborts', async ({ page, server, patient }) => {
  await begin(page, server, patient);
  await answer(page, 2);
  await page.goBack();
  await press(page, 'Stop the test');
  await page.clock.resume();
  await expect(page).toHaveURL(/home$/);
  await expect.poll(() => latestOf(patient)).toMatchObject({ status: 'aborted', reason: 'leftScreen', results: [] });
});

test('the stop question stops the clock, hides the symbols and takes no answers', async ({ page, server, patient }) => {
  await begin(page, server, patient);
  await answer(page, 1);
  await press(page, 'Stop');
  await expect(text(page, 'The clock has stopped')).toBeVisible();
  await expect(page.locator('[aria-label^="Match: "], [aria-label^="leaf: "]')).toHaveCount(0);
  await page.clock.runFor(9000);
  await page.keyboard.press('1');
  await press(page, 'Keep going');
  await passLeadIn(page);
  await page.clock.fastForward(87_000);
  await answer(page, 1);
  await finishWithoutBaseline(page);
  await expect
    .poll(() => latestOf(patient))
    .toMatchObject({ flags: ['longPause', 'paused'], results: [{ correct: 2, errors: 0 }] });
});

for (const [awayMs, status, reason] of [
  [11_000, 'aborted', 'inBackground'],
  [9000, 'invalid', 'timedPartInterrupted'],
]) {
  test(`${awayMs / 1000} s in the background ends as ${status}, with a retry`, async ({ page, server, patient }) => {
    await begin(page, server, patient);
    await answer(page, 2);
    await awayFor(page, awayMs);
    await page.clock.resume();
    await expect.poll(() => latestOf(patient)).toMatchObject({ status, reason, results: [] });

    await press(page, 'Retry');
    await startRound(page);
    await answer(page, 1);
    await finishWithoutBaseline(page);
    await expect.poll(() => latestOf(patient)).toMatchObject({ status: 'completed', results: [{ correct: 1 }] });
  });
}

test('a half-second flicker is noted and the test goes on', async ({ page, server, patient }) => {
  await begin(page, server, patient);
  await answer(page, 2);
  await awayFor(page, 500);
  await answer(page, 2);
  await finishWithoutBaseline(page);
  await expect
    .poll(() => latestOf(patient))
    .toMatchObject({
      status: 'completed',
      flags: expect.arrayContaining(['briefInterruption']),
      results: [{ correct: 4 }],
    });
});

for (const [name, interrupt] of [
  ['11 s in the background', (page) => awayFor(page, 11_000)],
  ['leaving', (page) => page.goBack()],
]) {
  test(`${name} in the baseline keeps the score`, async ({ page, server, patient }) => {
    await begin(page, server, patient);
    await answer(page, 3);
    await runOut(page);
    await expect(text(page, 'One last, short part')).toBeVisible();
    await startRound(page);
    await answer(page, 2);
    await page.clock.resume();
    await interrupt(page);
    await expect.poll(() => latestOf(patient)).toMatchObject({ status: 'completed', results: [{ correct: 3 }] });
    expect((await latestOf(patient)).results[0].baselineCorrect).toBeUndefined();
  });
}

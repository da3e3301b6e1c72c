import { button, enter, press, text } from './support/browser';
import { expect, test } from './support/fixtures';

/** Two real touches, 250 ms and 12 points apart by their own timestamps, however busy the machine is. */
async function tremblingFinger(page) {
  const cdp = await page.context().newCDPSession(page);
  let atS = Date.now() / 1000;
  return async (target, nextPage) => {
    const { x, y, width, height } = await target.boundingBox();
    const tap = async (afterS, offset) => {
      const touchPoints = [{ x: x + width / 2 + offset, y: y + height / 2 }];
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp: (atS += afterS) });
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: (atS += 0.08) });
    };
    await tap(1, 0);
    await expect(nextPage).toBeVisible();
    await tap(0.17, 12);
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 100)));
    await expect(nextPage).toBeVisible();
  };
}

test('a second tap presses nothing on the next page, and keys and single clicks all count', async ({
  page,
  server,
  patient,
}) => {
  const tapTwice = await tremblingFinger(page);
  await enter(page, server, patient, '/app/task/moodQ');
  await press(page, 'Next');
  await press(page, 'Start');
  await tapTwice(button(page, 'Next'), text(page, 'Mood: 2 of 14'));
  await tapTwice(button(page, 'Next'), text(page, 'Mood: 3 of 14'));
  await button(page, 'Next').dblclick();
  for (let count = 0; count < 2; count++) await press(page, 'Next');
  for (let count = 0; count < 2; count++) await button(page, 'Next').press('Enter');
  await expect(text(page, 'Mood: 8 of 14')).toBeVisible();

  await enter(page, server, patient, '/app/details');
  const leftEye = { name: 'Left eye' };
  await page.getByRole('checkbox', leftEye).scrollIntoViewIfNeeded();
  await tapTwice(page.getByRole('checkbox', leftEye), page.getByRole('checkbox', { ...leftEye, checked: true }));
});

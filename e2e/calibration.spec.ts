import { enter, press } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';

test("the gauge's lower line can be dragged", async ({ page, server, patient }) => {
  await followSystemTheme(page);
  await enter(page, server, patient, '/app/task/vision');
  await press(page, 'Next');
  await press(page, 'Measure with a card');
  const gap = page.getByTestId('card-gap');
  const { y, height } = await gap.boundingBox();
  await page.mouse.move(40, y + height + 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height - 38, { steps: 4 });
  await page.mouse.up();
  await expect(gap).toHaveCSS('height', `${height - 40}px`);
  await inspect(page, 'calibration-dragged');
});

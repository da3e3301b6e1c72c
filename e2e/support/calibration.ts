import { CARD_SHORT_SIDE_MM } from '@ms-monitoring/core/calibration';
import { expect, type Page } from '@playwright/test';
import { press, text } from './browser';

/** Accepts the gauge as it opens, and returns the points in a millimetre that its drawn gap stands for. */
export async function calibrate(page: Page): Promise<number> {
  await press(page, 'Measure with a card');
  const gap = await page.getByTestId('card-gap').boundingBox();
  await press(page, 'Save');
  await expect(text(page, 'This screen is measured.')).toBeVisible();
  await press(page, 'Next');
  return gap!.height / CARD_SHORT_SIDE_MM;
}

import { expect, type Page } from '@playwright/test';
import { PHONE, press, text } from './browser';

export const IPHONE = { ...PHONE, userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) Safari/604.1' };
export const ANDROID = { ...PHONE, userAgent: 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile' };

/** Waits until the worker has stored the app, then empties the browser's own cache, which could stand in for it. */
export async function untilStored(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 90_000,
  });
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

export const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const held = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return held.flat().map(({ url }) => new URL(url).pathname);
  });

export async function startQuestionnaire(page: Page) {
  await press(page, 'Next');
  await press(page, 'Start');
  await expect(page.getByRole('radio').first()).toBeVisible();
}

export async function finishQuestionnaire(page: Page, items: number) {
  for (let item = 1; item <= items; item++) {
    await page.getByRole('radio').nth(1).click();
    await press(page, item < items ? 'Next' : 'Submit');
  }
  await expect(text(page, 'All done')).toBeVisible();
}

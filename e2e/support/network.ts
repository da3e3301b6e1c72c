import { expect, type Page } from '@playwright/test';

export const TASKS_SCRIPT = /\/taskScreens-\w+\.js$/;
export const HISTORY = /\/sessions(\?|$)/;

/** Waits for whole replies by name. Playwright's `networkidle` also fires while a busy page has yet to ask for them. */
export async function untilFetched(page: Page, ...urls: RegExp[]) {
  const missing = async () => {
    const finished = (await page.requests()).filter((one) => one.method() === 'GET' && one.timing().responseEnd >= 0);
    return urls.filter((url) => !finished.some((one) => url.test(one.url())));
  };
  await expect.poll(missing).toEqual([]);
}

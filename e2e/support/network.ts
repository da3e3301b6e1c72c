import { expect, type Page } from '@playwright/test';

export const TASK_SCRIPTS = ['WalkTest', 'DexterityScreen', 'CognitionScreen', 'VisionScreen', 'Questionnaire'].map(
  (name) => new RegExp(`/${name}-\\w+\\.js$`),
);
export const HISTORY = /\/sessions(\?|$)/;

/** Waits for whole replies by name. Playwright's `networkidle` also fires while a busy page has yet to ask for them. */
export async function untilFetched(page: Page, ...urls: RegExp[]) {
  for (const url of urls) {
    await expect(async () => {
      const request = (await page.requests()).findLast((one) => one.method() === 'GET' && url.test(one.url()));
      const response = await request?.response();
      expect(await response?.body(), `the reply to ${url}`).toBeDefined();
    }).toPass({ timeout: 30_000 });
  }
}

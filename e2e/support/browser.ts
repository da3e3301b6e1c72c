import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { TAB_TOKEN_KEY } from '@ms-monitoring/core/api/web';
import type { Page } from '@playwright/test';

const PLACE = { locale: 'en-GB', timezoneId: 'Europe/Paris' };
export const PHONE = {
  ...PLACE,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  // A phone's browser grants these without asking, and the headless shell does not.
  permissions: ['screen-wake-lock', 'accelerometer', 'gyroscope'],
};
export const DESK = { ...PLACE, viewport: { width: 1280, height: 900 }, hasTouch: false };

export function launchOptions() {
  // The headless shell starts no window for each test, which takes much less time.
  const onPath = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath };
}

/** Passkeys work on localhost only, so pages are opened by that name. */
export const originOf = (server: { url: string }) => server.url.replace('127.0.0.1', 'localhost');

/** Opens the app already signed in. */
export async function enter(page: Page, server: { url: string }, { token }: { token: string }, path = '/') {
  await page.goto(`${originOf(server)}/health`);
  await page.evaluate(([key, value]) => sessionStorage.setItem(key!, value!), [TAB_TOKEN_KEY, token]);
  await page.goto(originOf(server) + path);
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const press = (page: Page, name: string | RegExp) => button(page, name).click();

/** Text that is on show: screens below the top one stay in the page. */
export const text = (page: Page, wanted: string | RegExp) => page.getByText(wanted).filter({ visible: true });

async function setForeground(page: Page, inForeground: boolean) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    inForeground ? 'visible' : 'hidden',
  );
}

/** Hides the page for a time on its clock, which must be installed. */
export async function awayFor(page: Page, ms: number) {
  await setForeground(page, false);
  await page.clock.fastForward(ms);
  await setForeground(page, true);
}

export const answerDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

import { expect, type Page } from '@playwright/test';
import { press, text } from './browser';

export const prompt = (page: Page) => page.getByRole('img', { name: /^Match: / });
export const keypad = (page: Page) => page.getByRole('group', { name: 'Keypad' });

/** Reads the prompt and looks it up in the key, as a patient does. */
export const rightDigit = (page: Page) =>
  page.evaluate(() => {
    const name = document.querySelector('[aria-label^="Match: "]')?.ariaLabel?.replace('Match: ', '');
    return Number(name) || Number(document.querySelector(`[aria-label^="${name}: "]`)?.ariaLabel?.at(-1));
  });

export const wrongDigit = async (page: Page) => ((await rightDigit(page)) % 9) + 1;

export const centreOfKey = (page: Page, digit: number) =>
  page.evaluate((index) => {
    const keys = document.querySelectorAll('[aria-label=Keypad] button');
    const { x, y, width, height } = keys[index]!.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  }, digit - 1);

export async function tapKey(page: Page, digit: number) {
  const { x, y } = await centreOfKey(page, digit);
  await page.touchscreen.tap(x, y);
}

/** Answers by touch, one a second on the page's paused clock. */
export async function answer(page: Page, count: number, choose = rightDigit) {
  for (let done = 0; done < count; done++) {
    await page.clock.fastForward(1000);
    await tapKey(page, await choose(page));
  }
}

/** A jump of the paused clock can come before the timer that it is meant to fire has been set, so it is repeated. */
async function jumpUntil(page: Page, stepMs: number, isThere: () => Promise<void>) {
  await expect(async () => {
    await page.clock.fastForward(stepMs);
    await isThere();
  }).toPass({ timeout: 30_000 });
}

export async function passLeadIn(page: Page) {
  await expect(text(page, 'Get ready')).toBeVisible();
  await jumpUntil(page, 3000, () => expect(prompt(page)).toBeVisible({ timeout: 5000 }));
}

/** Presses Start and pauses the page's clock, which must be installed, at the first prompt. */
export async function startRound(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await press(page, 'Start');
  await passLeadIn(page);
}

/** Lets the round's time run out, and leaves the clock running. */
export async function runOut(page: Page) {
  const over = text(page, /^(Time is up|One last, short part|All done)$/);
  await jumpUntil(page, 90_000, () => expect(over).toBeVisible({ timeout: 5000 }));
  await page.clock.resume();
}

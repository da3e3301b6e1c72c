import { By } from 'selenium-webdriver';
import { expect, vi } from 'vitest';

/** Each action waits for its element, as Playwright's do. */
export function pageOf(driver) {
  const on = (xpath, act) =>
    vi.waitFor(async () => act(await driver.findElement(By.xpath(`(${xpath})[last()]`))), {
      timeout: 90_000,
      interval: 250,
    });
  const text = () => driver.executeScript('return document.body.innerText');
  return {
    text,
    shows: (wanted) => expect.poll(text).toMatch(wanted),
    press: (name) => on(`//button[normalize-space()="${name}" and not(@disabled)]`, (button) => button.click()),
    fill: (label, typed) =>
      on(`//input[@aria-label="${label}"]`, async (input) => {
        await input.clear();
        await input.sendKeys(typed);
        expect(await input.getAttribute('value')).toBe(typed);
      }),
  };
}

import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const NARROW = { width: 320, height: 568 };

/** Makes the app follow the system's theme, so that `inspect` can see both. Call it before the app opens. */
export const followSystemTheme = (page: Page) =>
  page.addInitScript(() => localStorage.setItem('ms-monitoring.theme', 'system'));

async function snap(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, `${name}.png`) });
}

/** Words that run off the side of the window, other than in a strip that scrolls sideways. */
function clippedText(): string[] {
  const inStrip = (element: Element | null): boolean =>
    element !== null && (/auto|scroll/.test(getComputedStyle(element).overflowX) || inStrip(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1) && !inStrip(element);
    })
    .map((element) => element.textContent ?? '');
}

async function resize(page: Page, size: { width: number; height: number }, textSize: string) {
  await page.evaluate((value) => (document.documentElement.style.fontSize = value), textSize);
  await page.setViewportSize(size);
}

/** A new viewport also gives the page a new screen, which the app would rightly want measured again. */
const keepScreenSize = (page: Page) =>
  page.evaluate(() => {
    for (const side of ['width', 'height'] as const) Object.defineProperty(screen, side, { value: screen[side] });
  });

/**
 * Checks the screen on show: axe in both themes, then 320 wide at 200% text. With SCREENSHOTS set to a folder, it
 * saves a picture of each. The page's clock must be running. `exclude` selects stimuli that are exempt.
 */
export async function inspect(page: Page, name: string, { exclude }: { exclude?: string } = {}) {
  const size = page.viewportSize() ?? NARROW;
  await page.mouse.move(0, 0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await expect(async () => {
      const axe = new AxeBuilder({ page }).withTags(WCAG).setLegacyMode();
      const { violations } = await (exclude ? axe.exclude(exclude) : axe).analyze();
      expect(violations.map(({ id, nodes }) => `${name}, ${colorScheme}: ${id} ${nodes[0]?.html}`)).toEqual([]);
    }).toPass({ timeout: 15_000 });
    await snap(page, `${name}-${colorScheme}`);
  }
  await keepScreenSize(page);
  await resize(page, NARROW, '200%');
  await expect.poll(() => page.evaluate(clippedText), `${name} at 320 wide and 200% text`).toEqual([]);
  await snap(page, `${name}-large`);
  await resize(page, size, '');
}

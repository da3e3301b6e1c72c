import { michelson } from '@ms-monitoring/core/test/vision/contrast';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { press, text } from './browser';
import { calibrate } from './calibration';

export const letterLine = (page: Page) => page.getByTestId('letter-line');

export async function lettersShown(page: Page) {
  await expect(letterLine(page)).toBeVisible();
  return page.getByTestId(/^shown-/).evaluateAll((all) => all.map(({ dataset }) => dataset.testid!.slice(-1)));
}

/** Presses each key clear of the guard against tremor. The page's clock must be installed. */
export async function pressKeys(page: Page, keys: string[]) {
  for (const key of keys) {
    await page.clock.fastForward(400);
    await page.locator(key.length === 1 ? `[aria-label="${key}"]` : `text="${key}"`).dispatchEvent('click');
  }
}

export const readLine = async (page: Page) => pressKeys(page, [...(await lettersShown(page)), 'Next line']);
export const missLine = (page: Page) => pressKeys(page, [...Array<string>(5).fill('Can’t see'), 'Next line']);

/** From the first intro step to the last, calling `look` on those between. Returns the points in a millimetre. */
export async function passVisionIntro(page: Page, look?: (step: string) => Promise<void>): Promise<number> {
  await press(page, 'Next');
  const pointsPerMm = await calibrate(page);
  const steps = { distance: 'Hold the screen 40 cm away', cover: 'One eye at a time', answers: 'How will you answer?' };
  for (const [step, title] of Object.entries(steps)) {
    await expect(text(page, title)).toBeVisible();
    await look?.(step);
    await press(page, 'Next');
  }
  return pointsPerMm;
}

const runsOf = (marks: boolean[]) =>
  [...marks.map(Number).join('').matchAll(/1+/g)].map(({ index, 0: run }) => ({ from: index, length: run.length }));

/** What a screenshot of the chart shows: its contrast, and each letter's height in device pixels. */
export async function measureLine(page: Page) {
  const box = (await letterLine(page).boundingBox())!;
  // At a fractional scale, the last column of a screenshot lies partly outside the window.
  const { width, height, data } = PNG.sync.read(await page.screenshot({ clip: { ...box, width: box.width - 2 } }));
  const levelAt = (x: number, y: number) => data[4 * (y * width + x) + 1]!;
  const ground = levelAt(width >> 1, 2);
  let darkest = ground;
  const inkedColumns = Array.from({ length: width }, () => false);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      darkest = Math.min(darkest, levelAt(x, y));
      inkedColumns[x] ||= levelAt(x, y) !== ground;
    }
  }
  // A row at a letter's edge counts by how dark it gets.
  const heightsPx = runsOf(inkedColumns).map(({ from, length }) => {
    let total = 0;
    for (let y = 0; y < height; y++) {
      total += ground - Math.min(...Array.from({ length }, (_, x) => levelAt(from + x, y)));
    }
    return total / (ground - darkest);
  });
  return { contrast: michelson(ground, darkest), heightsPx };
}

import type { MotionSample } from '@ms-monitoring/core/walk/motion';
import { expect, type Page } from '@playwright/test';
import { button, press, text } from './browser';

/** From Home through a first walking intro, to where Start shows. */
export async function reachWalkStart(page: Page, height = '') {
  await press(page, /^Walking/);
  await press(page, 'Yes, it is safe');
  await press(page, 'Next');
  await page.getByLabel('Height (optional)').fill(height);
  await press(page, 'Next');
  await press(page, 'Practise first');
  await press(page, 'I know the signals');
  await expect(button(page, 'Start')).toBeVisible();
}

/** Presses Start and stops the page's clock at the end of the countdown. The clock must be installed. */
export async function startWalk(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await press(page, 'Start');
  await expect(text(page, 'Get ready')).toBeVisible();
  await expect(async () => {
    await page.clock.runFor(6000);
    await expect(text(page, 'Keep walking')).toBeVisible({ timeout: 5000 });
  }).toPass();
}

/** Plays samples, timed from now, as the browser's own motion events, and lets the clock run on to the result. */
export async function feedMotion(page: Page, samples: MotionSample[]) {
  await page.evaluate((all) => {
    const zeroMs = performance.now();
    let next = 0;
    const timer = setInterval(() => {
      for (let sample = all[next]; sample && zeroMs + sample.tMs <= performance.now(); sample = all[++next]) {
        const { tMs, ax, ay, az } = sample;
        const accelerationIncludingGravity = { x: ax * 9.80665, y: ay * 9.80665, z: az * 9.80665 };
        const event = new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity });
        window.dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: zeroMs + tMs }));
      }
      if (next === all.length) clearInterval(timer);
    }, 100);
  }, samples);
  await page.clock.runFor(122_000);
  await page.clock.resume();
}

/** A sensor that keeps reporting. Its own clock has no holes, however the page stalls. */
export const standStill = (page: Page) =>
  page.evaluate(() => {
    let sampledMs = performance.now();
    setInterval(() => {
      const event = new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity: { x: 0, y: 9.8, z: 0 } });
      dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: (sampledMs += 100) }));
    }, 100);
  });

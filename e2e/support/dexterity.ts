import type { Point } from '@ms-monitoring/core/dexterity/geometry';
import { expect, type Page } from '@playwright/test';
import { button, press } from './browser';
import { calibrate } from './calibration';

const OPEN_MM = 19;
const CLOSED_MM = 7;

export const target = (page: Page) => page.getByTestId('pinch-target');
export const untilTarget = (page: Page) => expect(target(page)).toHaveCSS('opacity', '1');

/** Playwright's own touch screen reports a single touch point. */
export async function feelSeveralFingers(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 5 });
}

async function centreOf(page: Page, testId: string): Promise<Point> {
  const { x, y, width, height } = (await page.getByTestId(testId).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** A thumb and a finger, as the browser's own touch events. */
export async function handOn(page: Page, pointsPerMm: number) {
  const cdp = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', touchPoints: Point[] = []) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  const around = ({ x, y }: Point, reachMm: number) =>
    [-1, 1].map((side, id) => ({ id, x: x + side * reachMm * pointsPerMm, y }));

  /** Closes on the target. The returned function drags it that share of the way to the goal. */
  async function grip() {
    await untilTarget(page);
    const [from, to] = [await centreOf(page, 'pinch-target'), await centreOf(page, 'pinch-goal')];
    await touch('touchStart', around(from, OPEN_MM));
    for (const reachMm of [13, CLOSED_MM]) await touch('touchMove', around(from, reachMm));
    return async (share: number) => {
      const at = { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
      await touch('touchMove', around(at, CLOSED_MM));
      return at;
    };
  }

  async function pinch(count: number) {
    for (let done = 0; done < count; done++) {
      const dragTo = await grip();
      for (const share of [0.3, 0.6, 1]) await dragTo(share);
      await touch('touchEnd');
      // Longer than the gap before the next target, so the last one is not taken for it.
      await page.evaluate(() => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 300)));
    }
  }

  return { touch, grip, pinch, targetCentre: () => centreOf(page, 'pinch-target') };
}

/** From Home through a first intro and its practice, to where the first hand can start. */
export async function reachFirstHand(page: Page) {
  await press(page, /^Dexterity/);
  await press(page, 'Next');
  await page.getByRole('radio', { name: 'Right' }).click();
  await press(page, 'Next');
  const hand = await handOn(page, await calibrate(page));
  await press(page, 'Practise first');
  await hand.pinch(3);
  await press(page, 'Start');
  await expect(button(page, 'Start right hand')).toBeVisible();
  return hand;
}

/** Lets a hand's time run out. The page's clock must be installed. */
export async function runOutHand(page: Page) {
  await untilTarget(page);
  await page.clock.runFor(30_000);
  await expect(target(page)).toHaveCount(0);
}

import { button, enter, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload } from './support/sessions';
import { standStill } from './support/walk';

/** Gives Chromium an iPhone's rules. What it allows can be changed through `window.phone`. */
function actAsSafari() {
  const phone = (window.phone = { motion: 'granted', wakeLock: true, locks: [] });
  delete Navigator.prototype.vibrate;
  navigator.permissions.query = () => Promise.reject(new TypeError('Type error'));
  DeviceMotionEvent.requestPermission = async () => phone.motion;
  navigator.wakeLock.request = async () => {
    if (!phone.wakeLock) throw new DOMException('Permission was denied', 'NotAllowedError');
    const lock = { released: false, release: async () => void (lock.released = true) };
    phone.locks.push(lock);
    return lock;
  };
}

const locksHeld = (page) => page.evaluate(() => window.phone.locks.filter(({ released }) => !released).length);

test.beforeEach(async ({ page, server, patient }) => {
  await followSystemTheme(page);
  await page.addInitScript(actAsSafari);
  await upload(patient, 'walk', { endedAt: '2026-01-05T10:00:00.000Z' });
  await enter(page, server, patient, '/app/task/walk');
  await expect(text(page, 'How tall are you?')).toBeVisible();
  await press(page, 'Next');
});

test('the wake lock comes back with the tab, and what is missing is said before the walk', async ({ page }) => {
  await expect(text(page, 'Sounds mark the start')).toBeVisible();
  await expect(text(page, 'vibration')).toHaveCount(0);
  await inspect(page, 'walk-returning');
  await page.evaluate(() => {
    window.phone.locks.forEach((lock) => lock.release());
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => locksHeld(page)).toBe(1);

  await page.evaluate(() => {
    window.phone.wakeLock = false;
    window.phone.locks.forEach((lock) => lock.release());
    HTMLMediaElement.prototype.play = () => Promise.reject(new DOMException('Not allowed', 'NotAllowedError'));
  });
  await standStill(page);
  await press(page, 'Start');
  await expect(text(page, 'The sounds would not play')).toBeVisible();
  await expect(text(page, 'The screen may lock')).toBeVisible();
  await inspect(page, 'walk-missing');

  await press(page, 'Start anyway');
  await expect(text(page, 'Touches are ignored')).toHaveCSS('touch-action', 'pan-y');
  await expect(button(page, 'Hold to stop')).toHaveCSS('touch-action', 'none');
  await expect(page.locator('html')).toHaveCSS('overscroll-behavior-y', 'none');

  // 5 mm of tremor is about 31 points each way.
  const box = await button(page, 'Hold to stop').boundingBox();
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, offset) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: box.x + box.width / 2 + offset, y: box.y + box.height / 2 + offset }],
    });
  await touch('touchStart', 0);
  await expect(async () => {
    for (const offset of [31, -31]) await touch('touchMove', offset);
    expect(await button(page, 'Stop the test').isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test('motion refused in Safari gets advice that works there', async ({ page }) => {
  await page.evaluate(() => (window.phone.motion = 'denied'));
  await press(page, 'Start');
  await expect(text(page, 'Close this app or browser completely')).toBeInViewport();
  await expect(text(page, 'Open settings')).toHaveCount(0);
  await inspect(page, 'walk-refused');
});

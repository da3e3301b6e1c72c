import { newEmail } from '../server/test/support/people';
import { originOf, press, text } from './support/browser';
import { expect, test } from './support/fixtures';

test('a stranger on the same network cannot lock out a browser that has signed in before', async ({ page, server }) => {
  const email = newEmail();
  async function signInWithFirstOfTwoCodes() {
    await page.getByLabel('E-mail address').fill(email);
    await press(page, 'Send me a code');
    await expect(text(page, 'It works for 15 minutes.')).toBeVisible();
    const first = server.lastCodeFor(email);
    await press(page, 'Send a new code');
    await expect.poll(() => server.lastCodeFor(email)).not.toBe(first);
    await page.getByLabel('One-time code').fill(first);
    await press(page, 'Sign in');
    await expect(page.getByLabel('Facility code')).toBeVisible();
  }
  await page.goto(originOf(server));
  await signInWithFirstOfTwoCodes();
  await press(page, 'Sign out');
  await expect(text(page, 'Welcome')).toBeVisible();

  while ((await server.nobody.call('verifyCode', { body: { email, code: '000000' } })).status !== 429);
  while ((await server.nobody.call('requestCode', { body: { email } })).status !== 429);
  await page.reload();
  await signInWithFirstOfTwoCodes();
});

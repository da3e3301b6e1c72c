import { issuePasskeyLink } from '../server/src/commands/passkeyOperations';
import { newEmail } from '../server/test/support/people';
import { answerDialog, button, enter, openTab, originOf, press, text } from './support/browser';
import { poll } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { addAuthenticator, signInByCode, typeMailedCode } from './support/signIn';

test.beforeEach(({ page }) => followSystemTheme(page));

test('a patient signs another device out and changes their address', async ({ page, server, patient }) => {
  await page.goto(`${originOf(server)}/app/profile`);
  await signInByCode(page, server, patient.email);
  await press(page, 'Signed-in devices');
  await expect(text(page, /^Chrome, /)).toBeVisible();
  await inspect(page, 'devices');
  await press(page, /^Sign out.*Unnamed device/);
  await answerDialog(page, 'Sign out');
  await expect(text(page, 'Unnamed device')).toHaveCount(0);
  expect((await patient.call('getAccount')).status).toBe(401);

  await press(page, 'Back');
  await press(page, 'E-mail address');
  await page.getByLabel('New e-mail address').fill(patient.email);
  await press(page, 'Send me a code');
  await expect(text(page, 'That is already your address.')).toBeVisible();
  await inspect(page, 'address');
  const email = newEmail();
  await typeMailedCode(page, server, email);
  server.injectFault({ route: 'changeAddress', status: 503, times: 1 });
  await press(page, 'Change address');
  await expect(text(page, 'not available just now')).toBeVisible();
  await inspect(page, 'address-code');
  await press(page, 'Change address');
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test("passkeys are required, a first is added, and the operator's link replaces it", async ({
  page,
  anotherPage,
  server,
  facility,
  clinician,
}) => {
  const desk = await anotherPage();
  await followSystemTheme(desk);
  for (const each of [page, desk]) await addAuthenticator(each);
  await page.clock.install();
  await enter(page, server, clinician);
  await enter(desk, server, await server.addAdmin(facility));
  await expect(text(desk, 'first add a passkey in Profile')).toBeVisible();
  await openTab(desk, 'Profile');
  await press(desk, 'Passkeys');
  await press(desk, 'Add a passkey');
  await expect(text(desk, 'Not used yet')).toBeVisible();
  await desk.evaluate(() => sessionStorage.clear());
  await desk.goto(originOf(server));
  await press(desk, 'Sign in with a passkey');
  await button(desk, 'Require passkeys').scrollIntoViewIfNeeded();
  await inspect(desk, 'passkey-rule');
  await press(desk, 'Require passkeys');
  await answerDialog(desk, 'Require passkeys');
  await expect(text(desk, 'All staff must sign in with a passkey.')).toBeVisible();

  async function addAndUsePasskey() {
    await press(page, 'Add a passkey');
    await expect(text(page, 'Your passkey is ready.')).toBeVisible();
    await press(page, 'Sign in with a passkey');
    await expect(page.getByRole('tab', { name: 'Patients' })).toBeVisible();
  }
  await poll(page);
  await expect(text(page, 'Add your passkey')).toBeVisible();
  await inspect(page, 'passkey-needed');
  await addAndUsePasskey();

  const { link } = await issuePasskeyLink.run(server.services, clinician);
  await page.reload();
  await signInByCode(page, server, clinician.email);
  await expect(text(page, 'ask whoever runs your server for a link')).toBeVisible();
  await page.goto(link);
  await signInByCode(page, server, clinician.email);
  await addAndUsePasskey();
});

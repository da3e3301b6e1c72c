import type { Page } from '@playwright/test';
import type { StandIn } from '../../server/test/support/standIn';
import { press } from './browser';

export async function typeMailedCode(page: Page, server: StandIn, email: string) {
  await page.getByRole('textbox', { name: /e-mail address/i }).fill(email);
  await press(page, 'Send me a code');
  await page.getByLabel('One-time code').waitFor();
  await page.getByLabel('One-time code').fill(server.lastCodeFor(email));
}

export async function signInByCode(page: Page, server: StandIn, email: string) {
  await typeMailedCode(page, server, email);
  await press(page, 'Sign in');
}

export async function addAuthenticator(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

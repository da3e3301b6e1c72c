import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Person } from '../../server/test/support/people';
import { startStandIn, type StandIn } from '../../server/test/support/standIn';
import { DESK } from './browser';

interface Fixtures {
  facility: Awaited<ReturnType<StandIn['addFacility']>>;
  patient: Person;
  clinician: Person;
  /** A second browser, at desk size unless told otherwise. */
  anotherPage: (options?: BrowserContextOptions) => Promise<Page>;
}

/** Every test fails if the app throws, breaks its content security policy, or contacts anything but its own server. */
function watch(context: BrowserContext): () => void {
  const faults: string[] = [];
  context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
  context.on('request', (request) => {
    if (!/^(http:\/\/localhost:|blob:|data:)/.test(request.url())) faults.push(`Contacted ${request.url()}`);
  });
  context.on('console', (message) => {
    if (/Content Security Policy|default-src|Refused to connect/.test(message.text())) faults.push(message.text());
  });
  return () => expect(faults).toEqual([]);
}

export const test = base.extend<Fixtures, { server: StandIn }>({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startStandIn();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  async context({ context, server }, use) {
    const check = watch(context);
    await use(context);
    server.clearFaults();
    check();
  },
  facility: async ({ server }, use) => use(await server.addFacility()),
  patient: async ({ server, facility }, use) => use(await server.addPatient(facility)),
  clinician: async ({ server, facility }, use) => use(await server.addClinician(facility)),
  async anotherPage({ browser }, use) {
    const opened: [BrowserContext, () => void][] = [];
    await use(async (options = DESK) => {
      const context = await browser.newContext(options);
      opened.push([context, watch(context)]);
      return context.newPage();
    });
    for (const [context, check] of opened) {
      await context.close();
      check();
    }
  },
});

export { expect };

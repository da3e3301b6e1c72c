import { startStandIn } from '../server/test/support/standIn';
import { button, enter, originOf, press, text } from './support/browser';
import { expect, test as base } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { sessionsOf } from './support/sessions';
import { twoBuilds } from './support/twoBuilds';
import { finishQuestionnaire, startQuestionnaire, untilStored } from './support/webApp';

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const { webDir, serve, remove } = await twoBuilds();
      const server = await startStandIn({ webDir });
      await use({ ...server, serve });
      await server.close();
      await remove();
    },
    { scope: 'worker' },
  ],
});

const secondBuild = (page) => page.locator('script[src*="/index-0000"]');
const cacheCount = (page) => page.evaluate(async () => (await caches.keys()).length);

test.beforeEach(async ({ page, server }) => {
  await server.serve('first');
  await followSystemTheme(page);
});

test.describe('with a worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an upgrade interrupts no test, and every open page keeps its scripts', async ({
    page,
    context,
    server,
    patient,
    clinician,
  }) => {
    test.slow();
    const idle = await context.newPage();
    await idle.goto(originOf(server));
    await idle.getByLabel('E-mail address').fill(clinician.email);
    await untilStored(idle);
    await enter(page, server, patient, '/app/task/moodQ');
    await startQuestionnaire(page);

    await server.serve('second');
    await page.evaluate(
      () =>
        new Promise((tookOver) => {
          navigator.serviceWorker.addEventListener('controllerchange', () => tookOver(true));
          document.dispatchEvent(new Event('visibilitychange'));
        }),
    );
    await untilStored(page);
    await finishQuestionnaire(page, 14);
    await expect(button(page, 'Reload')).toBeHidden();
    await expect.poll(() => sessionsOf(patient)).toMatchObject([{ status: 'completed' }]);

    await press(page, 'Done');
    await expect(text(page, 'A new version is ready')).toBeVisible();
    await inspect(page, 'upgrade-strip');
    await press(page, 'Reload');
    await expect(secondBuild(page)).toBeAttached();
    await expect(button(page, /^Walking/)).toBeVisible();
    await expect(text(page, 'A new version is ready')).toBeHidden();

    // The dashboard's script has left the server, and this page has never loaded it.
    await press(idle, 'Send me a code');
    await expect.poll(() => server.lastCodeFor(clinician.email)).not.toBe('');
    await idle.getByLabel('One-time code').fill(server.lastCodeFor(clinician.email));
    await press(idle, 'Sign in');
    await expect(idle.getByTestId('patient-row')).toBeVisible();
    await expect(secondBuild(idle)).not.toBeAttached();
    expect(await cacheCount(idle)).toBe(2);

    await expect(async () => {
      for (const open of context.pages()) await open.close();
      const next = await context.newPage();
      await next.goto(originOf(server));
      expect(await cacheCount(next)).toBe(1);
    }).toPass({ timeout: 60_000 });
  });
});

test('where the worker is refused, a page whose scripts were replaced offers the new version', async ({
  page,
  server,
  patient,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator.serviceWorker, 'register', { value: () => Promise.reject(new Error('Refused')) }),
  );
  await page.route(/PatientNavigator/, (route) => route.abort(), { times: 1 });
  await enter(page, server, patient, '/app/help');
  await expect(text(page, 'This could not be loaded')).toBeVisible();

  await server.serve('second');
  await press(page, 'Try again');
  await expect(text(page, 'A new version is ready')).toBeVisible();
  await inspect(page, 'upgrade-needed');
  await press(page, 'Reload');
  await expect(page.getByRole('heading', { name: /^Help/ })).toBeVisible();
  await expect(secondBuild(page)).toBeAttached();
});

import { readFile } from 'node:fs/promises';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { button, enter, openTab, originOf, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload } from './support/sessions';
import { ANDROID, cachedPaths, finishQuestionnaire, IPHONE, startQuestionnaire, untilStored } from './support/webApp';

test.describe('with a worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit every test opens offline, with its sounds, and no API reply is cached', async ({
    page,
    context,
    server,
    patient,
  }) => {
    await page.addInitScript(() => Object.defineProperty(navigator, 'languages', { value: ['C'] }));
    await upload(patient, 'walk', { score: 217 });
    await enter(page, server, patient, '/app/history');
    await expect(text(page, /217/).first()).toBeVisible();
    await untilStored(page);
    await expect(text(page, 'A new version is ready')).toBeHidden();
    await page.reload();
    await expect(text(page, /217/).first()).toBeVisible();
    const paths = await cachedPaths(page);
    expect(paths.filter((path) => !/\.(html|js|ttf|png|ico|wav)$/.test(path))).toEqual([]);

    await context.setOffline(true);
    server.setReachable(false);
    // Playwright's offline mode does not tell a page that a worker has served.
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    const missed = [];
    page.on('requestfailed', (request) => {
      if (/\.\w+$/.test(request.url()) && !/ABORTED/.test(request.failure().errorText)) missed.push(request.url());
    });
    for (const taskType of TASK_TYPES) {
      await page.goto(`${originOf(server)}/app/task/${taskType}`);
      await expect(button(page, /^(Next|Start)$/)).toBeVisible();
    }
    await page.goto(originOf(server));
    await expect(text(page, 'You are offline')).toBeVisible();
    await expect(button(page, /^Dexterity/)).toBeVisible();
    await openTab(page, 'History');
    await expect(text(page, /217/).first()).toBeVisible();
    expect(missed).toEqual([]);

    const part = await page.evaluate(
      async (path) => {
        const reply = await fetch(path, { headers: { range: 'bytes=0-1' } });
        return [reply.status, reply.headers.get('content-range'), await reply.text()];
      },
      paths.find((path) => path.endsWith('.wav')),
    );
    expect(part).toEqual([206, expect.stringMatching(/^bytes 0-1\/\d+$/), 'RI']);
    await expect(page.goto(`${originOf(server)}/health`)).rejects.toThrow('net::');
  });

  test.afterEach(({ server }) => server.setReachable(true));
});

test('a result that only the browser holds leads to export and installation, until storage is granted', async ({
  anotherPage,
  server,
  facility,
}) => {
  const page = await anotherPage(IPHONE);
  await followSystemTheme(page);
  await enter(page, server, await server.addPatient(facility, { consent: { sharing: false } }), '/app/task/moodQ');
  await startQuestionnaire(page);
  await finishQuestionnaire(page, 14);
  await expect(button(page, /^Keep your results/)).toBeVisible();
  await press(page, 'Done');
  await inspect(page, 'keep-home');
  await press(page, /^Keep your results 1 result or report is only in this browser/);
  await expect(text(page, 'does not move to the home-screen app')).toBeVisible();
  await inspect(page, 'keep');
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, /^Export/)]);
  expect(await readFile(await file.path(), 'utf8')).toMatch(/"taskType": ?"moodQ"[^]*"answers"/);
  await press(page, 'Back');
  await openTab(page, 'Profile');
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('can be cleared without warning');

  await page.addInitScript(() => (navigator.storage.persist = navigator.storage.persisted = async () => true));
  await page.goto(originOf(server));
  await expect(button(page, /^Walking/)).toBeVisible();
  await expect(button(page, /^Keep your results/)).toBeHidden();
});

test('Android is offered installation first, and sign-in keeps its place while the code works', async ({
  anotherPage,
  server,
}) => {
  const page = await anotherPage(ANDROID);
  await followSystemTheme(page);
  await page.clock.install();
  await page.goto(originOf(server));
  await expect(text(page, 'In Chrome, tap the three dots')).toBeVisible();
  await inspect(page, 'install-android');
  await page.evaluate(() => {
    const prompt = async () => dispatchEvent(new Event('appinstalled'));
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await press(page, 'Install the app');
  await expect(text(page, 'The app is being added')).toBeVisible();

  await press(page, 'Continue in the browser');
  await page.getByLabel('E-mail address').fill('slow@example.org');
  await press(page, 'Send me a code');
  await expect(text(page, 'We sent a code to slow@example.org')).toBeVisible();
  await page.clock.fastForward('10:00');
  await page.reload();
  await expect(text(page, 'We sent a code to slow@example.org')).toBeVisible();
  await page.clock.fastForward('05:00');
  await page.reload();
  await expect(button(page, 'Continue in the browser')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('slow@');
});

import { answerDialog, button, enter, press, text } from './support/browser';
import { calibrate } from './support/calibration';
import { openChart, poll, sessionRowsOf, watchRecord } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { HISTORY, untilFetched } from './support/network';
import { sessionsOf, upload } from './support/sessions';
import {
  letterLine,
  lettersShown,
  measureLine,
  missLine,
  passVisionIntro,
  pressKeys,
  readLine,
} from './support/vision';

const LONG_AGO = '2026-01-05T10:00:00.000Z';

test.use({ deviceScaleFactor: 2 });
test.beforeEach(async ({ page }) => {
  await followSystemTheme(page);
  await page.clock.install();
});

/** An earlier test makes practice optional, and sets where each chart starts. */
async function startAfter(page, server, patient, letters) {
  await upload(patient, 'vision', { score: Array(6).fill(letters), endedAt: LONG_AGO });
  await enter(page, server, patient, '/app/task/vision');
  await untilFetched(page, HISTORY);
  const pointsPerMm = await calibrate(page);
  await press(page, 'Start');
  return pointsPerMm;
}

async function readChart(page, lines) {
  await press(page, 'Show the letters');
  await expect(letterLine(page)).toBeVisible();
  for (let line = 0; line < lines; line++) await readLine(page);
  await missLine(page);
}

async function skipEye(page) {
  await press(page, 'Skip this eye');
  await answerDialog(page, 'Skip it');
}

test('a first vision test goes from Home to the dashboard, and a skipped eye is not tested', async ({
  page,
  anotherPage,
  server,
  patient,
  clinician,
}) => {
  const desk = await watchRecord(await anotherPage(), server, clinician, patient);
  await enter(page, server, patient);
  await press(page, /^Vision/);
  await expect(text(page, 'Sudden loss of sight')).toBeVisible();
  await inspect(page, 'vision-intro');
  await passVisionIntro(page, (step) => inspect(page, `vision-${step}`));
  await inspect(page, 'vision-ready');
  await press(page, 'Practise first');
  await readLine(page);
  await expect(text(page, '5 of 5 right')).toBeVisible();
  await inspect(page, 'vision-practice');
  await press(page, 'Try faint letters');
  await missLine(page);
  await press(page, 'Finish practice');
  await press(page, 'Start');
  await expect(text(page, 'Turn the brightness up')).toBeVisible();
  await inspect(page, 'vision-rest');

  await press(page, 'Show the letters');
  const [first, second, ...rest] = await lettersShown(page);
  await pressKeys(page, [second, 'Undo', first]);
  await page.clock.fastForward(400);
  await button(page, second).tap();
  await expect(text(page, 'Letter 3 of 5')).toBeVisible();
  await inspect(page, 'vision-reading');
  await pressKeys(page, [...rest, 'Next line']);
  for (let line = 0; line < 2; line++) await readLine(page);
  await missLine(page);
  await readChart(page, 2);
  await readChart(page, 0);
  await skipEye(page);

  await expect(text(page, /^Not tested$/)).toHaveCount(3);
  await expect(text(page, 'sent to your care team')).toBeVisible();
  await inspect(page, 'vision-result');
  const [{ flags, results }] = await sessionsOf(patient);
  expect(flags).toEqual(['eyeSkipped', 'brightnessNotForced']);
  expect(results).toMatchObject([
    { eye: 'right', contrast: 1, correctLetters: 15 },
    { eye: 'right', contrast: 0.025, correctLetters: 10 },
    { eye: 'right', contrast: 0.0125, correctLetters: 0 },
  ]);
  await poll(desk);
  await openChart(desk, 'vision');
  await expect(sessionRowsOf(desk)).toHaveText([/^Right eye\s10/]);
});

test('a repeat test starts near the last score, and finished charts carry over to a retry', async ({
  page,
  server,
  patient,
}) => {
  await startAfter(page, server, patient, 30);
  await readChart(page, 1);
  await press(page, 'Stop');
  await answerDialog(page, 'Stop the test');
  await press(page, 'Retry');
  await expect(page.getByRole('switch', { name: 'Keep the chart I finished' })).toBeChecked();
  await press(page, 'Start');
  await expect(text(page, 'Chart 2 of 6')).toBeVisible();
  for (let chart = 2; chart <= 6; chart++) await readChart(page, 2);
  await expect(text(page, /^5 letters lower than last time/)).toHaveCount(1);
  await expect(text(page, 'Same as last time')).toHaveCount(5);
});

test('letters are hidden while the page is zoomed', async ({ page, context, server, patient }) => {
  await startAfter(page, server, patient, 0);
  await press(page, 'Show the letters');
  const cdp = await context.newCDPSession(page);
  await cdp.send('Emulation.setPageScaleFactor', { pageScaleFactor: 1.5 });
  await expect(text(page, 'The letters are hidden')).toBeVisible();
  await cdp.send('Emulation.setPageScaleFactor', { pageScaleFactor: 1 });
  await expect(letterLine(page)).toBeVisible();
});

const nominalHeightMm = (logMar) => 800 * Math.tan((((2.5 * 10 ** logMar) / 60) * Math.PI) / 180);
const APPEARANCES = [
  ['dark', '100%'],
  ['light', '100%'],
  ['dark', '200%'],
];

for (const [deviceScaleFactor, lineCount] of [
  [1, 8],
  [2, 11],
  [2.625, 11],
  [3, 11],
]) {
  test.describe(`at device scale ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('every line has its nominal contrast and height in the pixels of a screenshot', async ({
      page,
      server,
      patient,
    }) => {
      test.slow();
      const pixelsPerMm = (await startAfter(page, server, patient, 0)) * deviceScaleFactor;
      const worst = { contrastPct: 0, heightPx: 0 };
      for (const nominal of [1, 0.025, 0.0125]) {
        await press(page, 'Show the letters');
        for (let line = 0; line < lineCount; line++) {
          const nominalPx = nominalHeightMm(1 - line / 10) * pixelsPerMm;
          for (const [colorScheme, textSize] of APPEARANCES) {
            await page.emulateMedia({ colorScheme });
            await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
            const { contrast, heightsPx } = await measureLine(page);
            const place = `line ${line} at ${nominal}, ${colorScheme}, ${textSize}: ${await lettersShown(page)} ${heightsPx}`;
            const contrastPct = 100 * Math.abs(contrast / nominal - 1);
            const heightPx = Math.max(...heightsPx.map((height) => Math.abs(height - nominalPx)));
            expect(heightsPx, place).toHaveLength(5);
            expect(contrastPct, place).toBeLessThanOrEqual(2);
            expect(heightPx, place).toBeLessThanOrEqual(Math.max(1, 0.03 * nominalPx));
            worst.contrastPct = Math.max(worst.contrastPct, contrastPct);
            worst.heightPx = Math.max(worst.heightPx, heightPx);
          }
          await readLine(page);
        }
        await expect(letterLine(page)).toHaveCount(0);
      }
      console.log(`Largest errors at scale ${deviceScaleFactor}:`, worst);
    });
  });
}

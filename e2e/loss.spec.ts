import { button, enter, openTab, press, text } from './support/browser';
import { answer, runOut, startRound } from './support/cognition';
import { rowsOf } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload } from './support/sessions';

test.beforeEach(async ({ page }) => {
  await followSystemTheme(page);
  await page.clock.install();
});

async function uploadWeekly(patient, scores, lastDaysAgo) {
  for (const [index, score] of scores.entries()) {
    const days = lastDaysAgo + 7 * (scores.length - 1 - index);
    await upload(patient, 'cognition', { score, endedAt: new Date(Date.now() - days * 86_400_000).toISOString() });
  }
}

async function score(page, correct) {
  await startRound(page);
  await answer(page, correct);
  await runOut(page);
  await press(page, 'Skip this part');
  await expect(text(page, 'sent to your care team')).toBeVisible();
}

test('one loss shows with the same size and date on Result, History, the visit summary and the dashboard', async ({
  page,
  anotherPage,
  server,
  patient,
  clinician,
}) => {
  await uploadWeekly(patient, [...Array(10).fill(34), 15, 17], 7);
  await enter(page, server, patient, '/app/history');
  await openTab(page, 'Cognition');
  const chart = page.getByRole('slider');
  await expect(chart).toHaveAccessibleName(/12 results/);
  await press(page, 'Earlier result');
  await press(page, 'Later result');
  await openTab(page, 'Home');
  await page.getByTestId('task-cognition').getByRole('button').click();
  await score(page, 14);

  const heading = page.getByRole('heading', { name: /^Cognition down/ });
  await expect(heading).toHaveText(/^Cognition down 5\d% since \d+ \w+$/);
  const loss = await heading.innerText();
  await expect(text(page, '3 answers lower than last time')).toBeVisible();
  await inspect(page, 'result-loss');
  await press(page, 'Done');

  await openTab(page, 'History');
  await expect(chart).toHaveAttribute('aria-valuetext', /, 14 answers/);
  await expect(heading).toHaveText(loss);
  await openTab(page, 'Overview');
  await expect(page.getByTestId('overview-cognition')).toContainText(loss);
  await press(page, 'Open the visit summary');
  await expect(page.getByTestId('summary-entry')).toContainText(loss);
  await press(page, 'Print');
  expect(await page.locator('iframe').getAttribute('srcdoc')).toContain(loss);

  const desk = await anotherPage();
  await enter(desk, server, clinician);
  await expect(rowsOf(desk)).toContainText(loss);
});

test('"Check again" leads to a retest that settles it, while covered scores stay off the page', async ({
  page,
  server,
  patient,
}) => {
  await uploadWeekly(patient, [...Array(8).fill(23), 9], 2);
  await enter(page, server, patient);
  await expect(button(page, 'Check again: Cognition')).toBeVisible();
  await expect(page.getByTestId('task-cognition')).toContainText(/In \d days/);
  await inspect(page, 'home-check-again');
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: "Don't show me my scores" }).click();
  await inspect(page, 'profile-scores-covered');
  await openTab(page, 'History');
  await expect(text(page, 'Cognition: worth checking again')).toBeVisible();
  await inspect(page, 'history-covered');

  await openTab(page, 'Home');
  await press(page, 'Check again: Cognition');
  await score(page, 23);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/\b23\b|than last time/);
  await inspect(page, 'result-covered');
  await press(page, 'Show my scores');
  await expect(text(page, '14 answers higher than last time')).toBeVisible();
  await press(page, 'Next: Walking');
  await expect(text(page, 'Walk for 2 minutes')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByTestId('task-cognition')).toContainText('Done');
  await expect(text(page, 'Check again')).toHaveCount(0);
});

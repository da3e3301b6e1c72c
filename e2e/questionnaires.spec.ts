import { licensedFile } from '@ms-monitoring/core/test/questionnaire/licensedFile';
import { loadInstrument } from '../server/src/instruments/load';
import { button, enter, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';

const OWN_NOTE = "this app's own, and are not validated";
const completedOf = async (patient) =>
  (await patient.ok('listSessions')).sessions.filter(({ status }) => status === 'completed');

test.beforeEach(({ page }) => followSystemTheme(page));

async function start(page) {
  await press(page, 'Next');
  await press(page, 'Start');
  await expect(page.getByRole('radio').first()).toBeVisible();
}

/** Chooses the option in each position, with Next between them. Null skips an item. */
async function fill(page, positions) {
  for (const [index, position] of positions.entries()) {
    if (index > 0) await press(page, 'Next');
    if (position !== null) await page.getByRole('radio').nth(position).click();
  }
}

test('check 6: with fatigue item 10 blank, Submit is disabled', async ({ page, server, patient }) => {
  await enter(page, server, patient);
  await press(page, /^Fatigue/);
  await expect(text(page, OWN_NOTE)).toBeVisible();
  await inspect(page, 'fatigue-intro');
  await start(page);
  await fill(page, [...Array(9).fill(3), null, ...Array(11).fill(1)]);
  await expect(button(page, 'Submit')).toBeDisabled();
  await inspect(page, 'fatigue-gaps');

  await press(page, 'Question 10');
  await expect(page.getByRole('progressbar', { name: 'Question 10 of 21' })).toBeVisible();
  await page.getByRole('radio', { name: 'Every day' }).press('Space');
  await inspect(page, 'fatigue-item');
  await press(page, 'Next');
  await press(page, 'Submit');
  await expect(text(page, /^42$/)).toBeVisible();
  await expect(text(page, OWN_NOTE)).toBeVisible();
  await inspect(page, 'fatigue-result');
  await expect.poll(() => completedOf(patient)).toMatchObject([{ results: [{ total: 42 }] }]);
});

test('the built-in items show all their answers on a 320 x 568 screen', async ({ page, server, patient }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enter(page, server, patient, '/app/task/fatigueQ');
  await start(page);
  for (let number = 1; number < 21; number++) {
    if (number > 1) await press(page, 'Next');
    await expect(page.getByRole('radio').last(), `item ${number}`).toBeInViewport({ ratio: 0.5 });
  }
});

test('a mood draft survives a reload, and a high subtotal offers help', async ({ page, server, patient }) => {
  await enter(page, server, patient, '/app/task/moodQ');
  await start(page);
  await fill(page, [3, 3, 3]);
  await press(page, 'Finish later');
  await expect(text(page, 'Saved for later')).toBeVisible();
  await inspect(page, 'mood-saved');
  await press(page, 'Done');
  await expect(page).toHaveURL(/home$/);
  await page.reload();
  await text(page, '3 of 14 answered so far').scrollIntoViewIfNeeded();
  await inspect(page, 'home-draft');
  await press(page, /^Mood/);
  await press(page, 'Next');
  await expect(text(page, 'You have answered 3 of 14')).toBeVisible();
  await inspect(page, 'mood-resume');

  await press(page, 'Start');
  await fill(page, [2, ...Array(10).fill(0)]);
  await press(page, 'Submit');
  await expect(page.getByRole('link', { name: 'Care team: 01 99 00 12 34' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Emergency: 112' })).toBeVisible();
  await inspect(page, 'mood-result');
  await expect.poll(() => completedOf(patient)).toMatchObject([{ results: [{ subA: 11, subB: 0 }] }]);
  await press(page, 'Where to get help');
  await expect(text(page, 'In an emergency')).toBeVisible();
});

test("a facility's licensed instrument replaces the built-in one", async ({ page, server, facility, patient }) => {
  await loadInstrument.run(server.services, { facility: facility.id, instrument: licensedFile('mood') });
  await enter(page, server, patient, '/app/task/moodQ');
  await expect(text(page, 'Rights holder: Synthetic rights holder')).toBeVisible();
  await start(page);
  await fill(page, Array(14).fill(0));
  await press(page, 'Submit');
  await expect
    .poll(() => completedOf(patient))
    .toMatchObject([
      { conditions: { instrumentId: 'synthetic-mood@2.0', validated: true }, results: [{ subA: 0, subB: 21 }] },
    ]);
  await expect(text(page, 'not validated')).toBeHidden();
});

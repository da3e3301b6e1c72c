import { CONTEXT_TAGS, UNABLE_REASONS } from '@ms-monitoring/core/session/flags';
import { STORIES } from '@ms-monitoring/core/synthetic/history';
import { button, enter, openTab, press, text } from './support/browser';
import { sessionRowsOf } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload, uploadStory } from './support/sessions';

test.beforeEach(({ page }) => followSystemTheme(page));

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const chartOf = (page) => page.getByRole('slider').last();

/** The page that the browser is asked to print. */
async function printed(page) {
  await press(page, /^Visit summary/);
  await press(page, 'Print');
  return page.locator('iframe').getAttribute('srcdoc');
}

test('check 2: with no sessions, History shows the empty message', async ({ page, server, patient }) => {
  await enter(page, server, patient);
  await openTab(page, 'History');
  await expect(text(page, 'Complete your first test to see trends')).toBeVisible();
  await inspect(page, 'history-empty');
  await press(page, 'Take this test');
  await expect(text(page, 'Walk for 2 minutes')).toBeVisible();
});

test('a period without results says so, and a longer one shows them', async ({ page, server, patient }) => {
  await upload(patient, 'cognition', { score: 44, endedAt: daysAgo(250) });
  await enter(page, server, patient, '/app/history');
  await expect(text(page, 'No results in this period')).toBeVisible();
  await inspect(page, 'history-nothing-in-period');
  await page.getByRole('radio', { name: '12 months' }).click();
  await expect(chartOf(page)).toHaveAccessibleName(/one result, 44 answers/);
  await inspect(page, 'history-one-point');
});

test('points stand by date and answer to keyboard, mouse and touch; attempts are only listed', async ({
  page,
  server,
  patient,
}) => {
  const steps = { 170: 200, 160: 200, 150: 200, 140: 200, 130: 200, 90: 60, 1: 204 };
  for (const [days, score] of Object.entries(steps)) await upload(patient, 'walk', { score, endedAt: daysAgo(days) });
  await upload(patient, 'walk', { score: 25, endedAt: daysAgo(3) });
  await enter(page, server, patient, '/app/history');
  const chart = chartOf(page);
  const shows = (value) => expect(chart).toHaveAttribute('aria-valuetext', new RegExp(`, ${value} steps`));
  await expect(chart).toHaveAccessibleName(/7 results from 60 to 204.*Higher is better/);
  await shows(204);
  await inspect(page, 'history-outlier');

  await chart.press('ArrowLeft');
  await shows(60);
  await chart.press('Home');
  await shows(200);
  const { width } = await chart.boundingBox();
  await chart.hover({ position: { x: width * 0.55, y: 100 } });
  await shows(60);
  await chart.tap({ position: { x: width * 0.85, y: 100 } });
  await shows(204);

  await press(page, 'View as table');
  await expect(page.getByRole('row')).toHaveCount(8);
  await expect(sessionRowsOf(page).nth(1)).toContainText('Attempt, not scored');
});

test('a year of results can be read offline, down to one session', async ({ page, context, server, patient }) => {
  await uploadStory(patient, 'relapse', 52);
  await enter(page, server, patient, '/app/history');
  await expect(text(page, /^Confirmed change on/)).toBeVisible();
  await inspect(page, 'history');
  await context.setOffline(true);
  for (const task of ['Dexterity', 'Cognition', 'Fatigue', 'Mood', 'Vision']) {
    await openTab(page, task);
    await expect(page.getByRole('tabpanel', { name: task }).getByRole('slider')).toBeVisible();
  }
  await press(page, /^Letters at 2.5% contrast/i);
  await expect(chartOf(page)).toHaveAccessibleName(/2.5% contrast, right eye.*left eye/);
  await inspect(page, 'history-chart');
  await chartOf(page).press('Enter');
  await expect(text(page, 'Synced')).toBeVisible();
  await inspect(page, 'history-session');
});

test('patient and clinician get the same summary, in which a name stays text', async ({
  page,
  anotherPage,
  server,
  facility,
  clinician,
}) => {
  const name = "Zoë O'Neil 李 <b>=1+1";
  const patient = await server.addPatient(facility, { name });
  await uploadStory(patient, 'slowDecline', 52);
  await enter(page, server, patient, '/app/history');
  const own = await printed(page);
  await page.keyboard.press('Shift');
  await inspect(page, 'visit-summary');
  const desk = await anotherPage();
  await enter(desk, server, clinician, `/app/patients/${patient.id}`);
  expect((await printed(desk)).replace(/, Ref\. \w+/, '')).toBe(own);
  await desk.setContent(own);
  await expect(desk.locator('h1')).toHaveText(name);
});

/** Every task falls and recovers again and again, among attempts for every reason. */
async function uploadTurbulentYear(patient) {
  const levels = { walk: 220, dexterity: 24, cognition: 60, vision: 50, fatigueQ: 70, moodQ: 18 };
  for (const [task, level] of Object.entries(levels)) {
    for (let week = 0; week < 52; week++) {
      const score = Array(6).fill(week % 12 < 9 ? level : level / 2);
      await upload(patient, task, { score, endedAt: daysAgo(360 - 7 * week), context: [...CONTEXT_TAGS] });
    }
    for (const reason of UNABLE_REASONS) await upload(patient, task, { status: 'aborted', reason });
  }
}

for (const story of [...STORIES, 'turbulent']) {
  test(`the summary of a year (${story}) prints on one page`, async ({ page, anotherPage, server, patient }) => {
    await (story === 'turbulent' ? uploadTurbulentYear(patient) : uploadStory(patient, story, 52));
    await enter(page, server, patient, '/app/history');
    await press(page, 'Open the visit summary');
    await page.getByRole('dialog').getByRole('radio', { name: '12 months' }).click();
    await button(page, 'Print').click();
    const paper = await anotherPage();
    await paper.setContent(await page.locator('iframe').getAttribute('srcdoc'));
    await expect(text(paper, /more, shown in the app/)).toHaveCount(story === 'turbulent' ? 1 : 0);
    for (const format of ['A4', 'Letter']) {
      expect((await paper.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(1);
    }
  });
}

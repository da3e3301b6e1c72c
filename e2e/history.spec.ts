import { LANGUAGES } from '@ms-monitoring/core/locales/languages';
import { CONTEXT_TAGS, UNABLE_REASONS } from '@ms-monitoring/core/session/flags';
import { syntheticEvent, syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { button, enter, openTab, press, text } from './support/browser';
import { sessionRowsOf } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload, uploadStory } from './support/sessions';

test.beforeEach(({ page }) => followSystemTheme(page));

const startedAt = Date.now();
const daysAgo = (days) => new Date(startedAt - days * 86_400_000).toISOString();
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
});

test('a period without results says so, and a longer one shows them', async ({ page, server, patient }) => {
  await upload(patient, 'cognition', { score: 44, endedAt: daysAgo(250) });
  await enter(page, server, patient, '/app/history');
  await openTab(page, 'Cognition');
  await expect(text(page, 'No results in this period')).toBeVisible();
  await inspect(page, 'history-nothing-in-period');
  await page.getByRole('radio', { name: '12 months' }).click();
  await expect(chartOf(page)).toHaveAccessibleName(/one result, 44 answers/);
  await inspect(page, 'history-one-point');
  await openTab(page, 'Walking');
  await press(page, 'Take this test');
  await expect(text(page, 'Walk for 2 minutes')).toBeVisible();
});

test('points stand by date and answer to keyboard, mouse and touch; attempts are only listed', async ({
  page,
  server,
  patient,
}) => {
  const steps = { 170: 200, 160: 200, 150: 200, 140: 200, 130: 200, 90: 60, 1: 204 };
  for (const [days, score] of Object.entries(steps)) await upload(patient, 'walk', { score, endedAt: daysAgo(days) });
  await upload(patient, 'walk', { score: 25, endedAt: daysAgo(3) });
  await upload(patient, 'walk', { score: 199, endedAt: new Date(Date.parse(daysAgo(1)) + 1).toISOString() });
  await enter(page, server, patient, '/app/history');
  await openTab(page, 'Walking');
  const chart = chartOf(page);
  const shows = (value) => expect(chart).toHaveAttribute('aria-valuetext', new RegExp(`, ${value} steps`));
  await expect(chart).toHaveAccessibleName(/7 results from 60 to 204.*The higher, the better/);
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
  await expect(sessionRowsOf(page).first()).toContainText(/^199 steps.*A repeat on the same day/);
  await expect(sessionRowsOf(page).nth(2)).toContainText('Attempt, not scored');
});

test('a year of results can be read offline, down to one session', async ({ page, context, server, patient }) => {
  await uploadStory(patient, 'relapse', 52);
  await enter(page, server, patient, '/app/history');
  await expect(page.getByTestId(/^overview-/)).toHaveCount(6);
  await inspect(page, 'history-overview');
  await page.getByTestId('overview-walk').click();
  await expect(text(page, /^Walking was down .* recovered on/)).toBeVisible();
  await inspect(page, 'history');
  await context.setOffline(true);
  for (const task of ['Dexterity', 'Cognition', 'Fatigue', 'Mood', 'Vision']) {
    await openTab(page, task);
    await expect(page.getByRole('tabpanel', { name: task }).getByRole('slider')).toBeVisible();
  }
  await press(page, /^Letters at 1.25% contrast/i);
  await expect(chartOf(page)).toHaveAccessibleName(/Right eye at 1.25% contrast.*Left eye/);
  await inspect(page, 'history-chart');
  await chartOf(page).press('Enter');
  await expect(text(page, 'Synced')).toBeVisible();
  await inspect(page, 'history-session');
});

/** A visit, a report, its treatment, and questions for the next visit. */
async function addStory(patient, clinician, questions) {
  const day = (days) => daysAgo(days).slice(0, 10);
  const [patientId, madeAt] = [patient.id, daysAgo(0)];
  for (const fields of [
    { kind: 'visit', day: day(150) },
    { kind: 'steroidCourse', day: day(115), lastDay: day(111) },
    { kind: 'episode', judgement: 'relapse', day: day(126) },
    { kind: 'treatmentStarted', name: 'Ocrelizumab <i>', day: day(70) },
  ]) {
    await clinician.ok('addEvent', { body: syntheticEvent({ patientId, ...fields }) });
  }
  await patient.ok('uploadReport', { body: syntheticReport({ patientId, madeAt: daysAgo(124), since: day(127) }) });
  for (const text of questions) {
    await patient.ok('uploadReport', { body: syntheticReport({ patientId, madeAt, kind: 'question', text }) });
  }
}

test('choosing an event centres every chart on it', async ({ page, server, patient, clinician }) => {
  await uploadStory(patient, 'relapse', 52);
  await addStory(patient, clinician, []);
  await enter(page, server, patient, '/app/history');
  await openTab(page, 'Walking');
  await page.getByRole('radio', { name: '3 months' }).click();
  await press(page, /^Show \d+ events?/);
  await press(page, /^Started Ocrelizumab <i>/);
  await inspect(page, 'history-centred');
  await openTab(page, 'Cognition');
  await expect(text(page, /^Centred on .*Started Ocrelizumab/)).toBeVisible();
  const [chart, line] = [chartOf(page), chartOf(page).locator('path[stroke="#FFFFFF"][stroke-width="2"]').first()];
  const [whole, { x }] = [await chart.boundingBox(), await line.boundingBox()];
  expect((x - whole.x) / whole.width).toBeCloseTo(0.52, 1);
  await expect(page.getByTestId('timeline-strip')).toContainText('Ocrelizumab <i>');
  await press(page, 'Back to today');
  await expect(text(page, /^Centred on/)).toHaveCount(0);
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
  await page.setViewportSize({ width: 320, height: 568 });
  const lineCount = (cell) => Math.round(cell.clientHeight / parseFloat(getComputedStyle(cell).lineHeight));
  await expect.poll(() => page.getByRole('table').getByText('Dexterity').evaluate(lineCount)).toBe(1);
  const desk = await anotherPage();
  await enter(desk, server, clinician, `/app/patients/${patient.id}`);
  expect((await printed(desk)).replace(/, Ref\. \w+/, '')).toBe(own.replace('>Missed<', '>Not received<'));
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

for (const story of ['stable', 'relapse', 'turbulent']) {
  test(`the summary of a year (${story}) prints on one page`, async ({
    page,
    anotherPage,
    server,
    patient,
    clinician,
  }) => {
    await (story === 'turbulent' ? uploadTurbulentYear(patient) : uploadStory(patient, story, 52));
    const question = 'Can I have the flu jab, and does the new treatment change <b>when</b>?';
    await addStory(patient, clinician, story === 'turbulent' ? Array(4).fill(question.repeat(7)) : [question]);
    await enter(page, server, patient, '/app/history');
    await press(page, 'Open the visit summary');
    await page.getByRole('dialog').getByRole('radio', { name: '12 months' }).click();
    await button(page, 'Print').click();
    const paper = await anotherPage();
    await paper.setContent(await page.locator('iframe').getAttribute('srcdoc'));
    await expect(paper.locator('body')).toContainText(question);
    await expect(paper.locator('body')).toContainText(
      story === 'turbulent'
        ? /more, shown in the app/
        : /Since last visit.*Reported.*Relapse.*Steroid.*Ocrelizumab <i>/s,
    );
    for (const [code, { loadAppWords }] of Object.entries(LANGUAGES)) {
      if (code !== 'en') {
        const { summary } = await loadAppWords();
        await page.evaluate((chosen) => localStorage.setItem('ms-monitoring.language', chosen), code);
        await page.reload();
        await press(page, summary.open);
        await page.getByRole('dialog').getByRole('radio', { name: /^12/ }).click();
        await press(page, summary.print);
        await paper.setContent(await page.locator('iframe').getAttribute('srcdoc'));
      }
      await expect(paper.locator('html')).toHaveAttribute('lang', code);
      for (const format of ['A4', 'Letter']) {
        const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/summary-${story}-${code}.pdf`;
        const pages = (await paper.pdf({ format, path })).toString('latin1').match(/\/Type \/Page\b/g);
        expect.soft(pages, `${code}, ${format}`).toHaveLength(1);
      }
    }
  });
}

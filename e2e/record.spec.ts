import { readFile } from 'node:fs/promises';
import { syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { answerDialog, button, DESK, enter, openTab, PHONE, press, text } from './support/browser';
import { openChart, poll, rowsOf, sessionRowsOf } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload, uploadStory } from './support/sessions';

test.use({ ...DESK, viewport: { width: 1440, height: 900 }, permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(async ({ page }) => {
  await followSystemTheme(page);
  await page.clock.install();
});

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a record opens on every task under one cursor, and can be numbered, copied and downloaded', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  const history = await uploadStory(patient, 'relapse', 30);
  await clinician.ok('markReviewed', {
    params: { id: patient.id },
    body: { cursor: String(history.length), outcome: 'watching' },
  });
  await upload(patient, 'moodQ', { score: [14, 6] });
  await patient.ok('uploadReport', { body: syntheticReport({ patientId: patient.id, callBack: '06 39 98 12 34' }) });
  await enter(page, server, clinician, `/app/patients/${patient.id}`);
  for (const id of [...TASK_TYPES.map((task) => `lane-${task}`), 'timeline-strip']) {
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('findings').getByText('may need support')).toBeInViewport();
  await expect(page.getByTestId('findings').getByText('06 39 98 12 34')).toBeInViewport();
  await expect(page.getByTestId('lane-moodQ')).toContainText('1 new');
  await expect(page.getByTestId('lane-walk')).not.toContainText('new');

  await page.getByRole('slider', { name: 'Date shown in all charts' }).press('Home');
  await expect(page.getByTestId('cursor')).toHaveCount(TASK_TYPES.length);
  const firstWalk = history.find(({ taskType, status }) => taskType === 'walk' && status === 'completed');
  await expect(page.getByTestId('lane-walk')).toContainText(`${firstWalk.results[0].steps} steps`);
  await inspect(page, 'patient-desk');

  await openChart(page, 'walk');
  await sessionRowsOf(page).first().click();
  const sheets = page.locator('[aria-modal]');
  await expect(sheets).toHaveCount(2);
  await expect(sheets.last()).toContainText('Synthetic Patient');
  await expect(sheets.last()).not.toContainText(/\byour?\b/i);
  for (const left of [1, 0]) {
    await page.goBack();
    await expect(sheets).toHaveCount(left);
  }

  await press(page, 'Add record number');
  await page.getByLabel('Record number').fill('<b>=1+1');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Record no. <b>=1+1')).toBeVisible();
  await press(page, 'Copy as text');
  await expect(text(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Home monitoring of Synthetic Patient \(Ref.*<b>=1\+1\).*Numbness.*Walking: \d+ steps.*may need support.*Watching.*diagnosis\.$/,
  );

  const download = async (format) => {
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, format)]);
    return readFile(await file.path(), 'utf8');
  };
  expect(await download('CSV')).toMatch(/^\ufeff[^\ufeff]*steps/);
  expect(JSON.parse(await download('FHIR R4')).resourceType).toBe('Bundle');
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(patient.id);
});

test('two keys clear a patient and open the next, a note outlasts a look elsewhere, and a review can be undone', async ({
  page,
  server,
  facility,
  clinician,
}) => {
  const [ada, bea] = [
    await server.addPatient(facility, { name: 'Ada A' }),
    await server.addPatient(facility, { name: 'Bea B' }),
  ];
  for (const patient of [ada, bea]) await upload(patient, 'moodQ', { score: [14, 6] });
  const detailOf = ({ id }) => clinician.ok('getPatient', { params: { id } });
  await enter(page, server, clinician);
  await rowsOf(page).nth(1).press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Ada A')).toBeVisible();
  await page.keyboard.press('2');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Bea B')).toBeVisible();
  expect(await detailOf(ada)).toMatchObject({ needsAttention: false, reviews: [{ outcome: 'contacted' }] });

  await press(page, 'Review and next');
  await expect(text(page, 'Choose an outcome first.')).toBeVisible();
  await press(page, 'Add a note or a date');
  await page.getByLabel('Note (optional)').pressSequentially('Rang 3 times');
  await page.getByLabel('Look again on').fill(new Date(Date.now() + 1e9).toISOString().slice(0, 10));
  await expect(text(page, 'in their data export')).toBeVisible();
  await inspect(page, 'review');
  await press(page, 'Undo');
  await expect(heading(page, 'Ada A')).toBeVisible();
  await expect(page.getByTestId('findings')).toContainText('may need support');
  await press(page, 'Next patient');
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Rang 3 times');

  await page.getByRole('radio', { name: 'Watching' }).click();
  await bea.ok('uploadReport', { body: syntheticReport({ patientId: bea.id }) });
  await poll(page);
  await expect(text(page, '2 things to review')).toBeVisible();
  server.injectFault({ route: 'markReviewed', status: 503, times: 1 });
  await press(page, 'Review');
  await expect(page.getByTestId('review').getByRole('alert')).toBeVisible();
  await press(page, 'Review');
  await expect(page.getByTestId('reviews')).toContainText(/Watching.*Synthetic clinician.*Rang 3 times.*Look again on/);
  expect(await detailOf(bea)).toMatchObject({ attention: [], reports: [{}], reviews: [{}] });
  await press(page, 'Back');
  await expect(rowsOf(page)).toHaveText([/may need support/, /Reported: Numbness.*Look again/]);
});

test("a request for a test and a review show on the patient's Home, without the outcome", async ({
  page,
  anotherPage,
  server,
  patient,
  clinician,
}) => {
  await enter(page, server, clinician, `/app/patients/${patient.id}`);
  await press(page, 'Assign');
  await page.getByRole('radio', { name: 'Synthetic clinician' }).click();
  await expect(button(page, 'Assigned to Synthetic clinician')).toBeVisible();
  await press(page, 'Ask for a test');
  await inspect(page, 'ask-for-test');
  await answerDialog(page, 'Fatigue');
  await expect(page.getByTestId('findings')).toContainText('Fatigue: asked for by Synthetic clinician');
  await page.getByRole('radio', { name: 'No action' }).click();
  await press(page, 'Review and next');
  await expect(page.getByRole('radio', { name: '1 Mine' })).toBeVisible();
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Daily e-mail' }).click();
  await expect(text(page, 'not set up to send e-mail')).toBeVisible();

  const phone = await anotherPage(PHONE);
  await followSystemTheme(phone);
  await enter(phone, server, patient);
  await expect(phone.getByTestId('task-fatigueQ')).toContainText('Synthetic clinician asked for this');
  await expect(text(phone, /^Synthetic clinician looked at your results on/)).toBeVisible();
  await expect(text(phone, 'goes on or gets worse, please call')).toBeVisible();
  await expect(text(phone, 'No action')).toHaveCount(0);
  await inspect(phone, 'home-requested');
  await upload(patient, 'fatigueQ');
  await phone.reload();
  await expect(phone.getByTestId('task-fatigueQ')).toContainText('Done');
  await expect(text(phone, 'asked for this')).toHaveCount(0);
});

test('two schedule editors never overwrite each other, and the edit reaches the patient', async ({
  page,
  anotherPage,
  server,
  facility,
  patient,
  clinician,
}) => {
  await server.addPatient(facility, { name: 'Zed Synthetic' });
  await enter(page, server, clinician, `/app/patients/${patient.id}`);
  await press(page, 'Edit schedule');
  await page.getByLabel('Cognition: days between').fill('91');
  await press(page, 'Save schedule');
  await expect(text(page, 'from 1 to 90')).toBeVisible();
  await page.getByLabel('Cognition: days between').fill(' 14 ');
  await page.getByRole('switch', { name: 'Pause Walking' }).click();
  await press(page, 'Next patient');
  await answerDialog(page, 'Cancel');

  const colleague = await server.addClinician(facility);
  const { revision } = await colleague.ok('getSchedule', { query: { patientId: patient.id } });
  await colleague.ok('putSchedule', {
    body: { patientId: patient.id, revision, entries: [{ taskType: 'vision', everyDays: 56, paused: false }] },
  });
  await press(page, 'Save schedule');
  await expect(text(page, 'Someone else changed this schedule')).toBeVisible();
  await expect(page.getByLabel('Vision: days between')).toHaveValue('56');
  await press(page, 'Back');
  await answerDialog(page, 'Cancel');
  await inspect(page, 'schedule-conflict');
  await press(page, 'Save schedule');
  await expect(button(page, 'Edit schedule')).toBeVisible();
  for (const line of ['Walking: Paused', 'Cognition: Every 14 days', 'Vision: Every 56 days'])
    await expect(text(page, line)).toBeVisible();

  const phone = await anotherPage(PHONE);
  await enter(phone, server, patient);
  await expect(phone.getByTestId('task-walk')).toContainText('Paused by your care team');
});

import { readFile } from 'node:fs/promises';
import { ALL_ON } from '../server/test/support/people';
import { button, DESK, enter, PHONE, press, text } from './support/browser';
import { poll, rowsOf } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload, uploadStory } from './support/sessions';

test.use(DESK);
test.beforeEach(async ({ page }) => {
  await followSystemTheme(page);
  await page.clock.install();
});

test('check 8: a clinician finds no patient of another facility', async ({ page, server, facility, clinician }) => {
  await server.addPatient(facility, { name: "Zoë O'Neil" });
  const elsewhere = await server.addPatient(await server.addFacility(), { name: 'Synthetic Elsewhere' });
  await enter(page, server, clinician);
  await page.getByLabel('Search').fill('Elsewhere');
  await expect(text(page, 'No patient matches')).toBeVisible();
  await inspect(page, 'patients-no-match');
  await page.getByLabel('Search').fill(' ZOE ');
  await expect(rowsOf(page)).toHaveCount(1);
  await expect(text(page, "O'Neil")).toHaveCount(0);

  await enter(page, server, clinician, `/app/patients/${elsewhere.id}`);
  await expect(text(page, 'This record is not available')).toBeVisible();
});

test('a clinician opens a patient by keyboard, reviews, numbers and downloads the record', async ({
  page,
  server,
  facility,
  patient,
  clinician,
}) => {
  for (const name of ['Synthetic Alpha', 'Synthetic Beta']) await server.addPatient(facility, { name });
  await uploadStory(patient, 'relapse', 40);
  await upload(patient, 'moodQ', { score: [14, 6] });
  await enter(page, server, clinician);
  await expect(rowsOf(page).first()).toContainText('High mood score');
  await inspect(page, 'patients-desk');

  await rowsOf(page).nth(1).press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(`/app/patients/${patient.id}$`));
  await expect(page.getByRole('heading', { name: 'Synthetic Patient' })).toBeVisible();
  await inspect(page, 'patient-desk');
  await press(page, 'Add record number');
  await page.getByLabel('Record number').fill('<b>=1+1');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Record no. <b>=1+1')).toBeVisible();

  await press(page, 'Mark as reviewed');
  await expect(text(page, 'New results')).toHaveCount(0);
  await expect(text(page, 'High mood score')).toHaveCount(0);
  expect((await patient.ok('getAccount')).reviewedAt).not.toBeNull();

  const download = async (format) => {
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, format)]);
    return readFile(await file.path(), 'utf8');
  };
  expect(await download('CSV')).toMatch(/^\ufeff[^\ufeff]*steps/);
  expect(JSON.parse(await download('FHIR R4')).resourceType).toBe('Bundle');
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(stored).not.toContain(patient.id);
});

test('on a phone the record opens above the list, and Back returns to it', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  await upload(patient, 'walk');
  await page.setViewportSize(PHONE.viewport);
  await enter(page, server, clinician);
  await page.getByLabel('Search').fill('synth');
  await expect(rowsOf(page)).toHaveCount(1);
  await inspect(page, 'patients-phone');
  await rowsOf(page).click();
  await expect(button(page, 'Mark as reviewed')).toBeVisible();
  await inspect(page, 'patient-phone');
  await press(page, 'Back');
  await expect(page.getByRole('searchbox').or(page.getByRole('textbox'))).toHaveValue('synth');
});

test('a poll updates rows where they stand, and sorts only when asked', async ({
  page,
  server,
  facility,
  clinician,
}) => {
  await server.addPatient(facility, { name: 'A A' });
  const second = await server.addPatient(facility, { name: 'B B' });
  await enter(page, server, clinician);
  await expect(rowsOf(page)).toHaveCount(2);
  const unchanged = page.waitForResponse(
    (response) => response.url().includes('/patients') && response.status() === 304,
  );
  await poll(page);
  await unchanged;

  await upload(second, 'moodQ', { score: [3, 11] });
  await expect(async () => {
    await poll(page);
    await expect(rowsOf(page).nth(1)).toContainText('High mood score', { timeout: 3000 });
  }).toPass();
  await press(page, 'Sort again');
  await expect(rowsOf(page).first()).toContainText('High mood score');
  await page.getByRole('radio', { name: 'Needs attention' }).click();
  await expect(rowsOf(page)).toHaveCount(1);
});

test('the list pages', async ({ page, server, facility, clinician }) => {
  for (let count = 0; count < 53; count++) await server.addPatient(facility);
  await enter(page, server, clinician);
  await expect(rowsOf(page)).toHaveCount(50);
  await press(page, 'Show more');
  await expect(rowsOf(page)).toHaveCount(53);
});

test('a dashboard that cannot refresh says that it is stale, and recovers', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  await enter(page, server, clinician, `/app/patients/${patient.id}`);
  await expect(text(page, /^Updated /)).toHaveCount(2);
  server.injectFault({ status: 503 });
  await poll(page);
  await expect(text(page, /^Not up to date/)).toHaveCount(2);
  await inspect(page, 'patient-stale');
  server.clearFaults();
  await poll(page);
  await expect(text(page, /^Not up to date/)).toHaveCount(0);
});

test('a patient who withdraws leaves the open screen at the next poll', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  await enter(page, server, clinician, `/app/patients/${patient.id}`);
  await expect(text(page, /^Updated /)).toHaveCount(2);
  await patient.ok('putConsent', { body: { ...ALL_ON, sharing: false } });
  await poll(page);
  await expect(text(page, 'This record is not available')).toBeVisible();
  await expect(rowsOf(page)).toHaveCount(0);
  await expect(page.getByText('Synthetic Patient')).toHaveCount(0);
});

test('two schedule editors never overwrite each other, and the edit reaches the patient', async ({
  page,
  anotherPage,
  server,
  facility,
  patient,
  clinician,
}) => {
  await enter(page, server, clinician, `/app/patients/${patient.id}`);
  await press(page, 'Edit schedule');
  await page.getByLabel('Cognition: days between').fill('91');
  await press(page, 'Save schedule');
  await expect(text(page, 'from 1 to 90')).toBeVisible();
  await page.getByLabel('Cognition: days between').fill(' 14 ');
  await page.getByRole('switch', { name: 'Pause Walking' }).click();

  const colleague = await server.addClinician(facility);
  const { revision } = await colleague.ok('getSchedule', { query: { patientId: patient.id } });
  await colleague.ok('putSchedule', {
    body: { patientId: patient.id, revision, entries: [{ taskType: 'vision', everyDays: 56, paused: false }] },
  });
  await press(page, 'Save schedule');
  await expect(text(page, 'Someone else changed this schedule')).toBeVisible();
  await inspect(page, 'schedule-conflict');
  await press(page, 'Save schedule');
  await expect(button(page, 'Edit schedule')).toBeVisible();
  for (const line of ['Walking: Paused', 'Cognition: Every 14 days', 'Vision: Every 56 days'])
    await expect(text(page, line)).toBeVisible();

  const phone = await anotherPage(PHONE);
  await enter(phone, server, patient);
  await expect(phone.getByTestId('task-walk')).toContainText('Paused by your care team');
});

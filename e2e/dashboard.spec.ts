import { addCrowd } from '../server/demo/crowd';
import { ALL_ON } from '../server/test/support/people';
import { button, DESK, enter, PHONE, press, text } from './support/browser';
import { poll, rowsOf } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload } from './support/sessions';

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

test('on a phone the record opens on its findings, and Back returns to the list', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  await upload(patient, 'moodQ', { score: [14, 6] });
  await page.setViewportSize(PHONE.viewport);
  await enter(page, server, clinician);
  await page.getByLabel('Search').fill('synth');
  await expect(rowsOf(page)).toHaveCount(1);
  await inspect(page, 'patients-phone');
  await rowsOf(page).click();
  await expect(page.getByTestId('findings').getByText('may need support')).toBeInViewport();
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
  const place = await rowsOf(page).first().boundingBox();
  const unchanged = page.waitForResponse(
    (response) => response.url().includes('/patients') && response.status() === 304,
  );
  await poll(page);
  await unchanged;

  await upload(second, 'moodQ', { score: [3, 11] });
  await expect(async () => {
    await poll(page);
    await expect(rowsOf(page).nth(1)).toContainText('may need support', { timeout: 3000 });
  }).toPass();
  await expect(button(page, /^Newly urgent: BB/)).toBeVisible();
  expect(await rowsOf(page).first().boundingBox()).toEqual(place);
  await press(page, 'Sort again');
  await expect(rowsOf(page).first()).toContainText('may need support');
  await press(page, /^Newly urgent/);
  await expect(page.getByRole('heading', { name: 'B B' })).toBeVisible();
  await expect(text(page, 'Newly urgent')).toHaveCount(0);
});

test('a desk shows at least 14 patients at once, counts that filter, and further pages', async ({
  page,
  server,
  facility,
  clinician,
}) => {
  const colleague = await server.addClinician(facility, { name: 'Synthetic Nurse' });
  await addCrowd(server.services, { facility, clinicianIds: [clinician.id, colleague.id] }, 53);
  const { counts } = await clinician.ok('listPatients');
  await page.setViewportSize({ width: 1440, height: 900 });
  await enter(page, server, clinician);
  await expect(rowsOf(page).nth(13)).toBeInViewport({ ratio: 1 });
  await expect(rowsOf(page).first()).toContainText('Reported: ');
  await expect(rowsOf(page)).toHaveCount(50);
  await press(page, 'Show more');
  await expect(rowsOf(page)).toHaveCount(53);

  const labels = {
    followUp: 'Follow-up due',
    silent: 'Silent for 30 days',
    mine: 'Mine',
    attention: 'Needs attention',
  };
  for (const [filter, label] of Object.entries(labels)) {
    await page.getByRole('radio', { name: `${counts[filter]} ${label}` }).click();
    await expect(rowsOf(page)).toHaveCount(counts[filter]);
  }
  await expect(text(page, /^Walking down \d+% since /).first()).toBeVisible();
  await expect(rowsOf(page).last()).toContainText('recovered on');
  await inspect(page, 'patients-desk');
});

test('a dashboard that cannot refresh says that it is stale, and recovers', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  await enter(page, server, clinician, `/app/patients/${patient.id}`);
  await expect(text(page, /^Updated /)).toBeVisible();
  server.injectFault({ status: 503 });
  await poll(page);
  await expect(text(page, /^Not up to date/)).toBeVisible();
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
  await expect(text(page, /^Updated /)).toBeVisible();
  await patient.ok('putConsent', { body: { ...ALL_ON, sharing: false } });
  await poll(page);
  await expect(text(page, 'This record is not available')).toBeVisible();
  await expect(page.getByTestId('patient-row')).toHaveCount(0);
  await expect(page.getByText('Synthetic Patient')).toHaveCount(0);
});

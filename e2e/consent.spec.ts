import { answerDialog, button, enter, openTab, press, text } from './support/browser';
import { poll, rowsOf } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';

test.beforeEach(({ page }) => followSystemTheme(page));

const consentOf = async (patient) => (await patient.ok('getAccount')).consent;
const toggle = (page, name) => page.getByRole('switch', { name }).click();

test('version 1 holds until the new text is accepted, and a second facility is announced', async ({
  page,
  server,
  facility,
}) => {
  const patient = await server.addPatient(facility, { consent: { version: '1', reminders: false } });
  await enter(page, server, patient, '/app/my-data');
  await toggle(page, 'Reminders');
  await expect.poll(() => consentOf(patient)).toMatchObject({ version: '1', reminders: true });
  await press(page, 'Back');
  await expect(page.getByTestId('task-walk')).toBeVisible();
  await inspect(page, 'home-new-consent');
  await press(page, /^There is a new consent text/);
  await expect(text(page, 'What is new')).toBeVisible();
  await inspect(page, 'consent-new');
  await press(page, 'Agree and continue');
  await expect(page.getByTestId('task-walk')).toBeVisible();
  await expect(text(page, 'new consent text')).toHaveCount(0);
  expect(await consentOf(patient)).toMatchObject({ version: '2', sharing: true, reminders: true });

  await (await server.addAdmin(facility)).ok('unlinkPatient', { params: { id: patient.id } });
  const second = await server.addFacility({ name: 'Synthetic hospital' });
  await patient.ok('enrol', { body: { code: second.patientCode } });
  await page.reload();
  await expect(text(page, 'Synthetic hospital will also see your earlier history')).toBeVisible();
  await press(page, /^What this means: Sharing/);
  await expect(text(page, 'Clinicians can add treatments')).toBeVisible();
  await inspect(page, 'consent-second');
  await press(page, 'Back');
  await expect(text(page, 'You are not linked to a facility')).toBeVisible();
  expect(await consentOf(patient)).toMatchObject({ monitoring: true, sharing: false });
});

test('a withdrawal made offline is sent after signing out, and what stays can be removed', async ({
  page,
  context,
  server,
  patient,
}) => {
  await enter(page, server, await server.addUser(patient.email));
  await expect(page.getByTestId('task-walk')).toBeVisible();
  await context.setOffline(true);
  await openTab(page, 'Profile');
  await press(page, 'My data');
  await toggle(page, 'Sharing');
  await answerDialog(page, 'Stop sharing');
  await press(page, 'Back');
  await press(page, 'Sign out');
  await inspect(page, 'sign-out');
  await answerDialog(page, 'Remove from this device');
  await expect(button(page, /^Export/)).toBeVisible();
  await inspect(page, 'removal');
  await press(page, 'Back');
  await press(page, 'Sign out');
  await answerDialog(page, 'Sign out');
  await expect(text(page, 'Welcome')).toBeVisible();
  await expect(text(page, 'has not reached the server yet')).toBeVisible();
  await inspect(page, 'welcome-waiting');

  await context.setOffline(false);
  await expect(text(page, 'has not reached the server yet')).toHaveCount(0);
  expect(await consentOf(patient)).toMatchObject({ monitoring: true, sharing: false });
  await press(page, 'Remove from this device');
  await answerDialog(page, 'Remove');
  await expect(text(page, 'still holds data')).toHaveCount(0);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(patient.id);
});

test('a removed clinician and a patient whose sign-in has ended are told so', async ({
  page,
  anotherPage,
  server,
  facility,
  patient,
  clinician,
}) => {
  const desk = await anotherPage();
  await desk.clock.install();
  await enter(desk, server, clinician);
  await expect(rowsOf(desk)).toHaveCount(1);
  await (await server.addAdmin(facility)).ok('removeStaff', { params: { id: clinician.id } });
  await poll(desk);
  await expect(text(desk, 'An administrator has removed you')).toBeVisible();
  await expect(desk.getByTestId('patient-row')).toHaveCount(0);

  await enter(page, server, patient);
  await expect(page.getByTestId('task-walk')).toBeVisible();
  await openTab(page, 'Profile');
  await press(page, 'My data');
  await press(page, 'Request deletion');
  await press(page, 'Delete my data');
  server.injectFault({ route: 'requestDeletion', status: 401 });
  await answerDialog(page, 'Delete everything');
  await expect(text(page, 'this request deleted nothing')).toBeVisible();
});

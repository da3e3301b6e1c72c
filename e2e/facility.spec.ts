import { newEmail } from '../server/test/support/people';
import { answerDialog, enter, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';

async function confirm(page, action, name) {
  await press(page, `${action}: ${name}`);
  await answerDialog(page, action);
}

test('an administrator manages codes, staff, numbers and patients', async ({
  page,
  context,
  server,
  facility,
  patient,
  clinician,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await followSystemTheme(page);
  await enter(page, server, await server.addAdmin(facility));
  await expect(text(page, facility.patientCode)).toBeVisible();
  await inspect(page, 'facility');

  await confirm(page, 'Revoke', facility.patientCode);
  await expect(text(page, facility.patientCode)).toHaveCount(0);
  const codes = await page.getByRole('button', { name: /^Revoke/ }).count();
  await press(page, 'Create a code');
  await expect(page.getByRole('button', { name: /^Revoke/ })).toHaveCount(codes + 1);
  await page.getByRole('button', { name: 'Copy link' }).first().click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/\/app\/join\/\w{8}$/);

  const email = newEmail();
  await page.getByLabel('E-mail address to invite').fill(email.toUpperCase());
  await press(page, 'Send invitation');
  await expect(text(page, `${email}, invited as Clinician`)).toBeVisible();
  await confirm(page, 'Remove', 'Synthetic admin');
  await expect(text(page, 'A facility needs an administrator.')).toBeVisible();
  await inspect(page, 'facility-staff');
  await confirm(page, 'Remove', 'Synthetic clinician');
  await expect(text(page, clinician.email)).toHaveCount(0);

  await page.getByLabel('Emergency number').fill('soon');
  await press(page, 'Save numbers');
  await expect(text(page, 'Enter a phone number')).toBeVisible();
  await page.getByLabel('Emergency number').fill('15');
  await press(page, 'Save numbers');
  await expect.poll(async () => (await patient.ok('getAccount')).facility?.emergencyPhone).toBe('15');

  await confirm(page, 'Unlink', 'Synthetic Patient');
  await expect(text(page, 'Patients appear here once')).toBeVisible();
  await inspect(page, 'facility-patients');
});

test('an unlinked patient joins another facility and is asked for consent again', async ({
  page,
  server,
  facility,
  patient,
}) => {
  const admin = await server.addAdmin(facility);
  await admin.ok('unlinkPatient', { params: { id: patient.id } });
  const next = await server.addFacility({ name: 'Second synthetic clinic' });
  await enter(page, server, patient);
  await press(page, 'Join your facility');
  await page.getByLabel('Facility code').fill(next.patientCode);
  await press(page, 'Continue');
  await press(page, 'Join');
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(3);
  await page.getByRole('switch', { name: 'Monitoring' }).click();
  await press(page, 'Agree and continue');
  await expect(text(page, 'Sharing is off.')).toBeVisible();
});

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

test("the screen follows other people's changes, and never undoes them", async ({ page, server, facility }) => {
  const other = await server.addAdmin(facility);
  const invite = () => other.ok('inviteStaff', { body: { email: newEmail(), role: 'clinician' } });
  const accept = async ({ code, invitedEmail }, displayName) =>
    (await server.addUser(invitedEmail)).ok('enrol', { body: { code, displayName } });
  const [first, second] = [await invite(), await invite()];
  const emergencyNumber = page.getByLabel('Emergency number');
  await page.clock.install();
  await followSystemTheme(page);
  await enter(page, server, await server.addAdmin(facility));
  await expect(text(page, first.code)).toBeVisible();

  await accept(first, 'Synthetic First');
  await page.clock.fastForward(31_000);
  await expect(text(page, 'Synthetic First')).toBeVisible();
  await expect(text(page, first.code)).toHaveCount(0);

  const codeCount = async () => (await other.ok('getFacility')).codes.length;
  const before = await codeCount();
  await page.getByRole('button', { name: 'Create a code' }).dblclick({ delay: 120 });

  await other.ok('setFacilityNumbers', { body: { emergencyPhone: '15' } });
  await page.getByLabel('Facility phone').fill('01 99 00 56 78 ext 23');
  await press(page, 'Save numbers');
  await expect(emergencyNumber).toHaveValue('15');
  expect(await codeCount()).toBe(before + 1);

  await emergencyNumber.fill('18');
  await other.ok('setFacilityNumbers', { body: { emergencyPhone: '114' } });
  await page.clock.fastForward(31_000);
  await press(page, 'Save numbers');
  await expect(text(page, 'the emergency number is 114')).toBeVisible();
  await inspect(page, 'facility-clash');
  await press(page, 'Save numbers');
  await expect
    .poll(async () => (await other.ok('getFacility')).facility)
    .toMatchObject({ phone: '01 99 00 56 78 ext 23', emergencyPhone: '18' });

  await press(page, `Revoke: ${second.code}`);
  await accept(second, 'Synthetic Second');
  await answerDialog(page, 'Revoke');
  await expect(text(page, 'has already joined')).toBeVisible();
  await expect(text(page, 'Synthetic Second')).toBeVisible();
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

import { readFile } from 'node:fs/promises';
import { answerDialog, button, enter, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';

const NOTICE = {
  controller: 'Synthetic Hospital Trust\n1 Example Street, Paris',
  contact: 'privacy@example.org',
  retention: 'Ten years after your last visit.',
  text: 'We use your results for your care alone.\n\n<b>You can complain</b> to your data-protection authority.',
};

test('a notice that the administrator publishes is read before consent, and the audit log shows what followed', async ({
  page,
  anotherPage,
  server,
  facility,
  clinician,
}) => {
  test.slow();
  const [desk, admin] = [await anotherPage(), await server.addAdmin(facility)];
  const patient = await server.addPatient(facility, { consent: null });
  for (const browser of [page, desk]) await followSystemTheme(browser);
  await page.route('**/privacy-notice', (route) => route.abort());
  await enter(page, server, patient);
  await page.getByRole('switch', { name: 'Monitoring' }).click();
  await expect(button(page, 'Agree and continue')).toBeDisabled();
  await page.unroute('**/privacy-notice');
  await press(page, 'Try again');
  await press(page, /^Privacy notice/);
  await expect(text(page, 'Your facility has not filled one in')).toBeVisible();
  await inspect(page, 'notice-none');

  await enter(desk, server, admin);
  await press(desk, /^Privacy notice.*Not filled in/);
  await press(desk, 'Publish');
  await expect(text(desk, 'Fill this in.')).toHaveCount(3);
  for (const [index, typed] of Object.values(NOTICE).entries()) await desk.locator('textarea').nth(index).fill(typed);
  await press(desk, 'Back');
  await answerDialog(desk, 'Cancel');
  await admin.ok('publishPrivacyNotice', { body: { ...NOTICE, retention: 'A colleague’s words', replaces: 0 } });
  await press(desk, 'Publish');
  await expect(text(desk, 'A colleague’s words')).toBeVisible();
  await inspect(desk, 'notice-editor');
  await press(desk, 'Publish');
  await expect(text(desk, 'Version 2, published')).toBeVisible();

  await page.reload();
  await page.getByRole('textbox').fill('Ada Synthetic');
  for (const name of ['Monitoring', 'Sharing']) await page.getByRole('switch', { name }).click();
  await press(page, /^Privacy notice/);
  await expect(text(page, '<b>You can complain</b>')).toBeVisible();
  await answerDialog(page, 'Back');
  await inspect(page, 'notice-consent');
  await press(page, 'Agree and continue');
  await expect(page.getByTestId('task-walk')).toBeVisible();
  const { consents, privacyNotices } = await patient.ok('exportData');
  expect(privacyNotices).toMatchObject([{ ...NOTICE, version: 2 }]);
  expect(consents).toMatchObject([{ noticeId: privacyNotices[0].id, language: 'en' }]);

  await admin.ok('publishPrivacyNotice', { body: { ...NOTICE, retention: 'Five years.', replaces: 2 } });
  await enter(page, server, patient, '/app/my-data');
  await press(page, /^Privacy notice/);
  await expect(text(page, 'You gave your consent under version 2')).toBeVisible();
  await inspect(page, 'notice');

  const { reference } = await clinician.ok('getPatient', { params: { id: patient.id } });
  await (await server.addPatient(facility)).ok('requestDeletion');
  await press(desk, 'Back');
  await press(desk, /^Audit log/);
  await expect(desk.getByRole('row', { name: `Synthetic clinician Opened the record` })).toContainText(reference);
  await expect(text(desk, 'Erased patient')).toHaveCount(2);
  await inspect(desk, 'audit');
  for (let made = 0; made < 45; made++) await server.addCode(facility);
  const [file] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Download as CSV')]);
  expect(await readFile(await file.path(), 'utf8')).toContain(`Synthetic clinician,recordOpened,${reference}`);
  await expect(desk.getByRole('row').nth(1)).toContainText('Downloaded this log');
  await press(desk, 'Show more');
  await expect(desk.getByRole('row').last()).toContainText(`Created the code ${facility.patientCode}`);
});

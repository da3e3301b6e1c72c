import { joinPath } from '@ms-monitoring/core/api/web';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { addDays, dayIn } from '@ms-monitoring/core/calendar';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { newEmail } from '../server/test/support/people';
import { answerDialog, button, enter, openTab, originOf, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { addAuthenticator } from './support/signIn';

test.beforeEach(({ page }) => followSystemTheme(page));

async function signIn(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send me a code');
  await expect(page.getByLabel('One-time code')).toBeVisible();
  await expect.poll(() => server.lastCodeFor(email)).not.toBe('');
  await page.getByLabel('One-time code').fill(server.lastCodeFor(email));
  await press(page, 'Sign in');
}

test('a new patient signs in, enrols and consents by keyboard, typing as people do', async ({
  page,
  server,
  facility,
}) => {
  const email = newEmail();
  const type = async (label, typed) => {
    await page.getByLabel(label).fill(typed);
    await page.keyboard.press('Enter');
  };
  await page.goto(originOf(server));
  await expect(text(page, 'Welcome')).toBeVisible();
  await inspect(page, 'sign-in');
  await type('E-mail address', 'nobody');
  await expect(text(page, 'Enter an e-mail address')).toBeVisible();
  await type('E-mail address', ` ${email.toUpperCase()} `);
  await expect.poll(() => server.lastCodeFor(email)).not.toBe('');
  const code = server.lastCodeFor(email);
  await type('One-time code', code === '000000' ? '000001' : '000000');
  await expect(text(page, 'That code is wrong or has expired.')).toBeVisible();
  await inspect(page, 'sign-in-code');
  await type('One-time code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await type('Facility code', '22222222');
  await expect(text(page, 'We do not know that code.')).toBeVisible();
  await inspect(page, 'enrolment');
  await type('Facility code', facility.patientCode.toLowerCase().replace(/^..../, '$&-'));
  await expect(text(page, facility.name)).toBeVisible();
  await inspect(page, 'enrolment-name');
  await type('Your name', "Zoë O'Neil 李 <b>=1+1 {{name}} $t(common.done)");

  await expect(page.getByRole('switch', { checked: false })).toHaveCount(3);
  await expect(text(page, 'have no backup')).toBeVisible();
  await page.getByRole('switch', { name: 'Monitoring' }).press('Space');
  await inspect(page, 'consent');
  await page.getByRole('switch', { name: 'Sharing' }).press('Enter');
  await button(page, 'Agree and continue').press('Enter');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^Good \w+, Zoë$/);
  await expect(text(page, /^Due$/)).toHaveCount(6);
  await page.reload();
  await expect(page.getByTestId('task-vision')).toContainText('About 10 min');
  await openTab(page, 'Profile');
  await expect(text(page, "Zoë O'Neil 李 <b>=1+1 {{name}} $t(common.done)")).toBeVisible();
});

test('check 1: declining monitoring shows "cannot continue", and no session can be created', async ({
  page,
  server,
  facility,
}) => {
  const person = await server.addPatient(facility, { consent: null });
  await enter(page, server, person, '/app/task/walk');
  await expect(button(page, 'Agree and continue')).toBeDisabled();
  await press(page, 'I do not agree');
  await expect(text(page, 'cannot continue')).toBeVisible();
  await inspect(page, 'cannot-continue');

  const upload = await person.call('uploadSession', { body: syntheticSession('walk', { patientId: person.id }) });
  expect(upload.status).toBe(403);
  expect((await person.ok('getAccount')).facility).toBeNull();
  await press(page, 'Sign out');
  await expect(text(page, 'Welcome')).toBeVisible();
});

test('check 12: a walk completed yesterday is next due in 6 days', async ({ page, server, facility, patient }) => {
  const today = dayIn(facility.timezone, Date.now());
  const endedAt = `${addDays(today, -1)}T10:00:00.000Z`;
  const overdueAt = `${addDays(today, -9)}T10:00:00.000Z`;
  await patient.ok('uploadSession', { body: syntheticSession('walk', { patientId: patient.id, endedAt }) });
  await patient.ok('uploadSession', {
    body: syntheticSession('cognition', { patientId: patient.id, endedAt: overdueAt }),
  });
  await page.clock.setFixedTime(`${today}T10:00:00.000Z`);
  await enter(page, server, patient);

  const next = new Date(addDays(today, 6)).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  await expect(page.getByTestId('task-walk')).toContainText('In 6 days');
  await expect(page.getByTestId('task-walk')).toContainText(next);
  await expect(page.getByTestId('task-cognition')).toContainText('Overdue');
  await inspect(page, 'home');
});

test('Home says "Nothing due today" with the next date, and shows when it is offline', async ({
  page,
  context,
  server,
  patient,
}) => {
  for (const task of TASK_TYPES) {
    await patient.ok('uploadSession', {
      body: syntheticSession(task, { patientId: patient.id, endedAt: new Date().toISOString() }),
    });
  }
  await enter(page, server, patient);
  await expect(text(page, 'Nothing due today')).toBeVisible();
  await expect(text(page, /^Next: /).first()).toBeVisible();
  await context.setOffline(true);
  await expect(text(page, 'You are offline')).toBeVisible();
  await inspect(page, 'home-nothing-due');
});

test('an invitation link fills in its code after sign-in', async ({ page, server, facility }) => {
  const email = newEmail();
  const { code } = await server.addCode(facility, { role: 'clinician', email });
  await page.goto(originOf(server) + joinPath(code));
  await signIn(page, server, email);
  await expect(page.getByLabel('Facility code')).toHaveValue(code);
  await press(page, 'Continue');
  await expect(text(page, 'You are joining as a clinician.')).toBeVisible();
  await page.getByLabel('Your name').fill('Synthetic Clinician');
  await press(page, 'Join');
  await expect(page.getByRole('tab', { name: 'Patients' })).toBeVisible();
});

test('a passkey is added, signs in, and is removed', async ({ page, server, patient }) => {
  await addAuthenticator(page);
  await enter(page, server, patient, '/app/passkeys');
  await press(page, 'Add a passkey');
  await expect(text(page, 'Not used yet')).toBeVisible();
  await inspect(page, 'passkeys');

  await patient.ok('signOut');
  await page.reload();
  await press(page, 'Sign in with a passkey');
  await expect(page.getByRole('tab', { name: 'Home' }).or(text(page, 'Last used'))).toBeVisible();
  await page.goto(`${originOf(server)}/app/passkeys`);
  await press(page, 'Remove');
  await inspect(page, 'confirm');
  await answerDialog(page, 'Remove');
  await expect(text(page, 'No passkeys yet')).toBeVisible();
});

test('Profile changes name, hand, height and theme, and leads to Help and About', async ({
  page,
  server,
  facility,
  patient,
}) => {
  await enter(page, server, patient, '/app/profile');
  await expect(text(page, patient.email)).toBeVisible();
  await inspect(page, 'profile');
  await press(page, 'Your details');
  await page.getByLabel('Your name').fill('Synthetic Renamed');
  await press(page, 'Back');
  await press(page, 'Cancel');
  await inspect(page, 'details');
  await press(page, 'Save name');
  await page.getByRole('radio', { name: 'Left' }).click();
  await page.getByLabel('Height (optional)').fill(`5' 8"`);
  await press(page, 'Save height');
  await expect(page.getByLabel('Height (optional)')).toHaveValue('172.7 cm');
  await expect.poll(async () => (await patient.ok('getAccount')).user.displayName).toBe('Synthetic Renamed');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Left' })).toBeChecked();

  await page.goto(`${originOf(server)}/app/profile`);
  await press(page, 'Help');
  await expect(page.getByRole('link', { name: facility.phone })).toBeVisible();
  await inspect(page, 'help');
  await press(page, 'Back');
  await press(page, 'Reminders');
  await expect(text(page, 'reminders can come only by e-mail')).toBeVisible();
  await inspect(page, 'reminders');
  await press(page, 'Back');
  await press(page, 'About');
  await expect(text(page, 'does not replace it')).toBeVisible();
  await inspect(page, 'about');
  await press(page, 'Back');
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(245, 245, 247)');
});

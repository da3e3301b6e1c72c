import { DAY_MS } from '@ms-monitoring/core/calendar';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { reminderMailJob } from '../server/src/reminders/mailJob';
import { button, enter, originOf, PHONE, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { upload } from './support/sessions';

test.beforeEach(({ page }) => followSystemTheme(page));
test.afterEach(({ server }) => void delete server.services.settings.SMTP_URL);

const daysAgo = (days) => ({ endedAt: new Date(Date.now() - days * DAY_MS).toISOString() });

async function expectAllInFirstScreen(page) {
  for (const task of TASK_TYPES) await expect(page.getByTestId(`task-${task}`)).toBeInViewport({ ratio: 1 });
}

test("day one has a welcome and a place to start, and today's tasks fit the first screen then and later", async ({
  page,
  server,
  facility,
  clinician,
}) => {
  const patient = await server.addPatient(facility, { name: '<b>{{name}} Synthetic' });
  await enter(page, server, patient);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^Good \w+, <b>\{\{name\}\}$/);
  await expect(text(page, 'You need not do them all today')).toBeVisible();
  await expect(page.getByTestId('task-dexterity')).toContainText('One hand can change before the other');
  await expectAllInFirstScreen(page);
  await inspect(page, 'home-day-one');
  await press(page, 'Start with Cognition');
  await expect(page).toHaveURL(/task\/cognition/);

  for (const task of TASK_TYPES) await upload(patient, task, daysAgo(29));
  for (const days of [8, 60, 200]) await upload(patient, 'cognition', daysAgo(days));
  await page.goto(originOf(server));
  await expect(text(page, '4 weeks of taking part')).toBeVisible();
  await expect(text(page, 'About 30 min to go')).toBeVisible();
  await expect(button(page, /^Something has changed/)).toBeInViewport({ ratio: 1 });
  await expectAllInFirstScreen(page);
  await inspect(page, 'home-all-due');

  await upload(patient, 'moodQ', daysAgo(2));
  await clinician.ok('requestTest', { params: { id: patient.id }, body: { taskType: 'moodQ' } });
  await page.reload();
  await expect(page.getByTestId(/^task-/).first()).toContainText(/Mood.*Asked for/);

  await press(page, /^Fatigue/);
  await press(page, 'Start');
  const lastAnswer = await page.getByRole('radio').last().boundingBox();
  const next = await button(page, 'Next').boundingBox();
  expect(next.y - lastAnswer.y - lastAnswer.height).toBeLessThan(48);
});

test('a browser offers reminders by e-mail, and the link in one stops them without signing in', async ({
  page,
  anotherPage,
  server,
  patient,
}) => {
  // The stand-in still keeps every mail to itself.
  server.services.settings.SMTP_URL = 'smtp://localhost';
  await enter(page, server, patient);
  await press(page, /^Get reminders by e-mail/);
  const toggle = page.getByRole('switch', { name: 'Send me e-mails' });
  await toggle.click();
  await page.getByRole('combobox').selectOption('18:30');
  const choiceOf = async () => (await patient.ok('getReminderMail')).choice;
  await expect.poll(choiceOf).toMatchObject({ enabled: true, timeLocal: '18:30' });
  await expect(text(page, 'The next is planned for')).toBeVisible();
  await inspect(page, 'reminders-by-mail');

  const mailOf = () => server.mails.find(({ to }) => to === patient.email);
  for (let days = 0; days < 4 && !mailOf(); days += 0.25) {
    await reminderMailJob.run({ ...server.services, now: () => new Date(Date.now() + days * DAY_MS) });
  }
  const mailApp = await anotherPage(PHONE);
  await mailApp.goto(mailOf().stopUrl);
  await inspect(mailApp, 'stop-mails');
  expect(await choiceOf()).toMatchObject({ enabled: true });
  await press(mailApp, 'Stop the e-mails');
  await expect(text(mailApp, 'The e-mails have stopped')).toBeVisible();
  await page.reload();
  await expect(toggle).not.toBeChecked();
});

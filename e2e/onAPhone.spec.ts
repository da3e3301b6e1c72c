import { addDays, dayIn } from '@ms-monitoring/core/calendar';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { reminderMailJob } from '../server/src/reminders/mailJob';
import { button, enter, openTab, originOf, press, text } from './support/browser';
import { rowsOf } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { sessionsOf } from './support/sessions';
import { finishQuestionnaire, IPHONE, startQuestionnaire, untilStored } from './support/webApp';

/** Opens the sheet, and returns a page that holds what the browser was asked to print. */
async function printedSheet(desk) {
  await press(desk, 'Sheet for new patients');
  await press(desk, 'Print');
  const paper = await desk.context().newPage();
  await paper.setContent(await desk.locator('iframe').getAttribute('srcdoc'));
  return paper;
}

async function launch(phone, address) {
  for (const page of phone.pages()) await page.close();
  const app = await phone.newPage();
  await app.goto(address);
  return app;
}

test.afterEach(({ server }) => server.setNow(undefined));

test('a new patient goes from the sheet to the dashboard, tests offline in the installed app, and gets one mail', async ({
  anotherPage,
  server,
  facility,
  clinician,
}) => {
  test.slow();
  const desk = await anotherPage();
  await followSystemTheme(desk);
  await enter(desk, server, clinician, '/app/profile');
  const link = await (await printedSheet(desk)).getByText(/^http/).innerText();
  await inspect(desk, 'sheet');
  await press(desk, 'Back');

  const safari = await anotherPage(IPHONE);
  await followSystemTheme(safari);
  await safari.goto(link);
  await expect(text(safari, 'In Safari, tap Share')).toBeVisible();
  await expect(text(safari, facility.patientCode)).toBeVisible();
  await inspect(safari, 'install-iphone');
  const { manifest, errors } = await (await safari.context().newCDPSession(safari)).send('Page.getAppManifest');
  expect({ errors, name: manifest.name }).toEqual({ errors: [], name: 'Home Checks' });

  // A home-screen app shares nothing with the browser but its start address.
  const phone = (await anotherPage({ ...IPHONE, serviceWorkers: 'allow' })).context();
  await phone.addInitScript(() => (navigator.standalone = true));
  const email = 'installed@example.org';
  let app = await launch(phone, manifest.startUrl);
  await app.getByLabel('E-mail address').fill(email);
  await press(app, 'Send me a code');
  await expect(text(app, 'Check your e-mail')).toBeVisible();
  // The phone closes it while the patient is in the mail app.
  app = await launch(phone, manifest.startUrl);
  await app.getByLabel('One-time code').fill(server.lastCodeFor(email));
  await press(app, 'Sign in');
  await expect(app.getByLabel('Facility code')).toHaveValue(facility.patientCode);
  await press(app, 'Continue');
  await app.getByLabel('Your name').fill('Synthetic Newcomer');
  await press(app, 'Join');
  for (const name of ['Monitoring', 'Sharing', 'Reminders']) await app.getByRole('switch', { name }).click();
  await press(app, 'Agree and continue');
  await press(app, /^Fatigue/);
  await startQuestionnaire(app);
  await finishQuestionnaire(app, 21);
  await expect(text(app, 'sent to your care team')).toBeVisible();
  expect(await app.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);

  await desk.goto(`${originOf(server)}/app/patients`);
  await rowsOf(desk).click();
  await expect(text(desk, /\b21 (of|points)/).first()).toBeVisible();

  await untilStored(app);
  await phone.setOffline(true);
  app = await launch(phone, manifest.startUrl);
  await press(app, /^Mood/);
  await startQuestionnaire(app);
  await finishQuestionnaire(app, 14);
  await expect(text(app, 'waiting to send')).toBeVisible();
  await phone.setOffline(false);
  await expect(text(app, 'sent to your care team')).toBeVisible();
  await expect(button(app, /^Keep your results/)).toBeHidden();
  await press(app, 'Done');
  await openTab(app, 'Profile');
  await press(app, 'Reminders');
  await app.getByRole('switch', { name: 'Send me e-mails' }).click();
  await expect(app.getByRole('switch', { name: 'Send me e-mails' })).toBeChecked();

  // With the rest paused, the two results decide the day.
  const [{ id: patientId }] = (await clinician.ok('listPatients')).patients;
  const entries = TASK_TYPES.map((taskType) => ({ taskType, everyDays: 7, paused: !taskType.endsWith('Q') }));
  await clinician.ok('putSchedule', { body: { patientId, revision: 0, entries } });
  const [first] = await sessionsOf(await server.addUser(email));
  const mailsBefore = server.mails.length;
  const mailsSoFar = [];
  for (const daysLater of [1, 6, 7, 7, 8]) {
    server.setNow(`${addDays(dayIn(facility.timezone, first.endedAt), daysLater)}T10:00:00Z`);
    await reminderMailJob.run(server.services);
    mailsSoFar.push(server.mails.slice(mailsBefore).filter(({ to }) => to === email).length);
  }
  expect(mailsSoFar).toEqual([0, 0, 1, 1, 1]);
});

test('the sheet prints on one page, and a clinician gets none without a patient code', async ({
  anotherPage,
  server,
}) => {
  const name = 'Synthetic <b>centre</b> & day hospital for neurology and rehabilitation, north wing, second floor';
  const facility = await server.addFacility({ name });
  const admin = await server.addAdmin(facility);
  const desk = await anotherPage();
  await enter(desk, server, admin);
  const paper = await printedSheet(desk);
  await expect(paper.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(paper.getByText(facility.patientCode, { exact: true })).toBeVisible();
  for (const format of ['A4', 'Letter']) {
    const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/sheet-${format}.pdf`;
    expect(String(await paper.pdf({ format, path })).match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
  }

  await admin.ok('revokeCode', { params: { code: facility.patientCode } });
  await admin.ok('inviteStaff', { body: { email: 'invited@example.org', role: 'admin' } });
  await enter(desk, server, await server.addClinician(facility), '/app/profile');
  await press(desk, 'Sheet for new patients');
  await expect(text(desk, 'Ask an administrator to create one')).toBeVisible();
});

import { syntheticEvent } from '@ms-monitoring/core/synthetic/reports';
import { answerDialog, button, enter, openTab, press, text } from './support/browser';
import { poll, rowsOf, watchRecord } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { sessionsOf, upload } from './support/sessions';

test.beforeEach(({ page }) => followSystemTheme(page));

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const choose = (page, role, name) => page.getByRole(role, { name, exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const NOT_RECEIVED = 'Your care team has not received your report';
const MARKUP = '<b>Ocre</b> & co';

test("a report made offline reaches an open dashboard within 30 s of reconnecting, and a treatment entered there shows on the patient's charts", async ({
  page,
  context,
  anotherPage,
  server,
  patient,
  clinician,
}) => {
  for (const days of [60, 40, 20, 1]) await upload(patient, 'walk', { score: 200, endedAt: daysAgo(days) });
  const desk = await anotherPage();
  await followSystemTheme(desk);
  await desk.clock.install();
  await enter(desk, server, clinician);
  await expect(rowsOf(desk)).toHaveCount(1);
  await page.clock.install();
  await enter(page, server, patient);
  await expect(page.getByTestId('task-walk')).toBeVisible();

  await context.setOffline(true);
  // Six taps, and no typing.
  await press(page, /^Something has changed/);
  await expect(page.getByRole('link', { name: 'Emergency: 112' })).toBeVisible();
  await inspect(page, 'report-signs');
  await press(page, 'It is not an emergency');
  await choose(page, 'checkbox', 'Numbness');
  await choose(page, 'radio', 'Yesterday');
  await choose(page, 'radio', 'It is new');
  await inspect(page, 'report-form');
  await press(page, 'Send to my care team');
  await expect(text(page, 'Not sent yet')).toBeVisible();
  await expect(button(page, /^Dexterity/)).toBeVisible();
  await expect(text(page, /relapse/i)).toHaveCount(0);
  await inspect(page, 'report-saved');
  await press(page, 'Done');
  await expect(text(page, NOT_RECEIVED)).toBeVisible();
  await expect(page.getByRole('link', { name: /^Care team: / })).toBeVisible();
  await inspect(page, 'report-unsent');

  await context.setOffline(false);
  await expect(text(page, NOT_RECEIVED)).toBeHidden();
  await poll(desk);
  await expect(rowsOf(desk)).toContainText('Numbness');
  await rowsOf(desk).click();
  await expect(desk.getByTestId('reports')).toContainText('Not yet reviewed');

  await press(desk, 'Add an event');
  await choose(desk, 'radio', 'Treatment started');
  await field(desk, 'Name of the treatment').fill(MARKUP);
  await field(desk, 'Date').fill('30 days ago');
  await press(desk, 'Save');
  await expect(desk.getByTestId('events')).toContainText(`Started ${MARKUP}`);

  await page.clock.fastForward(60_000);
  await openTab(page, 'History');
  await openTab(page, 'Walking');
  const strip = page.getByTestId('timeline-strip').filter({ visible: true });
  await expect(strip).toContainText(MARKUP);
  await strip.click();
  await expect(text(page, /^Centred on /)).toContainText(MARKUP);
  await expect(text(page, 'Entered by Synthetic clinician')).toBeVisible();
  await inspect(page, 'timeline');
});

test('an event survives a doubtful date, a lost reply and a change of mind, and keeps its earlier version', async ({
  anotherPage,
  server,
  facility,
  patient,
  clinician,
}) => {
  const desk = await anotherPage();
  await followSystemTheme(desk);
  await watchRecord(desk, server, clinician, patient);
  const events = desk.getByTestId('events');
  await press(desk, 'Add an event');
  await choose(desk, 'radio', 'EDSS score');
  await field(desk, 'Date').fill('31/02/2025');
  await press(desk, 'Save');
  await expect(text(desk, 'Choose a score.')).toBeVisible();
  await expect(text(desk, /^There is no such date/)).toBeVisible();
  await choose(desk, 'radio', '3.5');
  await field(desk, 'Date').fill('03/04/2025');
  await expect(button(desk, '4 Mar 2025')).toBeVisible();
  await inspect(desk, 'event-form');
  await press(desk, '3 Apr 2025');
  await desk.keyboard.press('Escape');
  await answerDialog(desk, 'Cancel');

  await desk.route(/\/events$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(desk, 'Save');
  await expect(text(desk, /could not be reached/)).toBeVisible();
  await press(desk, 'Save');
  await press(desk, 'Correct EDSS 3.5, 3 Apr 2025');
  await desk.locator('input[type=date]').fill('2025-04-10');
  await expect(text(desk, /^Thursday,? 10 April 2025/)).toBeVisible();
  await press(desk, 'Save');
  await expect(events).toContainText(/10 Apr 2025.*Corrected by.*Was: EDSS 3.5, 3 Apr 2025/);
  const stored = (await patient.ok('listEvents')).events;
  expect(stored.map(({ day }) => day)).toEqual(['2025-04-03', '2025-04-10']);

  await press(desk, /^Correct EDSS/);
  await clinician.ok('addEvent', { body: syntheticEvent({ patientId: patient.id, corrects: stored[1].id }) });
  await press(desk, 'Remove as entered in error');
  await answerDialog(desk, 'Remove');
  await expect(text(desk, /^Someone else changed this event/)).toBeVisible();

  const early = await server.addPatient(facility, { consent: { version: '1' } });
  await enter(desk, server, clinician, `/app/patients/${early.id}`);
  await expect(events).toContainText('Events cannot be added yet');
  await expect(button(desk, 'Add an event')).toHaveCount(0);
});

test('a question raises no mark, and "I can\'t do any tests today" notes every card that is due', async ({
  page,
  server,
  patient,
  clinician,
}) => {
  const needingAttention = async () =>
    (await clinician.ok('listPatients', { query: { only: 'attention' } })).patients.length;
  await upload(patient, 'walk', { endedAt: daysAgo(2) });
  await enter(page, server, patient);
  await press(page, 'A question for my next visit');
  await field(page, 'Your question').fill(MARKUP);
  await press(page, 'Back');
  await answerDialog(page, 'Cancel');
  await press(page, 'Send to my care team');
  await expect(text(page, 'Sent to your care team')).toBeVisible();
  expect(await needingAttention()).toBe(0);
  await press(page, 'Done');
  await press(page, 'My reports and questions');
  await expect(text(page, MARKUP)).toBeVisible();
  await inspect(page, 'own-reports');
  await press(page, 'Back');

  await press(page, "I can't do any tests today");
  await choose(page, 'radio', 'Unwell, or symptoms are worse');
  await press(page, 'Save');
  await expect(text(page, 'Noted today')).toHaveCount(5);
  await expect.poll(async () => (await sessionsOf(patient)).length).toBe(6);
  expect(await needingAttention()).toBe(1);
  await page.reload();
  await expect(text(page, 'Noted today')).toHaveCount(5);
  await button(page, 'Say what has changed').scrollIntoViewIfNeeded();
  await inspect(page, 'noted-today');

  await openTab(page, 'History');
  await press(page, /^Visit summary/);
  await expect(text(page, MARKUP)).toBeVisible();
  await press(page, 'Print');
  await expect(page.frameLocator('iframe').locator('body')).toContainText(MARKUP);
});

import * as de from '@ms-monitoring/core/locales/de/app/index';
import { mails } from '@ms-monitoring/core/locales/de/server';
import * as fr from '@ms-monitoring/core/locales/fr/app/index';
import { syntheticEvent, syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import * as en from '@ms-monitoring/core/locales/en/app/index';
import { newEmail } from '../server/test/support/people';
import { answerDialog, button, DESK, enter, openTab, originOf, press, text } from './support/browser';
import { feelSeveralFingers } from './support/dexterity';
import { expect, test } from './support/fixtures';
import { upload, uploadStory } from './support/sessions';
import { translationCheck } from './support/translated';
import { letterLine, lettersShown, pressKeys } from './support/vision';
import { standStill } from './support/walk';
import { IPHONE } from './support/webApp';

const SIZE = { width: 320, height: 640 };
const GERMAN = { ...IPHONE, locale: 'de-DE', viewport: SIZE };
test.use({ ...GERMAN, contextOptions: { screen: SIZE, reducedMotion: 'reduce' } });

const check = translationCheck(de, en);
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function look(page, name, wanted = page.getByRole('heading')) {
  await expect(wanted.first()).toBeVisible();
  await expect(page.getByLabel(de.common.loading, { exact: true }).filter({ visible: true })).toHaveCount(0);
  await check(page, `de-${name}`);
}

async function lookAtEach(page, server, paths) {
  for (const path of paths) {
    await page.goto(`${originOf(server)}/app/${path}`);
    await look(page, path);
  }
}

test("the device's language is the default, and a choice drives texts, dates, mails and the consent", async ({
  anotherPage,
  server,
  facility,
}) => {
  const page = await anotherPage({ ...GERMAN, locale: 'fr-CH' });
  const scripts = [];
  page.on('request', (request) => request.url().endsWith('.js') && scripts.push(request.url()));
  const { code } = await server.addCode(facility, { role: 'patient' });
  await page.goto(originOf(server));
  await expect(button(page, fr.install.notNow)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  const loaded = (await Promise.all(scripts.map(async (url) => (await fetch(url)).text()))).join();
  expect([fr, en, de].map(({ home }) => loaded.includes(home.greeting.morning))).toEqual([true, false, false]);

  await page.route('**/*.js', (route) => route.abort(), { times: 1 });
  await choose(page, 'Deutsch');
  await expect(text(page, fr.language.notChanged)).toBeVisible();
  await choose(page, 'Deutsch');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await page.reload();
  await look(page, 'install');
  await press(page, de.install.notNow);
  await look(page, 'welcome');

  const email = newEmail();
  await page.getByLabel(de.signIn.email).fill(email);
  await press(page, de.signIn.sendCode);
  await look(page, 'code', text(page, de.signIn.codeTitle));
  const mail = server.mails.findLast(({ to }) => to === email);
  expect(mail.subject).toBe(mails.signInCode.subject);
  await page.getByLabel(de.signIn.code).fill(/\d{6}/.exec(mail.text)[0]);
  await press(page, de.signIn.submit);
  await page.getByLabel(de.enrolment.code).fill(code);
  await look(page, 'enrolment');
  await press(page, de.enrolment.find);
  await page.getByLabel(de.enrolment.name).fill('Synthetic Patient');
  await look(page, 'name');
  await press(page, de.enrolment.join);
  await page.getByRole('switch', { name: de.consent.monitoring }).click();
  await look(page, 'first-consent');
  await press(page, de.consent.accept);
  await look(page, 'first-home', text(page, /(tag|Mittwoch), \d+\. /));

  const person = await server.addUser(email);
  await expect
    .poll(() => person.ok('getAccount'))
    .toMatchObject({ user: { language: 'de' }, consent: { language: 'de' } });
  await openTab(page, de.tabs.Profile);
  await choose(page, 'Français');
  await openTab(page, fr.tabs.Home);
  await expect(text(page, /(di|dimanche),? \d+ /).first()).toBeVisible();
  await expect.poll(() => person.ok('getAccount')).toMatchObject({ user: { language: 'fr' } });
});

test("patients' and staff's pages fit in German at 320 wide", async ({
  page,
  anotherPage,
  server,
  facility,
  patient,
  clinician,
}) => {
  test.slow();
  await uploadStory(patient, 'relapse', 30);
  await upload(patient, 'moodQ', { score: [14, 6] });
  await patient.ok('uploadReport', { body: syntheticReport({ patientId: patient.id }) });
  await clinician.ok('addEvent', { body: syntheticEvent({ patientId: patient.id }) });

  await enter(page, server, patient, '/app/history');
  await look(page, 'history', page.getByRole('tab', { name: de.history.overview }));
  for (const task of TASK_TYPES) {
    await openTab(page, de.tasks[task]);
    await look(page, `history-${task}`);
    await page.getByTestId('session-row').filter({ visible: true }).first().click();
    await look(page, `session-${task}`, text(page, de.history.session.conditions));
    await page.keyboard.press('Escape');
  }
  await openTab(page, de.history.overview);
  await press(page, de.summary.open);
  await look(page, 'summary', button(page, de.summary.print));
  await lookAtEach(page, server, ['home', 'question', 'my-reports', 'no-tests', 'profile', 'details']);
  await lookAtEach(page, server, ['reminders', 'my-data', 'keep', 'remove', 'deletion', 'passkeys', 'help', 'about']);
  await lookAtEach(page, server, ['address', 'devices', 'report']);
  await press(page, de.reports.noEmergency);
  await look(page, 'report-form', text(page, de.reports.what));

  for (const [size, options] of Object.entries({ phone: GERMAN, desk: { ...DESK, locale: 'de-DE' } })) {
    const staff = await anotherPage(options);
    await enter(staff, server, clinician);
    await look(staff, `patients-${size}`, staff.getByTestId('patient-row'));
    await staff.getByTestId('patient-row').click();
    await look(staff, `record-${size}`, staff.getByTestId('lane-walk'));
  }
  const admin = await anotherPage(GERMAN);
  await enter(admin, server, await server.addAdmin(facility));
  await lookAtEach(admin, server, ['facility', 'audit', 'privacy-notice']);
});

test('each task fits in German at 320 wide', async ({ page, server, patient }) => {
  test.slow();
  const { next, save } = de.common;
  const { start, practiseFirst } = de.task;
  let count = 0;
  async function pressEach(...names) {
    for (const name of names) {
      await look(page, `task-${++count}`, button(page, name));
      await press(page, name);
    }
  }
  const open = (task) => page.goto(`${originOf(server)}/app/task/${task}`);
  await feelSeveralFingers(page);
  await page.clock.install();

  await enter(page, server, patient, '/app/task/moodQ');
  await pressEach(next, start);
  for (let item = 1; item <= 14; item++) {
    await page.getByRole('radio').nth(3).click();
    if (item < 14) await press(page, next);
  }
  await pressEach(de.questionnaire.submit);
  await look(page, 'mood-result', text(page, de.result.delivery.synced));
  expect((await patient.ok('listSessions')).sessions[0].conditions.instrumentId).toBe('built-in-mood-de@1');

  await open('vision');
  await pressEach(next, de.calibration.measure, save, next, next, next, next, practiseFirst);
  await look(page, 'vision-practice', letterLine(page));
  for (const goOn of [de.vision.practice.tryFaint, de.vision.practice.done]) {
    await pressKeys(page, [...(await lettersShown(page)), de.vision.nextLine]);
    await pressEach(goOn);
  }
  await pressEach(start, de.vision.showLetters);
  await pressEach(de.task.stop);
  await look(page, 'stop', page.getByRole('dialog'));
  await answerDialog(page, de.task.stopConfirm);
  await look(page, 'stopped', text(page, de.result.abortedTitle));

  await open('dexterity');
  await pressEach(next);
  await choose(page, de.profile.sides.right);
  await pressEach(next, practiseFirst);
  await look(page, 'dexterity-practice', page.getByTestId('pinch-target'));

  await open('cognition');
  await pressEach(next, next, practiseFirst);
  await look(page, 'cognition-practice', page.getByRole('group', { name: de.cognition.keypad }));

  await open('walk');
  await standStill(page);
  await pressEach(de.walk.how.yes, next, next, practiseFirst, de.walk.practice.done, start);
  const anyway = button(page, de.task.startAnyway);
  await expect(anyway.or(text(page, de.walk.lock.hold))).toBeVisible();
  if (await anyway.isVisible()) await pressEach(de.task.startAnyway);
  await look(page, 'walk-running', text(page, de.walk.lock.hold));

  await open('fatigueQ');
  await pressEach(de.task.unable);
  await look(page, 'unable');
});

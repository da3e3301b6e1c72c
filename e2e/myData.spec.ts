import { readFile } from 'node:fs/promises';
import { deletionRequests } from '../server/src/db/schema';
import { answerDialog, enter, openTab, press, text } from './support/browser';
import { openChart, poll, sessionRowsOf, watchRecord } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { HISTORY, TASK_SCRIPTS, untilFetched } from './support/network';
import { sessionsOf, upload } from './support/sessions';

test.beforeEach(({ page }) => followSystemTheme(page));

async function openMyData(page) {
  await openTab(page, 'Profile');
  await press(page, 'My data');
}

async function answerMood(page) {
  await openTab(page, 'Home');
  await press(page, /^Mood/);
  await press(page, 'Next');
  await press(page, 'Start');
  for (let item = 1; item <= 14; item++) {
    await page.getByRole('radio', { name: 'On a few days' }).click();
    await press(page, item < 14 ? 'Next' : 'Submit');
  }
  await expect(text(page, 'All done')).toBeVisible();
}

async function exported(page, act) {
  const [file] = await Promise.all([page.waitForEvent('download'), act()]);
  return JSON.parse(await readFile(await file.path(), 'utf8'));
}

async function goOffline(page) {
  await untilFetched(page, ...TASK_SCRIPTS, HISTORY);
  await page.context().setOffline(true);
}

const sharingSwitch = (page) => page.getByRole('switch', { name: 'Sharing' });
const recordsOf = (page, { id }) =>
  page.evaluate((userId) => Object.keys(localStorage).filter((key) => key.includes(userId)), id);

test('check 10: after withdrawing sharing, a result is kept as "not shared" and is not on the dashboard', async ({
  page,
  anotherPage,
  server,
  patient,
  clinician,
}) => {
  await upload(patient, 'walk');
  const desk = await watchRecord(await anotherPage(), server, clinician, patient);
  await enter(page, server, patient);
  await openMyData(page);
  await expect(text(page, 'Synthetic clinician, Synthetic clinic')).toBeVisible();
  await inspect(page, 'my-data');
  await sharingSwitch(page).click();
  await answerDialog(page, 'Stop sharing');
  await expect(sharingSwitch(page)).not.toBeChecked();
  await press(page, 'Back');
  await answerMood(page);
  await expect(text(page, 'not shared')).toBeVisible();
  await press(page, 'Done');
  await page.reload();
  await openTab(page, 'History');
  await openTab(page, 'Mood');
  await expect(sessionRowsOf(page)).toHaveText([/not shared/]);
  await poll(desk);
  await expect(text(desk, 'This record is not available')).toBeVisible();
  await expect(desk.getByTestId('patient-row')).toHaveCount(0);

  await openMyData(page);
  await sharingSwitch(page).click();
  await expect(text(page, 'will reappear')).toBeVisible();
  await answerDialog(page, 'Share my results');
  await expect(text(page, 'Send 1 result')).toBeVisible();
  await inspect(page, 'my-data-send');
  await answerDialog(page, 'No, keep on this phone');
  await expect(sharingSwitch(page)).toBeChecked();
  await inspect(page, 'my-data-not-shared');
  await poll(desk);
  await openChart(desk, 'walk');
  await expect(sessionRowsOf(desk)).toHaveText([/^210 steps/]);
  expect(await sessionsOf(patient)).toMatchObject([{ taskType: 'walk' }]);

  await press(page, 'Send to my care team');
  await answerDialog(page, 'Yes, send');
  await expect.poll(() => sessionsOf(patient)).toHaveLength(2);
});

test('withdrawing consent offline stops tests at once, and the export holds what was never sent', async ({
  page,
  context,
  server,
  patient,
}) => {
  await upload(patient, 'walk');
  await enter(page, server, patient);
  await goOffline(page);
  await answerMood(page);
  await press(page, 'Done');
  await openMyData(page);
  await press(page, 'Withdraw consent');
  await answerDialog(page, 'Withdraw consent');
  await expect(text(page, 'Your withdrawal holds on this phone.')).toBeVisible();
  await inspect(page, 'my-data-offline');
  await press(page, /^Export/);
  const phoneOnly = await exported(page, () => answerDialog(page, 'Export this phone only'));
  expect(phoneOnly).toMatchObject({ server: null, phone: { sessions: [{ taskType: 'walk' }, { taskType: 'moodQ' }] } });

  await context.setOffline(false);
  await expect(text(page, 'Last changed')).toBeVisible();
  expect(await exported(page, () => press(page, /^Export/))).toMatchObject({
    server: {
      user: { authSubject: patient.email },
      consents: [{ monitoring: true }, { monitoring: false, sharing: false }],
      sessions: [{ taskType: 'walk' }],
      accessLog: [],
    },
    phone: { sessions: [{ sharing: 'notShared', results: [{ total: 14 }] }] },
  });
  await press(page, 'Back');
  await openTab(page, 'Home');
  await expect(text(page, 'Monitoring is off')).toBeVisible();
  await inspect(page, 'home-monitoring-off');
});

test('check 11: requesting deletion signs out, wipes this and other devices, and is marked received', async ({
  page,
  anotherPage,
  server,
  patient,
}) => {
  await upload(patient, 'walk');
  const other = await anotherPage();
  await enter(other, server, await server.addUser(patient.email));
  await enter(page, server, patient);
  for (const device of [page, other]) {
    await expect(device.getByTestId('task-walk')).toContainText('Done');
    expect(await recordsOf(device, patient)).not.toEqual([]);
  }
  await openMyData(page);
  await press(page, 'Request deletion');
  await inspect(page, 'deletion');
  expect((await exported(page, () => press(page, /^Export/))).server.sessions).toHaveLength(1);
  await press(page, 'Delete my data');
  await answerDialog(page, 'Delete everything');
  await expect(text(page, 'Your deletion request was received')).toBeVisible();
  await other.reload();
  for (const device of [page, other]) {
    await expect(text(device, 'Welcome')).toBeVisible();
    expect(await recordsOf(device, patient)).toEqual([]);
  }
  const requests = await server.services.db.asSystem((tx) => tx.select().from(deletionRequests));
  expect(requests.filter(({ userId }) => userId === patient.id)).toMatchObject([{ state: 'received' }]);
});

test('deletion without a connection says so, and can wipe this phone only', async ({ page, server, patient }) => {
  await upload(patient, 'walk');
  await enter(page, server, patient);
  await goOffline(page);
  await openMyData(page);
  await press(page, 'Request deletion');
  await press(page, 'Delete my data');
  await answerDialog(page, 'Delete everything');
  await expect(text(page, 'The server has not confirmed your request')).toBeVisible();
  expect(await recordsOf(page, patient)).not.toEqual([]);
  await inspect(page, 'deletion-offline');
  await press(page, 'Wipe this phone only');
  await answerDialog(page, 'Wipe it');
  await expect(text(page, 'Welcome')).toBeVisible();
  expect(await recordsOf(page, patient)).toEqual([]);
  expect(await sessionsOf(patient)).toHaveLength(1);
});

test('a result unsent for 7 days raises the banner, is counted at sign-out, and waits for its owner', async ({
  page,
  server,
  facility,
  patient,
}) => {
  await page.clock.install();
  await enter(page, server, patient);
  server.injectFault({ route: 'uploadSession', status: 503 });
  await answerMood(page);
  await press(page, 'Done');
  await page.clock.fastForward(7 * 24 * 3_600_000);
  await expect(text(page, 'Not sent for over 7 days')).toBeVisible();
  await inspect(page, 'home-unsent');
  await openTab(page, 'Profile');
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 result or report is only in this browser');
  await answerDialog(page, 'Sign out');
  await expect(text(page, 'Welcome')).toBeVisible();

  server.clearFaults();
  await enter(page, server, await server.addPatient(facility), '/app/history');
  await expect(text(page, 'Complete your first test to see trends')).toBeVisible();
  const owner = await server.addUser(patient.email);
  expect(await sessionsOf(owner)).toEqual([]);
  await page.clock.fastForward(3_600_000);
  await enter(page, server, owner);
  await expect.poll(() => sessionsOf(owner)).toMatchObject([{ taskType: 'moodQ' }]);
});

import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { answerDialog, DESK, enter, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { followSystemTheme, inspect } from './support/inspect';
import { signInByCode } from './support/signIn';

const MINUTE = 60_000;
const [NAME, NOTE] = ['Wilhelmina Synthetic', 'Rang twice, no answer'];

test.use(DESK);

test('an idle dashboard warns, locks, and keeps a note for its author only', async ({
  page,
  server,
  facility,
  clinician,
}) => {
  const patient = await server.addPatient(facility, { name: NAME });
  await patient.ok('uploadSession', { body: syntheticSession('walk', { patientId: patient.id }) });
  const [note, locked] = [page.getByRole('textbox', { name: /^Note/ }), text(page, 'The screen was locked')];
  const sleep = async () => page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 16 * MINUTE);
  await followSystemTheme(page);
  await page.clock.install();
  await enter(page, server, clinician, `/app/patients/${patient.id}`);
  await press(page, 'Add a note or a date');
  await page.clock.fastForward(10 * MINUTE);
  await note.fill(NOTE);
  for (let poll = 0; poll < 2; poll++) await page.clock.fastForward(7 * MINUTE);
  await expect(text(page, 'Are you still there?')).toBeVisible();
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await inspect(page, 'idle-warning');
  await answerDialog(page, 'Stay signed in');
  await expect(page.getByRole('dialog')).toBeHidden();

  await sleep();
  await page.keyboard.press('Shift');
  await expect(locked).toBeVisible();
  expect(await page.content()).not.toMatch(new RegExp(`${NAME}|${NOTE}`));
  await expect.poll(async () => (await clinician.call('getAccount')).status).toBe(401);
  await inspect(page, 'idle-locked');
  await signInByCode(page, server, clinician.email);
  await expect(note).toHaveValue(NOTE);

  await page.clock.fastForward(15 * MINUTE);
  await signInByCode(page, server, (await server.addClinician(facility)).email);
  await text(page, /^WS$/).click();
  await press(page, 'Add a note or a date');
  await expect(note).toHaveValue('');

  const url = page.url();
  await page.goto(new URL('/health', url).href);
  await sleep();
  await page.goto(url);
  await expect(locked).toBeVisible();
});

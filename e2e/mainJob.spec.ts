import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { syntheticWalk } from '@ms-monitoring/core/test/walk/syntheticWalk';
import { readRecording } from '../bench/accuracy/recording';
import { BUILT, runCli, spawnServer } from '../server/test/support/cliProcess';
import { originOf, press, text } from './support/browser';
import { expect, test } from './support/fixtures';
import { feedMotion, reachWalkStart, startWalk } from './support/walk';

const RECORDING = join(process.env.GAIT_DIR ?? '../shared/gait', 'oxford-opt/s1_pixel_hard_frontpocket_1.csv.gz');

function walkToPlay() {
  if (!existsSync(RECORDING)) {
    console.log(`${RECORDING} is absent: the check on a real recording is skipped, and a synthetic walk is used.`);
    return syntheticWalk();
  }
  const all = readRecording(RECORDING);
  const samples = all.map((sample) => ({ ...sample, tMs: sample.tMs - all[0].tMs - 10_000 }));
  return { samples: samples.filter(({ tMs }) => tMs >= 0 && tMs <= 120_000), trueSteps: 224 };
}

async function signInAndJoin(page, server, email, code, name) {
  const printedSoFar = server.output().length;
  await page.goto(originOf(server));
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send me a code');
  await page.getByLabel('One-time code').fill((await server.printed(/Sign-in code: (\d{6})/, printedSoFar))[1]);
  await press(page, 'Sign in');
  await page.getByLabel('Facility code').fill(code);
  await press(page, 'Continue');
  await page.getByLabel('Your name').fill(name);
  await press(page, 'Join');
}

test("a patient's walk reaches the open dashboard within 31 s, and survives a killed server", async ({
  page,
  anotherPage,
}) => {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'ms-main-job-')) };
  let server = await spawnServer(env, BUILT);
  try {
    const details = '--country FR --timezone Europe/Paris --phone 0199001234 --emergency-phone 112 --json'.split(' ');
    const created = await runCli(
      ['facility', 'create', '--name', 'Synthetic clinic', '--clinician', 'clinician@example.org', ...details],
      env,
      BUILT,
    );
    const { patientCode, invitations } = JSON.parse(created.stdout);

    await page.clock.install();
    await signInAndJoin(page, server, 'patient@example.org', patientCode.code, 'Synthetic Walker');
    await page.getByRole('switch', { name: 'Monitoring' }).click();
    await page.getByRole('switch', { name: 'Sharing' }).click();
    await press(page, 'Agree and continue');
    await reachWalkStart(page, '172');

    const desk = await anotherPage();
    await desk.clock.install();
    await signInAndJoin(desk, server, 'clinician@example.org', invitations[0].code, 'Synthetic Clinician');
    await desk.getByTestId('patient-row').click();
    await expect(desk.getByTestId('charts')).toBeVisible();
    await desk.clock.pauseAt((await desk.evaluate(() => Date.now())) + 2000);

    const { samples, trueSteps } = walkToPlay();
    await startWalk(page);
    await feedMotion(page, samples);
    await expect(text(page, 'sent to your care team')).toBeVisible();
    const steps = Number(/in 2 minutes\s*(\d+)/i.exec(await page.getByRole('main').innerText())[1]);
    console.log(`Counted ${steps} of ${trueSteps} steps.`);
    expect(Math.abs(steps / trueSteps - 1)).toBeLessThanOrEqual(0.03);

    // The dashboard's clock has stood since its last poll, so this is the longest possible wait.
    await desk.clock.fastForward(28_000);
    await desk.clock.resume();
    await expect(text(desk, `${steps} steps`).first()).toBeVisible();

    await server.stop('SIGKILL');
    server = await spawnServer({ ...env, PORT: new URL(server.url).port }, BUILT);
    await desk.reload();
    await expect(text(desk, `${steps} steps`).first()).toBeVisible();
  } finally {
    await server.stop();
    await rm(env.DATA_DIR, { recursive: true, force: true });
  }
});

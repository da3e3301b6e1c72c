import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createFacility, createPatientCode, inviteStaff } from '../src/commands/facilityOperations';
import { perform } from '../src/commands/operation';
import { readSettings } from '../src/settings';
import { clientOf } from './support/client';
import { FROM_SOURCE, launch, runCli, spawnServer } from './support/cliProcess';
import { ALL_ON } from './support/people';
import { upload } from './support/suite';
import { createPostgresDatabase, POSTGRES_URL } from './support/testDatabase';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'ms-cli-'));
const database = POSTGRES_URL ? await createPostgresDatabase(POSTGRES_URL) : undefined;
const env = { DATA_DIR, DATABASE_URL: database?.url, npm_lifecycle_event: 'start' };
let server = await spawnServer(env);
afterAll(async () => {
  await server.stop('SIGKILL');
  await database?.drop();
  await rm(DATA_DIR, { recursive: true });
});

async function signIn(email) {
  const from = server.output().length;
  await clientOf(server.url).ok('requestCode', { body: { email } });
  const [, code] = await server.printed(/Sign-in code: (\d{6})\n/, from);
  const { token, account } = await clientOf(server.url).ok('verifyCode', { body: { email, code } });
  return { id: account.user.id, token, ...clientOf(server.url, token) };
}

test('from the line that start suggests, a walk reaches the clinician and outlives a killed server', async () => {
  const [, suggested] = await server.printed(/npm run cli -- (facility create .*)\n/);
  const words = suggested.match(/"[^"]*"|\S+/g).map((word) => word.replaceAll('"', ''));
  const { stdout } = await runCli(words, env);

  const patient = await signIn('ada@example.org');
  await patient.ok('enrol', { body: { code: /Patient code: (\w+)/.exec(stdout)[1] } });
  await patient.ok('putConsent', { body: { ...ALL_ON, displayName: 'Ada Synthetic' } });
  const clinician = await signIn('clinician@example.org');
  await clinician.ok('enrol', { body: { code: /clinician@example.org: (\w+)/.exec(stdout)[1], displayName: 'Dr S' } });
  const { id } = await upload(patient, 'walk');
  expect(server.output()).not.toContain('ada@');

  await server.stop('SIGKILL');
  const listed = await runCli(['facility', 'list', '--json'], env);
  expect(JSON.parse(listed.stdout).facilities).toMatchObject([{ name: 'My clinic', timezone: 'Europe/London' }]);
  server = await spawnServer(env);
  const again = clientOf(server.url, clinician.token);
  expect((await again.ok('listPatients')).patients).toMatchObject([{ initials: 'AS', hasNewResults: true }]);
  expect((await again.ok('listSessions', { query: { patientId: patient.id } })).sessions).toMatchObject([{ id }]);
});

test('erasing a patient from the command line shows who it is, and waits for their reference', async () => {
  const patient = await signIn('ada@example.org');
  const command = launch([...FROM_SOURCE, 'patient', 'erase', 'Ada@example.org'], env);
  const [question] = await once(command.stderr, 'data');
  const [, reference] = /^Ada Synthetic \(reference (\w+)\), at My clinic\n/.exec(question);
  await patient.ok('getAccount');
  command.stdin.write(`${reference}\n`);
  expect(await once(command, 'exit')).toEqual([0, null]);
  expect((await patient.call('getAccount')).body.code).toBe('accountDeleted');
});

test('commands accept what people type, and name what is wrong', async () => {
  const settings = readSettings(env);
  const fields = { name: ' Sud ', country: 'fr', timezone: 'europe/paris', phone: '01 99', emergencyPhone: '112' };
  const create = (changes) => perform(createFacility, { ...fields, ...changes }, settings);
  for (const wrong of [
    { country: 'France' },
    { country: 'XX' },
    { timezone: 'BST' },
    { timezone: 'Europe/Pari' },
    { admin: ['x'] },
  ]) {
    await expect(create(wrong)).rejects.toThrow(new RegExp(`^${Object.keys(wrong)}.*must`));
  }
  const { facility } = await create({});
  expect(facility).toMatchObject({ name: 'Sud', country: 'FR', timezone: 'Europe/Paris' });
  await create({ name: 'Nord' });

  await expect(perform(createPatientCode, {}, settings)).rejects.toThrow('--facility');
  const { invitations } = await perform(inviteStaff, { facility: 'SUD', admin: [' Boss@Example.org'] }, settings);
  expect(invitations).toMatchObject([{ facilityId: facility.id, role: 'admin', invitedEmail: 'boss@example.org' }]);
});

test('a bad setting stops the start with its name', async () => {
  const { stderr, exitCode } = await runCli(['start'], { ...env, PORT: 'eighty' });
  expect([stderr, exitCode]).toEqual(['PORT must be a whole number from 0 to 65535.\n', 1]);
});

test('a port in use gets a clear message', async () => {
  const other = await mkdtemp(join(tmpdir(), 'ms-cli-'));
  onTestFinished(() => rm(other, { recursive: true }));
  const { port } = new URL(server.url);
  const { stderr, exitCode } = await runCli(['start'], { ...env, DATA_DIR: other, PORT: port });
  expect([stderr, exitCode]).toEqual([expect.stringMatching(`^Port ${port} is already in use`), 1]);
});

test.skipIf(POSTGRES_URL)('a second server on one data directory is refused, and the first goes on', async () => {
  const { stderr, exitCode } = await runCli(['start'], env);
  expect([stderr, exitCode]).toEqual([expect.stringMatching(/^Another server is already running on DATA_DIR/), 1]);
  expect(await clientOf(server.url).ok('health')).toEqual({ ok: true });
});

test('it stops cleanly when asked to', async () => {
  expect(await server.stop('SIGTERM')).toBe(0);
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seededRandom } from '@ms-monitoring/core/random';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { AxiosAdapter } from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../../server/src/db/open';
import { createServices } from '../../../server/src/services';
import { readSettings, type Environment } from '../../../server/src/settings';
import { spawnServer } from '../../../server/test/support/cliProcess';
import { clientOf } from '../../../server/test/support/client';
import { peopleOf } from '../../../server/test/support/people';
import { startPostgres } from '../../../server/test/support/postgresCluster';
import { createPostgresDatabase, POSTGRES_URL } from '../../../server/test/support/testDatabase';
import { compare, sessionsOnServer } from './ledger';
import { adapterTo } from './network';
import { Phone } from './phone';
import { SIZE } from './size';

const PHONES = 16;
const BACKLOG = 10;

async function enrolPatients(env: Environment) {
  const settings = readSettings(env);
  const db = await openDatabase(settings);
  const { addFacility, addPatient } = peopleOf(await createServices(settings, db), '');
  const facility = await addFacility();
  const patients = [];
  while (patients.length < PHONES) patients.push(await addPatient(facility));
  await db.close();
  return patients.map(({ token }) => token);
}

async function killUnderLoad(settings: Environment) {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'ms-kills-')), ...settings };
  const tokens = await enrolPatients(env);
  let server = await spawnServer(env);
  onTestFinished(() => server.stop('SIGKILL').then(() => rm(env.DATA_DIR, { recursive: true })));

  const forward = adapterTo(() => server.url);
  const counts = { kills: 0, acknowledged: 0, cutOff: 0, lostAfterKill: 0, lost: 0, storedTwice: 0 };
  let killAt = Infinity;
  let killed: Promise<unknown> | undefined;
  const adapter: AxiosAdapter = async (config) => {
    // The dead server's port may be another process's by now.
    if (killed) throw new Error('Network Error');
    if (config.method !== 'post') return forward(config);
    const response = await forward(config).catch((error) => ((counts.cutOff += 1), Promise.reject(error)));
    if (response.status === 201 && ++counts.acknowledged === killAt) killed = server.stop('SIGKILL');
    return response;
  };

  const patients = tokens.map((token) => {
    const client = () => clientOf(server.url, token);
    const signIn = async () => ({ token, account: await client().ok('getAccount') });
    return { client, phone: new Phone(adapter, signIn), saved: [] as Session[] };
  });
  const onEach = (act: (patient: (typeof patients)[number]) => Promise<unknown>) => Promise.all(patients.map(act));
  await onEach(({ phone }) => phone.launch());

  const random = seededRandom(SIZE.seed);
  for (; counts.kills < SIZE.kills; counts.kills++) {
    killAt = counts.acknowledged + Math.floor(PHONES * (1 + (random() * BACKLOG) / 2));
    await onEach(async ({ phone, saved }) => {
      for (let taken = 0; taken < BACKLOG; taken++) saved.push(await phone.takeTest('walk', 200));
      await phone.data.refresh();
      await phone.idle();
    });
    expect(killed).toBeDefined();
    await killed;
    server = await spawnServer(env);
    killed = undefined;
    await onEach(async ({ phone, saved, client }) => {
      const synced = new Set((await phone.sessions()).flatMap(({ id, sharing }) => (sharing === 'synced' ? id : [])));
      const acknowledged = saved.filter(({ id }) => synced.has(id));
      const { lost } = compare(acknowledged, await sessionsOnServer(client()));
      counts.lostAfterKill += lost;
    });
  }

  await onEach(async ({ phone, saved, client }) => {
    await phone.data.refresh();
    const { lost, twice } = compare(saved, await sessionsOnServer(client()));
    counts.lost += lost;
    counts.storedTwice += twice;
  });
  if (SIZE.isFull) console.table(counts);
  return counts;
}

const NOTHING_LOST = { kills: SIZE.kills, lostAfterKill: 0, lost: 0, storedTwice: 0 };

test('SIGKILL under load loses nothing acknowledged, on the embedded database', SIZE.options, async () => {
  expect(await killUnderLoad({})).toMatchObject(NOTHING_LOST);
});

// `npm test` needs no database server.
test.runIf(SIZE.isFull)('SIGKILL under load loses nothing acknowledged, on PostgreSQL', SIZE.options, async () => {
  const cluster = POSTGRES_URL ? undefined : await startPostgres();
  const database = await createPostgresDatabase(POSTGRES_URL ?? cluster.url);
  onTestFinished(() => database.drop().then(cluster?.stop));
  expect(await killUnderLoad({ DATABASE_URL: database.url })).toMatchObject(NOTHING_LOST);
});

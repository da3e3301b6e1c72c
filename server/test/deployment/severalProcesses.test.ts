import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, describe, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { createServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { clientOf } from '../support/client';
import { spawnServer } from '../support/cliProcess';
import { newEmail, peopleOf } from '../support/people';
import { startPostgres } from '../support/postgresCluster';
import { refusalOf, sessionOf } from '../support/suite';
import { createPostgresDatabase, POSTGRES_URL } from '../support/testDatabase';

const PHONES = 8;
const UPLOADS_EACH = 40;
const PATIENTLY = { timeout: 60_000 };

/** Two server processes that start together on an empty database. */
async function startTwo(clusterUrl) {
  const { url, drop } = await createPostgresDatabase(clusterUrl);
  const env = { DATABASE_URL: url, DATA_DIR: await mkdtemp(join(tmpdir(), 'ms-several-')) };
  const servers = await Promise.all([spawnServer(env), spawnServer(env)]);
  const db = await openDatabase(readSettings(env));
  onTestFinished(async () => {
    await Promise.all([db.close(), ...servers.map((server) => server.stop('SIGKILL'))]);
    await Promise.all([drop(), rm(env.DATA_DIR, { recursive: true })]);
  });
  const people = peopleOf(await createServices(readSettings(env), db), servers[1].url);
  const facility = await people.addFacility();
  const patients = await Promise.all(Array.from({ length: PHONES }, () => people.addPatient(facility)));
  return { servers, patients };
}

/** Each phone sends its sessions to the servers in turn, and retries as the app does. `interrupt` runs partway. */
async function uploadThrough({ servers, patients }, interrupt) {
  const statuses = new Set();
  let acknowledged = 0;
  let interruption;
  const sendAll = async (patient, turn) => {
    const sessions = Array.from({ length: UPLOADS_EACH }, () => sessionOf(patient, 'walk'));
    for (const body of sessions) {
      await vi.waitUntil(async () => {
        const client = clientOf(servers[turn++ % servers.length].url, patient.token);
        const { status } = await client.call('uploadSession', { body }).catch(() => ({ status: 'no reply' }));
        statuses.add(status);
        return status === 201 || status === 409;
      }, PATIENTLY);
      if (++acknowledged === PHONES * 10) interruption = interrupt(statuses);
    }
    return sessions.map(({ id }) => id);
  };
  const sent = await Promise.all(patients.map(sendAll));
  await interruption;
  const stored = await Promise.all(patients.map(async (patient) => (await patient.ok('listSessions')).sessions));
  expect(stored.map((sessions) => sessions.map(({ id }) => id))).toEqual(sent);
  return statuses;
}

describe.runIf(POSTGRES_URL)('two processes on one PostgreSQL', () => {
  test('with one killed under load, every upload is stored exactly once', async () => {
    const pair = await startTwo(POSTGRES_URL);
    const statuses = await uploadThrough(pair, () => pair.servers[0].stop('SIGKILL'));
    expect(statuses).toContain('no reply');
    expect([201, 409, 'no reply']).toEqual(expect.arrayContaining([...statuses]));
  });

  test('one that is asked to stop under load fails no request, and ends cleanly', async () => {
    const pair = await startTwo(POSTGRES_URL);
    const statuses = await uploadThrough(pair, async () => expect(await pair.servers[0].stop('SIGTERM')).toBe(0));
    // A 409 would mean that a session was stored and its reply dropped.
    expect([201, 'no reply']).toEqual(expect.arrayContaining([...statuses]));
  });

  test('both ride out a restart of the database, and acknowledge nothing that they have not stored', async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.stop);
    const pair = await startTwo(cluster.url);
    const whileDown = async (statuses) => {
      await vi.waitUntil(() => statuses.has(503), PATIENTLY);
      expect(refusalOf(await clientOf(pair.servers[0].url).call('health'))).toBe('503 unavailable');
    };
    const statuses = await uploadThrough(pair, (seen) => cluster.restart(() => whileDown(seen)));
    expect([201, 409, 503]).toEqual(expect.arrayContaining([...statuses]));
    for (const { url } of pair.servers) expect(await clientOf(url).ok('health')).toEqual({ ok: true });
  });

  test('they share the rate limits, and a deletion at one ends access at the other', async () => {
    const { servers, patients } = await startTwo(POSTGRES_URL);
    const body = { email: newEmail() };
    const tries = Array.from({ length: 10 }, (_, turn) =>
      clientOf(servers[turn % 2].url).call('requestCode', { body }),
    );
    expect((await Promise.all(tries)).filter(({ status }) => status === 200)).toHaveLength(6);

    await clientOf(servers[0].url, patients[0].token).ok('requestDeletion');
    expect(refusalOf(await patients[0].call('getAccount'))).toBe('401 accountDeleted');
  });
});

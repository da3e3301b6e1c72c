import fs from 'node:fs';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { lockDataDir } from '../src/db/dataDir/lock';
import { openDatabase } from '../src/db/open';
import { checkpointJob, vacuumJob } from '../src/db/upkeep';
import { createServices } from '../src/services';
import { readSettings } from '../src/settings';
import { serve } from './backup/target';
import { clientOf } from './support/client';

const root = await mkdtemp(join(tmpdir(), 'ms-embedded-'));
afterAll(() => rm(root, { recursive: true }));

test('a commit syncs the write-ahead log to disk before it returns, and upkeep syncs the tables', async () => {
  const settings = readSettings({ DATA_DIR: root });
  const db = await openDatabase(settings);
  onTestFinished(() => db.close());
  const services = await createServices(settings, db);
  const ask = async (query) => (await db.direct((tx) => tx.execute(query))).rows[0].answer;
  const inodeOf = (path) => fs.statSync(join(root, 'database', path)).ino;

  const synced = [];
  const fsync = fs.fsyncSync;
  const spy = vi
    .spyOn(fs, 'fsyncSync')
    .mockImplementation((file) => (synced.push(fs.fstatSync(file).ino), fsync(file)));
  onTestFinished(() => spy.mockRestore());

  await db.asSystem(async (tx) => {
    await tx.execute(sql`insert into rate_limits values ('key', 1, now())`);
    synced.length = 0;
  });
  expect(synced).toContain(inodeOf(`pg_wal/${await ask(sql`select pg_walfile_name(pg_current_wal_lsn()) as answer`)}`));

  await vacuumJob.run(services);
  await checkpointJob.run(services);
  expect(synced).toContain(inodeOf(await ask(sql`select pg_relation_filepath('rate_limits') as answer`)));
  expect(await ask(sql`select reltuples as answer from pg_class where relname = 'rate_limits'`)).toBe(1);
});

test('a nearly full disk is named once, makes the server unhealthy until there is room, and stops a start', async () => {
  const settings = readSettings({ PORT: '0', DATA_DIR: root });
  const { url, services, close } = await serve(settings);
  const health = async () => (await clientOf(url).call('health')).status;
  const [printed, exit] = [vi.spyOn(console, 'error'), vi.spyOn(process, 'exit')].map((spy) =>
    spy.mockImplementation(() => {}),
  );
  onTestFinished(() => vi.restoreAllMocks());
  const fillDisk = () => vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 13_000, bsize: 1000 });

  const disk = fillDisk();
  expect([await health(), await health()]).toEqual([503, 503]);
  expect(printed.mock.calls).toEqual([[expect.stringContaining('has 13 MB left')]]);
  disk.mockRestore();
  expect(await health()).toBe(200);

  // Only growing a table fails here, which the database survives now that the process does not end.
  await services.db.direct((tx) => tx.execute(sql`create temporary table filler (n int)`));
  vi.spyOn(fs, 'writeSync').mockImplementationOnce(() => {
    throw Object.assign(new Error(), { code: 'ENOSPC' });
  });
  await expect(services.db.direct((tx) => tx.execute(sql`insert into filler values (1)`))).rejects.toThrow();
  expect([exit.mock.calls, printed.mock.lastCall]).toEqual([[[1]], [expect.stringContaining('ENOSPC')]]);

  await close();
  fillDisk();
  await expect(serve(settings)).rejects.toThrow(/^The disk of DATA_DIR .* has 13 MB left.*$/);
});

test('contenders for one directory hold it one at a time, however long its path', async () => {
  const dataDir = join(root, 'long'.repeat(40));
  const holders = [];
  let holding = 0;
  const contend = async () => {
    const { lock } = await lockDataDir(dataDir);
    holders.push(++holding);
    expect((await stat(join(dataDir, 'run'))).mode & 0o777).toBe(0o700);
    holding--;
    await lock.release();
  };
  await Promise.all(Array.from({ length: 6 }, contend));
  expect([holders, await readdir(join(dataDir, 'run'))]).toEqual([Array(6).fill(1), []]);
});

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

import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/backup/backUp';
import { restore } from '../../src/backup/restore';
import { answerAt, ask } from '../../src/db/dataDir/transport';
import { startServer } from '../../src/server';
import { clientOf } from '../support/client';
import { refusalOf, sessionOf, standInForFile, upload } from '../support/suite';
import { POSTGRES_URL } from '../support/testDatabase';
import { newTarget, serve } from './target';

const server = await standInForFile();
const patient = await server.addPatient(await server.addFacility());
const inDataDir = (name) => join(server.services.settings.DATA_DIR, name);

test.skipIf(POSTGRES_URL)(
  'during a backup of the embedded database, uploads are told to retry and it stays healthy',
  async () => {
    const body = sessionOf(patient, 'walk');
    await server.services.db.atLength(async () => {
      const refused = await patient.call('uploadSession', { body });
      expect([refusalOf(refused), refused.headers.get('retry-after')]).toEqual(['503 unavailable', '60']);
      expect(refused.body.message).toContain('being backed up');
      await server.nobody.ok('health');
    });
    await patient.ok('uploadSession', { body });
    expect(server.logLines.join()).not.toContain('failed');
  },
);

test('a backup shows progress, has no name that a kill could leave, and can be cancelled', async () => {
  const path = inDataDir('cancelled.gz');
  const cancel = new AbortController();
  const seen = [];
  const showProgress = (line) => (seen.push(line, readdirSync(dirname(path))), cancel.abort());
  await expect(backUp.run(server.services, { path }, { showProgress, signal: cancel.signal })).rejects.toThrow(
    'cancelled',
  );
  expect(seen).toEqual([expect.stringMatching(/0 of \d+ sessions/), []]);
  expect(readdirSync(dirname(path))).toEqual([]);
  await upload(patient, 'walk');
});

test('the running server learns that a command was interrupted', async () => {
  const socket = inDataDir('socket');
  let isWanted = true;
  onTestFinished(
    await answerAt(socket, async (_message, { showProgress, signal }) => {
      for (; !signal.aborted; await wait(5)) showProgress('working');
      isWanted = false;
      return '';
    }),
  );
  const interrupt = new AbortController();
  await expect(
    ask(socket, 'work', { showProgress: () => interrupt.abort(), signal: interrupt.signal }),
  ).rejects.toThrow();
  await expect.poll(() => isWanted, { timeout: 30_000 }).toBe(false);
});

test('after a restore that broke off the server refuses to start, and the restore can be run again', async () => {
  const [whole, cut] = [inDataDir('whole.gz'), inDataDir('cut.gz')];
  await backUp.run(server.services, { path: whole });
  await writeFile(cut, (await readFile(whole)).subarray(0, -20));
  const settings = await newTarget();
  await expect(restore(settings, cut, { withoutReceipts: true })).rejects.toThrow('Nothing was restored');
  await expect(startServer(settings)).rejects.toThrow('A restore into this database did not finish');

  await restore(settings, whole, { withoutReceipts: true });
  const { services, url } = await serve(settings);
  services.now = server.services.now;
  await clientOf(url, patient.token).ok('getAccount');
});

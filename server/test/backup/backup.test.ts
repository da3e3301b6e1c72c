import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { licensedFile } from '@ms-monitoring/core/test/questionnaire/licensedFile';
import { afterAll, expect, test } from 'vitest';
import { backUp } from '../../src/backup/backUp';
import { restore } from '../../src/backup/restore';
import { perform } from '../../src/commands/operation';
import { loadInstrument } from '../../src/instruments/load';
import { receiptsJob } from '../../src/privacy/erasure';
import { receiptsFolder } from '../../src/privacy/receipts';
import { addBusyPatient, everyRow } from '../privacy/everyRow';
import { clientOf } from '../support/client';
import { peopleOf } from '../support/people';
import { startStandIn } from '../support/standIn';
import { refusalOf, sessionOf, upload } from '../support/suite';
import { POSTGRES_URL } from '../support/testDatabase';
import { newTarget, serve } from './target';

const source = await startStandIn();
afterAll(source.close);
const { DATA_DIR } = source.services.settings;
const RECEIPTS_DIR = receiptsFolder(source.services.settings);
await receiptsJob.run(source.services);

const facility = await source.addFacility();
const clinician = await source.addClinician(facility);
const staying = await addBusyPatient(source, facility, clinician, '李 "O\'Neil" \\ \u{1F600}');
const leaving = await addBusyPatient(source, facility, clinician, 'Ottoline Vane');
await loadInstrument.run(source.services, { instrument: licensedFile('mood') });

const path = join(DATA_DIR, 'backup.gz');
await backUp.run(source.services, { path });
const rowsAtBackup = await everyRow(source.services.db);
const laterPhone = await source.addUser(leaving.email);
await leaving.ok('requestDeletion');

const lasting = (rows) =>
  rows.filter((row) => !/^(sign_in_codes|passkey_challenges|rate_limits|server_secrets|tokens) /.test(row));

test('a restore gives back every row, and patients carry on while staff sign in again', async () => {
  const settings = await newTarget();
  await expect(restore(settings, path)).rejects.toThrow("does not hold this database's erasure receipts");
  const { counts } = await restore(settings, path, { withoutReceipts: true });
  expect(counts).toEqual({ facilities: 1, users: 3, sessions: 12 });
  const { services, url, close } = await serve(settings);
  expect(lasting(await everyRow(services.db))).toEqual(lasting(rowsAtBackup));
  await clientOf(url, staying.token).ok('uploadSession', { body: sessionOf(staying, 'walk') });
  expect(refusalOf(await clientOf(url, clinician.token).call('listPatients'))).toBe('401 unauthenticated');
  await close();

  await expect(restore(settings, path, { withoutReceipts: true })).rejects.toThrow('never overwrites');

  // The same database, as an operator's own tools might have put it back, meets the receipts at its next start.
  const again = await serve({ ...settings, RECEIPTS_DIR });
  expect(refusalOf(await clientOf(again.url, leaving.token).call('getAccount'))).toBe('401 accountDeleted');
  expect((await everyRow(again.services.db)).join()).not.toContain('Ottoline');
});

test('a damaged backup restores nothing, and a whole one never brings back an erased person', async () => {
  const settings = await newTarget({ RECEIPTS_DIR });
  const whole = await readFile(path);
  const damaged = join(DATA_DIR, 'damaged.gz');
  const wrongChecksum = Buffer.concat([whole.subarray(0, -8), Buffer.alloc(8)]);
  for (const bytes of [whole.subarray(0, -20), wrongChecksum, 'a note', '']) {
    await writeFile(damaged, bytes);
    await expect(restore(settings, damaged)).rejects.toThrow('Nothing was restored');
  }

  expect((await restore(settings, path)).counts).toEqual({ facilities: 1, users: 2, sessions: 6 });
  const { services, url } = await serve({ ...settings, RECEIPTS_DIR: undefined });
  const theirs = (await everyRow(services.db)).filter((row) => row.includes(leaving.id) || /ottoline/i.test(row));
  expect(theirs).toEqual([expect.stringMatching(/^deletion_requests .*"done"/)]);
  for (const { token } of [leaving, laterPhone]) {
    expect(refusalOf(await clientOf(url, token).call('getAccount'))).toBe('401 accountDeleted');
  }
});

test('a backup is private, overwrites nothing and leaves nothing behind when it fails', async () => {
  expect((await stat(path)).mode & 0o777).toBe(0o600);
  await expect(backUp.run(source.services, { path })).rejects.toThrow('already exists');
  await expect(backUp.run(source.services, { path: join(DATA_DIR, 'no', 'b.gz') })).rejects.toThrow('ENOENT');
  expect((await readdir(DATA_DIR)).join()).not.toContain('draft');
  expect(await source.nobody.ok('health')).toEqual({ ok: true });
});

test('a missing file, and a backup from a later release, are refused by name', async () => {
  const settings = await newTarget({ RECEIPTS_DIR });
  const later = join(DATA_DIR, 'later.gz');
  await expect(restore(settings, later)).rejects.toThrow('cannot be read: ENOENT');
  const text = gunzipSync(await readFile(path)).toString();
  await writeFile(later, gzipSync(text.replace(/"migrations":\d+/, '"migrations":999')));
  await expect(restore(settings, later)).rejects.toThrow('from a later release');
});

test.runIf(POSTGRES_URL)('a running embedded server is backed up, and moves to PostgreSQL', async () => {
  const embedded = await newTarget({ embedded: true });
  const { services, url } = await serve(embedded);
  const people = peopleOf(services, url);
  const patient = await people.addPatient(await people.addFacility());
  await upload(patient, 'vision');
  const file = join(embedded.DATA_DIR, 'move.gz');
  await perform(backUp, { path: file }, embedded);
  await expect(restore(embedded, file)).rejects.toThrow('Stop it first');

  const postgres = await newTarget({ DATA_DIR: embedded.DATA_DIR });
  await restore(postgres, file);
  const { exportedAt, ...before } = await patient.ok('exportData');
  expect(await clientOf((await serve(postgres)).url, patient.token).ok('exportData')).toMatchObject(before);
});

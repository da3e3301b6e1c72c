import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportSchema } from '@ms-monitoring/core/api/privacy';
import { expect, test } from 'vitest';
import { restore } from '../../src/backup/restore';
import { receiptsFolder } from '../../src/privacy/receipts';
import { clientOf } from '../support/client';
import { peopleOf } from '../support/people';
import { refusalOf, upload } from '../support/suite';
import { POSTGRES_URL } from '../support/testDatabase';
import { unpackFolder } from './folderArchive';
import { newTarget, serve } from './target';

// A folder for each release, written by makeSample.ts. Every later release must open them as they are.
const SAMPLES = fileURLToPath(new URL('samples', import.meta.url));

const RELEASES = await readdir(SAMPLES);

async function expectWhole(release, settings) {
  const known = JSON.parse(await readFile(join(SAMPLES, release, 'known.json'), 'utf8'));
  const { services, url } = await serve(settings);
  services.now = () => new Date(known.exported.exportedAt);

  const patient = { id: known.exported.user.id, ...clientOf(url, known.patientToken) };
  expect(exportSchema.parse(await patient.ok('exportData'))).toMatchObject(known.exported);
  expect((await patient.ok('listInstruments')).instruments).toMatchObject([{ id: 'synthetic-mood' }]);
  expect(refusalOf(await clientOf(url, known.erasedToken).call('getAccount'))).toBe('401 accountDeleted');

  const { receivedAt, ...sent } = known.exported.sessions[0];
  expect(refusalOf(await patient.call('uploadSession', { body: sent }))).toBe('409 duplicateSession');
  await upload(patient, 'walk');
  const clinician = await peopleOf(services, url).addUser(known.clinicianEmail);
  expect((await clinician.ok('listPatients')).patients).toMatchObject([{ id: patient.id, hasNewResults: true }]);
}

test.each(RELEASES)('the stored database of release %s opens, with nothing lost', async (release) => {
  const settings = await newTarget();
  await cp(join(SAMPLES, release, 'erasure-receipts'), receiptsFolder(settings), { recursive: true });
  await restore(settings, join(SAMPLES, release, 'backup.gz'));
  await expectWhole(release, settings);
});

test.skipIf(POSTGRES_URL).each(RELEASES)('the data directory of release %s opens in place', async (release) => {
  const settings = await newTarget();
  unpackFolder(join(SAMPLES, release, 'data.tar.br'), settings.DATA_DIR);
  await expectWhole(release, settings);
});

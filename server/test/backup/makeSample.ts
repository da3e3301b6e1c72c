// Stores a synthetic backup and data directory of this release for sample.test.ts. Run it once for each release:
// npx tsx server/test/backup/makeSample.ts
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { licensedFile } from '@ms-monitoring/core/test/questionnaire/licensedFile';
import { version } from '../../../package.json';
import { backUp } from '../../src/backup/backUp';
import { restore } from '../../src/backup/restore';
import { loadInstrument } from '../../src/instruments/load';
import { receiptsJob } from '../../src/privacy/erasure';
import { receiptsFolder } from '../../src/privacy/receipts';
import { readSettings } from '../../src/settings';
import { addBusyPatient } from '../privacy/everyRow';
import { startStandIn } from '../support/standIn';
import { packFolder } from './folderArchive';

const folder = fileURLToPath(new URL(`samples/${version}`, import.meta.url));
await mkdir(folder, { recursive: true });

const server = await startStandIn({ now: '2026-03-02T10:00:00Z' });
try {
  const { services } = server;
  const facility = await server.addFacility();
  const clinician = await server.addClinician(facility);
  await loadInstrument.run(services, { instrument: licensedFile('mood') });
  const patient = await addBusyPatient(server, facility, clinician);
  const erased = await server.addPatient(facility);

  await backUp.run(services, { path: join(folder, 'backup.gz') });
  await erased.ok('requestDeletion');
  await receiptsJob.run(services);
  await cp(receiptsFolder(services.settings), join(folder, 'erasure-receipts'), { recursive: true });

  const known = {
    patientToken: patient.token,
    erasedToken: erased.token,
    clinicianEmail: clinician.email,
    exported: await patient.ok('exportData'),
  };
  await writeFile(join(folder, 'known.json'), JSON.stringify(known));
} finally {
  await server.close();
}

const settings = readSettings({ DATA_DIR: await mkdtemp(join(tmpdir(), 'ms-sample-')) });
await cp(join(folder, 'erasure-receipts'), receiptsFolder(settings), { recursive: true });
await restore(settings, join(folder, 'backup.gz'));
packFolder(settings.DATA_DIR, join(folder, 'data.tar.br'));
await rm(settings.DATA_DIR, { recursive: true });

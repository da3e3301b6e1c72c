import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { describePatient } from '../../src/commands/findPatient';
import { changePatientAddress, erasePatient, exportPatient, lookUpPatient } from '../../src/commands/patientOperations';
import { patients } from '../../src/db/schema';
import { readReceipt, receiptsFolder } from '../../src/privacy/receipts';
import { addBusyPatient, everyRow } from '../privacy/everyRow';
import { newEmail } from '../support/people';
import { refusalOf, standInForFile } from '../support/suite';

const server = await standInForFile();
const { services } = server;
const folder = await mkdtemp(join(tmpdir(), 'ms-patient-'));
afterAll(() => rm(folder, { recursive: true }));

const facility = await server.addFacility({ name: 'North clinic' });
const [clinician, admin] = [await server.addClinician(facility), await server.addAdmin(facility)];
const lookUp = (patient) => lookUpPatient.run(services, { patient });
const newestEntry = async () => (await admin.ok('listAudit')).entries[0];

async function newPatient(name) {
  const patient = await addBusyPatient(server, facility, clinician, name);
  const { reference } = await lookUp(patient.id);
  return { patient, reference, confirmed: { id: patient.id, typedAgain: ` ${reference.toLowerCase()} ` } };
}

test('a patient is found as people write their reference or address, and two with one reference are told apart', async () => {
  const [first, second] = [await server.addPatient(facility, { name: 'Ada' }), await server.addPatient(facility)];
  const { reference } = await lookUp(` ${first.email.toUpperCase()} `);
  expect(describePatient(await lookUp(`Ref. ${reference.toLowerCase()}`))).toBe(
    `Ada (reference ${reference}), at North clinic`,
  );
  await admin.ok('unlinkPatient', { params: { id: first.id } });
  expect(describePatient(await lookUp(reference))).toContain('unlinked from North clinic');

  await services.db.direct((tx) => tx.update(patients).set({ reference }).where(eq(patients.userId, second.id)));
  await expect(lookUp(reference)).rejects.toThrow(new RegExp(`${first.id}  Ada.*\n.*${second.id}`));
  for (const nobody of ['', '%', clinician.email]) await expect(lookUp(nobody)).rejects.toThrow('No patient has');
});

test('without the right reference, or with an address or file that will not do, nothing happens', async () => {
  const { confirmed } = await newPatient('Bo Synthetic');
  const before = await everyRow(services.db);
  const path = join(folder, 'refused.json');
  for (const operation of [changePatientAddress, exportPatient, erasePatient]) {
    for (const typedAgain of ['', 'yes']) {
      await expect(operation.run(services, { ...confirmed, typedAgain, path, email: newEmail() })).rejects.toThrow(
        'Nothing was done',
      );
    }
  }
  await expect(changePatientAddress.run(services, { ...confirmed, email: admin.email })).rejects.toThrow(
    'Another account',
  );
  await expect(exportPatient.run(services, { ...confirmed, path: folder })).rejects.toThrow('already exists');
  await expect(exportPatient.run(services, { ...confirmed, path: join(path, 'x') })).rejects.toThrow('ENOENT');
  expect(await everyRow(services.db)).toEqual(before);
  expect(existsSync(path)).toBe(false);
});

test('a new address opens the same account, and the old one, its tokens and its passkeys no longer do', async () => {
  const { patient, reference, confirmed } = await newPatient('Cy Synthetic');
  const email = newEmail();
  await changePatientAddress.run(services, { ...confirmed, email });

  expect(refusalOf(await patient.call('getAccount'))).toBe('401 unauthenticated');
  expect((await server.addUser(patient.email)).id).not.toBe(patient.id);
  expect(await (await server.addUser(email)).ok('exportData')).toMatchObject({
    user: { id: patient.id },
    passkeys: [],
    accessEndings: [{ kind: 'addressChanged' }],
  });
  expect(await newestEntry()).toMatchObject({
    actor: 'operator',
    action: 'patientAddressChanged',
    patientReference: reference,
    detail: '',
  });
});

test("the operator's export is the patient's own, and both the patient and the facility see that it was made", async () => {
  const { patient, reference, confirmed } = await newPatient('Di Synthetic');
  const path = join(folder, 'export.json');
  await exportPatient.run(services, { ...confirmed, path });

  expect(JSON.parse(await readFile(path, 'utf8')).server).toEqual(await patient.ok('exportData'));
  expect((await stat(path)).mode & 0o777).toBe(0o600);
  expect((await patient.ok('accessLog')).entries).toContainEqual(
    expect.objectContaining({ viewerName: '', action: 'exported' }),
  );
  expect(await newestEntry()).toMatchObject({
    actor: 'operator',
    action: 'patientExported',
    patientReference: reference,
  });
});

test("the operator's erasure writes the usual receipt, and leaves the log without a trace of who it was", async () => {
  const { patient, reference, confirmed } = await newPatient('Ezra Synthetic');
  await admin.ok('inviteStaff', { body: { email: patient.email, role: 'clinician' } });
  const { receiptId } = await erasePatient.run(services, confirmed);

  expect(await readReceipt(receiptsFolder(services.settings), patient.id)).toMatchObject({ id: receiptId });
  expect(refusalOf(await patient.call('getAccount'))).toBe('401 accountDeleted');
  const traces = [patient.id, patient.email, `"${reference}"`, 'Ezra'];
  const left = (await everyRow(services.db)).filter((row) => traces.some((trace) => row.includes(trace)));
  expect(left).toEqual([expect.stringMatching(/^deletion_requests /)]);
  expect(await newestEntry()).toMatchObject({ actor: 'operator', action: 'patientErased', patientReference: null });
  await expect(erasePatient.run(services, confirmed)).rejects.toThrow('just been erased');
});

import { existsSync } from 'node:fs';
import { emailField } from '@ms-monitoring/core/api/fields';
import { EXPORT_FORMAT } from '@ms-monitoring/core/api/privacy';
import { z } from 'zod';
import { announceAddressChange, changeAddress } from '../account/changeAddress';
import { recordAboutPatient } from '../audit/patients';
import { writeNameless } from '../backup/namelessFile';
import type { Tx } from '../db/queries';
import { accessLog } from '../db/schema';
import { Refusal } from '../http/refusal';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';
import { requestDeletion } from '../privacy/deletion';
import { erasureJob } from '../privacy/erasure';
import { exportOf } from '../privacy/ownData';
import { confirmedPatient, findPatient, type FoundPatient } from './findPatient';
import { defineOperation } from './operation';

const confirmation = z.object({ id: z.uuid(), typedAgain: z.string() });

export const lookUpPatient = defineOperation(
  'lookUpPatient',
  z.object({ patient: z.string() }),
  ({ db }, { patient }) => db.direct((tx) => findPatient(tx, patient)),
);

export const changePatientAddress = defineOperation(
  'changePatientAddress',
  confirmation.extend({ email: emailField }),
  async (services, { email, ...confirmed }) => {
    const change = async (tx: Tx) => {
      const { id, email: present } = await confirmedPatient(tx, confirmed);
      if (email === present) throw new OperatorError('That is their address already. Nothing was done.');
      await recordAboutPatient(tx, {
        patientId: id,
        at: services.now(),
        by: 'operator',
        action: 'patientAddressChanged',
      });
      return changeAddress(services, tx, { userId: id, email, endsSignIns: true });
    };
    const old = await services.db.asSystem(change).catch((error: unknown) => {
      const isTaken = error instanceof Refusal && error.code === 'addressTaken';
      throw isTaken ? new OperatorError('Another account has that address. Nothing was done.') : error;
    });
    const announce = () =>
      announceAddressChange(services, old).then(
        () => true,
        () => false,
      );
    return { email, announced: Boolean(services.settings.SMTP_URL) && (await announce()) };
  },
);

async function logExport(tx: Tx, { id: patientId, lastFacility }: FoundPatient, at: Date): Promise<void> {
  await recordAboutPatient(tx, { patientId, at, by: 'operator', action: 'patientExported' });
  const viewer = { viewerName: '', facilityName: lastFacility?.name ?? '' };
  await tx.insert(accessLog).values({ patientId, ...viewer, action: 'exported', at, lastSeenAt: at });
}

export const exportPatient = defineOperation(
  'exportPatient',
  confirmation.extend({ path: z.string() }),
  async ({ db, now }, { path, ...confirmed }) => {
    if (existsSync(path)) throw new OperatorError(`${path} already exists. Give the name of a new file.`);
    const patient = await db.direct((tx) => confirmedPatient(tx, confirmed));
    await writeNameless(path, async (file) => {
      await db.asSystem((tx) => logExport(tx, patient, now()));
      const server = await exportOf(db, { userId: patient.id, role: 'patient', facilityId: patient.facilityId }, now());
      await file.writeFile(
        JSON.stringify({ format: EXPORT_FORMAT, exportedAt: server.exportedAt, server, phone: null }, null, 2),
      );
    }).catch((error: unknown) => {
      throw codeOf(error) ? new OperatorError(`No export was written to ${path}: ${codeOf(error)}.`) : error;
    });
    return { path };
  },
);

export const erasePatient = defineOperation('erasePatient', confirmation, async (services, confirmed) => {
  const { id } = await services.db.asSystem(async (tx) =>
    requestDeletion(services, tx, (await confirmedPatient(tx, confirmed)).id, 'operator'),
  );
  await erasureJob.run(services);
  return { receiptId: id };
});

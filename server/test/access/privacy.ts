import { randomUUID } from 'node:crypto';
import { only, PATIENTS, withBody } from './rows';

export const PRIVACY_ACCESS = {
  registerDevice: [only(PATIENTS), withBody({ installationId: randomUUID(), platform: 'ios' })],
  accessLog: [only(PATIENTS)],
  exportData: [only(PATIENTS)],
  requestDeletion: [only({ owner: 202, otherPatient: 202 })],
};

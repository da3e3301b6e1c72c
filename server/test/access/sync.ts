import { randomUUID } from 'node:crypto';
import { everyone, only, PATIENTS, withBody } from './rows';

export const SYNC_ACCESS = {
  getFingerprint: [only(PATIENTS)],
  getDetails: [only(PATIENTS)],
  changeDetails: [only(PATIENTS), withBody({ dominantHand: 'left' })],
  withdrawBySecret: [everyone(404), withBody({ secret: randomUUID(), purposes: ['sharing'] })],
};

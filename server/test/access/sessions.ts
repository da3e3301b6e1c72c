import { sessionOf } from '../support/suite';
import { only, PATIENTS, OWN_CLINICIAN, OWNER_AND_CLINICIAN, namingOwner } from './rows';

export const SESSIONS_ACCESS = {
  getSchedule: [only(OWNER_AND_CLINICIAN), namingOwner],
  putSchedule: [
    only(OWN_CLINICIAN),
    ({ owner }) => ({
      body: { patientId: owner.id, revision: 0, entries: [{ taskType: 'walk', everyDays: 1, paused: true }] },
    }),
  ],
  uploadSession: [only({ owner: 201 }), ({ owner }) => ({ body: sessionOf(owner, 'walk') })],
  listSessions: [only(OWNER_AND_CLINICIAN), namingOwner],
  listInstruments: [only(PATIENTS)],
};

import { syntheticEvent, syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { namingOwner, only, OWN_CLINICIAN, OWNER_AND_CLINICIAN } from './rows';

export const REPORTS_ACCESS = {
  uploadReport: [only({ owner: 201 }), ({ owner }) => ({ body: syntheticReport({ patientId: owner.id }) })],
  listReports: [only(OWNER_AND_CLINICIAN), namingOwner],
  addEvent: [
    only({ ...OWN_CLINICIAN, clinician: 201 }),
    ({ owner }) => ({ body: syntheticEvent({ patientId: owner.id }) }),
  ],
  listEvents: [only(OWNER_AND_CLINICIAN), namingOwner],
};

import { only, OWN_CLINICIAN, ofOwner } from './rows';

export const CLINIC_ACCESS = {
  listPatients: [only({ clinician: 200, otherClinician: 200 })],
  getPatient: [only(OWN_CLINICIAN), ofOwner],
  setRecordNumber: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), body: { recordNumber: '1' } })],
  markReviewed: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), body: { cursor: '1' } })],
  downloadResults: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), query: { format: 'fhir' } })],
};

import { only, OWN_CLINICIAN, ofOwner, withBody } from './rows';

const CLINICIANS = { clinician: 200, otherClinician: 200 };

export const CLINIC_ACCESS = {
  listPatients: [only(CLINICIANS)],
  getPatient: [only(OWN_CLINICIAN), ofOwner],
  setRecordNumber: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), body: { recordNumber: '1' } })],
  markReviewed: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), body: { cursor: '1' } })],
  undoReview: [
    only({ clinician: 404, otherClinician: 404 }),
    ({ owner }) => ({ params: { id: owner.id, reviewId: owner.id } }),
  ],
  listClinicians: [only(CLINICIANS)],
  assignPatient: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), body: { assigneeId: null } })],
  requestTest: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), body: { taskType: 'walk' } })],
  cancelTestRequest: [only(OWN_CLINICIAN), ({ owner }) => ({ params: { id: owner.id, taskType: 'walk' } })],
  getDailyMail: [only(CLINICIANS)],
  putDailyMail: [only(CLINICIANS), withBody({ enabled: true })],
  downloadResults: [only(OWN_CLINICIAN), (world) => ({ ...ofOwner(world), query: { format: 'fhir' } })],
};

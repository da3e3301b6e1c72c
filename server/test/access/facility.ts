import { newEmail } from '../support/people';
import { only, ADMINS, OWN_ADMIN, ofOwner, withBody } from './rows';

export const FACILITY_ACCESS = {
  getFacility: [only(ADMINS)],
  setFacilityNumbers: [only(ADMINS), withBody({ phone: '0199', emergencyPhone: '15' })],
  createCode: [only(ADMINS)],
  getPatientCode: [only({ ...ADMINS, clinician: 200, otherClinician: 200 })],
  revokeCode: [only(OWN_ADMIN), ({ facility }) => ({ params: { code: facility.patientCode } })],
  inviteStaff: [only(ADMINS), () => ({ body: { email: newEmail(), role: 'clinician' } })],
  removeStaff: [only(OWN_ADMIN), ({ clinician }) => ({ params: { id: clinician.id } })],
  listMembers: [only(ADMINS)],
  unlinkPatient: [only(OWN_ADMIN), ofOwner],
};

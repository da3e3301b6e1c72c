import { z } from 'zod';
import { facilitySchema } from '../account';
import { patientDetailSchema, patientQuerySchema } from '../clinic';
import { enrolmentCodeSchema, facilityOverviewSchema, numbersChangeSchema } from '../facility';
import { emailField } from '../fields';
import { route } from '../route';
import { done, byId, byCode, next } from './shapes';

export const FACILITY_ROUTES = {
  getFacility: route('GET', '/facility', ['admin'], 'Codes and staff', { reply: facilityOverviewSchema }),
  setFacilityNumbers: route('PATCH', '/facility', ['admin'], 'Set the phone number, the emergency number or both', {
    body: numbersChangeSchema,
    reply: facilitySchema,
  }),
  createCode: route('POST', '/facility/codes', ['admin'], 'Create a patient code', { reply: enrolmentCodeSchema }),
  getPatientCode: route('GET', '/facility/patient-code', ['clinician', 'admin'], 'The newest patient code that works', {
    reply: z.object({ code: enrolmentCodeSchema.nullable() }),
  }),
  revokeCode: route('DELETE', '/facility/codes/:code', ['admin'], 'Revoke a code or invitation', {
    params: byCode,
    reply: done,
  }),
  inviteStaff: route('POST', '/facility/invitations', ['admin'], 'Invite a member of staff', {
    body: z.object({ email: emailField, role: z.enum(['clinician', 'admin']) }),
    reply: enrolmentCodeSchema,
  }),
  removeStaff: route('DELETE', '/facility/staff/:id', ['admin'], 'Remove a member of staff', {
    params: byId,
    reply: done,
  }),
  listMembers: route('GET', '/facility/patients', ['admin'], 'Names of patients who have consented', {
    query: patientQuerySchema.pick({ query: true, after: true }),
    reply: z.object({
      patients: z.array(patientDetailSchema.pick({ id: true, displayName: true, reference: true })),
      next,
    }),
  }),
  unlinkPatient: route('DELETE', '/facility/patients/:id', ['admin'], 'Unlink a patient', {
    params: byId,
    reply: done,
  }),
};

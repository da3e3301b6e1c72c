import { z } from 'zod';
import { patientDetailSchema, patientQuerySchema, patientRowSchema, recordNumberField } from '../clinic';
import { route } from '../route';
import { byId, next } from './shapes';

export const CLINIC_ROUTES = {
  listPatients: route('GET', '/patients', ['clinician'], "The facility's patients who share their results", {
    query: patientQuerySchema,
    reply: z.object({ patients: z.array(patientRowSchema), next }),
  }),
  getPatient: route('GET', '/patients/:id', ['clinician'], 'One patient', { params: byId, reply: patientDetailSchema }),
  setRecordNumber: route('PATCH', '/patients/:id', ['clinician'], "Set the facility's record number", {
    params: byId,
    body: z.object({ recordNumber: recordNumberField }),
    reply: patientDetailSchema,
  }),
  markReviewed: route('POST', '/patients/:id/review', ['clinician'], 'Mark results as reviewed', {
    params: byId,
    /** The sessions `cursor` that the clinician saw, so that a later arrival stays new. */
    body: z.object({ cursor: z.string().max(100) }),
    reply: patientDetailSchema,
  }),
  downloadResults: route('GET', '/patients/:id/results', ['clinician'], 'Results as CSV or a FHIR R4 bundle', {
    params: byId,
    query: z.object({ format: z.enum(['csv', 'fhir']) }),
    reply: z.string(),
  }),
};

import { z } from 'zod';
import { testRequestSchema } from '../../testRequests';
import { userSchema } from '../account';
import {
  dailyMailSchema,
  patientDetailSchema,
  patientListSchema,
  patientQuerySchema,
  recordNumberField,
} from '../clinic';
import { newReviewSchema } from '../reviews';
import { route } from '../route';
import { byId } from './shapes';

const byTask = testRequestSchema.pick({ taskType: true });

export const CLINIC_ROUTES = {
  listPatients: route('GET', '/patients', ['clinician'], "The facility's patients who share their results", {
    query: patientQuerySchema,
    reply: patientListSchema,
  }),
  getPatient: route('GET', '/patients/:id', ['clinician'], 'One patient', { params: byId, reply: patientDetailSchema }),
  setRecordNumber: route('PATCH', '/patients/:id', ['clinician'], "Set the facility's record number", {
    params: byId,
    body: z.object({ recordNumber: recordNumberField }),
    reply: patientDetailSchema,
  }),
  markReviewed: route('POST', '/patients/:id/review', ['clinician'], 'Review the results and reports that were seen', {
    params: byId,
    body: newReviewSchema,
    reply: patientDetailSchema,
  }),
  undoReview: route('DELETE', '/patients/:id/reviews/:reviewId', ['clinician'], "Undo one's own review", {
    params: byId.extend({ reviewId: z.uuid() }),
    reply: patientDetailSchema,
  }),
  listClinicians: route('GET', '/clinicians', ['clinician'], "The facility's clinicians", {
    reply: z.object({ clinicians: z.array(userSchema.pick({ id: true, displayName: true })) }),
  }),
  assignPatient: route(
    'PUT',
    '/patients/:id/assignee',
    ['clinician'],
    'Assign a patient to a clinician, or to nobody',
    {
      params: byId,
      body: z.object({ assigneeId: z.uuid().toLowerCase().nullable() }),
      reply: patientDetailSchema,
    },
  ),
  requestTest: route('POST', '/patients/:id/test-requests', ['clinician'], 'Ask for one test now', {
    params: byId,
    body: byTask,
    reply: patientDetailSchema,
  }),
  cancelTestRequest: route('DELETE', '/patients/:id/test-requests/:taskType', ['clinician'], 'Take that request back', {
    params: byId.extend(byTask.shape),
    reply: patientDetailSchema,
  }),
  getDailyMail: route('GET', '/daily-mail', ['clinician'], 'Whether one gets the daily e-mail', {
    reply: dailyMailSchema,
  }),
  putDailyMail: route('PUT', '/daily-mail', ['clinician'], 'Switch the daily e-mail on or off', {
    body: dailyMailSchema.pick({ enabled: true }),
    reply: dailyMailSchema,
  }),
  downloadResults: route('GET', '/patients/:id/results', ['clinician'], 'Results as CSV or a FHIR R4 bundle', {
    params: byId,
    query: z.object({ format: z.enum(['csv', 'fhir']) }),
    reply: z.string(),
  }),
};

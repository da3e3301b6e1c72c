import { z } from 'zod';
import { eventEntrySchema, receivedEventSchema } from '../../reports/event';
import { receivedReportSchema, reportSchema } from '../../reports/report';
import { instantSchema } from '../../session/schema';
import { route } from '../route';
import { CARE } from './shapes';

const query = z.object({
  patientId: z.uuid().optional(),
  /** The `cursor` of an earlier reply: only what arrived since is returned. */
  after: z.string().max(100).optional(),
});
const place = { cursor: z.string(), countToCursor: z.int(), more: z.boolean() };

export const REPORTS_ROUTES = {
  uploadReport: route('POST', '/reports', ['patient'], 'Store a report or a question, or take one back, once', {
    body: reportSchema,
    status: 201,
    reply: z.object({ id: z.uuid(), receivedAt: instantSchema }),
  }),
  listReports: route('GET', '/reports', CARE, 'Reports in order of receipt; clinicians name the patient', {
    query,
    reply: z.object({ reports: z.array(receivedReportSchema), ...place }),
  }),
  addEvent: route('POST', '/events', ['clinician'], 'Enter, correct or remove an event; a repeat adds nothing', {
    body: eventEntrySchema,
    status: 201,
    reply: receivedEventSchema,
  }),
  listEvents: route('GET', '/events', CARE, 'Events in order of entry; clinicians name the patient', {
    query,
    reply: z.object({
      events: z.array(receivedEventSchema),
      ...place,
      /** False until the patient has accepted a consent text that covers reports and events. */
      consented: z.boolean(),
    }),
  }),
};

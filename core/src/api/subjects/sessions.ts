import { z } from 'zod';
import { instrumentSchema } from '../../questionnaire/instrument';
import { scheduleEntrySchema } from '../../schedule';
import { instantSchema, receivedSessionSchema, sessionSchema } from '../../session/schema';
import { TASK_TYPES } from '../../tasks';
import { scheduleSchema } from '../account';
import { route } from '../route';
import { CARE } from './shapes';

export const SESSIONS_ROUTES = {
  getSchedule: route('GET', '/schedule', CARE, "A patient's schedule; clinicians name the patient", {
    query: z.object({ patientId: z.uuid().optional() }),
    reply: scheduleSchema,
  }),
  putSchedule: route('PUT', '/schedule', ['clinician'], "Set a patient's schedule", {
    body: z.object({
      patientId: z.uuid(),
      revision: z.int().min(0).max(1_000_000),
      entries: z.array(scheduleEntrySchema).min(1).max(TASK_TYPES.length),
    }),
    reply: scheduleSchema,
  }),
  uploadSession: route('POST', '/sessions', ['patient'], 'Store a finished session, once', {
    body: sessionSchema,
    status: 201,
    reply: z.object({ id: z.uuid(), receivedAt: instantSchema }),
  }),
  listSessions: route('GET', '/sessions', CARE, 'Sessions in order of receipt; clinicians name the patient', {
    query: z.object({
      patientId: z.uuid().optional(),
      type: z.enum(TASK_TYPES).optional(),
      from: z.union([z.iso.date(), instantSchema]).optional(),
      /** The `cursor` of an earlier reply: only what arrived since is returned. */
      after: z.string().max(100).optional(),
    }),
    reply: z.object({
      sessions: z.array(receivedSessionSchema),
      cursor: z.string(),
      /** The patient's sessions of every kind, up to the cursor. */
      countToCursor: z.int(),
      more: z.boolean(),
    }),
  }),
  listInstruments: route('GET', '/instruments', ['patient'], "The facility's licensed questionnaires", {
    reply: z.object({ instruments: z.array(instrumentSchema) }),
  }),
};

import { z } from 'zod';
import { accessEntrySchema, deletionRequestSchema, deviceSchema, exportSchema } from '../privacy';
import { route } from '../route';
import { done } from './shapes';

export const PRIVACY_ROUTES = {
  registerDevice: route('PUT', '/device', ['patient'], 'Record this installation', { body: deviceSchema, reply: done }),
  accessLog: route('GET', '/access-log', ['patient'], 'Who has opened my record, newest first', {
    reply: z.object({ entries: z.array(accessEntrySchema) }),
  }),
  exportData: route('GET', '/export', ['patient'], 'Everything held about me', {
    reply: exportSchema,
    keptWhole: true,
  }),
  requestDeletion: route('POST', '/deletion', ['patient'], 'Erase my account and data', {
    status: 202,
    reply: deletionRequestSchema,
  }),
};

import { z } from 'zod';
import { mailChoiceSchema, newMailChoiceSchema } from '../../reminderMail';
import { route } from '../route';

/** `canSend` is false on a server with no mail server. */
const reply = z.object({ choice: mailChoiceSchema.nullable(), canSend: z.boolean() });

export const REMINDERS_ROUTES = {
  getReminderMail: route('GET', '/reminder-mail', ['patient'], 'Whether and when I am reminded by e-mail', { reply }),
  putReminderMail: route('PUT', '/reminder-mail', ['patient'], 'Start, move or stop my reminders by e-mail', {
    body: newMailChoiceSchema,
    reply,
  }),
};

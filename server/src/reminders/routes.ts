import type { Tx } from '../db/queries';
import type { Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { HOUR_MS } from '../time';
import { readChoice, startMails, stopMails } from './choice';
import { stopLink } from './stopLink';

/** Each stop leaves a receipt. Stopping itself is never refused. */
const CHOICES_PER_USER = { name: 'mailChoicesPerUser', max: 120, windowMs: HOUR_MS };

export function reminderRoutes(api: Api): void {
  const { services } = api;
  const replyFor = async (tx: Tx, userId: string) => ({
    choice: await readChoice(tx, userId),
    canSend: Boolean(services.settings.SMTP_URL),
  });

  api.handle('getReminderMail', ({ caller, data }) => data.asCaller((tx) => replyFor(tx, caller.userId)));

  api.handle('putReminderMail', async ({ caller: { userId }, data, body, now }) => {
    if (body.enabled) await enforceLimit(services, CHOICES_PER_USER, userId);
    return data.asSystem(async (tx) => {
      await (body.enabled ? startMails(tx, userId, body, now) : stopMails(services, tx, userId));
      return replyFor(tx, userId);
    });
  });

  api.app.register(stopLink, { services });
}

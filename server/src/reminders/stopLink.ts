import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { reminderMails } from '../db/schema';
import type { Services } from '../services';
import { stopMails } from './choice';
import { stopPage } from './stopPage';
import { REMINDER_WORDS } from './words';

export const stopPath = (secret: string): string => `/stop/${secret}`;

const linkSchema = z.object({ secret: z.uuid() });
const HTML = 'text/html; charset=utf-8';

/** False if the secret is nobody's. */
const stopBySecret = (services: Services, secret: string): Promise<boolean> =>
  services.db.asSystem(async (tx) => {
    const [row] = await tx.select().from(reminderMails).where(eq(reminderMails.stopSecret, secret));
    if (row) await stopMails(services, tx, row.patientId);
    return row !== undefined;
  });

/** Mail scanners open every link, so a GET only asks. The POST comes from its button or a mail app's (RFC 8058). */
export async function stopLink(app: FastifyInstance, { services }: { services: Services }): Promise<void> {
  const [path, hidden] = [stopPath(':secret'), { schema: { hide: true } }];
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _form, done) => done(null));

  app.get(path, hidden, (_request, reply) => reply.type(HTML).send(stopPage(REMINDER_WORDS, 'ask')));

  app.post(path, hidden, async (request, reply) => {
    const link = linkSchema.safeParse(request.params);
    const isStopped = link.success && (await stopBySecret(services, link.data.secret));
    reply.status(isStopped ? 200 : 404).type(HTML);
    return stopPage(REMINDER_WORDS, isStopped ? 'stopped' : 'unknown');
  });
}

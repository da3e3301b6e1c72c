import { languageAmong, type Language } from '@ms-monitoring/core/locales/languages';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { reminderMails, users } from '../db/schema';
import type { Services } from '../services';
import { languageOf } from '../words';
import { stopMails } from './choice';
import { stopPage } from './stopPage';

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

/** That of the mail which held the link or, if the link is nobody's, the browser's. */
async function pageLanguage({ db }: Services, request: FastifyRequest): Promise<Language> {
  const link = linkSchema.safeParse(request.params);
  if (!link.success) return languageOf(request);
  const [owner] = await db.direct((tx) =>
    tx
      .select({ language: users.language })
      .from(reminderMails)
      .innerJoin(users, eq(users.id, reminderMails.patientId))
      .where(eq(reminderMails.stopSecret, link.data.secret)),
  );
  return owner ? languageAmong([owner.language]) : languageOf(request);
}

/** Mail scanners open every link, so a GET only asks. The POST comes from its button or a mail app's (RFC 8058). */
export async function stopLink(app: FastifyInstance, { services }: { services: Services }): Promise<void> {
  const [path, hidden] = [stopPath(':secret'), { schema: { hide: true } }];
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _form, done) => done(null));

  app.get(path, hidden, async (request, reply) => {
    reply.type(HTML);
    return stopPage(await pageLanguage(services, request), 'ask');
  });

  app.post(path, hidden, async (request, reply) => {
    const link = linkSchema.safeParse(request.params);
    const isStopped = link.success && (await stopBySecret(services, link.data.secret));
    reply.status(isStopped ? 200 : 404).type(HTML);
    return stopPage(await pageLanguage(services, request), isStopped ? 'stopped' : 'unknown');
  });
}

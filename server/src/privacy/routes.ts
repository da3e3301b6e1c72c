import { and, eq, ne } from 'drizzle-orm';
import { currentConsent } from '../consent/records';
import { deviceRegistrations } from '../db/schema';
import { OK, RawJson, type Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import { HOUR_MS } from '../time';
import { requestDeletion } from './deletion';
import { accessLogOf, exportOf } from './ownData';

const MAX_DEVICES = 100;
/** The export holds the whole log. */
const ACCESS_ENTRIES_LISTED = 1000;
const EXPORTS_PER_USER = { name: 'exportsPerUser', max: 30, windowMs: HOUR_MS };

export function privacyRoutes(api: Api): void {
  const { services } = api;

  api.handle('registerDevice', ({ caller: { userId }, data, body }) =>
    data.asCaller(async (tx) => {
      if (!(await currentConsent(tx, userId))?.monitoring) throw new Refusal('consentRequired');
      const others = and(
        eq(deviceRegistrations.userId, userId),
        ne(deviceRegistrations.installationId, body.installationId),
      );
      if ((await tx.$count(deviceRegistrations, others)) >= MAX_DEVICES) {
        throw new Refusal('badRequest', `An account can have ${MAX_DEVICES} installations.`);
      }
      await tx
        .insert(deviceRegistrations)
        .values({ userId, ...body })
        .onConflictDoNothing();
      return OK;
    }),
  );

  api.handle('accessLog', async ({ caller, data }) => ({
    entries: await data.asCaller((tx) => accessLogOf(tx, caller.userId, ACCESS_ENTRIES_LISTED)),
  }));

  api.handle('exportData', async ({ caller, now }) => {
    await enforceLimit(services, EXPORTS_PER_USER, caller.userId);
    // Sessions go out as they were stored, whatever today's schema would make of them.
    return new RawJson(JSON.stringify(await exportOf(services.db, caller, now)));
  });

  api.handle('requestDeletion', ({ caller, data }) =>
    data.asSystem((tx) => requestDeletion(services, tx, caller.userId)),
  );
}

import { Readable } from 'node:stream';
import { AUDIT_PAGE_SIZE } from '@ms-monitoring/core/api/audit';
import { eq } from 'drizzle-orm';
import { facilityIdOf } from '../auth/caller';
import { one } from '../db/queries';
import { facilities } from '../db/schema';
import type { Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { HOUR_MS } from '../time';
import { auditAsCsv } from './csv';
import { auditPage } from './read';
import { recordAudit } from './record';

const DOWNLOADS_PER_USER = { name: 'auditDownloadsPerUser', max: 30, windowMs: HOUR_MS };

export function auditRoutes(api: Api): void {
  api.handle('listAudit', ({ data, query }) => data.asCaller((tx) => auditPage(tx, AUDIT_PAGE_SIZE, query.after)));

  api.handle('downloadAudit', async ({ caller, data, reply, now }) => {
    await enforceLimit(api.services, DOWNLOADS_PER_USER, caller.userId);
    const facilityId = facilityIdOf(caller);
    const { timezone } = await data.asCaller(async (tx) => {
      await recordAudit(tx, { facilityId, at: now, by: caller, action: 'auditDownloaded' });
      return one(await tx.select().from(facilities).where(eq(facilities.id, facilityId)));
    });
    reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="audit-log.csv"');
    return Readable.from(auditAsCsv(data, timezone), { objectMode: false });
  });
}

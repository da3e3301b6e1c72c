import { desc, eq } from 'drizzle-orm';
import { instruments } from '../db/schema';
import type { Api } from '../http/api';

export function instrumentRoutes(api: Api): void {
  api.handle('listInstruments', async ({ caller: { facilityId }, data }) => {
    if (facilityId === null) return { instruments: [] };
    const newestOfEachKind = await data.asCaller((tx) =>
      tx
        .selectDistinctOn([instruments.kind], { definition: instruments.definition })
        .from(instruments)
        .where(eq(instruments.facilityId, facilityId))
        .orderBy(instruments.kind, desc(instruments.loadedAt)),
    );
    return { instruments: newestOfEachKind.map(({ definition }) => definition) };
  });
}

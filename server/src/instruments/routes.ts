import { languageOfInstrument } from '@ms-monitoring/core/questionnaire/choose';
import { desc, eq } from 'drizzle-orm';
import { instruments } from '../db/schema';
import type { Api } from '../http/api';

export function instrumentRoutes(api: Api): void {
  api.handle('listInstruments', async ({ caller: { facilityId }, data }) => {
    if (facilityId === null) return { instruments: [] };
    const newestFirst = await data.asCaller((tx) =>
      tx
        .select({ definition: instruments.definition })
        .from(instruments)
        .where(eq(instruments.facilityId, facilityId))
        .orderBy(instruments.kind, desc(instruments.loadedAt)),
    );
    const all = newestFirst.map(({ definition }) => definition);
    const places = all.map((each) => `${each.kind} ${languageOfInstrument(each)}`);
    return { instruments: all.filter((_, index) => places.findIndex((place) => place === places[index]) === index) };
  });
}

import { instrumentIdOf, instrumentSchema } from '@ms-monitoring/core/questionnaire/instrument';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { chooseFacility } from '../commands/facilityOperations';
import { defineOperation } from '../commands/operation';
import { instruments } from '../db/schema';
import { OperatorError } from '../operatorError';

/** Makes an instrument the facility's current one of its kind. A version never changes, since results name it. */
export const loadInstrument = defineOperation(
  'loadInstrument',
  z.object({ facility: z.string().optional(), instrument: instrumentSchema }),
  ({ db, now }, { facility: typed, instrument }) =>
    db.asSystem(async (tx) => {
      const facility = await chooseFacility(tx, typed);
      const instrumentId = instrumentIdOf(instrument);
      // Later than every earlier load, even one that was dated by a clock which ran ahead.
      const afterTheRest = sql`(select max(loaded_at) + interval '1 millisecond' from instruments earlier)`;
      const loadedAt = sql`greatest(${now().toISOString()}, ${afterTheRest})`;
      const [stored] = await tx
        .insert(instruments)
        .values({ facilityId: facility.id, instrumentId, kind: instrument.kind, definition: instrument, loadedAt })
        .onConflictDoUpdate({
          target: [instruments.facilityId, instruments.instrumentId],
          set: { loadedAt },
          setWhere: sql`${instruments.definition} = excluded.definition`,
        })
        .returning();
      if (!stored) {
        throw new OperatorError(
          `${instrumentId} is already loaded with other content. Give this file a new version. A translation needs its own id.`,
        );
      }
      return { facilityName: facility.name, instrumentId };
    }),
);

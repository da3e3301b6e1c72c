import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { and, desc, eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { consents, instruments } from '../db/schema';

/** From the patient's facility or, for answers given before a move, from an earlier one. Needs to see every row. */
export async function licensedInstrument(
  tx: Tx,
  userId: string,
  instrumentId: string,
): Promise<Instrument | undefined> {
  const [found] = await tx
    .select({ definition: instruments.definition })
    .from(consents)
    .innerJoin(instruments, eq(instruments.facilityId, consents.facilityId))
    .where(and(eq(consents.userId, userId), eq(instruments.instrumentId, instrumentId)))
    .orderBy(desc(consents.position))
    .limit(1);
  return found?.definition;
}

import type { Facility } from '@ms-monitoring/core/api/account';
import { FACILITY_NUMBERS } from '@ms-monitoring/core/api/facility';
import type { RequestOf } from '@ms-monitoring/core/api/routes';
import { eq } from 'drizzle-orm';
import { one, type Tx } from '../db/queries';
import { facilities } from '../db/schema';
import { Refusal } from '../http/refusal';

export async function setNumbers(
  tx: Tx,
  facilityId: string,
  { was, ...wanted }: RequestOf<'setFacilityNumbers'>['body'],
): Promise<Facility> {
  const own = eq(facilities.id, facilityId);
  const stored = one(await tx.select().from(facilities).where(own).for('no key update'));
  const overwritesUnseen = FACILITY_NUMBERS.some(
    (name) => was && wanted[name] !== undefined && ![was[name], wanted[name]].includes(stored[name]),
  );
  if (overwritesUnseen) throw new Refusal('editConflict');
  return one(await tx.update(facilities).set(wanted).where(own).returning());
}

import { NEWEST_URGENT_COUNT, type PatientList } from '@ms-monitoring/core/api/clinic';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import { one, type Tx } from '../db/queries';
import { patients } from '../db/schema';
import { dayAt, filtersOn, listedAt, urgentAt, type Viewer } from './filters';

async function countEach<Name extends string>(tx: Tx, listed: SQL | undefined, filters: Record<Name, SQL>) {
  const counts = Object.entries(filters).map(([name, filter]) => [name, sql`(count(*) filter (where ${filter}))::int`]);
  const selection: Record<string, SQL<number>> = Object.fromEntries(counts);
  return one(await tx.select(selection).from(patients).where(listed)) as Record<Name, number>;
}

async function newestUrgent(tx: Tx, listed: SQL | undefined): Promise<PatientList['newestUrgent']> {
  const { userId: id, initials, reference } = patients;
  const rows = await tx
    .select({ id, initials, reference, at: sql`${urgentAt}`.mapWith(patients.markedAt) })
    .from(patients)
    .where(and(listed, sql`${urgentAt} is not null`))
    .orderBy(desc(urgentAt))
    .limit(NEWEST_URGENT_COUNT);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

/** What stands above the list, whatever its page, filter or search. */
export async function listOverview(tx: Tx, { facilityId, userId }: Viewer, now: Date) {
  const filters = filtersOn(await dayAt(tx, facilityId, now), userId);
  const listed = listedAt(facilityId);
  const { updating, ...counts } = await countEach(tx, listed, {
    ...filters,
    all: sql`true`,
    updating: sql`${patients.marksStale}`,
  });
  return { counts, updating, newestUrgent: await newestUrgent(tx, listed) };
}

import {
  NEWEST_URGENT_COUNT,
  PATIENT_PAGE_SIZE,
  type PatientList,
  type patientQuerySchema,
} from '@ms-monitoring/core/api/clinic';
import { textField } from '@ms-monitoring/core/api/fields';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { one, type Tx } from '../db/queries';
import { patients } from '../db/schema';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { dayAt, filtersOn, priorityGroups, urgentAt } from './filters';
import { rowColumns, toPatientRow } from './rows';
import { patientSearch } from './search';

const cursorSchema = z.object({
  inexact: z.boolean(),
  priority: z.int32(),
  overdueFrom: z.iso.date().regex(/^[1-9]/),
  sortKey: z.string().refine((key) => textField(100).safeParse(key).success),
  userId: z.uuid(),
});

const SORT_KEYS = {
  name: ['sortKey', 'userId'],
  attention: ['priority', 'overdueFrom', 'sortKey', 'userId'],
} as const;

const EVERYONE_ALIKE = { holds: sql`true`, priority: sql<number>`0` };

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

export async function listPatients(
  tx: Tx,
  { facilityId, userId }: { facilityId: string; userId: string },
  query: z.output<typeof patientQuerySchema>,
  now: Date,
): Promise<PatientList> {
  const day = await dayAt(tx, facilityId, now);
  const filters = filtersOn(day, userId);
  const listed = and(eq(patients.facilityId, facilityId), patients.sharing);
  const search = query.query ? patientSearch(query.query) : undefined;

  const { sort = 'attention', only, after } = query;
  const keys = [...(search ? (['inexact'] as const) : []), ...SORT_KEYS[sort]];
  const inexact = sql<boolean>`not (${search?.isExact ?? sql`true`})`;
  const last = after ? decodeCursor(cursorSchema, after) : undefined;

  const found = [];
  for (const { holds, priority } of sort === 'attention' ? priorityGroups(day) : [EVERYONE_ALIKE]) {
    const sortable = { ...rowColumns, sortKey: patients.sortKey, priority, inexact };
    const order = keys.map((key) => sortable[key]);
    const afterLast = last && sql`${order} > ${keys.map((key) => last[key])}`;
    const wanted = and(listed, holds, only && filters[only], search?.matches, afterLast);
    found.push(
      ...(await tx
        .select(sortable)
        .from(patients)
        .where(wanted)
        .orderBy(...order)
        .limit(PATIENT_PAGE_SIZE + 1)),
    );
  }
  // The groups share no priority, so each keeps its own order.
  found.sort((a, b) => Number(a.inexact) - Number(b.inexact) || a.priority - b.priority);

  const rows = found.slice(0, PATIENT_PAGE_SIZE);
  const { updating, ...counts } = await countEach(tx, listed, {
    ...filters,
    all: sql`true`,
    updating: sql`${patients.marksStale}`,
  });
  return {
    patients: rows.map((row) => toPatientRow(row, day)),
    next: found.length > rows.length ? encodeCursor(cursorSchema.parse(rows.at(-1))) : null,
    counts,
    updating,
    newestUrgent: await newestUrgent(tx, listed),
  };
}

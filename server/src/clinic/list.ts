import { PATIENT_PAGE_SIZE, type PatientList, type patientQuerySchema } from '@ms-monitoring/core/api/clinic';
import { textField } from '@ms-monitoring/core/api/fields';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Tx } from '../db/queries';
import { patients } from '../db/schema';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { dayAt, filtersOn, listedAt, priorityGroups, type Viewer } from './filters';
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

export async function listPage(
  tx: Tx,
  { facilityId, userId }: Viewer,
  query: z.output<typeof patientQuerySchema>,
  now: Date,
): Promise<Pick<PatientList, 'patients' | 'next'>> {
  const day = await dayAt(tx, facilityId, now);
  const filters = filtersOn(day, userId);
  const listed = listedAt(facilityId);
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
  return {
    patients: rows.map((row) => toPatientRow(row, day)),
    next: found.length > rows.length ? encodeCursor(cursorSchema.parse(rows.at(-1))) : null,
  };
}

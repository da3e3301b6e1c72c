import { PATIENT_PAGE_SIZE, type patientQuerySchema, type PatientRow } from '@ms-monitoring/core/api/clinic';
import { textField } from '@ms-monitoring/core/api/fields';
import { dayIn, type Day } from '@ms-monitoring/core/calendar';
import { and, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { one, prepared, type Tx } from '../db/queries';
import { facilities, patients } from '../db/schema';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { matchesSearch } from '../patients/names';
import { isoOrNull } from '../time';
import { NEW_RESULTS_RANK } from './summary';

/** Each order has an index with these columns after the facility. */
const SORT_KEYS = {
  name: ['sortKey', 'userId'],
  attention: ['attentionRank', 'overdueFrom', 'sortKey', 'userId'],
} as const;

const cursorSchema = z.object({
  attentionRank: z.int().min(0).max(100),
  overdueFrom: z.iso.date().regex(/^[1-9]/),
  sortKey: z.string().refine((key) => textField(100).safeParse(key).success),
  userId: z.uuid(),
});

export const rowColumns = {
  userId: patients.userId,
  initials: patients.initials,
  reference: patients.reference,
  lastSessionAt: patients.lastSessionAt,
  overdueFrom: patients.overdueFrom,
  attention: patients.attention,
  receivedCount: patients.receivedCount,
  reviewedCount: patients.reviewedCount,
};

export function toPatientRow(row: Pick<typeof patients.$inferSelect, keyof typeof rowColumns>, today: Day): PatientRow {
  return {
    id: row.userId,
    initials: row.initials,
    reference: row.reference,
    lastSessionAt: isoOrNull(row.lastSessionAt),
    overdue: row.overdueFrom <= today,
    hasNewResults: row.receivedCount > row.reviewedCount,
    attention: row.attention,
  };
}

const zoneOf = prepared((tx) =>
  tx
    .select({ timezone: facilities.timezone })
    .from(facilities)
    .where(eq(facilities.id, sql.placeholder('facilityId')))
    .prepare('facilityZone'),
);

export const todayAt = async (tx: Tx, facilityId: string, now: Date): Promise<Day> =>
  dayIn(one(await zoneOf(tx).execute({ facilityId })).timezone, now);

export async function listPatients(tx: Tx, facilityId: string, query: z.output<typeof patientQuerySchema>, now: Date) {
  const keys = SORT_KEYS[query.sort ?? 'attention'];
  const columns = keys.map((key) => patients[key]);
  const last = query.after ? decodeCursor(cursorSchema, query.after) : undefined;
  const found = await tx
    .select({ ...rowColumns, attentionRank: patients.attentionRank, sortKey: patients.sortKey })
    .from(patients)
    .where(
      and(
        eq(patients.facilityId, facilityId),
        patients.sharing,
        query.only === 'attention' ? lt(patients.attentionRank, NEW_RESULTS_RANK) : undefined,
        last && sql`${columns} > ${keys.map((key) => last[key])}`,
        matchesSearch(patients, query.query),
      ),
    )
    .orderBy(...columns)
    .limit(PATIENT_PAGE_SIZE + 1);

  const rows = found.slice(0, PATIENT_PAGE_SIZE);
  const today = await todayAt(tx, facilityId, now);
  return {
    patients: rows.map((row) => toPatientRow(row, today)),
    next: found.length > rows.length ? encodeCursor(cursorSchema.parse(rows.at(-1))) : null,
  };
}

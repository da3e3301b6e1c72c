import { SILENT_AFTER_DAYS, type PatientFilter } from '@ms-monitoring/core/api/clinic';
import { NO_ATTENTION_RANK } from '@ms-monitoring/core/api/marks';
import { addDays, dayIn, type Day } from '@ms-monitoring/core/calendar';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { and, eq, lt, lte, sql, type SQL } from 'drizzle-orm';
import { one, prepared, type Tx } from '../db/queries';
import { facilities, patients, storedPriority } from '../db/schema';

export interface Viewer {
  facilityId: string;
  userId: string;
}

export const listedAt = (facilityId: string) => and(eq(patients.facilityId, facilityId), patients.sharing);

export interface FacilityDay {
  today: Day;
  /** Someone last heard from before this instant is silent. */
  silentBefore: Date;
}

const zoneOf = prepared((tx) =>
  tx
    .select({ timezone: facilities.timezone })
    .from(facilities)
    .where(eq(facilities.id, sql.placeholder('facilityId')))
    .prepare('facilityZone'),
);

export async function dayAt(tx: Tx, facilityId: string, now: Date): Promise<FacilityDay> {
  const { timezone } = one(await zoneOf(tx).execute({ facilityId }));
  const today = dayIn(timezone, now);
  return { today, silentBefore: fromZonedTime(`${addDays(today, 1 - SILENT_AFTER_DAYS)}T00:00:00`, timezone) };
}

const hasReported = sql`${patients.reportedAt} is not null`;
const isMarked = lt(patients.attentionRank, NO_ATTENTION_RANK);
export const needsAttention = sql`(${hasReported} or ${isMarked})`;
export const isFollowUpDue = (today: Day): SQL => lte(patients.lookAgainOn, today);

/** When the newest thing that is urgent and unreviewed arrived. */
export const urgentAt = sql`greatest(${patients.reportedAt}, ${patients.markedAt})`;

/** One definition serves a filter and its count. */
export const filtersOn = ({ today, silentBefore }: FacilityDay, clinicianId: string) =>
  ({
    attention: needsAttention,
    followUp: isFollowUpDue(today),
    overdue: lte(patients.overdueFrom, today),
    silent: sql`coalesce(${patients.lastSessionAt}, ${patients.firstConsentAt}) < ${silentBefore.toISOString()}`,
    mine: eq(patients.assigneeId, clinicianId),
  }) satisfies Record<PatientFilter, SQL>;

/**
 * The list by attention, in two parts. A follow-up that is due lifts an unmarked patient above the rest. That changes
 * with the day, so no index can hold it, and those few are read apart.
 */
export function priorityGroups({ today }: FacilityDay): { holds: SQL; priority: SQL<number> }[] {
  const isLifted = sql`(${isFollowUpDue(today)} and not ${needsAttention})`;
  return [
    { holds: sql`${isLifted} is not true`, priority: storedPriority },
    { holds: isLifted, priority: sql`${storedPriority} - 1` },
  ];
}

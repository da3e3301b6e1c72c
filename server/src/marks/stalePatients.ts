import type { ScheduleEntry } from '@ms-monitoring/core/schedule';
import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import type { TaskType } from '@ms-monitoring/core/tasks';
import type { Positioned } from '@ms-monitoring/core/trends/marks/keep';
import type { MarkedTask } from '@ms-monitoring/core/trends/marks/raise';
import type { Database } from '../db/database';

export interface Digest extends Pick<MarkedTask, 'raised' | 'last'> {
  lastCompletedAt?: string;
  lastResultPosition: number;
}

export interface StoredWatch {
  taskType: TaskType;
  digest: Digest;
  /** Only fetched for a task with new sessions. */
  state: Omit<MarkedTask, keyof Digest> | null;
}

export interface StalePatient {
  id: string;
  /** Changes whenever the patient's row does. */
  rowVersion: string;
  receivedCount: number;
  reviewedCount: number;
  watchedCount: number;
  watchedBy: number;
  watchedIn: string;
  timeZone: string;
  consentedAt: string;
  /** Only the tasks whose schedule was edited. */
  schedule: ScheduleEntry[];
  watches: StoredWatch[];
  /** The sessions after `watchedCount`, in order of receipt, or the first of them if there are many. */
  arrivals: ReceivedSession[];
}

export const PATIENTS_AT_ONCE = 100;
const ARRIVALS_AT_ONCE = 30;

// One statement, so that all of it is from one moment.
const staleWhere = (scope: string) => `
  select row_to_json(stale)::text as patient from (
    select user_id as id, version as "rowVersion", received_count as "receivedCount", reviewed_count as "reviewedCount",
      watched_count as "watchedCount", watched_by as "watchedBy", watched_in as "watchedIn",
      first_consent_at as "consentedAt", coalesce(documents, '[]') as arrivals,
      (select timezone from facilities where id = facility_id) as "timeZone",
      array(
        select json_build_object('taskType', task_type, 'everyDays', every_days, 'paused', paused)
        from schedules where patient_id = user_id
      ) as schedule,
      array(
        select json_build_object('taskType', task_type, 'digest', digest::json,
          'state', case when task_type = any(tasks) then state::json end)
        from task_watches where patient_id = user_id
      ) as watches
    from (
      select *, xmin::text as version from patients where marks_stale and sharing and ${scope}
      order by last_received_at desc limit ${PATIENTS_AT_ONCE}
    ) patient, lateral (
      select json_agg(document::json order by position) as documents, array_agg(task_type) as tasks from sessions
      where patient_id = user_id and position between watched_count + 1 and watched_count + ${ARRIVALS_AT_ONCE}
    ) arrived
  ) stale`;

/** Everyone, one facility, or one patient of a facility. */
export type Scope = [] | [facilityId: string] | [facilityId: string, patientId: string];

const STALE = [
  { name: 'staleAnywhere', text: staleWhere('facility_id is not null') },
  { name: 'staleInFacility', text: staleWhere('facility_id = $1') },
  { name: 'stalePatient', text: staleWhere('facility_id = $1 and user_id = $2') },
] as const;

export async function stalePatients(db: Database, scope: Scope): Promise<StalePatient[]> {
  const query = { ...STALE[scope.length], values: [...scope] };
  const { rows } = await db.direct((_tx, client) => client.query<{ patient: string }>(query));
  return rows.map(({ patient }) => JSON.parse(patient));
}

const HISTORY = {
  name: 'historyOfTasks',
  text: `select position, document from sessions where patient_id = $1 and position <= $2 and task_type = any($3)`,
};

/** Every session of some tasks that had been received when the patient was found stale. */
export async function historyOf(
  db: Database,
  patient: StalePatient,
  tasks: readonly TaskType[],
): Promise<Positioned[]> {
  const query = { ...HISTORY, values: [patient.id, patient.receivedCount, tasks] };
  const { rows } = await db.direct((_tx, client) => client.query<{ position: number; document: string }>(query));
  return rows.map(({ position, document }) => ({ ...JSON.parse(document), position }));
}

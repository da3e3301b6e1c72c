import { MODEL_VERSION } from '@ms-monitoring/core/trends/model/settings';
import type { Database } from '../db/database';
import { printable } from '../sessions/printable';
import type { ListEntry } from './listEntry';
import type { StalePatient, StoredWatch } from './stalePatients';

export interface Refreshed {
  patient: StalePatient;
  entry: ListEntry;
  changed: StoredWatch[];
}

// No lock was held since the patients were read. One whom another process has refreshed meanwhile is left out, and one
// whose row has changed in any other way stays stale. Rows are locked in one order, so that two processes cannot each
// wait for the other. The commit need not wait for the disk: if it is lost, the patients are simply still stale.
const STORE = {
  name: 'storeMarks',
  text: `
    with locked as (
      select entry.*, patients.xmin::text <> "rowVersion" as outdated
      from json_to_recordset($1) as entry(
        id uuid, "rowVersion" text, "watchedCount" int, "receivedCount" int, "timeZone" text,
        "lastSessionAt" timestamptz, "lastResultPosition" int, "overdueFrom" date,
        attention jsonb, "attentionRank" int, "markedAt" timestamptz
      ) join patients on user_id = id
      where marks_stale and watched_count = "watchedCount"
      order by id for no key update of patients
    ), stored as (
      update patients set marks_stale = outdated,
        watched_count = "receivedCount", watched_by = ${MODEL_VERSION}, watched_in = "timeZone",
        last_session_at = "lastSessionAt", last_result_position = "lastResultPosition", overdue_from = "overdueFrom",
        attention = locked.attention, attention_rank = "attentionRank", marked_at = "markedAt"
      from locked where user_id = id
    ), watched as (
      insert into task_watches (patient_id, task_type, digest, state)
      select id, "taskType", digest, state
      from json_to_recordset($2) as watch(id uuid, "taskType" text, digest text, state text) join locked using (id)
      on conflict (patient_id, task_type) do update set digest = excluded.digest, state = excluded.state
    ), replanned as (
      update reminder_mails set planned_at = null where patient_id = any(array(select id from locked))
    )
    select set_config('synchronous_commit', 'off', true) from locked`,
};

/** False if another process got to some of them first. */
export async function storeMarks(db: Database, refreshed: readonly Refreshed[]): Promise<boolean> {
  const entries = refreshed.map(({ patient: { id, rowVersion, watchedCount, receivedCount, timeZone }, entry }) => {
    return { id, rowVersion, watchedCount, receivedCount, timeZone, ...entry };
  });
  const watches = refreshed.flatMap(({ patient: { id }, changed }) => changed.map((watch) => ({ id, ...watch })));
  // A state names the phone's model, where release 1.0.0 may have stored a NUL, which would fail the whole statement.
  const values = [JSON.stringify(entries), printable(JSON.stringify(watches))];
  const { rows } = await db.direct((_tx, client) => client.query({ ...STORE, values }));
  return rows.length === refreshed.length;
}

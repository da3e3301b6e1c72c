import { lastCompletedOf } from '@ms-monitoring/core/lastCompleted';
import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { continued, rebuilt, type Positioned } from '@ms-monitoring/core/trends/marks/keep';
import { emptyMarkedTask, type MarkedTask } from '@ms-monitoring/core/trends/marks/raise';
import { MODEL_VERSION } from '@ms-monitoring/core/trends/model/settings';
import type { Database } from '../db/database';
import { historyOf, type Digest, type StalePatient, type StoredWatch } from './stalePatients';

const byTask = (sessions: readonly Positioned[]) =>
  TASK_TYPES.map((task) => [task, sessions.filter(({ taskType }) => taskType === task)] as const).filter(
    ([, some]) => some.length > 0,
  );

function toStored(taskType: TaskType, task: MarkedTask, added: readonly Positioned[], before?: Digest): StoredWatch {
  const { raised, last, ...state } = task;
  const lastResultPosition = added
    .filter(({ status }) => status === 'completed')
    .reduce((highest, { position }) => Math.max(highest, position), before?.lastResultPosition ?? 0);
  const lastCompletedAt = lastCompletedOf(added, Infinity)[taskType] ?? before?.lastCompletedAt;
  return { taskType, state, digest: { raised, last, lastCompletedAt, lastResultPosition } };
}

/**
 * The watches that a patient's new sessions change. Sessions that come in order of time only continue the stored
 * state. A late one has its task read afresh, and another model or time zone has every task read afresh.
 */
export async function catchUp(db: Database, patient: StalePatient) {
  const { watches, watchedCount, receivedCount, reviewedCount, timeZone } = patient;
  const storedOf = (task: TaskType) => watches.find(({ taskType }) => taskType === task);
  const arrivals = patient.arrivals.map((session, index) => ({ ...session, position: watchedCount + 1 + index }));
  const isStateUsable = watchedCount === 0 || (patient.watchedBy === MODEL_VERSION && patient.watchedIn === timeZone);
  const canContinue = isStateUsable && watchedCount + arrivals.length === receivedCount;

  const changed: StoredWatch[] = [];
  const toRebuild = canContinue ? [] : [...TASK_TYPES];
  for (const [taskType, added] of canContinue ? byTask(arrivals) : []) {
    const { state, digest } = storedOf(taskType) ?? {};
    const before = state && digest ? { ...state, raised: digest.raised, last: digest.last } : emptyMarkedTask();
    // Without a state, sessions may have been reviewed under an earlier release, which only a rebuild heeds.
    const task = digest || reviewedCount <= watchedCount ? continued(before, added, timeZone) : null;
    if (task) changed.push(toStored(taskType, task, added, digest));
    else toRebuild.push(taskType);
  }

  const history = toRebuild.length > 0 ? await historyOf(db, patient, toRebuild) : [];
  for (const [taskType, all] of byTask(history)) {
    const known = { position: watchedCount || reviewedCount, raised: storedOf(taskType)?.digest.raised ?? [] };
    changed.push(toStored(taskType, rebuilt(all, known, timeZone), all));
  }
  return { changed, sessionsRead: arrivals.length + history.length };
}

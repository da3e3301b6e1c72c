import type { Random } from '../random';
import type { ConditionsOf, Session, SessionOf } from '../session/schema';
import { settleSession } from '../session/settle';
import { definitionOf, type TaskType } from '../tasks';

const DURATION_MS = 4 * 60_000;

export const SYNTHETIC_PATIENT_ID = '00000000-0000-4000-8000-000000000001';

export function syntheticId(random: Random = Math.random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(random() * 16).toString(16));
}

export type SessionOverrides<Task extends TaskType> = Partial<Omit<Session, 'taskType' | 'conditions' | 'results'>> & {
  /** In the order that the task's `example.rows` takes them. A single number sets the first. */
  score?: number | number[];
  conditions?: Partial<ConditionsOf<Task>> | null;
  /** Replaces the rows. Fields that are left out keep those of the generated row in the same place. */
  results?: Partial<SessionOf<Task>['results'][number]>[];
};

/** A completed session with a fresh id. With `status: 'aborted'` it is an attempt with no results. */
export function syntheticSession<Task extends TaskType>(
  taskType: Task,
  { score = [], conditions, results, ...overrides }: SessionOverrides<Task> = {},
): SessionOf<Task> {
  const { id = syntheticId(), status = 'completed' } = overrides;
  const { example, methodVersion } = definitionOf(taskType);
  const startMs = overrides.startedAt
    ? Date.parse(overrides.startedAt)
    : Date.parse(overrides.endedAt ?? '2026-01-05T10:00:00Z') - DURATION_MS;
  const generated: object[] = example.rows([score].flat());
  const rows = results?.map((row, index) => ({ ...generated[index], ...row })) ?? generated;
  const aborted = status === 'aborted';
  const session = {
    patientId: SYNTHETIC_PATIENT_ID,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + DURATION_MS).toISOString(),
    reason: aborted ? 'leftScreen' : null,
    appVersion: '1.0.0',
    methodVersion,
    deviceModel: 'Synthetic phone',
    flags: [],
    context: [],
    ...overrides,
    id,
    status,
    taskType,
    conditions: aborted || conditions === null ? null : { ...example.conditions, ...conditions },
    results: aborted ? [] : rows.map((row) => ({ sessionId: id, ...row })),
  };
  return settleSession(session as unknown as Session) as SessionOf<Task>;
}

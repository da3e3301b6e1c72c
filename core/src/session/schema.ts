import { z } from 'zod';
import { TASK_TYPES, TASKS, type TaskType } from '../tasks';
import { ABORT_REASONS, CONTEXT_TAGS, FLAG_CODES } from './flags';

export const instantSchema = z.iso.datetime({ offset: true });

const common = z.object({
  id: z.uuid(),
  patientId: z.uuid(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  status: z.enum(['completed', 'aborted', 'invalid']),
  /** Why an attempt was aborted, or the flag that made it invalid. Null when completed. */
  reason: z.enum([...ABORT_REASONS, ...FLAG_CODES]).nullable(),
  appVersion: z.string().min(1).max(40),
  methodVersion: z.int().min(1).max(1000),
  deviceModel: z.string().min(1).max(80),
  flags: z.array(z.enum(FLAG_CODES)).max(FLAG_CODES.length),
  context: z.array(z.enum(CONTEXT_TAGS)).max(CONTEXT_TAGS.length),
});

function sessionOf<Task extends TaskType>(taskType: Task) {
  const conditions: (typeof TASKS)[Task]['conditionsSchema'] = TASKS[taskType].conditionsSchema;
  const row: (typeof TASKS)[Task]['resultSchema'] = TASKS[taskType].resultSchema;
  return common.extend({
    taskType: z.literal(taskType),
    conditions: z.nullable(conditions),
    results: z.array(row).max(TASKS[taskType].maxRows),
  });
}
type TaskSessionSchema = { [Task in TaskType]: ReturnType<typeof sessionOf<Task>> }[TaskType];

/** A finished session with its result rows, as uploaded. It never changes. */
export const sessionSchema = z.discriminatedUnion(
  'taskType',
  TASK_TYPES.map(sessionOf) as [TaskSessionSchema, ...TaskSessionSchema[]],
);

export type Session = z.infer<typeof sessionSchema>;
export type SessionOf<Task extends TaskType> = Session & { taskType: Task };
export type ConditionsOf<Task extends TaskType> = NonNullable<SessionOf<Task>['conditions']>;
/** A result row as a test produces it, before it is tied to a session. */
export type RowOf<Task extends TaskType> = Omit<SessionOf<Task>['results'][number], 'sessionId'>;

export const receivedSessionSchema = z.intersection(sessionSchema, z.object({ receivedAt: instantSchema }));
export type ReceivedSession = Session & { receivedAt: string };

export type SyncState = 'pending' | 'synced' | 'failed';

export const isSessionOf = <Task extends TaskType>(taskType: Task, session: Session): session is SessionOf<Task> =>
  session.taskType === taskType;

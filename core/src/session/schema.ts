import { z } from 'zod';
import { cognitionConditionsSchema, cognitionResultSchema } from '../cognition/schema';
import { dexterityConditionsSchema, dexterityResultSchema } from '../dexterity/schema';
import { questionnaireConditionsSchema, questionnaireResponseSchema } from '../questionnaire/schema';
import type { TaskType } from '../tasks';
import { visionConditionsSchema, visionResultSchema } from '../vision/schema';
import { walkConditionsSchema, walkResultSchema } from '../walk/schema';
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

function sessionOf<Task extends TaskType, Conditions extends z.ZodType, Row extends z.ZodType>(
  taskType: Task,
  conditions: Conditions,
  row: Row,
  maxRows: number,
) {
  return common.extend({
    taskType: z.literal(taskType),
    conditions: conditions.nullable(),
    results: z.array(row).max(maxRows),
  });
}

/** A finished session with its result rows, as uploaded. It never changes. */
export const sessionSchema = z.discriminatedUnion('taskType', [
  sessionOf('walk', walkConditionsSchema, walkResultSchema, 1),
  sessionOf('dexterity', dexterityConditionsSchema, dexterityResultSchema, 2),
  sessionOf('cognition', cognitionConditionsSchema, cognitionResultSchema, 1),
  sessionOf('vision', visionConditionsSchema, visionResultSchema, 6),
  sessionOf('fatigueQ', questionnaireConditionsSchema, questionnaireResponseSchema('fatigue'), 1),
  sessionOf('moodQ', questionnaireConditionsSchema, questionnaireResponseSchema('mood'), 1),
]);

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

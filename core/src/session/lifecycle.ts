import type { TaskType } from '../tasks';
import { isInvalidating, type AbortReason, type Flag } from './flags';
import type { ConditionsOf, RowOf, Session } from './schema';
import { settleSession } from './settle';

/** A session between Start and its end. It exists only on the phone. */
export type OpenSession = { status: 'inProgress' } & Pick<
  Session,
  'id' | 'patientId' | 'taskType' | 'startedAt' | 'appVersion' | 'methodVersion' | 'deviceModel' | 'context'
>;

/** What a finished test hands over. */
export interface Outcome<Task extends TaskType = TaskType> {
  conditions: ConditionsOf<Task>;
  results: RowOf<Task>[];
  flags: Flag[];
}

export function abortSession(open: OpenSession, reason: AbortReason, endedAt: string): Session {
  return { ...open, endedAt, status: 'aborted', reason, flags: [], conditions: null, results: [] };
}

/** Completed if the outcome passes the quality checks, otherwise invalid. */
export function finishSession<Task extends TaskType>(
  open: OpenSession & { taskType: Task },
  { conditions, results, flags }: Outcome<Task>,
  endedAt: string,
): Session {
  const reason = flags.find(isInvalidating) ?? null;
  // The compiler cannot see that the task, conditions and rows share one `Task`.
  const session = {
    ...open,
    endedAt,
    status: reason ? 'invalid' : 'completed',
    reason,
    flags,
    conditions,
    results: results.map((row) => ({ sessionId: open.id, ...row })),
  } as unknown as Session;
  return settleSession(session);
}

/** Ends a session that has nothing to score. */
export function invalidateSession(open: OpenSession, fault: Flag, endedAt: string): Session {
  return { ...open, endedAt, status: 'invalid', reason: fault, flags: [fault], conditions: null, results: [] };
}

import { definitionOf } from '../tasks';
import type { Session } from './schema';

/** Names the first way in which a well-formed session contradicts itself, or returns null. */
export function sessionProblem(session: Session): string | null {
  const { status, reason, results, conditions } = session;
  if (Date.parse(session.endedAt) < Date.parse(session.startedAt)) return 'endedAt is before startedAt';
  if (results.some((row) => row.sessionId !== session.id)) return 'a result row names another session';
  if ((status === 'completed') !== (reason === null)) return 'reason is given exactly when a session is not completed';
  if (status === 'completed' && (results.length === 0 || !conditions)) {
    return 'a completed session needs its results and conditions';
  }
  if (status === 'aborted' && results.length > 0) return 'an aborted session has no results';
  return definitionOf(session.taskType).problemOf?.(results) ?? null;
}

import { sum } from '../statistics';
import type { Session } from './schema';

const repeats = (keys: string[]) => new Set(keys).size < keys.length;

function resultProblem(session: Session): string | null {
  switch (session.taskType) {
    case 'walk':
      return session.results.some((row) => sum(row.stepsPer30s) !== row.steps)
        ? 'stepsPer30s must add up to steps'
        : null;
    case 'cognition':
      return session.results.some((row) => sum(row.correctPer30s) !== row.correct)
        ? 'correctPer30s must add up to correct'
        : null;
    case 'dexterity':
      if (repeats(session.results.map((row) => row.hand))) return 'each hand may have one row';
      return session.results.some((row) => row.pinches > 0 !== (row.meanMs !== undefined))
        ? 'meanMs is given exactly when there are pinches'
        : null;
    case 'vision':
      return repeats(session.results.map((row) => `${row.eye} ${row.contrast}`))
        ? 'each eye and contrast may have one row'
        : null;
    default:
      return null;
  }
}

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
  return resultProblem(session);
}

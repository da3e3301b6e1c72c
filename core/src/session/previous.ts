import type { Session } from './schema';

const instrumentOf = ({ conditions }: Session) =>
  conditions && 'instrumentId' in conditions ? conditions.instrumentId : null;

/** The completed session that a result is compared with. Different questionnaires are never compared. */
export function previousCompleted(sessions: readonly Session[], current: Session): Session | undefined {
  const startOf = (session: Session) => Date.parse(session.startedAt);
  return sessions
    .filter(
      (session) =>
        session.status === 'completed' &&
        session.taskType === current.taskType &&
        instrumentOf(session) === instrumentOf(current) &&
        startOf(session) < startOf(current),
    )
    .sort((a, b) => startOf(a) - startOf(b))
    .at(-1);
}

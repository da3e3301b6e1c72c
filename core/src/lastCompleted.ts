import { DAY_MS } from './calendar';
import { countsAsDoneAt, type LastCompleted } from './schedule';
import type { Session } from './session/schema';

type Attempt = Pick<Session, 'taskType' | 'status' | 'endedAt'> & { receivedAt?: string };

/** When each task was last completed, given these sessions in any order and what was known before them. */
export function lastCompletedOf(sessions: Iterable<Attempt>, nowMs: number, before: LastCompleted = {}): LastCompleted {
  const latest = { ...before };
  for (const session of sessions) {
    if (session.status !== 'completed') continue;
    const doneAt = countsAsDoneAt(session);
    const doneAtMs = Date.parse(doneAt);
    const known = latest[session.taskType];
    // One dated by a clock that ran far ahead would otherwise count as done today, every day.
    if (doneAtMs <= nowMs + DAY_MS && (!known || doneAtMs > Date.parse(known))) latest[session.taskType] = doneAt;
  }
  return latest;
}

import type { Instrument } from '../questionnaire/instrument';
import { definitionOf } from '../tasks';
import { isInvalidating } from './flags';
import type { Session } from './schema';

/**
 * Recomputes derived values, flags and validity from what was measured. Phone and server both run it.
 * A questionnaire's totals are recomputed when its instrument is given.
 */
export function settleSession(session: Session, instrument?: Instrument): Session {
  if (session.status === 'aborted') return session;
  const { derive, flagsOf } = definitionOf(session.taskType);
  const results = session.results.map((row) => ({ ...row, ...derive?.(row, session.conditions, instrument) }));
  const flags = [...new Set([...session.flags, ...results.flatMap((row) => flagsOf?.(row) ?? [])])];
  const fault = flags.find(isInvalidating);
  return { ...session, results, flags, ...(fault && { status: 'invalid', reason: fault }) } as Session;
}

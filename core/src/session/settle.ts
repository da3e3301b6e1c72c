import { MAX_VALID_CORRECT } from '../cognition/schema';
import { scoreAnswers, type Instrument } from '../questionnaire/instrument';
import { walkFlags, walkPace } from '../walk/rules';
import { isInvalidating, type Flag } from './flags';
import type { Session } from './schema';

function withDerivedValues(session: Session, instrument?: Instrument): Session {
  if (session.taskType === 'walk') {
    const heightCm = session.conditions?.heightCm ?? null;
    return { ...session, results: session.results.map((row) => ({ ...row, ...walkPace(row.steps, heightCm) })) };
  }
  if (instrument && (session.taskType === 'fatigueQ' || session.taskType === 'moodQ')) {
    const results = session.results.map((row) => ({ ...row, ...scoreAnswers(instrument, row.answers) }));
    return { ...session, results } as Session;
  }
  return session;
}

function flagsFromResults(session: Session): Flag[] {
  if (session.taskType === 'walk') return session.results.flatMap(walkFlags);
  if (session.taskType === 'cognition' && session.results.some((row) => row.correct > MAX_VALID_CORRECT)) {
    return ['scoreTooHigh'];
  }
  return [];
}

/**
 * Recomputes derived values, flags and validity from what was measured. Phone and server both run it.
 * A questionnaire's totals are recomputed when its instrument is given.
 */
export function settleSession(session: Session, instrument?: Instrument): Session {
  if (session.status === 'aborted') return session;
  const flags = [...new Set([...session.flags, ...flagsFromResults(session)])];
  const fault = flags.find(isInvalidating);
  return { ...withDerivedValues(session, instrument), flags, ...(fault && { status: 'invalid', reason: fault }) };
}

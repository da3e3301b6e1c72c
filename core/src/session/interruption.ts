import { sum } from '../statistics';

export const ABORT_AFTER_AWAY_MS = 10_000;
export const INVALID_FROM_LOST_MS = 2000;

/** A stretch of the monotonic clock. */
export interface Span {
  startMs: number;
  endMs: number;
}

export type InterruptionVerdict = 'none' | 'noted' | 'invalid' | 'aborted';

const overlapMs = (a: Span, b: Span) => Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs));

/** What the app's absences from the foreground do to a session. Time lost from timed parts adds up. */
export function judgeInterruptions(absences: readonly Span[], timedParts: readonly Span[]): InterruptionVerdict {
  if (absences.length === 0) return 'none';
  if (absences.some(({ startMs, endMs }) => endMs - startMs > ABORT_AFTER_AWAY_MS)) return 'aborted';
  const lostMs = sum(absences.flatMap((absence) => timedParts.map((part) => overlapMs(absence, part))));
  return lostMs >= INVALID_FROM_LOST_MS ? 'invalid' : 'noted';
}

import { sum } from '../statistics';

const ABORT_AFTER_AWAY_MS = 10_000;
export const INVALID_FROM_LOST_MS = 2000;
/** The Stop question holds a timed part's clock for this long, once. */
export const LONGEST_PAUSE_MS = 10_000;

/** A stretch of the monotonic clock. */
export interface Span {
  startMs: number;
  endMs: number;
}

type InterruptionVerdict = 'none' | 'noted' | 'invalid' | 'aborted';

const overlapMs = (a: Span, b: Span) => Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs));

const sharedMs = (some: readonly Span[], others: readonly Span[]) =>
  sum(some.flatMap((one) => others.map((other) => overlapMs(one, other))));

interface Breaks {
  /** The clock was stopped, so being away took nothing from it. */
  pauses?: readonly Span[];
  /** How long, each time, a timed part could not be taken with the app in view, as when the phone is turned. */
  hindrancesMs?: readonly number[];
}

/** What the app's absences from the foreground do to a session. Time lost from timed parts adds up. */
export function judgeInterruptions(
  absences: readonly Span[],
  timedParts: readonly Span[],
  { pauses = [], hindrancesMs = [] }: Breaks = {},
): InterruptionVerdict {
  if (absences.length + hindrancesMs.length === 0) return 'none';
  if (absences.some(({ startMs, endMs }) => endMs - startMs > ABORT_AFTER_AWAY_MS)) return 'aborted';
  const lostMs = Math.max(0, sharedMs(absences, timedParts) - sharedMs(absences, pauses)) + sum(hindrancesMs);
  return lostMs >= INVALID_FROM_LOST_MS ? 'invalid' : 'noted';
}

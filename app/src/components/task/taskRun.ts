import type { AbortReason, Flag } from '@ms-monitoring/core/session/flags';
import { judgeInterruptions, type Span } from '@ms-monitoring/core/session/interruption';
import {
  abortSession,
  finishSession,
  invalidateSession,
  type OpenSession,
  type Outcome,
} from '@ms-monitoring/core/session/lifecycle';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { TaskType } from '@ms-monitoring/core/tasks';

/** What a running test may do with its session. The first ending wins. */
export interface Run<Task extends TaskType> {
  seed: number;
  /** Declares a timed part, on the clock of `performance.now()`. Time away from it counts as lost. */
  timePart: (part: Span) => void;
  /** Says that a timed part's clock has been stopped, which flags the session. Returns the end of that pause. */
  pause: () => () => void;
  /** Says that a timed part could not be taken for so long, although the app was in view. */
  hinder: (lostMs: number) => void;
  /** The flags that breaks have earned so far. Null if the session has ended, by them or otherwise. */
  flagsSoFar: () => Flag[] | null;
  /**
   * Hands over a final score while something optional follows. Leaving the screen or the app, or closing it, then
   * saves that score. Resolves to whether it is on disk.
   */
  keep: (outcome: Outcome<Task>) => Promise<boolean>;
  hasFinalScore: () => boolean;
  finish: (outcome: Outcome<Task>) => void;
  abort: (reason: AbortReason) => void;
}

export interface WatchedRun<Task extends TaskType> extends Run<Task> {
  setForeground: (inForeground: boolean) => void;
}

/** Applies the interruption rules to an open session, and calls `onEnd` exactly once. */
export function beginRun<Task extends TaskType>(
  open: OpenSession & { taskType: Task },
  onEnd: (session: Session) => void,
  storeEnding: (session: Session) => Promise<void>,
): WatchedRun<Task> {
  const timedParts: Span[] = [];
  const absences: Span[] = [];
  const pauses: Span[] = [];
  const hindrancesMs: number[] = [];
  let left: { monotonicMs: number; wallMs: number } | undefined;
  let kept: Outcome<Task> | undefined;
  let ended = false;

  // A clock set back during the test must not end it before it began.
  const now = () => new Date(Math.max(Date.now(), Date.parse(open.startedAt))).toISOString();

  function end(session: Session) {
    if (ended) return;
    ended = true;
    onEnd(session);
  }

  function currentAbsence(): Span[] {
    if (!left) return [];
    // A phone's monotonic clock stands still while it sleeps; its wall clock does not.
    const awayMs = Math.max(performance.now() - left.monotonicMs, Date.now() - left.wallMs);
    return [{ startMs: left.monotonicMs, endMs: left.monotonicMs + awayMs }];
  }

  const verdict = () => judgeInterruptions([...absences, ...currentAbsence()], timedParts, { pauses, hindrancesMs });

  const breakFlags = (): Flag[] => [
    ...(verdict() === 'none' ? [] : (['briefInterruption'] as const)),
    ...(pauses.length > 0 ? (['paused'] as const) : []),
  ];

  const finished = (outcome: Outcome<Task>) =>
    finishSession(open, { ...outcome, flags: [...outcome.flags, ...breakFlags()] }, now());

  const abort = (reason: AbortReason) => end(kept ? finished(kept) : abortSession(open, reason, now()));

  function endIfInterrupted() {
    if (verdict() === 'aborted') abort('inBackground');
    if (verdict() === 'invalid') end(invalidateSession(open, 'timedPartInterrupted', now()));
  }

  return {
    seed: Number.parseInt(open.id.slice(0, 8), 16),
    timePart: (part) => void timedParts.push(part),
    pause() {
      const pause = { startMs: performance.now(), endMs: Infinity };
      pauses.push(pause);
      return () => void (pause.endMs = performance.now());
    },
    hinder(lostMs) {
      hindrancesMs.push(lostMs);
      endIfInterrupted();
    },
    flagsSoFar() {
      endIfInterrupted();
      return ended ? null : breakFlags();
    },
    async keep(outcome) {
      endIfInterrupted();
      kept = outcome;
      if (left) end(finished(outcome));
      return (
        !ended &&
        storeEnding(finished(outcome)).then(
          () => true,
          () => false,
        )
      );
    },
    hasFinalScore: () => kept !== undefined,
    finish(outcome) {
      endIfInterrupted();
      end(finished(outcome));
    },
    abort,
    setForeground(inForeground) {
      if (!inForeground) {
        // What follows a final score is optional, and would be spoilt by the break.
        if (kept) end(finished(kept));
        left ??= { monotonicMs: performance.now(), wallMs: Date.now() };
        return;
      }
      absences.push(...currentAbsence());
      left = undefined;
      endIfInterrupted();
    },
  };
}

import type { AbortReason } from '@ms-monitoring/core/session/flags';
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
  /** Hands over a final score while an optional part follows: leaving then saves it instead of aborting. */
  keep: (outcome: Outcome<Task>) => void;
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
): WatchedRun<Task> {
  const timedParts: Span[] = [];
  const absences: Span[] = [];
  let left: { monotonicMs: number; wallMs: number } | undefined;
  let kept: Outcome<Task> | undefined;
  let ended = false;

  function end(build: (endedAt: string) => Session) {
    if (ended) return;
    ended = true;
    // A clock set back during the test must not end it before it began.
    onEnd(build(new Date(Math.max(Date.now(), Date.parse(open.startedAt))).toISOString()));
  }

  function currentAbsence(): Span[] {
    if (!left) return [];
    // A phone's monotonic clock stands still while it sleeps; its wall clock does not.
    const awayMs = Math.max(performance.now() - left.monotonicMs, Date.now() - left.wallMs);
    return [{ startMs: left.monotonicMs, endMs: left.monotonicMs + awayMs }];
  }

  const verdict = () => judgeInterruptions([...absences, ...currentAbsence()], timedParts);

  function complete(outcome: Outcome<Task>) {
    const flags = verdict() === 'none' ? outcome.flags : [...outcome.flags, 'briefInterruption' as const];
    end((endedAt) => finishSession(open, { ...outcome, flags }, endedAt));
  }

  function abort(reason: AbortReason) {
    if (kept) complete(kept);
    else end((endedAt) => abortSession(open, reason, endedAt));
  }

  function endIfInterrupted() {
    if (verdict() === 'aborted') abort('inBackground');
    if (verdict() === 'invalid') end((endedAt) => invalidateSession(open, 'timedPartInterrupted', endedAt));
  }

  return {
    seed: Number.parseInt(open.id.slice(0, 8), 16),
    timePart: (part) => void timedParts.push(part),
    keep(outcome) {
      endIfInterrupted();
      kept = outcome;
    },
    finish(outcome) {
      endIfInterrupted();
      complete(outcome);
    },
    abort,
    setForeground(inForeground) {
      if (!inForeground) {
        left ??= { monotonicMs: performance.now(), wallMs: Date.now() };
        return;
      }
      absences.push(...currentAbsence());
      left = undefined;
      endIfInterrupted();
    },
  };
}

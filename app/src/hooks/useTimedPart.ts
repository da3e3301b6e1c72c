import type { Span } from '@ms-monitoring/core/session/interruption';
import { useEffect, useRef } from 'react';

/** Tells of a timed part once its deadline is known, and then of any time that is added to it for a stall or pause. */
export function useTimedPart(deadlineMs: number | null, durationMs: number, onTimed: (span: Span) => void): void {
  const toldUntilMs = useRef<number>(undefined);
  useEffect(() => {
    if (deadlineMs === null) return;
    onTimed({ startMs: toldUntilMs.current ?? deadlineMs - durationMs, endMs: deadlineMs });
    toldUntilMs.current = deadlineMs;
  }, [deadlineMs, durationMs, onTimed]);
}

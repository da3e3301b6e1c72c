import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `onReached` once, when `performance.now()` has passed `deadlineMs`. Null waits for nothing. */
export function useDeadline(deadlineMs: number | null, onReached: () => void): void {
  const reached = useEffectEvent(onReached);
  useEffect(() => {
    if (deadlineMs === null) return;
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => {
      // Timers may fire a little early, so the clock has the last word.
      timer = setTimeout(
        () => (performance.now() >= deadlineMs ? reached() : wait()),
        Math.max(1, Math.ceil(deadlineMs - performance.now())),
      );
    };
    wait();
    return () => clearTimeout(timer);
  }, [deadlineMs]);
}

/** Whole seconds until a deadline, for drawing only. */
export function useSecondsLeft(deadlineMs: number): number {
  const [, redraw] = useState(0);
  const secondsLeft = Math.max(0, Math.ceil((deadlineMs - performance.now()) / 1000));
  useDeadline(secondsLeft > 0 ? deadlineMs - (secondsLeft - 1) * 1000 : null, () => redraw((count) => count + 1));
  return secondsLeft;
}

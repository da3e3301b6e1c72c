import { INVALID_FROM_LOST_MS } from '@ms-monitoring/core/session/interruption';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Run } from '../task/taskRun';

/** Turning the phone while the clock runs interrupts the hand, for as long as the board does not fit. */
export function useTurnWatch(run: Run<'dexterity'>, timing: boolean, fits: boolean): void {
  const { width, height } = useWindowDimensions();
  const upright = height >= width;
  const wasUpright = useRef(upright);

  useEffect(() => {
    const turned = upright !== wasUpright.current;
    wasUpright.current = upright;
    if (!timing) return;
    if (fits) return turned ? run.hinder(0) : undefined;
    const sinceMs = performance.now();
    const timer = setTimeout(() => run.hinder(INVALID_FROM_LOST_MS), INVALID_FROM_LOST_MS);
    return () => {
      clearTimeout(timer);
      run.hinder(performance.now() - sinceMs);
    };
  }, [run, timing, fits, upright]);
}

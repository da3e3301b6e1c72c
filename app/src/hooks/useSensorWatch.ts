import type { ArrivedSample } from '@ms-monitoring/core/walk/outcome';
import { CHECK_EVERY_MS, watchSensor } from '@ms-monitoring/core/walk/watch';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useForeground } from './useForeground';

/** Calls `onLost` once the walk can no longer be scored. Time in the background is the session's to judge. */
export function useSensorWatch(samples: RefObject<ArrivedSample[]>, startMs: number | null, onLost: () => void): void {
  const inForeground = useForeground();
  const lost = useEffectEvent(onLost);
  useEffect(() => {
    if (startMs === null || !inForeground) return;
    const isLost = watchSensor(startMs);
    const timer = setInterval(() => {
      if (!isLost(samples.current)) return;
      clearInterval(timer);
      lost();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [samples, startMs, inForeground]);
}

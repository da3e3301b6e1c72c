import { useEffect, useState } from 'react';
import { useForeground } from '../../hooks/useForeground';
import { holdFullBrightness } from '../../services/device/brightness';

/** Holds full brightness while mounted and in the foreground. False once that has turned out to be impossible. */
export function useFullBrightness(): boolean {
  const [forced, setForced] = useState(true);
  const inForeground = useForeground();
  useEffect(() => {
    if (!inForeground) return;
    const hold = holdFullBrightness();
    void hold.forced.then(setForced);
    return hold.release;
  }, [inForeground]);
  return forced;
}

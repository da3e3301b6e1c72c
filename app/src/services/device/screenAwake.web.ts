import { useEffect } from 'react';

let screens = 0;
let lock: WakeLockSentinel | undefined;

export async function keepScreenAwake(): Promise<boolean> {
  if (lock && !lock.released) return true;
  const taken = await navigator.wakeLock?.request('screen').catch(() => undefined);
  if (!taken) return false;
  void lock?.release();
  lock = taken;
  if (screens === 0) void lock.release();
  return true;
}

/** Browsers drop the lock whenever the page is hidden, and Safari gives it only in a tap. */
export function useScreenAwake(): void {
  useEffect(() => {
    const take = () => void keepScreenAwake();
    const listening = new AbortController();
    for (const event of ['visibilitychange', 'click'])
      document.addEventListener(event, take, { capture: true, signal: listening.signal });
    screens++;
    take();
    return () => {
      listening.abort();
      if (--screens === 0) void lock?.release();
    };
  }, []);
}

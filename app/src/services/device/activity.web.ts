/** Not `scroll` or `pointermove`, which a list that redraws can cause. A screen reader may send only `click`. */
const EVENTS = ['pointerdown', 'click', 'keydown', 'input', 'wheel'];

/** The window sees everything by itself. */
export const reportActivity = (): void => {};

export function watchActivity(onActivity: () => void): () => void {
  const watching = new AbortController();
  for (const name of EVENTS)
    addEventListener(name, onActivity, { capture: true, passive: true, signal: watching.signal });
  return () => watching.abort();
}

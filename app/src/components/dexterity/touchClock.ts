/** Gesture events carry no time. Their callbacks run on the UI thread as the touch arrives, so its clock is read. */
export function touchTimeMs(): number {
  'worklet';
  return performance.now();
}

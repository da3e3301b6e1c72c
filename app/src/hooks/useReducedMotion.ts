import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// One system listener serves every button on screen.
let reduced = false;
const readers = new Set<() => void>();

function update(value: boolean) {
  if (value === reduced) return;
  reduced = value;
  readers.forEach((notify) => notify());
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(notify: () => void) {
  readers.add(notify);
  return () => readers.delete(notify);
}

export const useReducedMotion = (): boolean => useSyncExternalStore(subscribe, () => reduced);

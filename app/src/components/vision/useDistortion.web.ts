import { useSyncExternalStore } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import type { Distortion } from './useDistortion';

const PINCH_TOLERANCE = 0.005;

/** Opts out of forced colours and of the browser's own dark mode. */
export const TRUE_COLOURS: ViewProps = { style: { forcedColorAdjust: 'none', colorScheme: 'only light' } as ViewStyle };

const invertedColours = window.matchMedia('(inverted-colors: inverted)');

function subscribe(notify: () => void) {
  const listening = new AbortController();
  window.visualViewport?.addEventListener('resize', notify, { signal: listening.signal });
  invertedColours.addEventListener('change', notify, { signal: listening.signal });
  return () => listening.abort();
}

function read(): Distortion | null {
  if (Math.abs((window.visualViewport?.scale ?? 1) - 1) > PINCH_TOLERANCE) return 'zoomed';
  return invertedColours.matches ? 'inverted' : null;
}

export const useDistortion = (): Distortion | null => useSyncExternalStore(subscribe, read);

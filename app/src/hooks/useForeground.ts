import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

const inForeground = () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export const useForeground = (): boolean => useSyncExternalStore(subscribe, inForeground);

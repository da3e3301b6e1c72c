import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchOnline } from '../services/device/network';

type Handler = (() => unknown) | undefined;

/** The two moments at which something that failed is worth trying again. */
export function useWakeUps(onForeground: Handler, onReconnect: Handler): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onForeground?.());
    const stopWatching = watchOnline((online) => online && onReconnect?.());
    return () => {
      subscription.remove();
      stopWatching();
    };
  }, [onForeground, onReconnect]);
}

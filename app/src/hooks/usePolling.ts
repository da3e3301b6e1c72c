import { useIsFocused } from '@react-navigation/native';

export const POLL_MS = 30_000;

/** Query options that poll while the screen is open. Nothing is kept once it is closed. */
export function usePolling() {
  return { enabled: useIsFocused(), refetchInterval: POLL_MS, gcTime: 0 };
}

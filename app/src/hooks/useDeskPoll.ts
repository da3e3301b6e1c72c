import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useForeground } from './useForeground';
import { POLL_MS } from './usePolling';

/** Options of a query that the dashboard's poll refreshes. Nothing is kept once its screen is closed. */
export const deskQuery = (...key: unknown[]) => ({ queryKey: ['desk', ...key], gcTime: 0 });

/** One poll for the list and the open record, so that they show the same moment. Returns a way to poll at once. */
export function useDeskPoll(): () => Promise<void> {
  const client = useQueryClient();
  const inForeground = useForeground();
  useEffect(() => {
    if (!inForeground) return;
    const poll = () => client.refetchQueries({ queryKey: deskQuery().queryKey }, { cancelRefetch: false });
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [client, inForeground]);
  return useCallback(() => client.refetchQueries({ queryKey: deskQuery().queryKey, type: 'active' }), [client]);
}

import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useForeground } from '../hooks/useForeground';

// Connectivity reports can be wrong, so a request is always tried and its failure shown.
const options = { networkMode: 'always', retry: false } as const;

export function QueryProvider({ children }: { children: ReactNode }) {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { ...options, refetchOnReconnect: true }, mutations: { ...options, gcTime: 0 } },
      }),
  );
  const inForeground = useForeground();
  useEffect(() => focusManager.setFocused(inForeground), [inForeground]);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

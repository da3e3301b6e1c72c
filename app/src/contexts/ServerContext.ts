import { createContext, useContext, useSyncExternalStore } from 'react';
import { ServerFacts } from '../services/api/serverFacts';

export const ServerContext = createContext(new ServerFacts());

/** Whether the server has sent something that this build had to leave out. */
export function useUpdateNeeded(): boolean {
  const server = useContext(ServerContext);
  return useSyncExternalStore(server.subscribe, () => server.known.isNewer);
}

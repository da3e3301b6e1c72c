import { createContext, useContext, useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useWakeUps } from '../hooks/useWakeUps';
import { currentLanguage } from '../locales/i18n';
import { routeApiThrough } from '../services/api';
import { apiBaseUrl } from '../services/api/baseUrl';
import { AuthSession } from '../services/auth/authSession';
import { thisDevice } from '../services/device/thisDevice';
import { clearSharedFiles } from '../services/device/files';
import { ServerContext } from './ServerContext';

const AuthContext = createContext<AuthSession | null>(null);

function createAuthSession(): AuthSession {
  const device = thisDevice();
  return new AuthSession(device, { baseUrl: apiBaseUrl(), clock: device.clock, language: currentLanguage });
}

export function AuthProvider({ children }: { children: ReactNode }) {
  const [auth] = useState(createAuthSession);
  const status = useSyncExternalStore(auth.subscribe, () => auth.state.status);
  const retry = status === 'unavailable' ? auth.start : undefined;

  useEffect(() => {
    routeApiThrough(auth);
    void auth.start();
  }, [auth]);
  // No exported file outlives a launch, a sign-out or a wipe.
  useEffect(() => clearSharedFiles(), [status]);
  useWakeUps(retry, retry);

  useEffect(() => {
    if (status !== 'starting') void auth.withdrawals.send();
    return () => auth.withdrawals.stop();
  }, [auth, status]);
  useWakeUps(auth.withdrawals.send, auth.withdrawals.send);

  return (
    <AuthContext value={auth}>
      <ServerContext value={auth.server}>{children}</ServerContext>
    </AuthContext>
  );
}

export function useAuthSession(): AuthSession {
  const auth = useContext(AuthContext);
  if (!auth) throw new Error('useAuth needs an AuthProvider.');
  return auth;
}

export function useAuth() {
  const auth = useAuthSession();
  const state = useSyncExternalStore(auth.subscribe, () => auth.state);
  return useMemo(() => {
    const { completeSignIn, setAccount, signOut, wipeDevice, start: retry } = auth;
    return { ...state, completeSignIn, setAccount, signOut, wipeDevice, retry };
  }, [auth, state]);
}

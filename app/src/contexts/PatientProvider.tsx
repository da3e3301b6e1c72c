import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useForeground } from '../hooks/useForeground';
import { POLL_MS } from '../hooks/usePolling';
import { useWakeUps } from '../hooks/useWakeUps';
import { PatientData } from '../services/sync/patientData';
import { useAuthSession } from './AuthContext';
import { PatientContext } from './PatientContext';

export function PatientProvider({ children, fallback = null }: { children: ReactNode; fallback?: ReactNode }) {
  const auth = useAuthSession();
  const patientId = useSyncExternalStore(auth.subscribe, () => auth.state.account?.user.id);
  const [opened, setOpened] = useState<PatientData>();
  const data = opened?.store.vault.userId === patientId ? opened : undefined;

  useEffect(() => {
    if (!patientId) return;
    let wanted = true;
    const opening = PatientData.open(auth.device, auth.patientLink());
    opening.then(
      (ready) => wanted && setOpened(ready),
      () => wanted && auth.markUnavailable(),
    );
    return () => {
      wanted = false;
      setOpened(undefined);
      opening.then((ready) => ready.close()).catch(() => undefined);
    };
  }, [auth, patientId]);

  // After the first screen has been drawn, so that History is ready by the time that it is opened.
  useEffect(() => {
    void data?.sync();
    data?.store.sessions.loadAll().catch(() => undefined);
  }, [data]);
  useWakeUps(data?.sync, data?.refresh);

  const inForeground = useForeground();
  useEffect(() => {
    if (!data || !inForeground) return;
    const timer = setInterval(() => void data.poll(), POLL_MS);
    return () => clearInterval(timer);
  }, [data, inForeground]);

  return data ? <PatientContext value={data}>{children}</PatientContext> : fallback;
}

import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { PatientData } from '../services/sync/patientData';

export const PatientContext = createContext<PatientData | null>(null);

/** Null for staff, and before consent. */
export const useOptionalPatientData = (): PatientData | null => useContext(PatientContext);

export function usePatientData(): PatientData {
  const data = useOptionalPatientData();
  if (!data) throw new Error('usePatient needs a PatientProvider.');
  return data;
}

export function usePatient() {
  const data = usePatientData();
  const view = useSyncExternalStore(data.subscribe, () => data.view);
  return useMemo(() => {
    const { startSession, saveSession, changeConsent, refresh } = data;
    return { ...view, startSession, saveSession, changeConsent, refresh };
  }, [data, view]);
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useOptionalPatientData } from '../contexts/PatientContext';

const MINUTE_MS = 60_000;

/** The present. It redraws each minute and on return to the app, so that a new day shows by itself. */
export function useNow(): Date {
  const [, redraw] = useState(0);
  useEffect(() => {
    const tick = () => redraw((count) => count + 1);
    const timer = setInterval(tick, MINUTE_MS);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return new Date(useOptionalPatientData()?.nowMs() ?? Date.now());
}

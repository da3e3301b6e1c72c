import { useMemo } from 'react';
import { usePatientData } from '../contexts/PatientContext';
import { useRecords } from './useRecords';

/** The patient's reports, sent or not, and their team's events. Undefined while they load. */
export function useOwnStory() {
  const { store } = usePatientData();
  const reports = useRecords(store.reports);
  const events = useRecords(store.events);
  return useMemo(() => reports && events && { reports, events }, [reports, events]);
}

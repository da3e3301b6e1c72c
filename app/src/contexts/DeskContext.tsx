import type { Facility } from '@ms-monitoring/core/api/account';
import type { PatientFilter, PatientRow, PatientSort } from '@ms-monitoring/core/api/clinic';
import type { Review } from '@ms-monitoring/core/api/reviews';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { deskQuery, useDeskPoll } from '../hooks/useDeskPoll';
import { useNewlyUrgent } from '../hooks/useNewlyUrgent';
import { usePatientList } from '../hooks/usePatientList';
import { useUnsavedNotesGuard } from '../hooks/useReviewDraft';
import { useSearch } from '../hooks/useSearch';
import { api } from '../services/api';

export interface SavedReview {
  patient: PatientRow;
  review: Review;
}

interface DeskOwner {
  clinicianId: string;
  facility: Facility;
}

function useDeskState(owner: DeskOwner) {
  const [filter, setFilter] = useState<PatientFilter>();
  const [sort, setSort] = useState<PatientSort>('attention');
  const [justReviewed, setJustReviewed] = useState<SavedReview>();
  const { field: searchField, query } = useSearch();
  // A search looks through everyone, so that a filter never hides the patient who is on the phone.
  const view = { only: query ? undefined : filter, sort, query };
  const patients = usePatientList(view);
  const colleagues = useQuery({ ...deskQuery('clinicians'), queryFn: () => api('listClinicians') });
  useUnsavedNotesGuard(owner.clinicianId);

  return {
    ...{ ...owner, ...patients, view, setSort, searchField, justReviewed, setJustReviewed, colleagues },
    refresh: useDeskPoll(),
    newlyUrgent: useNewlyUrgent(patients.overview?.newestUrgent),
    nameOf: (clinicianId: string | null) =>
      colleagues.data?.clinicians.find(({ id }) => id === clinicianId)?.displayName,
    showOnly(chosen?: PatientFilter) {
      searchField.onChangeText('');
      setFilter(chosen);
    },
  };
}

const DeskContext = createContext<ReturnType<typeof useDeskState> | null>(null);

/** What a clinician's list and records share. */
export function DeskProvider({ children, ...owner }: DeskOwner & { children: ReactNode }) {
  return <DeskContext value={useDeskState(owner)}>{children}</DeskContext>;
}

export function useDesk() {
  const desk = useContext(DeskContext);
  if (!desk) throw new Error('useDesk needs a DeskProvider.');
  return desk;
}

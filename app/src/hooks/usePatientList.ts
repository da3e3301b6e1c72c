import type { PatientFilter, PatientSort } from '@ms-monitoring/core/api/clinic';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../services/api';
import { inSteadyOrder } from '../utils/steadyOrder';
import { deskQuery } from './useDeskPoll';

interface ListView {
  only?: PatientFilter;
  sort: PatientSort;
  query?: string;
}

/** A poll updates rows where they stand, so that a click never lands on another patient. */
export function usePatientList(view: ListView) {
  const list = useInfiniteQuery({
    ...deskQuery('list', view),
    queryFn: ({ pageParam }) => api('listPatients', { query: { ...view, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
  });

  const asked = JSON.stringify(view);
  const [shown, setShown] = useState({ asked, ids: [] as string[] });
  const fresh = inSteadyOrder([], list.data?.pages.flatMap((page) => page.patients) ?? []);
  const answers = list.isPlaceholderData ? shown.asked : asked;
  const rows = inSteadyOrder(shown.asked === answers ? shown.ids : [], fresh);
  const ids = rows.map(({ id }) => id);
  if (shown.asked !== answers || ids.join() !== shown.ids.join()) setShown({ asked: answers, ids });

  return {
    list,
    rows,
    overview: list.data?.pages[0],
    outOfOrder: rows.some((row, index) => row !== fresh[index]),
    sortAgain: () => setShown((current) => ({ ...current, ids: [] })),
  };
}

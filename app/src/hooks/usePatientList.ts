import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../services/api';
import { inSteadyOrder } from '../utils/steadyOrder';
import { usePolling } from './usePolling';

const FILTERS = {
  priority: { sort: 'attention' },
  name: { sort: 'name' },
  attention: { sort: 'attention', only: 'attention' },
} as const;

export type ListView = keyof typeof FILTERS;
export const LIST_VIEWS = Object.keys(FILTERS) as ListView[];
export const PATIENT_LIST_KEY = 'patients';

/** A poll updates rows where they stand, so that a click never lands on another patient. */
export function usePatientList(view: ListView, query: string | undefined) {
  const list = useInfiniteQuery({
    queryKey: [PATIENT_LIST_KEY, view, query],
    queryFn: ({ pageParam }) => api('listPatients', { query: { ...FILTERS[view], query, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    ...usePolling(),
  });

  const asked = `${view} ${query ?? ''}`;
  const [shown, setShown] = useState({ asked, ids: [] as string[] });
  const fresh = inSteadyOrder([], list.data?.pages.flatMap((page) => page.patients) ?? []);
  const answers = list.isPlaceholderData ? shown.asked : asked;
  const rows = inSteadyOrder(shown.asked === answers ? shown.ids : [], fresh);
  const ids = rows.map(({ id }) => id);
  if (shown.asked !== answers || ids.join() !== shown.ids.join()) setShown({ asked: answers, ids });

  async function refreshAndSort() {
    await list.refetch();
    setShown((current) => ({ ...current, ids: [] }));
  }

  return { list, rows, outOfOrder: rows.some((row, index) => row !== fresh[index]), refreshAndSort };
}

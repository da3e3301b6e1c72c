import { queryOptions } from '@tanstack/react-query';

/** On web, what `load` imports is a script of its own, fetched only by those who need it. A failed download can be tried again. */
export const script = <Exports>(name: string, load: () => Promise<Exports>) =>
  queryOptions({ queryKey: ['script', name], queryFn: load, staleTime: Infinity, gcTime: Infinity });

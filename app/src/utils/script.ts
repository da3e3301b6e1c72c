import { queryOptions } from '@tanstack/react-query';
import { wasReplaced } from '../services/webApp/upgrades';

/** Trying again cannot help: only a reload does. */
export class AppReplaced extends Error {
  readonly code = 'appReplaced';
}

/** On web, what `load` imports is a script of its own, which is not part of the first load. */
export const loadScript = <Exports>(load: () => Promise<Exports>): Promise<Exports> =>
  load().catch(async (failure: unknown) => {
    throw (await wasReplaced(failure)) ? new AppReplaced() : failure;
  });

/** A failed download can be tried again. */
export const script = <Exports>(name: string, load: () => Promise<Exports>) =>
  queryOptions({ queryKey: ['script', name], queryFn: () => loadScript(load), staleTime: Infinity, gcTime: Infinity });

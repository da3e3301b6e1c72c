import { ApiError } from './ApiError';
import type { Api } from './client';

export { isApiError, isOutage } from './ApiError';

let source: { readonly api: Api } | undefined;

export function routeApiThrough(auth: { readonly api: Api }): void {
  source = auth;
}

/** Calls a route of core's table as whoever is signed in. Rejects with an `ApiError`. */
export const api: Api = (name, ...request) =>
  source ? source.api(name, ...request) : Promise.reject(new ApiError('unreachable', 'No AuthProvider is mounted.'));

import type { ErrorCode } from '@ms-monitoring/core/api/errors';

/** `unreachable` covers no network, a time-out, and any reply that is not our server's. */
type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string = code,
    /** With a repeated upload: the id of what the server already holds. */
    readonly storedId?: string,
  ) {
    super(message);
  }
}

export const isApiError = (error: unknown, ...codes: ApiErrorCode[]): error is ApiError =>
  error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));

/** The request was fine, and may work later. */
export const isOutage = (error: unknown): boolean => isApiError(error, 'unreachable', 'unavailable', 'serverError');

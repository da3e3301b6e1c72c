import { Refusal } from '../http/refusal';
import type { ErrorCode } from '@ms-monitoring/core/api/errors';

// Wide enough for any phone with a wrong clock, and well inside what the database and the calendar can hold.
const FIRST_YEAR = 1900;
const LAST_YEAR = 8999;

/** `text` is an ISO date or instant. */
export function assertUsableYear(field: string, text: string, code: ErrorCode): void {
  const year = Number(text.slice(0, 4));
  if (year < FIRST_YEAR || year > LAST_YEAR) {
    throw new Refusal(code, `${field}: must be in the years ${FIRST_YEAR} to ${LAST_YEAR}`);
  }
}

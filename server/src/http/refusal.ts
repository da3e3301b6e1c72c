import type { ErrorCode } from '@ms-monitoring/core/api/errors';

const MESSAGES: Record<ErrorCode, string> = {
  badRequest: 'The request is not valid.',
  wrongCode: 'That code is wrong or no longer valid. Check it, or ask for a new one.',
  passkeyRefused: 'The passkey was not accepted.',
  passkeyRequired: 'This facility requires its staff to sign in with a passkey.',
  passkeyNeeded: 'Add a passkey and sign in with it first.',
  passkeyLinkSpent: 'This link has been used, has expired or is for another account.',
  lastPasskey: 'This facility requires a passkey. Add another before removing this one.',
  sameAddress: 'This account has that address already.',
  addressTaken: 'Another account has that address.',
  unauthenticated: 'Sign in first. The token is missing, expired or revoked.',
  accountDeleted: 'This account has been deleted.',
  forbidden: 'This account may not do that.',
  consentRequired: 'This needs consent that the patient has not given.',
  notFound: 'Not found.',
  codeUnknown: 'No facility has this code.',
  codeExpired: 'This code has expired. Ask the facility for a new one.',
  codeRevoked: 'This code was revoked. Ask the facility for a new one.',
  codeUsed: 'This invitation has already been used.',
  codeForAnotherAddress: 'This invitation is for another e-mail address.',
  alreadyEnrolled: 'This account already has a facility or another role.',
  lastAdministrator: 'The last administrator cannot be removed.',
  editConflict: 'Someone else has changed this meanwhile. Load it again.',
  duplicateSession: 'This session is already stored.',
  duplicateReport: 'This report is already stored.',
  tooLarge: 'The request is too large.',
  sessionClash: 'A different session is already stored under this id.',
  sessionInvalid: 'The session is not valid.',
  reportClash: 'A different report is already stored under this id.',
  eventClash: 'A different event is already stored under this id.',
  tooManyRequests: 'Too many requests. Try again later.',
  serverError: 'The server failed. Try again.',
  addressRefused: 'The mail server refused this address. Check it.',
  mailUnavailable: 'The mail server could not be reached. Try again later.',
  unavailable: 'The server cannot reach its database. Try again shortly.',
};

/** Thrown to answer with one of the API's errors. The message never repeats what was sent. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message = MESSAGES[code],
    readonly details: { id?: string; retryAfterS?: number } = {},
  ) {
    super(message);
  }
}

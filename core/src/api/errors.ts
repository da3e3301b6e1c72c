import { z } from 'zod';

/** Every refusal, with its HTTP status. */
export const ERROR_STATUS = {
  badRequest: 400,
  wrongCode: 400,
  passkeyRefused: 400,
  sameAddress: 400,
  unauthenticated: 401,
  passkeyRequired: 401,
  accountDeleted: 401,
  forbidden: 403,
  passkeyNeeded: 403,
  consentRequired: 403,
  notFound: 404,
  codeUnknown: 404,
  codeExpired: 410,
  codeRevoked: 410,
  codeUsed: 410,
  passkeyLinkSpent: 410,
  codeForAnotherAddress: 403,
  alreadyEnrolled: 409,
  lastAdministrator: 409,
  lastPasskey: 409,
  addressTaken: 409,
  editConflict: 409,
  duplicateSession: 409,
  duplicateReport: 409,
  tooLarge: 413,
  sessionClash: 422,
  sessionInvalid: 422,
  reportClash: 422,
  eventClash: 422,
  tooManyRequests: 429,
  serverError: 500,
  unavailable: 503,
  addressRefused: 503,
  mailUnavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** Names the cause in English, and never repeats what was sent. */
  message: z.string(),
  /** With `duplicateSession` and `duplicateReport`: what is already stored. */
  id: z.uuid().optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;

import { ERROR_STATUS } from '@ms-monitoring/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabasePaused, DatabaseUnreachable } from '../db/engine';
import { codeOf, loggable, rootCause } from '../logging';
import { Refusal } from './refusal';

export const BODY_LIMIT_BYTES = 64 * 1024;

const FRAMEWORK_REFUSALS: Record<string, ConstructorParameters<typeof Refusal>> = {
  FST_ERR_CTP_BODY_TOO_LARGE: ['tooLarge', `The body is larger than ${BODY_LIMIT_BYTES / 1024} KiB.`],
  FST_ERR_CTP_INVALID_JSON_BODY: ['badRequest', 'The body is not valid JSON.'],
  FST_ERR_CTP_EMPTY_JSON_BODY: ['badRequest', 'The body is empty, but its Content-Type says JSON.'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['badRequest', 'The body must be sent as application/json.'],
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: ['badRequest', 'The body is not UTF-8, or does not match its Content-Length.'],
  FST_ERR_BAD_URL: ['badRequest', 'The URL is not validly encoded.'],
};

/** SQLSTATE classes for a lost connection, exhausted resources and shutdown, and the socket's own errors. */
const OUTAGE_CODE = /^(08...|53...|57P..|ECONNRESET|EPIPE|ETIMEDOUT)$/;
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable$/;

function isOutage(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    error instanceof DatabaseUnreachable ||
    OUTAGE_CODE.test(codeOf(error) ?? '') ||
    (cause instanceof Error && OUTAGE_MESSAGE.test(cause.message))
  );
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabasePaused) {
    return new Refusal('unavailable', `${error.message} Try again shortly.`, { retryAfterS: 60 });
  }
  const known = FRAMEWORK_REFUSALS[error.code];
  if (known) return new Refusal(...known);
  if (error.statusCode !== undefined && error.statusCode < 500) return new Refusal('badRequest');
  request.log.error({ route: request.routeOptions.url, fault: loggable(error) }, 'request failed');
  return new Refusal(isOutage(error) ? 'unavailable' : 'serverError');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = refusalFor(error, request);
  if (details.retryAfterS) reply.header('retry-after', details.retryAfterS);
  reply
    .status(ERROR_STATUS[code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify({ code, message, id: details.id }));
}

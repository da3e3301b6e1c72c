import { ERROR_STATUS, errorSchema, type ErrorCode } from '@ms-monitoring/core/api/errors';
import { readKnownPart } from '@ms-monitoring/core/api/knownPart';
import type { RouteSchemas } from '@ms-monitoring/core/api/route';
import { VERSION_HEADER } from '@ms-monitoring/core/api/stamp';
import type { AxiosResponse } from 'axios';
import { ApiError } from './ApiError';

/** For a refusal whose code is newer than this build. */
const PLAINEST_CODES: ErrorCode[] = [
  'badRequest',
  'unauthenticated',
  'forbidden',
  'notFound',
  'editConflict',
  'tooLarge',
  'sessionInvalid',
  'tooManyRequests',
  'unavailable',
];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function errorOf({ status, data, headers }: AxiosResponse<string>): ApiError {
  const refusal = errorSchema.safeParse(parseJson(data)).data;
  if (refusal && ERROR_STATUS[refusal.code] === status) return new ApiError(refusal.code, refusal.message, refusal.id);
  // Without our server's stamp it came from someone else, such as a captive portal.
  if (!headers[VERSION_HEADER]) return new ApiError('unreachable');
  return new ApiError(PLAINEST_CODES.find((code) => ERROR_STATUS[code] === status) ?? 'serverError');
}

/** What this build knows of a reply. Throws an `ApiError` for a refusal, and for anything that is not the route's reply. */
export function readReply(route: RouteSchemas, response: AxiosResponse<string>): unknown {
  const { status, data, headers } = response;
  if (status === (route.status ?? 200)) {
    const fileType = route.reply.def.type === 'string' && /csv|json/.exec(String(headers['content-type']))?.[0];
    // Decoding drops the byte order mark, without which Excel misreads accents.
    if (fileType === 'csv') return data.replace(/^\ufeff?/, '\ufeff');
    const json = fileType ? data : parseJson(data);
    const reply = readKnownPart(route.reply, json);
    if (reply !== undefined) return route.keptWhole ? json : reply;
  }
  throw errorOf(response);
}

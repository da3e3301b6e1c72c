import { ERROR_STATUS, errorSchema } from '@ms-monitoring/core/api/errors';
import type { RouteHead, RouteSchemas } from '@ms-monitoring/core/api/route';
import { ROUTES, type ReplyOf, type RequestOf, type RouteName } from '@ms-monitoring/core/api/routes';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Clock } from '../../data/device';
import { ApiError } from './ApiError';

export const TIMEOUT_MS = 15_000;
const REMEMBERED_REPLIES = 40;

type RequestArgument<Name extends RouteName> = keyof RequestOf<Name> extends never
  ? [request?: RequestOf<Name>]
  : [request: RequestOf<Name>];

export type Api = <Name extends RouteName>(name: Name, ...request: RequestArgument<Name>) => Promise<ReplyOf<Name>>;

export interface Transport {
  baseUrl: string;
  clock: Clock;
  /** Replaces axios's own choice of HTTP implementation. */
  adapter?: AxiosAdapter;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function send({ baseUrl, clock, adapter }: Transport, request: AxiosRequestConfig) {
  // axios's own time-out has misfired on Android.
  const abort = new AbortController();
  const cancelTimer = clock.after(TIMEOUT_MS, () => abort.abort());
  try {
    return await axios.request<string>({
      ...request,
      baseURL: baseUrl,
      adapter,
      signal: abort.signal,
      responseType: 'text',
      validateStatus: null,
    });
  } catch {
    throw new ApiError('unreachable');
  } finally {
    cancelTimer();
  }
}

/** Anything that fits neither the route's reply nor the API's errors came from someone else, such as a captive portal. */
function readReply(route: RouteSchemas, { status, data, headers }: AxiosResponse<string>): unknown {
  if (status === (route.status ?? 200)) {
    const fileType = route.reply.def.type === 'string' && /csv|json/.exec(String(headers['content-type']))?.[0];
    // Decoding drops the byte order mark, without which Excel misreads accents.
    if (fileType === 'csv') return data.replace(/^\ufeff?/, '\ufeff');
    const reply = route.reply.safeParse(fileType ? data : parseJson(data));
    if (reply.success) return reply.data;
  }
  const refusal = errorSchema.safeParse(parseJson(data)).data;
  if (refusal && ERROR_STATUS[refusal.code] === status) throw new ApiError(refusal.code, refusal.message, refusal.id);
  throw new ApiError('unreachable');
}

/** A client is bound to one token for life, so work begun for one user can never go on as another. */
export function createApi(transport: Transport, token?: string, onTokenRefused?: (error: ApiError) => unknown): Api {
  const remembered = new Map<string, { etag: string; reply: unknown }>();

  async function call(route: RouteHead & RouteSchemas, { params, query, body }: RequestParts) {
    const url = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));
    const key = `${route.method} ${url} ${JSON.stringify(query)}`;
    const known = remembered.get(key);
    const response = await send(transport, {
      method: route.method,
      url,
      params: query,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'If-None-Match': known?.etag,
        // Left alone, axios labels an empty POST as a form.
        'Content-Type': body === undefined ? false : 'application/json',
      },
    });
    const unchanged = known && response.status === 304;
    const reply = unchanged ? known.reply : readReply(route, response);
    const etag: unknown = unchanged ? known.etag : response.headers.etag;
    remembered.delete(key);
    if (route.method === 'GET' && typeof etag === 'string') remembered.set(key, { etag, reply });
    for (const oldest of [...remembered.keys()].slice(0, -REMEMBERED_REPLIES)) remembered.delete(oldest);
    return reply;
  }

  return async <Name extends RouteName>(name: Name, ...[request]: RequestArgument<Name>) => {
    try {
      return (await call(ROUTES[name], (request ?? {}) as RequestParts)) as ReplyOf<Name>;
    } catch (error) {
      if (error instanceof ApiError && (error.code === 'unauthenticated' || error.code === 'accountDeleted')) {
        await onTokenRefused?.(error);
      }
      throw error;
    }
  };
}

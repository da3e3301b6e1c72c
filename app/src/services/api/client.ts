import { isPartial } from '@ms-monitoring/core/api/knownPart';
import type { RouteHead, RouteSchemas } from '@ms-monitoring/core/api/route';
import { ROUTES, type ReplyOf, type RequestOf, type RouteName } from '@ms-monitoring/core/api/routes';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { Clock } from '../../data/device';
import { ApiError, isApiError } from './ApiError';
import { readReply } from './readReply';
import type { ServerFacts } from './serverFacts';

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
  server: ServerFacts;
  /** The language for any mail that a request causes. */
  language?: () => string;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

async function send({ baseUrl, clock, adapter }: Transport, timeoutMs: number, request: AxiosRequestConfig) {
  // axios's own time-out has misfired on Android.
  const abort = new AbortController();
  const cancelTimer = clock.after(timeoutMs, () => abort.abort());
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

/** A client is bound to one token for life, so work begun for one user can never go on as another. */
export function createApi(transport: Transport, token?: string, onTokenRefused?: (error: ApiError) => unknown): Api {
  const remembered = new Map<string, { etag: string; reply: unknown }>();

  async function call(route: RouteHead & RouteSchemas, { params, query, body }: RequestParts) {
    const url = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));
    const key = `${route.method} ${url} ${JSON.stringify(query)}`;
    const known = remembered.get(key);
    const sentMs = transport.clock.nowMs();
    const response = await send(transport, route.patienceMs ?? TIMEOUT_MS, {
      method: route.method,
      url,
      params: query,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Accept-Language': transport.language?.(),
        'If-None-Match': known?.etag,
        // Left alone, axios labels an empty POST as a form.
        'Content-Type': body === undefined ? false : 'application/json',
      },
    });
    transport.server.readStamp(response.headers, sentMs, transport.clock.nowMs());
    const unchanged = known && response.status === 304;
    const reply = unchanged ? known.reply : readReply(route, response);
    if (isPartial(reply)) transport.server.learn({ isNewer: true });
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
      if (isApiError(error, 'unauthenticated', 'accountDeleted', 'forbidden', 'passkeyRequired', 'passkeyNeeded'))
        await onTokenRefused?.(error);
      throw error;
    }
  };
}

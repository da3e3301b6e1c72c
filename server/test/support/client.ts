import type { ErrorReply } from '@ms-monitoring/core/api/errors';
import { ROUTES, type ReplyOf, type RequestOf, type RouteName } from '@ms-monitoring/core/api/routes';

interface Answer<Name extends RouteName> {
  status: number;
  headers: Headers;
  body: ReplyOf<Name> & Partial<ErrorReply>;
}

type Options<Name extends RouteName> = Partial<RequestOf<Name>> & { headers?: Record<string, string> };
type LooseOptions = { params?: Record<string, string>; query?: object; body?: unknown; headers?: object };

/** Calls the API over HTTP. `call` returns any answer; `ok` returns the body, and throws on a refusal. */
export function clientOf(url: string, token?: string) {
  async function call<Name extends RouteName>(name: Name, options: Options<Name> = {}): Promise<Answer<Name>> {
    const { params = {}, query = {}, body, headers } = options as LooseOptions;
    const { method, path } = ROUTES[name];
    const target = new URL(url + path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key] ?? '')));
    for (const [key, value] of Object.entries(query)) if (value != null) target.searchParams.set(key, value);
    const response = await fetch(target, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  async function ok<Name extends RouteName>(name: Name, options?: Options<Name>): Promise<ReplyOf<Name>> {
    const { status, body } = await call(name, options);
    if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { call, ok };
}

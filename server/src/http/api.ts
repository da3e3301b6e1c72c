import type { Readable } from 'node:stream';
import { errorSchema, type ErrorCode } from '@ms-monitoring/core/api/errors';
import type { RouteHead, RouteSchemas } from '@ms-monitoring/core/api/route';
import { ROUTES, type ReplyOf, type RouteName, type Routes } from '@ms-monitoring/core/api/routes';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { admit, tokenHashOf, type Caller } from '../auth/caller';
import type { Services } from '../services';
import { DataAccess } from './dataAccess';
import { Refusal } from './refusal';
import { describeIssues } from './validation';

type Route = RouteHead & RouteSchemas;
const PARTS = ['params', 'query', 'body'] as const;

type Input<Name extends RouteName> = {
  [Part in keyof Routes[Name] & (typeof PARTS)[number]]: z.output<Routes[Name][Part]>;
};
interface Exchange {
  now: Date;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A reply that is JSON already, and is sent without being parsed or checked again. */
export class RawJson {
  constructor(readonly text: string) {}
}

type Handler<Name extends RouteName, Extra> = (
  context: Input<Name> & Exchange & Extra,
) => Promise<ReplyOf<Name> | RawJson | Readable>;

function parseInput<Name extends RouteName>(name: Name, request: FastifyRequest, code: ErrorCode): Input<Name> {
  const route: Route = ROUTES[name];
  const input: Record<string, unknown> = {};
  for (const part of PARTS) {
    const parsed = route[part]?.safeParse(request[part]);
    if (parsed?.error) throw new Refusal(code, describeIssues(parsed.error, part));
    input[part] = parsed?.data;
  }
  return input as Input<Name>;
}

function describe(name: RouteName) {
  const { summary, access, params, query, body, status = 200, reply }: Route = ROUTES[name];
  return {
    operationId: name,
    summary,
    description: `Access: ${[access].flat().join(', ')}.`,
    security: access === 'public' ? [] : [{ token: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [status]: reply, default: errorSchema },
  };
}

/** Gives the routes of core's table their handlers. Token and role are checked first, then the input. */
export class Api {
  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  handle<Name extends RouteName>(name: Name, handler: Handler<Name, { caller: Caller; data: DataAccess }>): void {
    this.register(name, async (exchange) => {
      const caller = await this.admit(name, exchange);
      const data = new DataAccess(this.services.db, caller);
      return handler({ ...parseInput(name, exchange.request, 'badRequest'), ...exchange, caller, data });
    });
  }

  handlePublic<Name extends RouteName>(name: Name, handler: Handler<Name, unknown>): void {
    if (ROUTES[name].access !== 'public') throw new Error(`${name} is not a public route`);
    this.register(name, (exchange) => handler({ ...parseInput(name, exchange.request, 'badRequest'), ...exchange }));
  }

  /**
   * For a handler whose one database call checks the token and role itself. Input that is refused before
   * that call is still answered in the usual order: a stranger hears only 401 or 403.
   */
  handleInOneTrip<Name extends RouteName, Checked>(
    name: Name,
    invalidInput: ErrorCode,
    check: (context: Input<Name> & Exchange & { admit: () => Promise<Caller> }) => Promise<Checked>,
    finish: (checked: Checked, tokenHash: string, now: Date) => Promise<ReplyOf<Name>>,
  ): void {
    this.register(name, async (exchange) => {
      const admit = () => this.admit(name, exchange);
      let checked: Checked;
      try {
        checked = await check({ ...parseInput(name, exchange.request, invalidInput), ...exchange, admit });
      } catch (error) {
        await admit();
        throw error;
      }
      return finish(checked, tokenHashOf(exchange.request), exchange.now);
    });
  }

  private admit(name: RouteName, { request, now }: Exchange): Promise<Caller> {
    return admit(this.services.db, tokenHashOf(request), name, now);
  }

  private register(name: RouteName, answer: (exchange: Exchange) => Promise<unknown>): void {
    const { method, path, access, status = 200 }: Route = ROUTES[name];
    this.app.route({
      method,
      url: path,
      schema: describe(name),
      // `parseInput` validates, once the caller is known.
      validatorCompiler: () => () => true,
      onRequest: (request, _reply, done) => {
        done(access === 'public' || request.headers.authorization ? undefined : new Refusal('unauthenticated'));
      },
      handler: async (request, reply) => {
        const result = await answer({ request, reply, now: this.services.now() });
        reply.status(status);
        if (!(result instanceof RawJson)) return result;
        reply.type('application/json; charset=utf-8');
        // As bytes, it is encoded once and not again for its length, its ETag and the socket.
        return Buffer.from(result.text);
      },
    });
  }
}

export const OK = { ok: true } as const;

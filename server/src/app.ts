import etag from '@fastify/etag';
import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { DatabaseOccupied } from './db/engine';
import { Api, OK } from './http/api';
import { drainOnClose } from './http/drain';
import { answerError, BODY_LIMIT_BYTES } from './http/errors';
import { isAmong } from './http/network';
import { Refusal } from './http/refusal';
import { secure } from './http/security';
import { stampReplies } from './http/stamp';
import { tlsOptions } from './http/tls';
import { webApp } from './http/web';
import { WEB_DIR } from './paths';
import type { Services } from './services';
import { SUBJECTS } from './subjects';

function logRequests(app: FastifyInstance): void {
  // The route's pattern stands in for the URL, which may hold an id, a code or a search.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
    done();
  });
}

async function apiRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.setSerializerCompiler(serializerCompiler);
  app.removeContentTypeParser('text/plain');
  stampReplies(app, services.now);
  await app.register(etag);

  const api = new Api(app, services);
  api.handlePublic('health', async () => {
    await services.db
      .direct((tx) => tx.execute(sql`select 1`))
      .catch((error: unknown) => {
        // A supervisor must not restart a server for being backed up.
        if (!(error instanceof DatabaseOccupied)) throw error;
      });
    return OK;
  });
  for (const addRoutes of SUBJECTS) addRoutes(api);
}

/** The whole HTTP server, not yet listening. */
export async function buildApp(
  services: Services,
  logStream?: { write(line: string): void },
  webDir = WEB_DIR,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: services.settings.LOG_LEVEL, base: null, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    return503OnClosing: false,
    frameworkErrors: answerError,
    https: tlsOptions(services.settings),
    trustProxy: services.settings.TRUST_PROXY.length > 0 && isAmong(services.settings.TRUST_PROXY),
  });
  await secure(app, services.settings);
  drainOnClose(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound', 'There is no such route. GET /openapi.json lists them.');
  });
  if (services.settings.LOG_LEVEL === 'info') logRequests(app);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Multiple Sclerosis Monitoring', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  await app.register((scope) => apiRoutes(scope, services));
  await app.register(webApp, { root: webDir });
  return app;
}

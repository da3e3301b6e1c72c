import { existsSync } from 'node:fs';
import serveStatic from '@fastify/static';
import { WEB_PREFIX } from '@ms-monitoring/core/api/web';
import type { FastifyInstance } from 'fastify';
import { manifestFor } from './manifest';

/** Expo names these files by their content. */
const isImmutable = (path: string) => /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/.test(path);

/** Serves the app's web build. Its pages are all index.html, which routes in the browser. */
export async function webApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  if (!existsSync(root)) return;
  app.addHook('onRequest', async ({ url }, reply) => {
    reply.removeHeader('cache-control').header('vary', 'accept-encoding');
    if (!url.endsWith('?manifest')) return;
    return reply.type('application/manifest+json').header('cache-control', 'no-cache').send(manifestFor(url));
  });
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', isImmutable(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  for (const url of [`/${WEB_PREFIX}`, `/${WEB_PREFIX}/*`]) {
    app.get(url, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  }
}

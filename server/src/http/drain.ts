import type { FastifyInstance } from 'fastify';

/** As long as the app waits for a reply. */
export const GRACE_MS = 15_000;

/**
 * On closing, lets the requests under way finish and then cuts what is left. Node alone would wait for
 * every connection that a browser keeps open for later.
 */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;
  let underWay = 0;
  let isClosing = false;
  const cutIfDrained = () => isClosing && underWay === 0 && server.closeAllConnections();
  const onFinished = () => {
    underWay -= 1;
    cutIfDrained();
  };
  server.on('request', (_request, response) => {
    underWay += 1;
    response.on('close', onFinished);
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    // Requests that have reached this machine but are not yet read get a moment to be counted.
    setTimeout(cutIfDrained, 100).unref();
    setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
  });
}

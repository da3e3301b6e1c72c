import { TIME_HEADER, VERSION_HEADER } from '@ms-monitoring/core/api/stamp';
import type { FastifyInstance } from 'fastify';
import manifest from '../../package.json' with { type: 'json' };

/** From these a phone learns that the server has been upgraded, and whether its own clock is right. */
export function stampReplies(app: FastifyInstance, now: () => Date): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(VERSION_HEADER, manifest.version).header(TIME_HEADER, now().toISOString());
    done();
  });
}

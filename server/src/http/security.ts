import helmet from '@fastify/helmet';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { Refusal } from './refusal';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const HEADERS_THAT_HELMET_LACKS = {
  'permissions-policy': 'camera=(), geolocation=(), payment=(), usb=()',
  // Only the web app's own files say otherwise.
  'cache-control': 'no-store',
};

export async function secure(app: FastifyInstance, { PUBLIC_URL, TRUST_PROXY }: Settings): Promise<void> {
  const isHttps = PUBLIC_URL?.startsWith('https:') ?? false;
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(HEADERS_THAT_HELMET_LACKS);
    // Fastify takes the protocol from X-Forwarded-Proto only when a declared proxy sent it.
    const cameInClear = isHttps && TRUST_PROXY.length > 0 && request.protocol !== 'https';
    if (!cameInClear || request.routeOptions.url === ROUTES.health.path) return done();
    done(new Refusal('badRequest', 'Use https://. A proxy must be in TRUST_PROXY and send X-Forwarded-Proto.'));
  });
}

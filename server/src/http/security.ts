import { ROUTES } from '@ms-monitoring/core/api/routes';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { Refusal } from './refusal';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = {
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'permissions-policy': 'camera=(), geolocation=(), payment=(), usb=()',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  // Only the web app's own files say otherwise.
  'cache-control': 'no-store',
};

export function secure(app: FastifyInstance, { PUBLIC_URL, TRUST_PROXY }: Settings): void {
  const isHttps = PUBLIC_URL?.startsWith('https:');
  const headers = isHttps ? { ...HEADERS, 'strict-transport-security': 'max-age=31536000' } : HEADERS;
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    // Fastify takes the protocol from X-Forwarded-Proto only when a declared proxy sent it.
    const cameInClear = isHttps && TRUST_PROXY.length > 0 && request.protocol !== 'https';
    if (!cameInClear || request.routeOptions.url === ROUTES.health.path) return done();
    done(new Refusal('badRequest', 'Use https://. A proxy must be in TRUST_PROXY and send X-Forwarded-Proto.'));
  });
}

import { joinPath } from '@ms-monitoring/core/api/web';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** The files by which iOS and Android let the phone app use this domain's passkeys and open its invitation links. */
export function serveDomainAssociation(app: FastifyInstance, settings: Settings): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  const serve = (name: string, content: unknown) =>
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => content);

  if (APPLE_TEAM_ID) {
    const apps = [`${APPLE_TEAM_ID}.${APP_ID}`];
    serve('apple-app-site-association', {
      applinks: { details: [{ appIDs: apps, components: [{ '/': joinPath('*') }] }] },
      webcredentials: { apps },
    });
  }
  if (ANDROID_CERT_SHA256.length > 0) {
    serve('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERT_SHA256 },
      },
    ]);
  }
}

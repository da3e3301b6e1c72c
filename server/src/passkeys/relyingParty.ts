import type { Services } from '../services';

/** Android's apps answer with the hash of their signing certificate in place of a web origin. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

export function relyingParty({ publicUrl, settings }: Services): { id: string; origins: string[] } {
  return { id: new URL(publicUrl).hostname, origins: [publicUrl, ...settings.ANDROID_CERT_SHA256.map(androidOrigin)] };
}

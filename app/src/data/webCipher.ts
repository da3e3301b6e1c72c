import { fromBase64, toBase64 } from './base64';
import type { Cipher } from './device';

const NONCE_BYTES = 12;

export const generateWebKey = (): Promise<CryptoKey> =>
  crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);

export function webCipher(key: CryptoKey): Cipher {
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  return {
    async seal(text) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, encoder.encode(text));
      return toBase64([...iv, ...new Uint8Array(sealed)]);
    },
    async unseal(sealed) {
      const bytes = fromBase64(sealed);
      const iv = bytes.subarray(0, NONCE_BYTES);
      return decoder.decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, bytes.subarray(NONCE_BYTES)));
    },
  };
}

import { readFileSync } from 'node:fs';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';

function readSettingFile(name: string, path: string | undefined): Buffer {
  if (!path) throw new OperatorError(`${name} is missing: set TLS_CERT_FILE and TLS_KEY_FILE together.`);
  try {
    return readFileSync(path);
  } catch (error) {
    throw new OperatorError(`${name} (${path}) cannot be read: ${codeOf(error)}.`);
  }
}

/** The server's own certificate, or null if it speaks plain HTTP. */
export function tlsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings): SecureContextOptions | null {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return null;
  const options = {
    cert: readSettingFile('TLS_CERT_FILE', TLS_CERT_FILE),
    key: readSettingFile('TLS_KEY_FILE', TLS_KEY_FILE),
  };
  try {
    createSecureContext(options);
  } catch (error) {
    throw new OperatorError(`TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key: ${codeOf(error)}.`);
  }
  return options;
}

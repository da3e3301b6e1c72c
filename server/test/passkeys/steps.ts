import { clientOf } from '../support/client';
import { softwarePasskey } from './authenticator';

export async function addPasskey(server, person) {
  const passkey = softwarePasskey(server.services.publicUrl);
  const { options } = await person.ok('newPasskeyOptions');
  await person.ok('addPasskey', { body: { response: passkey.create(options) } });
  return passkey;
}

export async function tryPasskey(server, passkey) {
  const { options } = await server.nobody.ok('passkeySignInOptions');
  return server.nobody.call('passkeySignIn', { body: { response: passkey.get(options), deviceName: 'Key' } });
}

export async function tryCode(server, email, more = {}) {
  await server.nobody.ok('requestCode', { body: { email } });
  return server.nobody.call('verifyCode', { body: { email, code: server.lastCodeFor(email), ...more } });
}

/** The same person, signed in by a passkey that they have just added. */
export async function withNewPasskey(server, person) {
  const passkey = await addPasskey(server, person);
  const { token } = (await tryPasskey(server, passkey)).body;
  return { ...person, token, passkey, ...clientOf(server.url, token) };
}

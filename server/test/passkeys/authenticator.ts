import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data) => createHash('sha256').update(data).digest();
const text = (bytes) => Buffer.from(bytes).toString('base64url');

/** One ES256 passkey in software, answering as a WebAuthn authenticator and its browser would. */
export function softwarePasskey(defaultOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  let userHandle;
  let uses = 0;

  const clientData = (type, challenge, origin) => Buffer.from(JSON.stringify({ type, challenge, origin }));
  const credential = (response) => ({
    id: text(id),
    rawId: text(id),
    type: 'public-key',
    clientExtensionResults: {},
    response,
  });

  function authenticatorData(rpId, flags, counter) {
    const data = Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
    data.writeUInt32BE(counter, 33);
    return data;
  }

  return {
    create(options, { origin = defaultOrigin } = {}) {
      userHandle = options.user.id;
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ]);
      const authData = Buffer.concat([
        authenticatorData(options.rp.id, USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL, 0),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      return credential({
        clientDataJSON: text(clientData('webauthn.create', options.challenge, origin)),
        attestationObject: text(isoCBOR.encode(attestation)),
      });
    },

    /** Synced passkeys always report a counter of 0. */
    get(options, { origin = defaultOrigin, verified = true, counter = ++uses } = {}) {
      const client = clientData('webauthn.get', options.challenge, origin);
      const data = authenticatorData(options.rpId, USER_PRESENT | (verified ? USER_VERIFIED : 0), counter);
      return credential({
        clientDataJSON: text(client),
        authenticatorData: text(data),
        signature: text(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey)),
        userHandle,
      });
    },
  };
}

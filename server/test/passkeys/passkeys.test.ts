import { isoCBOR } from '@simplewebauthn/server/helpers';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { clientOf } from '../support/client';
import { NOW, refusalOf, standInForFile } from '../support/suite';
import { softwarePasskey } from './authenticator';

const FINGERPRINT = Array(32).fill('fb').join(':');
const REFUSED = '400 passkeyRefused';
const server = await standInForFile({
  APP_ID: 'org.example.app',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: FINGERPRINT,
});
const facility = await server.addFacility();

const signInOptions = async () => (await server.nobody.ok('passkeySignInOptions')).options;
const answer = (response) => server.nobody.call('passkeySignIn', { body: { response } });
const signIn = async (passkey, how?) => answer(passkey.get(await signInOptions(), how));

async function startAdding() {
  const owner = await server.addPatient(facility);
  const { options } = await owner.ok('newPasskeyOptions');
  return { owner, options, passkey: softwarePasskey(server.services.publicUrl) };
}

async function withPasskey() {
  const { owner, options, passkey } = await startAdding();
  const { id } = await owner.ok('addPasskey', { body: { response: passkey.create(options) } });
  return { owner, options, passkey, id };
}

test('a passkey is added, signs in without an address, and stops working once removed', async () => {
  const { owner, options, passkey, id } = await withPasskey();
  expect(options.authenticatorSelection).toMatchObject({ residentKey: 'required', userVerification: 'required' });
  const { token } = (await signIn(passkey)).body;
  expect((await clientOf(server.url, token).ok('getAccount')).user.id).toBe(owner.id);
  expect((await owner.ok('listPasskeys')).passkeys).toEqual([{ id, createdAt: NOW, lastUsedAt: NOW }]);

  expect((await (await server.addPatient(facility)).call('removePasskey', { params: { id } })).status).toBe(404);
  await owner.ok('removePasskey', { params: { id } });
  expect(refusalOf(await signIn(passkey))).toBe(REFUSED);
});

describe('signing in', () => {
  test('an answer works once, even from a synced passkey that keeps no counter', async () => {
    const { passkey } = await withPasskey();
    const response = passkey.get(await signInOptions(), { counter: 0 });
    const answers = await Promise.all([answer(response), answer(response)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await signIn(passkey, { counter: 0 })).status).toBe(200);
  });

  test('a challenge lasts five minutes', async () => {
    const { passkey } = await withPasskey();
    const options = await signInOptions();
    server.advanceClock(5 * MINUTE_MS);
    expect(refusalOf(await answer(passkey.get(options)))).toBe(REFUSED);
  });

  test('another site, an unverified user, a counter that fell and a wrong signature are refused', async () => {
    const [{ passkey }, other] = [await withPasskey(), await withPasskey()];
    expect((await signIn(passkey, { counter: 9 })).status).toBe(200);
    for (const how of [
      { origin: 'https://example.org', counter: 10 },
      { verified: false, counter: 10 },
      { counter: 8 },
    ]) {
      expect(refusalOf(await signIn(passkey, how))).toBe(REFUSED);
    }
    const options = await signInOptions();
    const { response } = other.passkey.get(options, { counter: 10 });
    expect(refusalOf(await answer({ ...passkey.get(options), response }))).toBe(REFUSED);
  });

  test("the Android app's signing certificate is an accepted origin", async () => {
    const origin = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';
    expect((await signIn((await withPasskey()).passkey, { origin })).status).toBe(200);
  });

  test('a passkey stops working as soon as deletion is requested', async () => {
    const { owner, passkey } = await withPasskey();
    await owner.ok('requestDeletion');
    expect(refusalOf(await signIn(passkey))).toBe(REFUSED);
  });

  test.each([
    {},
    { id: 7 },
    { id: 'a', rawId: 'a', response: { clientDataJSON: 'a', authenticatorData: 'a', signature: 'a' } },
  ])('a malformed answer is refused (%#)', async (response) => expect(refusalOf(await answer(response))).toBe(REFUSED));
});

describe('adding', () => {
  test("one account's challenge is of no use to another, and a passkey has one owner", async () => {
    const [first, second] = [await withPasskey(), await startAdding()];
    const body = { response: second.passkey.create(second.options) };
    expect(refusalOf(await first.owner.call('addPasskey', { body }))).toBe(REFUSED);
    const taken = await second.owner.call('addPasskey', { body: { response: first.passkey.create(second.options) } });
    expect(taken.body.message).toContain('already been added');
  });

  test('an attestation with certificates is refused', async () => {
    const { owner, options, passkey } = await startAdding();
    const response = passkey.create(options);
    const attestation = isoCBOR.decodeFirst(
      new Uint8Array(Buffer.from(response.response.attestationObject, 'base64url')),
    );
    attestation.get('attStmt').set('x5c', [new Uint8Array(8)]);
    attestation.set('fmt', 'packed');
    response.response.attestationObject = Buffer.from(isoCBOR.encode(attestation)).toString('base64url');
    expect(refusalOf(await owner.call('addPasskey', { body: { response } }))).toBe(REFUSED);
  });
});

test('the domain-association files name the phone app, for passkeys and invitation links', async () => {
  const read = async (name) => {
    const response = await fetch(`${server.url}/.well-known/${name}`);
    expect(response.headers.get('content-type')).toMatch(/^application\/json/);
    return response.json();
  };
  expect(await read('apple-app-site-association')).toEqual({
    applinks: { details: [{ appIDs: ['ABCDE12345.org.example.app'], components: [{ '/': '/app/join/*' }] }] },
    webcredentials: { apps: ['ABCDE12345.org.example.app'] },
  });
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'org.example.app', sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()] } },
  ]);
});

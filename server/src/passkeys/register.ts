import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { eq } from 'drizzle-orm';
import { lockUser, readAccount } from '../account/account';
import type { Tx } from '../db/queries';
import { passkeys, tokens } from '../db/schema';
import type { DataAccess } from '../http/dataAccess';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { registrationAnswer } from './answers';
import { CHALLENGE_LIFE_MS, orRefuse, storeChallenge, takeChallenge } from './challenges';
import { spendLink } from './links';
import { relyingParty } from './relyingParty';
import { enforcePasskeyRule, passkeyRefusalOf } from './rule';
import { passkeysOf, type PasskeyRow } from './stored';

const MAX_PASSKEYS = 20;

async function passkeysWithRoomForOneMore(tx: Tx, userId: string): Promise<PasskeyRow[]> {
  const existing = await passkeysOf(tx, userId);
  if (existing.length < MAX_PASSKEYS) return existing;
  throw new Refusal('passkeyRefused', `An account can have ${MAX_PASSKEYS} passkeys. Remove one first.`);
}

export async function registrationOptions(services: Services, data: DataAccess) {
  const { userId } = data.caller;
  const { email, existing } = await data.asCaller(async (tx) => ({
    email: (await readAccount(tx, userId)).user.authSubject,
    existing: await passkeysWithRoomForOneMore(tx, userId),
  }));
  const { id } = relyingParty(services);
  const options = await generateRegistrationOptions({
    rpID: id,
    // Password managers show this name, so it says no more than the address does.
    rpName: id,
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_LIFE_MS,
    attestationType: 'none',
    excludeCredentials: existing.map(({ credentialId, transports }) => ({ id: credentialId, transports })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(services, options.challenge, userId);
  return options;
}

/** None was asked for, and the library would fetch whatever revocation lists such certificates name. */
function carriesCertificates(attestationObject: string): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  return !['none', 'packed'].includes(attestation.get('fmt')) || attestation.get('attStmt').get('x5c') !== undefined;
}

export async function addPasskey(services: Services, data: DataAccess, sent: unknown): Promise<PasskeyRow> {
  const { userId, tokenHash } = data.caller;
  const answer = await orRefuse(() => registrationAnswer.parse(sent));
  const expectedChallenge = await takeChallenge(services, answer.response.clientDataJSON, userId);
  if (await orRefuse(() => carriesCertificates(answer.response.attestationObject))) throw new Refusal('passkeyRefused');
  const { id, origins } = relyingParty(services);
  const { registrationInfo } = await orRefuse(() =>
    verifyRegistrationResponse({ response: answer, expectedChallenge, expectedOrigin: origins, expectedRPID: id }),
  );
  if (!registrationInfo) throw new Refusal('passkeyRefused');

  const { credential } = registrationInfo;
  const [added] = await data.asSystem(async (tx) => {
    // Asked again under the lock: a sign-in that has just been ended adds none, and two at once cannot both add a first.
    await lockUser(tx, userId);
    if (!(await tx.$count(tokens, eq(tokens.hash, tokenHash)))) throw new Refusal('unauthenticated');
    enforcePasskeyRule(await passkeyRefusalOf(tx, tokenHash, services.now()), 'addPasskey');
    await spendLink(tx, userId);
    await passkeysWithRoomForOneMore(tx, userId);
    const row = {
      userId,
      credentialId: credential.id,
      publicKey: isoBase64URL.fromBuffer(credential.publicKey),
      counter: credential.counter,
      transports: answer.response.transports,
      createdAt: services.now(),
    };
    return tx.insert(passkeys).values(row).onConflictDoNothing().returning();
  });
  if (!added) throw new Refusal('passkeyRefused', 'This passkey has already been added.');
  return added;
}

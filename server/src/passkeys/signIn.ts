import type { SignedIn } from '@ms-monitoring/core/api/account';
import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../account/account';
import { signIn } from '../auth/tokens';
import { passkeys } from '../db/schema';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { signInAnswer } from './answers';
import { CHALLENGE_LIFE_MS, orRefuse, storeChallenge, takeChallenge } from './challenges';
import { relyingParty } from './relyingParty';

/** It names no account: the authenticator offers the passkeys that it holds. */
export async function signInOptions(services: Services) {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(services).id,
    timeout: CHALLENGE_LIFE_MS,
    userVerification: 'required',
  });
  await storeChallenge(services, options.challenge, null);
  return options;
}

export async function signInWithPasskey(services: Services, sent: unknown, deviceName?: string): Promise<SignedIn> {
  const answer = await orRefuse(() => signInAnswer.parse(sent));
  const expectedChallenge = await takeChallenge(services, answer.response.clientDataJSON, null);
  const [stored] = await services.db.direct((tx) =>
    tx.select().from(passkeys).where(eq(passkeys.credentialId, answer.id)),
  );
  if (!stored) throw new Refusal('passkeyRefused');

  const { id, origins } = relyingParty(services);
  const { verified, authenticationInfo } = await orRefuse(() =>
    verifyAuthenticationResponse({
      response: answer,
      expectedChallenge,
      expectedOrigin: origins,
      expectedRPID: id,
      credential: { id: answer.id, publicKey: isoBase64URL.toBuffer(stored.publicKey), counter: stored.counter },
    }),
  );
  if (!verified) throw new Refusal('passkeyRefused');

  return services.db.asSystem(async (tx) => {
    await lockUser(tx, stored.userId);
    // The passkey may have been removed, or used by a copy of itself, since it was read.
    const [used] = await tx
      .update(passkeys)
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: services.now() })
      .where(and(eq(passkeys.id, stored.id), eq(passkeys.counter, stored.counter)))
      .returning();
    if (!used) throw new Refusal('passkeyRefused');
    return signIn(tx, stored.userId, services.now(), { deviceName, byPasskey: true });
  });
}

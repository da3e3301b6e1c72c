import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { isLive } from '../db/expiry';
import { passkeyChallenges } from '../db/schema';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { MINUTE_MS, plusMs } from '../time';

export const CHALLENGE_LIFE_MS = 5 * MINUTE_MS;

/** The library throws on every answer that it does not accept, and its messages quote what was sent. */
export async function orRefuse<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await check();
  } catch {
    throw new Refusal('passkeyRefused');
  }
}

/** `userId` is null for a sign-in. */
export async function storeChallenge({ db, now }: Services, challenge: string, userId: string | null): Promise<void> {
  const expiresAt = plusMs(now(), CHALLENGE_LIFE_MS);
  await db.direct((tx) => tx.insert(passkeyChallenges).values({ challenge, userId, expiresAt }));
}

/** Uses up the challenge that an answer names, whether or not the answer then proves good. */
export async function takeChallenge({ db, now }: Services, clientData: string, userId: string | null): Promise<string> {
  const challenge = await orRefuse(() => z.base64url().parse(decodeClientDataJSON(clientData).challenge));
  const isOpen = and(
    eq(passkeyChallenges.challenge, challenge),
    userId === null ? isNull(passkeyChallenges.userId) : eq(passkeyChallenges.userId, userId),
    isLive(passkeyChallenges.expiresAt, now(), CHALLENGE_LIFE_MS),
  );
  const [taken] = await db.direct((tx) => tx.delete(passkeyChallenges).where(isOpen).returning());
  if (!taken) throw new Refusal('passkeyRefused', 'The passkey request has expired or was already answered.');
  return challenge;
}

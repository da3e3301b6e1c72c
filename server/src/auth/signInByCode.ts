import type { SignedIn } from '@ms-monitoring/core/api/account';
import { findOrCreateUser } from '../account/account';
import type { Tx } from '../db/queries';
import { Refusal } from '../http/refusal';
import { presentLink } from '../passkeys/links';
import { passkeyRefusalOf, withPasskeyNeed } from '../passkeys/rule';
import { hashToken, signIn } from './tokens';

/** For someone who has proved their address. Needs a system transaction, which a refusal rolls back. */
export async function signInByCode(
  tx: Tx,
  { email, deviceName, passkeyLink }: { email: string; deviceName?: string; passkeyLink?: string },
  now: Date,
): Promise<SignedIn> {
  const userId = await findOrCreateUser(tx, email, now);
  const { token, account } = await signIn(tx, userId, now, { deviceName });
  const tokenHash = hashToken(token);
  if (passkeyLink) await presentLink(tx, { userId, tokenHash, secret: passkeyLink }, now);
  const refusal = await passkeyRefusalOf(tx, tokenHash, now);
  if (refusal === 'passkeyRequired') throw new Refusal(passkeyLink ? 'passkeyLinkSpent' : refusal);
  return { token, account: withPasskeyNeed(account, refusal) };
}

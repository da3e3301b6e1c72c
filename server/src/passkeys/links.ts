import { randomBytes } from 'node:crypto';
import { passkeyLinkPath } from '@ms-monitoring/core/api/web';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { and, eq } from 'drizzle-orm';
import { hashToken } from '../auth/tokens';
import { isLive } from '../db/expiry';
import type { Tx } from '../db/queries';
import { passkeyLinks } from '../db/schema';
import type { Services } from '../services';
import { plusMs } from '../time';

const LIFE_MS = DAY_MS;

/** It replaces any earlier one. Needs a system transaction. */
export async function createLink({ now, publicUrl }: Services, tx: Tx, userId: string) {
  const secret = randomBytes(24).toString('base64url');
  const row = { userId, hash: hashToken(secret), tokenHash: null, expiresAt: plusMs(now(), LIFE_MS) };
  await tx.insert(passkeyLinks).values(row).onConflictDoUpdate({ target: passkeyLinks.userId, set: row });
  return { link: publicUrl + passkeyLinkPath(secret), expiresAt: row.expiresAt.toISOString() };
}

/** Lets this token, and no earlier one, add a passkey, if the link is this user's, unused and in time. */
export async function presentLink(
  tx: Tx,
  { userId, tokenHash, secret }: { userId: string; tokenHash: string; secret: string },
  now: Date,
): Promise<void> {
  const { hash, expiresAt } = passkeyLinks;
  const isGood = and(eq(passkeyLinks.userId, userId), eq(hash, hashToken(secret)), isLive(expiresAt, now, LIFE_MS));
  await tx.update(passkeyLinks).set({ tokenHash }).where(isGood);
}

export const spendLink = (tx: Tx, userId: string) => tx.delete(passkeyLinks).where(eq(passkeyLinks.userId, userId));

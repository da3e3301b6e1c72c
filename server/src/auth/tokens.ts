import { createHash, randomBytes } from 'node:crypto';
import type { Role, SignedIn } from '@ms-monitoring/core/api/account';
import { and, eq, gt, sql } from 'drizzle-orm';
import { readAccount } from '../account/account';
import type { Tx } from '../db/queries';
import { tokens } from '../db/schema';

/** The lives are in the database, whose `identify` also renews tokens. */
const expiryOf = (slides: boolean, now: Date) => sql`${now.toISOString()}::timestamptz + token_life(${slides})`;

export const isStaff = (role: Role | null): boolean => role === 'clinician' || role === 'admin';

export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** Issues a token to a user who has proved who they are. Needs a system transaction. */
export async function signIn(
  tx: Tx,
  userId: string,
  now: Date,
  how: { deviceName?: string; byPasskey?: boolean } = {},
): Promise<SignedIn> {
  const account = await readAccount(tx, userId);
  const token = randomBytes(32).toString('base64url');
  const slides = !isStaff(account.user.role);
  const expiresAt = expiryOf(slides, now);
  await tx.insert(tokens).values({ hash: hashToken(token), userId, slides, expiresAt, signedInAt: now, ...how });
  return { token, account };
}

/** Tokens from before a user became staff end as a staff member's do. */
export async function limitTokensToStaffLife(tx: Tx, userId: string, now: Date): Promise<void> {
  const expiresAt = expiryOf(false, now);
  await tx.update(tokens).set({ slides: false }).where(eq(tokens.userId, userId));
  await tx
    .update(tokens)
    .set({ expiresAt })
    .where(and(eq(tokens.userId, userId), gt(tokens.expiresAt, expiresAt)));
}

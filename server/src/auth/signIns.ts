import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { tokens } from '../db/schema';
import { isoOrNull } from '../time';

type TokenRow = typeof tokens.$inferSelect;

/** Newest first. Needs a system transaction. */
export const liveTokensOf = (tx: Tx, userId: string, now: Date): Promise<TokenRow[]> =>
  tx
    .select()
    .from(tokens)
    .where(and(eq(tokens.userId, userId), gt(tokens.expiresAt, now), isNull(tokens.deletionId)))
    .orderBy(sql`${tokens.signedInAt} desc nulls last`, tokens.hash);

export const toSignIn = ({ deviceName, signedInAt, byPasskey }: TokenRow) => ({
  deviceName,
  signedInAt: isoOrNull(signedInAt),
  byPasskey,
});

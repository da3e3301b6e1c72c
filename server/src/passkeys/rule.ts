import type { Account } from '@ms-monitoring/core/api/account';
import type { RouteName } from '@ms-monitoring/core/api/routes';
import { eq, sql } from 'drizzle-orm';
import { one, type Tx } from '../db/queries';
import { passkeyRules } from '../db/schema';
import { Refusal } from '../http/refusal';

/** All that a token from an e-mailed code can still do, where passkeys are required. See `passkey_refusal` in SQL. */
const STILL_OPEN = {
  passkeyNeeded: ['signOut', 'getAccount', 'newPasskeyOptions', 'addPasskey'],
  passkeyRequired: ['signOut'],
} satisfies Record<string, RouteName[]>;

export type PasskeyRefusal = keyof typeof STILL_OPEN | null;

export function enforcePasskeyRule(refusal: PasskeyRefusal, route: RouteName): void {
  if (refusal && !STILL_OPEN[refusal].some((open) => open === route)) throw new Refusal(refusal);
}

/** Needs a system transaction. */
export async function passkeyRefusalOf(tx: Tx, tokenHash: string, now: Date): Promise<PasskeyRefusal> {
  const { rows } = await tx.execute<{ refusal: PasskeyRefusal }>(
    sql`select passkey_refusal(${tokenHash}, ${now.toISOString()}) as refusal`,
  );
  return one(rows).refusal;
}

/** Needs a system transaction. */
export const requiresPasskeys = async (tx: Tx, facilityId: string | null): Promise<boolean> =>
  facilityId !== null && (await tx.$count(passkeyRules, eq(passkeyRules.facilityId, facilityId))) > 0;

/** Tells the app to ask for a passkey before it shows anything else. */
export const withPasskeyNeed = (account: Account, refusal?: PasskeyRefusal): Account =>
  refusal === 'passkeyNeeded' ? { ...account, passkeyNeeded: true } : account;

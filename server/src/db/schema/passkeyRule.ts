import { pgTable, text } from 'drizzle-orm/pg-core';
import { facilityRef, ownerRef } from './accounts';
import { instant } from './common';

/** The facilities whose staff must sign in by passkey. */
export const passkeyRules = pgTable('passkey_rules', { facilityId: facilityRef().primaryKey() }).enableRLS();

/** The operator's leave for a member of staff to add a passkey in place of a lost one. Adding it uses the row up. */
export const passkeyLinks = pgTable('passkey_links', {
  userId: ownerRef('user_id').primaryKey(),
  hash: text('hash').notNull(),
  /** Of the latest sign-in that came with the link. */
  tokenHash: text('token_hash'),
  expiresAt: instant('expires_at').notNull(),
}).enableRLS();

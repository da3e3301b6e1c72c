import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerRef, users } from './accounts';
import { instant, isCaller, mayDoAll } from './common';
import { deletionRequests } from './privacy';

export const serverSecrets = pgTable('server_secrets', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
}).enableRLS();

/** One-time codes, with their addresses and who asked for them, all as keyed hashes. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    position: bigint('position', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    addressHash: text('address_hash').notNull(),
    applicantHash: text('applicant_hash').notNull().default(''),
    codeHash: text('code_hash').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index('sign_in_codes_by_address').on(table.addressHash)],
).enableRLS();

export const tokens = pgTable(
  'tokens',
  {
    hash: text('hash').primaryKey(),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant('expires_at').notNull(),
    /** Whether use puts off the expiry. Never for staff. */
    slides: boolean('slides').notNull(),
    byPasskey: boolean('by_passkey').notNull().default(false),
    /** As the device gave it. This and the time are blanked with the account, and absent from the tokens of 1.0.0. */
    deviceName: text('device_name').notNull().default(''),
    signedInAt: instant('signed_in_at'),
    /** Once set, the token is answered with `accountDeleted`, also after its user is erased. */
    deletionId: uuid('deletion_id').references(() => deletionRequests.id),
  },
  (table) => [index('tokens_by_user').on(table.userId)],
).enableRLS();

export const rateLimits = pgTable('rate_limits', {
  keyHash: text('key_hash').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: instant('expires_at').notNull(),
}).enableRLS();

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: ownerRef('user_id'),
    /** This and the key are base64url. */
    credentialId: text('credential_id').notNull().unique(),
    publicKey: text('public_key').notNull(),
    counter: bigint('counter', { mode: 'number' }).notNull(),
    transports: text('transports').array().notNull(),
    createdAt: instant('created_at').notNull(),
    lastUsedAt: instant('last_used_at'),
  },
  (table) => [index('passkeys_by_user').on(table.userId), mayDoAll(isCaller('user_id'))],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text('challenge').primaryKey(),
  /** Null for a sign-in. */
  userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: instant('expires_at').notNull(),
}).enableRLS();

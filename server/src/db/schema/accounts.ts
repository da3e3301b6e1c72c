import { ROLES } from '@ms-monitoring/core/api/account';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { INSTRUMENT_KINDS } from '@ms-monitoring/core/questionnaire/schema';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  callerIs,
  instant,
  isCaller,
  isCallersFacility,
  isVisiblePatient,
  mayDoAll,
  mayInsert,
  mayRead,
  mayUpdate,
} from './common';

export const facilities = pgTable(
  'facilities',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    name: text('name').notNull(),
    country: text('country').notNull(),
    timezone: text('timezone').notNull(),
    phone: text('phone').notNull(),
    emergencyPhone: text('emergency_phone').notNull(),
  },
  () => [mayRead(isCallersFacility('id')), mayUpdate(sql`${callerIs('admin')} and ${isCallersFacility('id')}`)],
);

export const facilityRef = () => uuid('facility_id').references(() => facilities.id);

const isAdministeredHere = sql`${callerIs('admin')} and ${isCallersFacility('facility_id')}`;

export const HAS_ADDRESS = sql`auth_subject is not null`;

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    authSubject: text('auth_subject').notNull(),
    role: text('role', { enum: ROLES }),
    facilityId: facilityRef(),
    displayName: text('display_name').notNull().default(''),
    /** Of their mails. Null until an app has named one. */
    language: text('language'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    // A partial index is no key to PostgreSQL. Changing a key would wait for every insert that refers to the user.
    uniqueIndex('users_by_address').on(table.authSubject).where(HAS_ADDRESS),
    index('users_by_facility').on(table.facilityId, table.role),
    mayRead(sql`${isCaller('id')} or (${isAdministeredHere} and role <> 'patient') or ${isVisiblePatient('users.id')}`),
  ],
);

/** Erasing the user erases the row. */
export const ownerRef = (name: string) =>
  uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const enrolmentCodes = pgTable(
  'enrolment_codes',
  {
    code: text('code').primaryKey(),
    facilityId: facilityRef().notNull(),
    role: text('role', { enum: ROLES }).notNull(),
    expiresAt: instant('expires_at').notNull(),
    revoked: boolean('revoked').notNull().default(false),
    /** Set on staff invitations, which work once. A patient code serves any number of people. */
    invitedEmail: text('invited_email'),
    usedAt: instant('used_at'),
  },
  (table) => [index('enrolment_codes_by_facility').on(table.facilityId), mayDoAll(isAdministeredHere)],
);

/** Rows never change, since consents name the version that they were given under. */
export const privacyNotices = pgTable(
  'privacy_notices',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    facilityId: facilityRef().notNull(),
    /** 1 for the facility's first. The highest is in force. */
    version: integer('version').notNull(),
    controller: text('controller').notNull(),
    contact: text('contact').notNull(),
    retention: text('retention').notNull(),
    text: text('text').notNull(),
    publishedAt: instant('published_at').notNull(),
  },
  (table) => [
    uniqueIndex('privacy_notices_in_order').on(table.facilityId, table.version),
    mayRead(sql`${isCallersFacility('facility_id')} or id in (select notice_id from consents)`),
    mayInsert(isAdministeredHere),
  ],
);

export const consents = pgTable(
  'consents',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: ownerRef('user_id'),
    /** 1 for the user's first record. The highest is in force. */
    position: integer('position').notNull(),
    facilityId: facilityRef(),
    monitoring: boolean('monitoring').notNull(),
    sharing: boolean('sharing').notNull(),
    reminders: boolean('reminders').notNull(),
    version: text('version').notNull(),
    /** What the app showed with the text. Null where there was no notice, or the app did not say. */
    noticeId: uuid('notice_id').references(() => privacyNotices.id),
    language: text('language'),
    givenAt: instant('given_at').notNull(),
    /** When a later record took back something that this one gave. */
    withdrawnAt: instant('withdrawn_at'),
    /** Lets a phone that is signed out withdraw this consent, and do nothing else. */
    withdrawalSecret: uuid('withdrawal_secret').notNull().unique().defaultRandom(),
  },
  (table) => [index('consents_in_order').on(table.userId, table.position), mayRead(isCaller('user_id'))],
);

/** Licensed questionnaires. Every version stays, since a phone may still hold answers to it. */
export const instruments = pgTable(
  'instruments',
  {
    facilityId: facilityRef().notNull(),
    /** `id@version`, as sessions name it. */
    instrumentId: text('instrument_id').notNull(),
    kind: text('kind', { enum: INSTRUMENT_KINDS }).notNull(),
    definition: jsonb('definition').$type<Instrument>().notNull(),
    loadedAt: instant('loaded_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.facilityId, table.instrumentId] }),
    mayRead(isCallersFacility('facility_id')),
  ],
);

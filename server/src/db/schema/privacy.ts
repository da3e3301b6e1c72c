import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerRef, users } from './accounts';
import { instant, isCaller, isVisiblePatient, mayDoAll, mayInsert, mayRead, mayUpdate } from './common';

export const deviceRegistrations = pgTable(
  'device_registrations',
  {
    userId: ownerRef('user_id'),
    installationId: uuid('installation_id').notNull(),
    platform: text('platform', { enum: ['ios', 'android'] }).notNull(),
    pushHandle: text('push_handle').$type<''>().notNull().default(''),
    tags: text('tags').array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.userId, table.installationId] }), mayDoAll(isCaller('user_id'))],
);

/** The receipt that outlives the account, so `userId` is no foreign key. */
export const deletionRequests = pgTable('deletion_requests', {
  id: uuid('id').primaryKey().defaultRandom(),
  userId: uuid('user_id').notNull().unique(),
  requestedAt: instant('requested_at').notNull(),
  state: text('state', { enum: ['received', 'processing', 'done'] }).notNull(),
}).enableRLS();

const isOwnVisit = sql`${isCaller('viewer_id')} and ${isVisiblePatient('access_log.patient_id')}`;

export const accessLog = pgTable(
  'access_log',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    patientId: ownerRef('patient_id'),
    viewerId: uuid('viewer_id').references(() => users.id, { onDelete: 'set null' }),
    /** The names at the time, which stay when the viewer leaves. */
    viewerName: text('viewer_name').notNull(),
    facilityName: text('facility_name').notNull(),
    action: text('action', { enum: ['viewed', 'exported'] }).notNull(),
    at: instant('at').notNull(),
    lastSeenAt: instant('last_seen_at').notNull(),
  },
  (table) => [
    index('access_log_by_patient').on(table.patientId, table.viewerId, table.at),
    index('access_log_by_viewer').on(table.viewerId),
    mayRead(sql`${isCaller('patient_id')} or (${isOwnVisit})`),
    mayInsert(isOwnVisit),
    mayUpdate(isOwnVisit),
  ],
);

import { REVIEW_OUTCOMES } from '@ms-monitoring/core/api/reviews';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { facilityRef, ownerRef, users } from './accounts';
import { callerIs, instant, isCaller, isCallersFacility, mayInsert, mayRead, mayUpdate } from './common';
import { isOfOpenedRecord } from './patients';

// A facility's reviews do not follow a patient to the next one.
const isOpenHere = sql`${isOfOpenedRecord} and ${isCallersFacility('facility_id')}`;
const isCallersOwn = sql`${callerIs('clinician')} and ${isCaller('author_id')} and ${isOpenHere}`;

export const reviews = pgTable(
  'reviews',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    patientId: ownerRef('patient_id'),
    /** 1 for the facility's first review of this patient. */
    position: integer('position').notNull(),
    facilityId: facilityRef().notNull(),
    authorId: uuid('author_id').references(() => users.id, { onDelete: 'set null' }),
    authorName: text('author_name').notNull(),
    at: instant('at').notNull(),
    /** How many sessions and reports were on screen, in order of receipt. */
    sessionsSeen: integer('sessions_seen').notNull(),
    reportsSeen: integer('reports_seen').notNull(),
    outcome: text('outcome', { enum: REVIEW_OUTCOMES }),
    note: text('note').notNull().default(''),
    lookAgainOn: date('look_again_on'),
    undoneAt: instant('undone_at'),
  },
  (table) => [
    uniqueIndex('reviews_in_order').on(table.patientId, table.facilityId, table.position),
    index('reviews_by_author').on(table.authorId),
    mayRead(sql`${isCaller('patient_id')} or (${isOpenHere})`),
    mayInsert(isCallersOwn),
    mayUpdate(isCallersOwn),
  ],
);

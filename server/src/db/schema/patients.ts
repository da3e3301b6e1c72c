import type { Mark } from '@ms-monitoring/core/api/marks';
import type { ScheduleSpell } from '@ms-monitoring/core/schedule';
import type { ReportMark } from '@ms-monitoring/core/reports/marks';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import type { TestRequest } from '@ms-monitoring/core/testRequests';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  pgView,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { facilityRef, ownerRef, users } from './accounts';
import {
  callerIs,
  instant,
  isCaller,
  isCallersFacility,
  isVisiblePatient,
  mayInsert,
  mayRead,
  mayUpdate,
} from './common';

/** The `overdueFrom` of someone whose tasks are all paused. Unlike null, it sorts and compares. */
export const NEVER = '9999-12-31';

/** Lower comes first in the list: reports, then marks by their rank. Doubled, to leave room for follow-ups. */
export const storedPriority = sql<number>`(case when reported_at is null then attention_rank * 2 else -1 end)`;

const isOwnOrShared = sql`${isCaller('user_id')} or (sharing and ${callerIs('clinician')} and ${isCallersFacility('facility_id')})`;

/** One row for each user who has ever consented. Its lock orders that patient's uploads and changes of consent. */
export const patients = pgTable(
  'patients',
  {
    userId: ownerRef('user_id').primaryKey(),
    /** Where the patient has consented. Null while unlinked, and after joining until they answer. */
    facilityId: facilityRef(),
    /** These two follow the consent record in force. */
    monitoring: boolean('monitoring').notNull().default(false),
    sharing: boolean('sharing').notNull().default(false),
    sharingSince: instant('sharing_since'),
    firstConsentAt: instant('first_consent_at').notNull(),

    reference: text('reference').notNull(),
    initials: text('initials').notNull(),
    sortKey: text('sort_key').notNull(),
    searchText: text('search_text').notNull(),
    recordNumber: text('record_number').notNull().default(''),
    /** The record number's letters and digits alone, for search. */
    recordKey: text('record_key').notNull().default(''),
    assigneeId: uuid('assignee_id').references(() => users.id, { onDelete: 'set null' }),
    /** The latest request for each task, answered or not. */
    testRequests: jsonb('test_requests').$type<TestRequest[]>().notNull().default([]),
    scheduleRevision: integer('schedule_revision').notNull().default(0),

    receivedCount: integer('received_count').notNull().default(0),
    lastReceivedAt: instant('last_received_at'),
    /** Sessions received on the UTC day of `lastReceivedAt`. */
    receivedThatDay: integer('received_that_day').notNull().default(0),
    reportCount: integer('report_count').notNull().default(0),

    /** These follow the reviews that have not been undone. */
    reviewedCount: integer('reviewed_count').notNull().default(0),
    reviewedReports: integer('reviewed_reports').notNull().default(0),
    reviewedAt: instant('reviewed_at'),
    reviewedBy: text('reviewed_by'),
    lookAgainOn: date('look_again_on'),

    /** What the reports that await review say, and when the newest of them arrived. */
    reportMarks: jsonb('report_marks').$type<ReportMark[]>().notNull().default([]),
    reportedAt: instant('reported_at'),

    /** Set in the transaction that outdates the columns below, so a crash cannot lose it. */
    marksStale: boolean('marks_stale').notNull().default(true),
    /** How many sessions `task_watches` has taken in, by which version of the model, and in which time zone. */
    watchedCount: integer('watched_count').notNull().default(0),
    watchedBy: integer('watched_by').notNull().default(0),
    watchedIn: text('watched_in').notNull().default(''),
    lastSessionAt: instant('last_session_at'),
    /** The position of the newest completed session. */
    lastResultPosition: integer('last_result_position').notNull().default(0),
    /** When the session that raised the newest urgent mark arrived. */
    markedAt: instant('marked_at'),
    overdueFrom: date('overdue_from').notNull().default(NEVER),
    attention: jsonb('attention').$type<Mark[]>().notNull().default([]),
    /** Lower is more pressing. */
    attentionRank: integer('attention_rank').notNull().default(0),
  },
  (table) => [
    index('patients_by_name').on(table.facilityId, table.sortKey, table.userId),
    index('patients_by_priority').on(table.facilityId, storedPriority, table.overdueFrom, table.sortKey, table.userId),
    index('patients_by_follow_up')
      .on(table.facilityId, table.lookAgainOn)
      .where(sql`look_again_on is not null`),
    index('patients_by_urgency').on(table.facilityId, sql`greatest(reported_at, marked_at)`),
    index('patients_by_assignee').on(table.assigneeId),
    index('patients_to_refresh')
      .on(table.facilityId)
      .where(sql`marks_stale and sharing`),
    mayRead(isOwnOrShared),
    mayUpdate(isOwnOrShared),
  ],
);

/** All that an administrator can read of patients: the names of those who consent at their facility. */
export const patientNames = pgView('patient_names', {
  id: uuid('id').notNull(),
  displayName: text('display_name').notNull(),
  reference: text('reference').notNull(),
  searchText: text('search_text').notNull(),
})
  .with({ securityBarrier: true })
  .as(
    sql`select id, display_name, reference, search_text from patients join users on id = user_id where monitoring and ${callerIs('admin')} and ${isCallersFacility('patients.facility_id')}`,
  );

const isSetByClinician = sql`${callerIs('clinician')} and ${isVisiblePatient('schedules.patient_id')}`;

/** A task without a row follows the default schedule. */
export const schedules = pgTable(
  'schedules',
  {
    patientId: ownerRef('patient_id'),
    taskType: text('task_type', { enum: TASK_TYPES }).notNull(),
    everyDays: integer('every_days').notNull(),
    paused: boolean('paused').notNull(),
    lastSetBy: uuid('last_set_by').references(() => users.id, { onDelete: 'set null' }),
    updatedAt: instant('updated_at').notNull(),
    /** The settings that this one replaced, oldest first, as far back as they are known. */
    earlier: jsonb('earlier').$type<ScheduleSpell[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.patientId, table.taskType] }),
    index('schedules_by_setter').on(table.lastSetBy),
    mayRead(isVisiblePatient('schedules.patient_id')),
    mayInsert(isSetByClinician),
    mayUpdate(isSetByClinician),
  ],
);

// `open_record` names the patient. The policy of `patients` still decides, but once for the whole query.
export const isOfOpenedRecord = sql`patient_id = (select user_id from patients where user_id = nullif(current_setting('caller.record', true), '')::uuid)`;

/** Rows are written by `store_session` and never change. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    patientId: ownerRef('patient_id'),
    /** 1 for the patient's first session, in order of commit and without gaps. */
    position: integer('position').notNull(),
    taskType: text('task_type', { enum: TASK_TYPES }).notNull(),
    startedAt: instant('started_at').notNull(),
    /** Of the session as it was sent, to tell a repeat from a clash. */
    sentHash: text('sent_hash').notNull(),
    /** The checked session with its result rows and `receivedAt`, as the JSON that replies carry. */
    document: text('document').notNull(),
  },
  (table) => [
    uniqueIndex('sessions_in_order').on(table.patientId, table.position),
    mayRead(sql`${isCaller('patient_id')} or ${isOfOpenedRecord}`),
    mayInsert(sql`${isCaller('patient_id')} and (select sharing from patients where ${isCaller('user_id')})`),
  ],
);

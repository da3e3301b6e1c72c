import type { ReceivedEvent } from '@ms-monitoring/core/reports/event';
import type { ReceivedReport } from '@ms-monitoring/core/reports/report';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerRef, users } from './accounts';
import { callerIs, instant, isCaller, mayInsert, mayRead } from './common';
import { isOfOpenedRecord } from './patients';

const entryColumns = <Document>() => ({
  id: uuid('id').primaryKey(),
  patientId: ownerRef('patient_id'),
  /** 1 for the patient's first row, in order of commit and without gaps. */
  position: integer('position').notNull(),
  receivedAt: instant('received_at').notNull(),
  document: jsonb('document').$type<Document>().notNull(),
});

const isOwnOrOpened = sql`${isCaller('patient_id')} or ${isOfOpenedRecord}`;

/** What patients tell their team. Rows never change. */
export const reports = pgTable('reports', entryColumns<ReceivedReport>(), (table) => [
  uniqueIndex('reports_in_order').on(table.patientId, table.position),
  mayRead(isOwnOrOpened),
  mayInsert(sql`${isCaller('patient_id')} and shares_notes(patient_id)`),
]);

/** What clinicians enter. Rows never change. */
export const events = pgTable(
  'events',
  {
    ...entryColumns<ReceivedEvent>(),
    authorId: uuid('author_id').references(() => users.id, { onDelete: 'set null' }),
    /** Unique, so that an entry's versions form one line. */
    corrects: uuid('corrects').unique(),
  },
  (table) => [
    uniqueIndex('events_in_order').on(table.patientId, table.position),
    index('events_by_author').on(table.authorId),
    mayRead(isOwnOrOpened),
    mayInsert(
      sql`${callerIs('clinician')} and ${isCaller('author_id')} and ${isOfOpenedRecord} and shares_notes(patient_id)`,
    ),
  ],
);

import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { instant, isCaller, mayRead } from './common';

/** One row for each patient who has ever asked for reminders by e-mail. */
export const reminderMails = pgTable(
  'reminder_mails',
  {
    patientId: ownerRef('patient_id').primaryKey(),
    enabled: boolean('enabled').notNull(),
    timeLocal: text('time_local').notNull(),
    timeZone: text('time_zone').notNull(),
    /** Stops the mails, and does nothing else. It never changes, so the link in the oldest mail still works. */
    stopSecret: uuid('stop_secret').notNull().unique().defaultRandom(),
    /** No mail goes before this. Null while none is to come. */
    nextAt: instant('next_at'),
    /** When `nextAt` was worked out. Null once something has happened that may change it. */
    plannedAt: instant('planned_at'),
  },
  (table) => [
    index('reminder_mails_by_next').on(table.nextAt),
    index('reminder_mails_by_plan').on(table.plannedAt),
    mayRead(isCaller('patient_id')),
  ],
);

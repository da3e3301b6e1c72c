import { ROLES } from '@ms-monitoring/core/api/account';
import { AUDIT_ACTIONS, AUDIT_ACTORS } from '@ms-monitoring/core/api/audit';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { facilityRef, users } from './accounts';
import { callerIs, instant, isCaller, isCallersFacility, mayInsert, mayRead } from './common';

const shownColumns = () => ({
  at: instant('at').notNull(),
  action: text('action', { enum: AUDIT_ACTIONS }).notNull(),
  actor: text('actor', { enum: AUDIT_ACTORS }).notNull(),
  actorName: text('actor_name').notNull().default(''),
  detail: text('detail').notNull().default(''),
  role: text('role', { enum: ROLES }),
});

/** No caller changes or removes a row. Of a patient it holds only the id, which their erasure takes away. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Orders the entries of one instant, and no others: it starts again after a restore. */
    turn: bigint('turn', { mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    facilityId: facilityRef().notNull(),
    staffId: uuid('staff_id').references(() => users.id, { onDelete: 'set null' }),
    patientId: uuid('patient_id').references(() => users.id, { onDelete: 'set null' }),
    ...shownColumns(),
  },
  (table) => [
    index('audit_log_in_order').on(table.facilityId, table.at, table.turn),
    index('audit_log_by_staff').on(table.staffId),
    index('audit_log_by_patient').on(table.patientId),
    index('audit_log_by_colleague')
      .on(table.detail)
      .where(sql`role is not null`),
    mayRead(isCaller('patient_id')),
    mayInsert(
      sql`actor = 'staff' and not ${callerIs('patient')} and ${isCaller('staff_id')} and ${isCallersFacility('facility_id')}`,
    ),
  ],
);

/** The log as an administrator reads it: their own facility's, with patients by reference. */
export const auditEntries = pgView('audit_entries', {
  id: uuid('id').notNull(),
  turn: bigint('turn', { mode: 'number' }).notNull(),
  patientReference: text('reference'),
  ...shownColumns(),
}).as(
  sql`select id, turn, (select reference from patients where user_id = patient_id), at, action, actor, actor_name, detail, role from audit_log where ${callerIs('admin')} and ${isCallersFacility('facility_id')}`,
);

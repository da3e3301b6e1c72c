import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { isCaller, mayDoAll } from './common';

const DAILY_MAIL_KINDS = ['worklist', 'reminder'] as const;
export type DailyMailKind = (typeof DAILY_MAIL_KINDS)[number];

const recipient = () => ({ userId: ownerRef('user_id'), kind: text('kind', { enum: DAILY_MAIL_KINDS }).notNull() });

/** Who has asked for which mail. */
export const mailChoices = pgTable('mail_choices', recipient(), (table) => [
  primaryKey({ columns: [table.userId, table.kind] }),
  mayDoAll(isCaller('user_id')),
]);

/** The days on which someone was sent a mail. Whoever inserts the row sends it. */
export const mailedDays = pgTable('mailed_days', { ...recipient(), day: date('day').notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.kind, table.day] }),
]).enableRLS();

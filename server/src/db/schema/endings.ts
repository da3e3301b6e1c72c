import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { Ending } from '../../endings/ending';
import { users } from './accounts';
import { instant } from './common';

/** The endings of access that this database has seen. A receipt without its row shows that it was put back in time. */
export const accessEndings = pgTable(
  'access_endings',
  {
    id: uuid('id').primaryKey(),
    /** Whose erasure takes the row away. */
    userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
    ending: jsonb('ending').$type<Ending>().notNull(),
    at: instant('at').notNull(),
  },
  (table) => [index('access_endings_by_user').on(table.userId)],
).enableRLS();

import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';

/**
 * What has been read of each task's sessions, so that the next one is read without them. It follows from the sessions
 * and can be rebuilt. With no policy, the table is closed to every caller.
 */
export const taskWatches = pgTable(
  'task_watches',
  {
    patientId: ownerRef('patient_id'),
    taskType: text('task_type', { enum: TASK_TYPES }).notNull(),
    /** JSON: the marks and dates that the patient's row in the list is made from. */
    digest: text('digest').notNull(),
    /** JSON: the model's state, which only a new session of this task needs. */
    state: text('state').notNull(),
  },
  (table) => [primaryKey({ columns: [table.patientId, table.taskType] })],
).enableRLS();

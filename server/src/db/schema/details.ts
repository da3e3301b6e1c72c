import type { Details } from '@ms-monitoring/core/api/details';
import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { ownerRef } from './accounts';
import { isCaller, mayDoAll } from './common';

/** Held only so that the patient's other devices get them. Staff see the values that each session used. */
export const patientDetails = pgTable(
  'patient_details',
  {
    patientId: ownerRef('patient_id').primaryKey(),
    details: jsonb('details').$type<Partial<Details>>().notNull(),
  },
  () => [mayDoAll(isCaller('patient_id'))],
);

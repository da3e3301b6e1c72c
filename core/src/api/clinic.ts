import { z } from 'zod';
import { instantSchema } from '../session/schema';
import { TASK_TYPES } from '../tasks';
import { scheduleSchema } from './account';
import { textField } from './fields';

/** Why a patient needs a clinician's attention, most pressing first. */
export const ATTENTION_KINDS = ['highMood', 'confirmedChange', 'largeDrop', 'repeatedlyUnable', 'newAid'] as const;

export const attentionMarkSchema = z.object({ kind: z.enum(ATTENTION_KINDS), taskType: z.enum(TASK_TYPES) });
export type AttentionMark = z.infer<typeof attentionMarkSchema>;

export const PATIENT_PAGE_SIZE = 50;
export const PATIENT_SORTS = ['attention', 'name'] as const;

export const patientQuerySchema = z.object({
  query: textField(100).optional(),
  sort: z.enum(PATIENT_SORTS).optional(),
  only: z.enum(['attention']).optional(),
  /** The `next` of the page before. */
  after: z.string().max(1000).optional(),
});

export const patientRowSchema = z.object({
  id: z.uuid(),
  initials: z.string(),
  /** Tells apart patients with the same initials. */
  reference: z.string(),
  lastSessionAt: instantSchema.nullable(),
  overdue: z.boolean(),
  hasNewResults: z.boolean(),
  attention: z.array(attentionMarkSchema),
});
export type PatientRow = z.infer<typeof patientRowSchema>;

export const recordNumberField = textField(40);

export const patientDetailSchema = patientRowSchema.extend({
  displayName: z.string(),
  recordNumber: z.string(),
  firstConsentAt: instantSchema,
  reviewedAt: instantSchema.nullable(),
  schedule: scheduleSchema,
});
export type PatientDetail = z.infer<typeof patientDetailSchema>;

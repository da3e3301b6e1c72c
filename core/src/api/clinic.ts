import { z } from 'zod';
import { reportMarkSchema } from '../reports/marks';
import { instantSchema } from '../session/schema';
import { testRequestSchema } from '../testRequests';
import { scheduleSchema } from './account';
import { textField } from './fields';
import { markSchema } from './marks';
import { reviewSchema } from './reviews';

export const PATIENT_PAGE_SIZE = 50;
export const PATIENT_SORTS = ['attention', 'name'] as const;
export type PatientSort = (typeof PATIENT_SORTS)[number];
export const PATIENT_FILTERS = ['attention', 'followUp', 'overdue', 'silent', 'mine'] as const;
export type PatientFilter = (typeof PATIENT_FILTERS)[number];
export const SILENT_AFTER_DAYS = 30;
export const NEWEST_URGENT_COUNT = 10;

export const patientQuerySchema = z.object({
  query: textField(100).optional(),
  sort: z.enum(PATIENT_SORTS).optional(),
  only: z.enum(PATIENT_FILTERS).optional(),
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
  /** No session in the last 30 days. */
  silent: z.boolean(),
  /** A completed session has arrived since the last review. */
  hasNewResults: z.boolean(),
  /** A report, or a mark that is not good news, awaits review. */
  needsAttention: z.boolean(),
  lookAgainOn: z.iso.date().nullable(),
  followUpDue: z.boolean(),
  assigneeId: z.uuid().nullable(),
  /** Something has arrived that `attention` does not reflect yet. */
  updating: z.boolean(),
  reports: z.array(reportMarkSchema),
  attention: z.array(markSchema),
});
export type PatientRow = z.infer<typeof patientRowSchema>;

export const patientListSchema = z.object({
  patients: z.array(patientRowSchema),
  next: z.string().nullable(),
  /** This and what follows are of the whole facility, whatever the search and filter. */
  counts: z.record(z.enum([...PATIENT_FILTERS, 'all']), z.int()),
  /** How many patients' marks are behind what has arrived. */
  updating: z.int(),
  /** The patients whose urgent mark or report arrived last, newest first. */
  newestUrgent: z.array(
    patientRowSchema.pick({ id: true, initials: true, reference: true }).extend({ at: instantSchema }),
  ),
});
export type PatientList = z.infer<typeof patientListSchema>;

export const recordNumberField = textField(40);

export const patientDetailSchema = patientRowSchema.extend({
  displayName: z.string(),
  recordNumber: z.string(),
  firstConsentAt: instantSchema,
  reviewedAt: instantSchema.nullable(),
  /** How many of each, in order of receipt, the reviews have covered. */
  reviewed: z.object({ sessions: z.int(), reports: z.int() }),
  /** Newest first. */
  reviews: z.array(reviewSchema),
  /** False until the patient has accepted a consent text that covers clinicians' notes. */
  notesAllowed: z.boolean(),
  testRequests: z.array(testRequestSchema),
  schedule: scheduleSchema,
});
export type PatientDetail = z.infer<typeof patientDetailSchema>;

/** In the facility's time zone. */
export const DAILY_MAIL_FROM_HOUR = 7;

/** `canSend` is false on a server without a mail server. */
export const dailyMailSchema = z.object({ enabled: z.boolean(), canSend: z.boolean() });

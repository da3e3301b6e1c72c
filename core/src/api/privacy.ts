import { z } from 'zod';
import { mailChoiceSchema } from '../reminderMail';
import { receivedEventSchema } from '../reports/event';
import { receivedReportSchema } from '../reports/report';
import { instantSchema, receivedSessionSchema } from '../session/schema';
import { testRequestSchema } from '../testRequests';
import { consentSchema, facilitySchema, passkeySchema, scheduleSchema, signInSchema, userSchema } from './account';
import { auditEntrySchema } from './audit';
import { detailsSchema } from './details';
import { privacyNoticeSchema } from './privacyNotice';
import { reviewSchema } from './reviews';

export const accessEntrySchema = z.object({
  at: instantSchema,
  /** Empty for the server's operator. */
  viewerName: z.string(),
  facilityName: z.string(),
  action: z.enum(['viewed', 'exported']),
});
export type AccessEntry = z.infer<typeof accessEntrySchema>;

export const deviceSchema = z.object({ installationId: z.uuid(), platform: z.enum(['ios', 'android']) });

const deviceRegistrationSchema = deviceSchema.extend({
  userId: z.uuid(),
  /** Always empty: reminders are local, and no push service is used. */
  pushHandle: z.literal(''),
  tags: z.array(z.string()),
});

export const deletionRequestSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  requestedAt: instantSchema,
  state: z.enum(['received', 'processing', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** Names the file in which the app or the operator hands an export over. */
export const EXPORT_FORMAT = 'ms-monitoring export 1';

export const exportSchema = z.object({
  exportedAt: instantSchema,
  user: userSchema,
  facility: facilitySchema.nullable(),
  recordNumber: z.string(),
  assigneeId: z.uuid().nullable(),
  reviews: z.array(reviewSchema),
  testRequests: z.array(testRequestSchema),
  details: detailsSchema.optional(),
  consents: z.array(consentSchema),
  /** Those that the consents name. */
  privacyNotices: z.array(privacyNoticeSchema).optional(),
  schedule: scheduleSchema,
  sessions: z.array(receivedSessionSchema),
  reports: z.array(receivedReportSchema).default([]),
  events: z.array(receivedEventSchema).default([]),
  accessLog: z.array(accessEntrySchema),
  auditEntries: z.array(auditEntrySchema.pick({ at: true, action: true, actor: true, actorName: true })).optional(),
  devices: z.array(deviceRegistrationSchema),
  passkeys: z.array(passkeySchema),
  signIns: z.array(signInSchema).optional(),
  /** `days` are the latest for which a mail was sent, or may have been. */
  reminderMails: mailChoiceSchema.extend({ days: z.array(z.iso.date()) }).nullish(),
  /** Withdrawals, sign-outs and the like, which are kept so that a restore cannot undo them. */
  accessEndings: z.array(z.object({ kind: z.string(), at: instantSchema })).optional(),
});
export type ServerExport = z.infer<typeof exportSchema>;

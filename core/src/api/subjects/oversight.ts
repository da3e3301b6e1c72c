import { z } from 'zod';
import { auditEntrySchema } from '../audit';
import { noticeFormSchema, privacyNoticeSchema } from '../privacyNotice';
import { route } from '../route';
import { next } from './shapes';

export const OVERSIGHT_ROUTES = {
  getPrivacyNotice: route('GET', '/privacy-notice', ['patient', 'admin'], "My facility's privacy notice", {
    reply: z.object({
      /** Null if the facility has filled in none. An unlinked patient gets the one that they consented under. */
      notice: privacyNoticeSchema.nullable(),
      /** The version of this notice that the consent in force was given under. */
      agreedVersion: z.int().nullable(),
    }),
  }),
  publishPrivacyNotice: route('POST', '/privacy-notice', ['admin'], 'Publish a new version of it', {
    body: noticeFormSchema.extend({
      /** The version that the sender saw, or 0 for none. */
      replaces: z.int32().min(0),
    }),
    reply: privacyNoticeSchema,
  }),
  listAudit: route('GET', '/facility/audit', ['admin'], 'The audit log, newest first', {
    query: z.object({ after: z.string().max(200).optional() }),
    reply: z.object({ entries: z.array(auditEntrySchema), next }),
  }),
  downloadAudit: route('GET', '/facility/audit/csv', ['admin'], 'The whole audit log as CSV', {
    reply: z.string(),
    patienceMs: 300_000,
  }),
};

import { z } from 'zod';
import { instantSchema } from '../session/schema';
import { linesField } from './fields';

/** In characters. Together they fit in one request, in any script. */
export const NOTICE_LENGTHS = { controller: 1000, contact: 1000, retention: 2000, text: 16_000 };
export type NoticePart = keyof typeof NOTICE_LENGTHS;
export const NOTICE_PARTS = Object.keys(NOTICE_LENGTHS) as NoticePart[];

export const noticeFormSchema = z.object({
  controller: linesField(NOTICE_LENGTHS.controller).min(1, 'required'),
  contact: linesField(NOTICE_LENGTHS.contact).min(1, 'required'),
  retention: linesField(NOTICE_LENGTHS.retention).min(1, 'required'),
  text: linesField(NOTICE_LENGTHS.text),
});
export type NoticeForm = z.infer<typeof noticeFormSchema>;

export const privacyNoticeSchema = z.object({
  id: z.uuid(),
  facilityId: z.uuid(),
  version: z.int(),
  controller: z.string(),
  contact: z.string(),
  retention: z.string(),
  text: z.string(),
  publishedAt: instantSchema,
});
export type PrivacyNotice = z.infer<typeof privacyNoticeSchema>;

import { z } from 'zod';
import { instantSchema } from '../session/schema';
import { ROLES } from './account';

/** What is done to a patient's record or link. */
export const PATIENT_ACTIONS = [
  'recordOpened',
  'recordDownloaded',
  'patientLinked',
  'patientUnlinked',
  'patientAddressChanged',
  'patientExported',
  'patientErased',
] as const;

export const AUDIT_ACTIONS = [
  ...PATIENT_ACTIONS,
  'codeCreated',
  'codeRevoked',
  'staffInvited',
  'invitationRevoked',
  'staffJoined',
  'staffRemoved',
  'staffAddressChanged',
  'passkeysRequired',
  'passkeyRuleLifted',
  'passkeyLinkIssued',
  'noticePublished',
  'auditDownloaded',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const AUDIT_ACTORS = ['staff', 'patient', 'operator'] as const;
export const AUDIT_PAGE_SIZE = 50;

export const auditEntrySchema = z.object({
  id: z.uuid(),
  at: instantSchema,
  action: z.enum(AUDIT_ACTIONS),
  actor: z.enum(AUDIT_ACTORS),
  /** A staff member's name at the time. Empty for the others. */
  actorName: z.string(),
  /** Null once the patient has been erased, and for an action that is about none. */
  patientReference: z.string().nullable(),
  /** The code, the invited address, the colleague's name or the notice's version. */
  detail: z.string(),
  /** Of the member of staff who was invited, joined or was removed. */
  role: z.enum(ROLES).nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const isAboutErasedPatient = ({ action, patientReference }: AuditEntry): boolean =>
  patientReference === null && PATIENT_ACTIONS.some((known) => known === action);

import { z } from 'zod';
import { scheduleEntrySchema, scheduleSpellSchema } from '../schedule';
import { instantSchema } from '../session/schema';
import { testRequestSchema } from '../testRequests';
import { nameField } from './fields';

export const ROLES = ['patient', 'clinician', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The version of the consent text that the app shows. */
export const CONSENT_VERSION = '2';

export const userSchema = z.object({
  id: z.uuid(),
  /** The e-mail address that signs in. */
  authSubject: z.string(),
  /** Null until enrolment. An unlinked patient keeps the role and has no facility. */
  role: z.enum(ROLES).nullable(),
  facilityId: z.uuid().nullable(),
  /** Empty for a patient who has not consented yet. */
  displayName: z.string(),
  /** Of the mails that the server sends unasked. Null means English. */
  language: z.string().nullable().optional(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const facilitySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  country: z.string().length(2),
  timezone: z.string(),
  phone: z.string(),
  emergencyPhone: z.string(),
});
export type Facility = z.infer<typeof facilitySchema>;

const choices = { monitoring: z.boolean(), sharing: z.boolean(), reminders: z.boolean() };
export type Purpose = keyof typeof choices;
export const PURPOSES = Object.keys(choices) as Purpose[];
export type ConsentChoices = Record<Purpose, boolean>;

export const consentSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  ...choices,
  version: z.string(),
  /** The privacy notice and the language that it was given under. Null where there was none, or it is not known. */
  noticeId: z.uuid().nullable().optional(),
  language: z.string().nullable().optional(),
  givenAt: instantSchema,
  withdrawnAt: instantSchema.nullable(),
});
export type Consent = z.infer<typeof consentSchema>;

/** What the patient was shown. Left out, each stays as it was while the text and the facility do. */
const consentTermsSchema = z.object({
  noticeId: z.uuid().toLowerCase().nullable().optional(),
  language: z
    .string()
    .regex(/^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i, 'must be a language tag such as fr or de-CH')
    .optional(),
});
export type ConsentTerms = z.infer<typeof consentTermsSchema>;

export const consentChangeSchema = consentTermsSchema.extend({
  ...choices,
  /** Of the text that the patient accepted. A change of choices alone repeats the version in force. */
  version: z.string().regex(/^[\w.-]{1,20}$/),
  /** Required with the first consent. */
  displayName: nameField.optional(),
  /**
   * Marks a withdrawal that may have waited offline: only the choices that are false apply, so it can
   * never switch back on what another phone has switched off meanwhile.
   */
  withdrawOnly: z.boolean().optional(),
});

export const scheduleSchema = z.object({
  patientId: z.uuid(),
  /** Rises with each edit. An edit names the revision that it started from. */
  revision: z.int(),
  entries: z.array(
    scheduleEntrySchema.extend({
      lastSetBy: z.uuid().nullable(),
      updatedAt: instantSchema.nullable(),
      history: z.array(scheduleSpellSchema),
    }),
  ),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const accountSchema = z.object({
  user: userSchema,
  facility: facilitySchema.nullable(),
  /** The patient's current consent record. */
  consent: consentSchema.nullable(),
  /** Withdraws that consent without a token. */
  withdrawalSecret: z.uuid().optional(),
  /** True from joining a facility until the patient has answered its consent screen. */
  consentNeeded: z.boolean(),
  /** True if this sign-in can do nothing but add a passkey, since the facility requires one of its staff. */
  passkeyNeeded: z.boolean().optional(),
  firstConsentAt: instantSchema.nullable(),
  /** When the present, unbroken period of sharing began. Null while sharing is off. */
  sharingSince: instantSchema.nullable(),
  /** When a clinician last marked this patient's results as reviewed. */
  reviewedAt: instantSchema.nullable(),
  /** That clinician's name. What they decided is never part of the account. */
  reviewedBy: z.string().nullable().optional(),
  /** Answered ones too: `openRequests` tells which still stand. */
  testRequests: z.array(testRequestSchema).optional(),
});
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = z.object({ token: z.string(), account: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** A token of 1.0.0 has no name or time, and counts as one from a code. */
export const signInSchema = z.object({
  deviceName: z.string(),
  signedInAt: instantSchema.nullable(),
  byPasskey: z.boolean(),
});

export const passkeySchema = z.object({
  id: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});

import { z } from 'zod';
import { instrumentSchema } from '../questionnaire/instrument';
import { scheduleEntrySchema } from '../schedule';
import { instantSchema, receivedSessionSchema, sessionSchema } from '../session/schema';
import { TASK_TYPES } from '../tasks';
import {
  accountSchema,
  consentChangeSchema,
  facilitySchema,
  passkeySchema,
  ROLES,
  scheduleSchema,
  signedInSchema,
} from './account';
import { patientDetailSchema, patientQuerySchema, patientRowSchema, recordNumberField } from './clinic';
import { enrolmentCodeSchema, facilityNumbersSchema, facilityOverviewSchema } from './facility';
import { emailField, enrolmentCodeField, nameField, signInCodeField } from './fields';
import { accessEntrySchema, deletionRequestSchema, deviceSchema, exportSchema } from './privacy';
import { route } from './route';

const done = z.object({ ok: z.literal(true) });
const byId = z.object({ id: z.uuid() });
const byCode = z.object({ code: enrolmentCodeField });
const next = z.string().nullable();
const webAuthnJson = z.record(z.string(), z.unknown());
const webAuthnOptions = z.object({ options: webAuthnJson });
const webAuthnAnswer = z.object({ response: webAuthnJson });
const CARE = ['patient', 'clinician'] as const;

/** The whole API. The server validates and documents it from this table, and the app's client is typed by it. */
export const ROUTES = {
  health: route('GET', '/health', 'public', 'Whether the server can reach its database', { reply: done }),

  requestCode: route('POST', '/auth/otp', 'public', 'E-mail a one-time code', {
    body: z.object({ email: emailField }),
    reply: done,
  }),
  verifyCode: route('POST', '/auth/verify', 'public', 'Sign in with a one-time code', {
    body: z.object({ email: emailField, code: signInCodeField }),
    reply: signedInSchema,
  }),
  signOut: route('POST', '/auth/sign-out', 'signedIn', 'Revoke this token', { reply: done }),
  passkeySignInOptions: route('POST', '/auth/passkey/options', 'public', 'Start a passkey sign-in', {
    reply: webAuthnOptions,
  }),
  passkeySignIn: route('POST', '/auth/passkey', 'public', 'Sign in with a passkey', {
    body: webAuthnAnswer,
    reply: signedInSchema,
  }),
  listPasskeys: route('GET', '/passkeys', 'signedIn', 'List my passkeys', {
    reply: z.object({ passkeys: z.array(passkeySchema) }),
  }),
  newPasskeyOptions: route('POST', '/passkeys/options', 'signedIn', 'Start adding a passkey', {
    reply: webAuthnOptions,
  }),
  addPasskey: route('POST', '/passkeys', 'signedIn', 'Add a passkey', { body: webAuthnAnswer, reply: passkeySchema }),
  removePasskey: route('DELETE', '/passkeys/:id', 'signedIn', 'Remove a passkey', { params: byId, reply: done }),

  getAccount: route('GET', '/me', 'signedIn', 'My account, facility and consent', { reply: accountSchema }),
  rename: route('PATCH', '/me', ROLES, 'Change my name', {
    body: z.object({ displayName: nameField }),
    reply: accountSchema,
  }),
  previewEnrolment: route('POST', '/enrol/preview', 'signedIn', 'The facility and role that a code leads to', {
    body: byCode,
    reply: z.object({ facilityName: z.string(), role: z.enum(ROLES) }),
  }),
  enrol: route('POST', '/enrol', 'signedIn', 'Join a facility; staff give their name here', {
    body: byCode.extend({ displayName: nameField.optional() }),
    reply: accountSchema,
  }),
  putConsent: route('PUT', '/consent', ['patient'], 'Give, change or decline consent', {
    body: consentChangeSchema,
    reply: accountSchema,
  }),

  getSchedule: route('GET', '/schedule', CARE, "A patient's schedule; clinicians name the patient", {
    query: z.object({ patientId: z.uuid().optional() }),
    reply: scheduleSchema,
  }),
  putSchedule: route('PUT', '/schedule', ['clinician'], "Set a patient's schedule", {
    body: z.object({
      patientId: z.uuid(),
      revision: z.int().min(0).max(1_000_000),
      entries: z.array(scheduleEntrySchema).min(1).max(TASK_TYPES.length),
    }),
    reply: scheduleSchema,
  }),
  uploadSession: route('POST', '/sessions', ['patient'], 'Store a finished session, once', {
    body: sessionSchema,
    status: 201,
    reply: z.object({ id: z.uuid(), receivedAt: instantSchema }),
  }),
  listSessions: route('GET', '/sessions', CARE, 'Sessions in order of receipt; clinicians name the patient', {
    query: z.object({
      patientId: z.uuid().optional(),
      type: z.enum(TASK_TYPES).optional(),
      from: z.union([z.iso.date(), instantSchema]).optional(),
      /** The `cursor` of an earlier reply: only what arrived since is returned. */
      after: z.string().max(100).optional(),
    }),
    reply: z.object({
      sessions: z.array(receivedSessionSchema),
      cursor: z.string(),
      /** The patient's sessions of every kind, up to the cursor. */
      countToCursor: z.int(),
      more: z.boolean(),
    }),
  }),
  listInstruments: route('GET', '/instruments', ['patient'], "The facility's licensed questionnaires", {
    reply: z.object({ instruments: z.array(instrumentSchema) }),
  }),

  listPatients: route('GET', '/patients', ['clinician'], "The facility's patients who share their results", {
    query: patientQuerySchema,
    reply: z.object({ patients: z.array(patientRowSchema), next }),
  }),
  getPatient: route('GET', '/patients/:id', ['clinician'], 'One patient', { params: byId, reply: patientDetailSchema }),
  setRecordNumber: route('PATCH', '/patients/:id', ['clinician'], "Set the facility's record number", {
    params: byId,
    body: z.object({ recordNumber: recordNumberField }),
    reply: patientDetailSchema,
  }),
  markReviewed: route('POST', '/patients/:id/review', ['clinician'], 'Mark results as reviewed', {
    params: byId,
    /** The sessions `cursor` that the clinician saw, so that a later arrival stays new. */
    body: z.object({ cursor: z.string().max(100) }),
    reply: patientDetailSchema,
  }),
  downloadResults: route('GET', '/patients/:id/results', ['clinician'], 'Results as CSV or a FHIR R4 bundle', {
    params: byId,
    query: z.object({ format: z.enum(['csv', 'fhir']) }),
    reply: z.string(),
  }),

  getFacility: route('GET', '/facility', ['admin'], 'Codes and staff', { reply: facilityOverviewSchema }),
  setFacilityNumbers: route('PATCH', '/facility', ['admin'], 'Set the phone and emergency numbers', {
    body: facilityNumbersSchema,
    reply: facilitySchema,
  }),
  createCode: route('POST', '/facility/codes', ['admin'], 'Create a patient code', { reply: enrolmentCodeSchema }),
  revokeCode: route('DELETE', '/facility/codes/:code', ['admin'], 'Revoke a code or invitation', {
    params: byCode,
    reply: done,
  }),
  inviteStaff: route('POST', '/facility/invitations', ['admin'], 'Invite a member of staff', {
    body: z.object({ email: emailField, role: z.enum(['clinician', 'admin']) }),
    reply: enrolmentCodeSchema,
  }),
  removeStaff: route('DELETE', '/facility/staff/:id', ['admin'], 'Remove a member of staff', {
    params: byId,
    reply: done,
  }),
  listMembers: route('GET', '/facility/patients', ['admin'], 'Names of patients who have consented', {
    query: patientQuerySchema.pick({ query: true, after: true }),
    reply: z.object({
      patients: z.array(patientDetailSchema.pick({ id: true, displayName: true, reference: true })),
      next,
    }),
  }),
  unlinkPatient: route('DELETE', '/facility/patients/:id', ['admin'], 'Unlink a patient', {
    params: byId,
    reply: done,
  }),

  registerDevice: route('PUT', '/device', ['patient'], 'Record this installation', { body: deviceSchema, reply: done }),
  accessLog: route('GET', '/access-log', ['patient'], 'Who has opened my record, newest first', {
    reply: z.object({ entries: z.array(accessEntrySchema) }),
  }),
  exportData: route('GET', '/export', ['patient'], 'Everything held about me', { reply: exportSchema }),
  requestDeletion: route('POST', '/deletion', ['patient'], 'Erase my account and data', {
    status: 202,
    reply: deletionRequestSchema,
  }),
};

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type ReplyOf<Name extends RouteName> = z.output<Routes[Name]['reply']>;
/** The `params`, `query` and `body` that a route takes. */
export type RequestOf<Name extends RouteName> = {
  [Part in keyof Routes[Name] & ('params' | 'query' | 'body')]: z.input<Routes[Name][Part]>;
};

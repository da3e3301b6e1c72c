import { z } from 'zod';
import { LANGUAGE_CODES } from '../../locales/languages';
import { accountSchema, consentChangeSchema, ROLES } from '../account';
import { nameField } from '../fields';
import { route } from '../route';
import { byCode, done } from './shapes';

export const ACCOUNT_ROUTES = {
  getAccount: route('GET', '/me', 'signedIn', 'My account, facility and consent', { reply: accountSchema }),
  rename: route('PATCH', '/me', ROLES, 'Change my name', {
    body: z.object({ displayName: nameField }),
    reply: accountSchema,
  }),
  putLanguage: route('PUT', '/me/language', 'signedIn', 'Choose the language of my e-mails', {
    body: z.object({ language: z.enum(LANGUAGE_CODES) }),
    reply: done,
  }),
  previewEnrolment: route('POST', '/enrol/preview', 'signedIn', 'The facility and role that a code leads to', {
    body: byCode,
    reply: z.object({ facilityName: z.string(), role: z.enum(ROLES) }),
  }),
  enrol: route('POST', '/enrol', 'signedIn', 'Join a facility; staff give their name here', {
    body: byCode.extend({ displayName: nameField.optional() }),
    reply: accountSchema,
  }),
  undoEnrolment: route('DELETE', '/enrol', 'signedIn', 'Leave a facility whose consent I have not answered yet', {
    reply: accountSchema,
  }),
  putConsent: route('PUT', '/consent', ['patient'], 'Give, change or decline consent', {
    body: consentChangeSchema,
    reply: accountSchema,
  }),
};

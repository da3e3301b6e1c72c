import { z } from 'zod';
import { accountSchema, consentChangeSchema, ROLES } from '../account';
import { nameField } from '../fields';
import { route } from '../route';
import { byCode } from './shapes';

export const ACCOUNT_ROUTES = {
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
  undoEnrolment: route('DELETE', '/enrol', 'signedIn', 'Leave a facility whose consent I have not answered yet', {
    reply: accountSchema,
  }),
  putConsent: route('PUT', '/consent', ['patient'], 'Give, change or decline consent', {
    body: consentChangeSchema,
    reply: accountSchema,
  }),
};

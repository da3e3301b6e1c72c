import { z } from 'zod';
import { accountSchema, signInSchema } from '../account';
import { emailField, signInCodeField } from '../fields';
import { route } from '../route';
import { done } from './shapes';

const passkeyRule = z.object({
  required: z.boolean(),
  /** Whether the caller signed in by passkey, without which they cannot set the rule. */
  canRequire: z.boolean(),
});

export const ACCESS_ROUTES = {
  listSignIns: route('GET', '/sign-ins', 'signedIn', 'The devices that I am signed in on, this one first', {
    reply: z.object({ signIns: z.array(signInSchema.extend({ id: z.string(), isCurrent: z.boolean() })) }),
  }),
  endSignIn: route('DELETE', '/sign-ins/:id', 'signedIn', 'Sign one of my devices out', {
    params: z.object({ id: z.string().regex(/^[\w-]{43}$/) }),
    reply: done,
  }),
  requestAddressCode: route('POST', '/me/address/code', 'signedIn', 'E-mail a code to the address that I move to', {
    body: z.object({ email: emailField }),
    reply: done,
  }),
  changeAddress: route('PUT', '/me/address', 'signedIn', 'Change my e-mail address, with that code', {
    body: z.object({ email: emailField, code: signInCodeField }),
    reply: accountSchema,
  }),
  getPasskeyRule: route('GET', '/facility/passkey-rule', ['admin'], 'Whether staff must sign in by passkey', {
    reply: passkeyRule,
  }),
  requirePasskeys: route('PUT', '/facility/passkey-rule', ['admin'], 'Require passkeys of all staff', { reply: done }),
};

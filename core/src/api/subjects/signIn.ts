import { z } from 'zod';
import { passkeySchema, signedInSchema } from '../account';
import { emailField, signInCodeField, textField } from '../fields';
import { route } from '../route';
import { done, byId } from './shapes';

const webAuthnJson = z.record(z.string(), z.unknown());
const webAuthnOptions = z.object({ options: webAuthnJson });
const webAuthnAnswer = z.object({ response: webAuthnJson });

export const MAX_DEVICE_PROOFS = 50;
/** The `deviceProof` of each earlier sign-in on this device. They give it an allowance that strangers cannot use up. */
const deviceProofs = z.array(z.string().max(100)).max(MAX_DEVICE_PROOFS).optional();
/** Shown in the list of signed-in devices. */
const deviceName = textField(80).optional();
const signedInOnDevice = signedInSchema.extend({ deviceProof: z.string().optional() });

export const SIGN_IN_ROUTES = {
  requestCode: route('POST', '/auth/otp', 'public', 'E-mail a one-time code', {
    body: z.object({ email: emailField, deviceProofs }),
    reply: done,
  }),
  verifyCode: route('POST', '/auth/verify', 'public', 'Sign in with a one-time code', {
    body: z.object({
      email: emailField,
      code: signInCodeField,
      /** The secret in an operator's link for a lost passkey. */
      passkeyLink: z.string().max(100).optional(),
      deviceName,
      deviceProofs,
    }),
    reply: signedInOnDevice,
  }),
  signOut: route('POST', '/auth/sign-out', 'signedIn', 'Revoke this token', { reply: done }),
  passkeySignInOptions: route('POST', '/auth/passkey/options', 'public', 'Start a passkey sign-in', {
    reply: webAuthnOptions,
  }),
  passkeySignIn: route('POST', '/auth/passkey', 'public', 'Sign in with a passkey', {
    body: webAuthnAnswer.extend({ deviceName, deviceProofs }),
    reply: signedInOnDevice,
  }),
  listPasskeys: route('GET', '/passkeys', 'signedIn', 'List my passkeys', {
    reply: z.object({ passkeys: z.array(passkeySchema) }),
  }),
  newPasskeyOptions: route('POST', '/passkeys/options', 'signedIn', 'Start adding a passkey', {
    reply: webAuthnOptions,
  }),
  addPasskey: route('POST', '/passkeys', 'signedIn', 'Add a passkey', { body: webAuthnAnswer, reply: passkeySchema }),
  removePasskey: route('DELETE', '/passkeys/:id', 'signedIn', 'Remove a passkey', { params: byId, reply: done }),
};

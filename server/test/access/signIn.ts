import { newEmail } from '../support/people';
import { everyone, signedIn, withBody } from './rows';

export const SIGN_IN_ACCESS = {
  requestCode: [everyone(200), () => ({ body: { email: newEmail() } })],
  verifyCode: [everyone(400), ({ owner }) => ({ body: { email: owner.email, code: '000000' } })],
  signOut: [signedIn(200)],
  passkeySignInOptions: [everyone(200)],
  passkeySignIn: [everyone(400), withBody({ response: {} })],
  listPasskeys: [signedIn(200)],
  newPasskeyOptions: [signedIn(200)],
  addPasskey: [signedIn(400), withBody({ response: {} })],
  removePasskey: [signedIn(404, { owner: 200 }), ({ passkey }) => ({ params: { id: passkey.id } })],
};

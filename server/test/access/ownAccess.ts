import { hashToken } from '../../src/auth/tokens';
import { newEmail } from '../support/people';
import { ADMINS, only, signedIn } from './rows';

export const OWN_ACCESS = {
  listSignIns: [signedIn(200)],
  endSignIn: [signedIn(404, { owner: 200 }), ({ owner }) => ({ params: { id: hashToken(owner.token) } })],
  requestAddressCode: [signedIn(200), () => ({ body: { email: newEmail() } })],
  changeAddress: [signedIn(400), () => ({ body: { email: newEmail(), code: '000000' } })],
  getPasskeyRule: [only(ADMINS)],
  // No administrator here has signed in by passkey.
  requirePasskeys: [only({})],
};

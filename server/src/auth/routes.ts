import { findOrCreateUser } from '../account/account';
import { endAccess } from '../endings/endAccess';
import { OK, type Api } from '../http/api';
import { applicantOf } from './allowances';
import { withDeviceProof } from './deviceProof';
import { sendCode, withRightCode } from './proveAddress';
import { signIn } from './tokens';

export function authRoutes(api: Api): void {
  const { services } = api;

  api.handlePublic('requestCode', async ({ body, request }) => {
    await sendCode(services, applicantOf(services, body, request), request.log);
    return OK;
  });

  api.handlePublic('verifyCode', async ({ body, request, now }) => {
    const signedIn = await withRightCode(services, applicantOf(services, body, request), body.code, async (tx) =>
      signIn(tx, await findOrCreateUser(tx, body.email, now), now),
    );
    return withDeviceProof(services, signedIn, body.deviceProofs);
  });

  api.handle('signOut', async ({ caller: { userId, tokenHash }, data }) => {
    await data.asSystem((tx) => endAccess(services, tx, { kind: 'signedOut', userId, tokenHash }));
    return OK;
  });
}

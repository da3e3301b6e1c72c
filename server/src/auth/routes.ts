import { endAccess } from '../endings/endAccess';
import { OK, type Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { applicantOf } from './allowances';
import { withDeviceProof } from './deviceProof';
import { sendCode, withRightCode } from './proveAddress';
import { signInByCode } from './signInByCode';
import { liveTokensOf, toSignIn } from './signIns';

export function authRoutes(api: Api): void {
  const { services } = api;

  api.handlePublic('requestCode', async ({ body, request }) => {
    await sendCode(services, applicantOf(services, body, request), request.log);
    return OK;
  });

  api.handlePublic('verifyCode', async ({ body, request, now }) => {
    const signedIn = await withRightCode(services, applicantOf(services, body, request), body.code, (tx) =>
      signInByCode(tx, body, now),
    );
    return withDeviceProof(services, signedIn, body.deviceProofs);
  });

  api.handle('signOut', async ({ caller: { userId, tokenHash }, data }) => {
    await data.asSystem((tx) => endAccess(services, tx, { kind: 'signedOut', userId, tokenHash }));
    return OK;
  });

  api.handle('listSignIns', async ({ caller, data, now }) => {
    const live = await data.asSystem((tx) => liveTokensOf(tx, caller.userId, now));
    const signIns = live.map((token) => ({
      ...toSignIn(token),
      id: token.hash,
      isCurrent: token.hash === caller.tokenHash,
    }));
    return { signIns: signIns.sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent)) };
  });

  api.handle('endSignIn', ({ caller: { userId }, data, params: { id: tokenHash }, now }) =>
    data.asSystem(async (tx) => {
      if (!(await liveTokensOf(tx, userId, now)).some(({ hash }) => hash === tokenHash)) throw new Refusal('notFound');
      await endAccess(services, tx, { kind: 'signedOut', userId, tokenHash });
      return OK;
    }),
  );
}

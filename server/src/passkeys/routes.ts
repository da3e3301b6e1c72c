import { lockUser } from '../account/account';
import { withDeviceProof } from '../auth/deviceProof';
import { isStaff } from '../auth/tokens';
import { endAccess } from '../endings/endAccess';
import { OK, type Api } from '../http/api';
import { networkOf } from '../http/network';
import { enforceLimit } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import { HOUR_MS } from '../time';
import { serveDomainAssociation } from './domainAssociation';
import { requiresPasskeys } from './rule';
import { passkeysOf, toPasskey } from './stored';

const STARTS_PER_USER = { name: 'passkeyStartsPerUser', max: 60, windowMs: HOUR_MS };
const STARTS_PER_NETWORK = { name: 'passkeyStartsPerNetwork', max: 3000, windowMs: HOUR_MS };

// The WebAuthn library is slow to load, so it waits for its first use.
const registering = () => import('./register');
const signingIn = () => import('./signIn');

export function passkeyRoutes(api: Api): void {
  const { services } = api;
  serveDomainAssociation(api.app, services.settings);

  api.handlePublic('passkeySignInOptions', async ({ request }) => {
    await enforceLimit(services, STARTS_PER_NETWORK, networkOf(request));
    return { options: { ...(await (await signingIn()).signInOptions(services)) } };
  });

  api.handlePublic('passkeySignIn', async ({ body }) => {
    const signedIn = await (await signingIn()).signInWithPasskey(services, body.response, body.deviceName);
    return withDeviceProof(services, signedIn, body.deviceProofs);
  });

  api.handle('newPasskeyOptions', async ({ caller, data }) => {
    await enforceLimit(services, STARTS_PER_USER, caller.userId);
    return { options: { ...(await (await registering()).registrationOptions(services, data)) } };
  });

  api.handle('addPasskey', async ({ data, body }) =>
    toPasskey(await (await registering()).addPasskey(services, data, body.response)),
  );

  api.handle('listPasskeys', async ({ caller, data }) => ({
    passkeys: (await data.asCaller((tx) => passkeysOf(tx, caller.userId))).map(toPasskey),
  }));

  api.handle('removePasskey', async ({ caller: { userId }, data, params }) => {
    const passkeyId = params.id.toLowerCase();
    await data.asSystem(async (tx) => {
      const { role, facilityId } = await lockUser(tx, userId);
      const held = await passkeysOf(tx, userId);
      if (!held.some(({ id }) => id === passkeyId)) throw new Refusal('notFound');
      if (held.length === 1 && isStaff(role) && (await requiresPasskeys(tx, facilityId)))
        throw new Refusal('lastPasskey');
      await endAccess(services, tx, { kind: 'passkeyRemoved', userId, passkeyId });
    });
    return OK;
  });
}

import { readAccount } from '../account/account';
import type { Api } from '../http/api';
import { networkOf } from '../http/network';
import { enforceLimit } from '../http/rateLimit';
import { passkeyRefusalOf, withPasskeyNeed } from '../passkeys/rule';
import { HOUR_MS } from '../time';
import { checkCode, enrol } from './enrol';

const TRIES_PER_USER = { name: 'enrolPerUser', max: 30, windowMs: HOUR_MS };
const TRIES_PER_NETWORK = { name: 'enrolPerNetwork', max: 3000, windowMs: HOUR_MS };

export function enrolmentRoutes(api: Api): void {
  async function countTry(userId: string, networkAddress: string): Promise<void> {
    await enforceLimit(api.services, TRIES_PER_USER, userId);
    await enforceLimit(api.services, TRIES_PER_NETWORK, networkAddress);
  }

  api.handle('previewEnrolment', async ({ caller, data, body, request, now }) => {
    await countTry(caller.userId, networkOf(request));
    const { code, facilityName } = await data.asSystem((tx) => checkCode(tx, caller.userId, body.code, now));
    return { facilityName, role: code.role };
  });

  api.handle('enrol', async ({ caller, data, body, request, now }) => {
    await countTry(caller.userId, networkOf(request));
    return data.asSystem(async (tx) => {
      await enrol(tx, caller.userId, body, now);
      return withPasskeyNeed(await readAccount(tx, caller.userId), await passkeyRefusalOf(tx, caller.tokenHash, now));
    });
  });
}

import { DAY_MS } from '@ms-monitoring/core/calendar';
import type { FastifyRequest } from 'fastify';
import { recordAudit } from '../audit/record';
import { applicantOf, type Applicant } from '../auth/allowances';
import { sendCode, withRightCode } from '../auth/proveAddress';
import { isStaff } from '../auth/tokens';
import { OK, type Api } from '../http/api';
import { enforceLimit } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import { loggable } from '../logging';
import { readAccount } from './account';
import { newAddressMail } from './addressMails';
import { announceAddressChange, changeAddress } from './changeAddress';

const CODES_PER_USER = { name: 'addressCodesPerUser', max: 20, windowMs: DAY_MS };

/** Only someone who has the code from the new mailbox can learn whether it has an account. */
export function addressRoutes(api: Api): void {
  const { services } = api;
  const moverOf = (userId: string, body: { email: string }, request: FastifyRequest): Applicant => ({
    ...applicantOf(services, body, request),
    purpose: `address of ${userId}`,
  });

  api.handle('requestAddressCode', async ({ caller: { userId }, data, body, request }) => {
    const { user } = await data.asCaller((tx) => readAccount(tx, userId));
    if (user.authSubject === body.email) throw new Refusal('sameAddress');
    await enforceLimit(services, CODES_PER_USER, userId);
    await sendCode(services, moverOf(userId, body, request), request.log, newAddressMail);
    return OK;
  });

  api.handle('changeAddress', async ({ caller, data, body, request, now }) => {
    const { userId, facilityId } = caller;
    const before = await data.asCaller((tx) => readAccount(tx, userId));
    // Someone whose first reply was lost asks again, and is told the same.
    if (before.user.authSubject === body.email) return before;
    const changed = await withRightCode(services, moverOf(userId, body, request), body.code, async (tx) => {
      if (isStaff(caller.role) && facilityId) {
        await recordAudit(tx, { facilityId, at: now, by: caller, action: 'staffAddressChanged' });
      }
      const oldAddress = await changeAddress(services, tx, { userId, email: body.email, endsSignIns: false });
      return { oldAddress, account: await readAccount(tx, userId) };
    });
    await announceAddressChange(services, changed.oldAddress).catch((error: unknown) =>
      request.log.error({ fault: loggable(error) }, 'mail failed'),
    );
    return changed.account;
  });
}

import { DAY_MS } from '@ms-monitoring/core/calendar';
import { eq } from 'drizzle-orm';
import { findOrCreateUser } from '../account/account';
import { tokens } from '../db/schema';
import { OK, type Api } from '../http/api';
import { enforceLimit, networkOf } from '../http/rateLimit';
import { Refusal } from '../http/refusal';
import { HOUR_MS, MINUTE_MS } from '../time';
import { redeemSignInCode, sendSignInCode } from './signInCodes';
import { signIn } from './tokens';

// The tight limits are per e-mail address. Those per network address leave room for a whole hospital behind one,
// and count only what the tight ones let through, so one person who keeps tapping cannot use them up.
const CODES_IN_A_ROW = { name: 'codesInARow', max: 6, windowMs: 15 * MINUTE_MS };
const CODES_A_DAY = { name: 'codesADay', max: 20, windowMs: DAY_MS };
const CODES_PER_NETWORK = { name: 'codesPerNetwork', max: 1000, windowMs: HOUR_MS };
const TRIES_PER_ADDRESS = { name: 'triesPerAddress', max: 60, windowMs: 15 * MINUTE_MS };
const TRIES_PER_NETWORK = { name: 'triesPerNetwork', max: 3000, windowMs: HOUR_MS };

export function authRoutes(api: Api): void {
  const { services } = api;

  api.handlePublic('requestCode', async ({ body: { email }, request }) => {
    await enforceLimit(services, CODES_IN_A_ROW, email);
    await enforceLimit(services, CODES_PER_NETWORK, networkOf(request));
    await enforceLimit(services, CODES_A_DAY, email);
    await sendSignInCode(services, email, request.log);
    return OK;
  });

  api.handlePublic('verifyCode', async ({ body: { email, code }, request, now }) => {
    await enforceLimit(services, TRIES_PER_ADDRESS, email);
    await enforceLimit(services, TRIES_PER_NETWORK, networkOf(request));
    const signedIn = await services.db.asSystem(async (tx) => {
      if (!(await redeemSignInCode(services, tx, email, code))) return null;
      return signIn(tx, await findOrCreateUser(tx, email, now), now);
    });
    if (!signedIn) throw new Refusal('wrongCode');
    return signedIn;
  });

  api.handle('signOut', async ({ caller, data }) => {
    await data.asSystem((tx) => tx.delete(tokens).where(eq(tokens.hash, caller.tokenHash)));
    return OK;
  });
}

import { and, eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record';
import { facilityIdOf, type Caller } from '../auth/caller';
import type { Tx } from '../db/queries';
import { tokens } from '../db/schema';
import { endAccess } from '../endings/endAccess';
import { OK, type Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { requiresPasskeys } from './rule';
import { passkeysOf } from './stored';

/** They have shown that passkeys work here, and still have one, so the rule cannot lock everyone out. */
async function canRequire(tx: Tx, { tokenHash, userId }: Caller): Promise<boolean> {
  const byPasskey = await tx.$count(tokens, and(eq(tokens.hash, tokenHash), tokens.byPasskey));
  return byPasskey > 0 && (await passkeysOf(tx, userId)).length > 0;
}

export function passkeyRuleRoutes(api: Api): void {
  api.handle('getPasskeyRule', ({ caller, data }) =>
    data.asSystem(async (tx) => ({
      required: await requiresPasskeys(tx, caller.facilityId),
      canRequire: await canRequire(tx, caller),
    })),
  );

  api.handle('requirePasskeys', ({ caller, data, now }) =>
    data.asSystem(async (tx) => {
      const facilityId = facilityIdOf(caller);
      if (await requiresPasskeys(tx, facilityId)) return OK;
      if (!(await canRequire(tx, caller))) throw new Refusal('passkeyNeeded');
      await recordAudit(tx, { facilityId, at: now, by: caller, action: 'passkeysRequired' });
      await endAccess(api.services, tx, { kind: 'passkeysRequired', facilityId });
      return OK;
    }),
  );
}

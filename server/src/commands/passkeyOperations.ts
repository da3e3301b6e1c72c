import { emailField } from '@ms-monitoring/core/api/fields';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { recordAudit } from '../audit/record';
import { liveTokensOf } from '../auth/signIns';
import { isStaff } from '../auth/tokens';
import { passkeyRules, users } from '../db/schema';
import { endAccess } from '../endings/endAccess';
import { OperatorError } from '../operatorError';
import { createLink } from '../passkeys/links';
import { requiresPasskeys } from '../passkeys/rule';
import { passkeysOf } from '../passkeys/stored';
import { chooseFacility } from './facilityOperations';
import { defineOperation } from './operation';

export const issuePasskeyLink = defineOperation(
  'issuePasskeyLink',
  z.object({ email: emailField }),
  (services, { email }) =>
    services.db.asSystem(async (tx) => {
      const at = services.now();
      const [user] = await tx.select().from(users).where(eq(users.authSubject, email)).for('no key update');
      if (!user?.facilityId || !isStaff(user.role)) throw new OperatorError('No member of staff has that address.');
      const { id: userId, facilityId, displayName: name } = user;
      if (!(await requiresPasskeys(tx, facilityId))) {
        throw new OperatorError('Their facility does not require passkeys, so they can sign in with an e-mailed code.');
      }
      const link = await createLink(services, tx, userId);
      await recordAudit(tx, { facilityId, at, by: 'operator', action: 'passkeyLinkIssued', detail: name });
      // Someone else may have the lost device.
      for (const { id: passkeyId } of await passkeysOf(tx, userId)) {
        await endAccess(services, tx, { kind: 'passkeyRemoved', userId, passkeyId });
      }
      for (const { hash: tokenHash } of await liveTokensOf(tx, userId, at)) {
        await endAccess(services, tx, { kind: 'signedOut', userId, tokenHash });
      }
      return { name, ...link };
    }),
);

export const liftPasskeyRule = defineOperation(
  'liftPasskeyRule',
  z.object({ facility: z.string().optional() }),
  ({ db, now }, { facility }) =>
    db.asSystem(async (tx) => {
      const { id: facilityId, name } = await chooseFacility(tx, facility);
      const [lifted] = await tx.delete(passkeyRules).where(eq(passkeyRules.facilityId, facilityId)).returning();
      if (!lifted) throw new OperatorError(`${name} does not require passkeys.`);
      await recordAudit(tx, { facilityId, at: now(), by: 'operator', action: 'passkeyRuleLifted' });
      return { name };
    }),
);

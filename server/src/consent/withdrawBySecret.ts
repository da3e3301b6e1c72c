import type { Purpose } from '@ms-monitoring/core/api/account';
import { and, eq, gte } from 'drizzle-orm';
import { lockUser } from '../account/account';
import type { Tx } from '../db/queries';
import { consents, deletionRequests } from '../db/schema';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { changeConsentLastingly } from './lastingChange';

/**
 * Ends those purposes that have held without a break since the secret's record. Resolves to whether all that were
 * asked for are now off. Needs a system transaction.
 */
export async function withdrawBySecret(
  services: Services,
  tx: Tx,
  secret: string,
  purposes: Purpose[],
): Promise<boolean> {
  const [given] = await tx.select().from(consents).where(eq(consents.withdrawalSecret, secret));
  if (!given) throw new Refusal('notFound');
  const { userId, position, version } = given;
  await lockUser(tx, userId);
  if (await tx.$count(deletionRequests, eq(deletionRequests.userId, userId))) throw new Refusal('notFound');
  const since = await tx
    .select()
    .from(consents)
    .where(and(eq(consents.userId, userId), gte(consents.position, position)))
    .orderBy(consents.position);
  const ending = purposes.filter((purpose) => since.every((record) => record[purpose]));
  const stays = (purpose: Purpose) => !ending.includes(purpose) && !ending.includes('monitoring');
  const choices = { monitoring: stays('monitoring'), sharing: stays('sharing'), reminders: stays('reminders') };
  if (ending.length > 0)
    await changeConsentLastingly(services, tx, userId, { ...choices, version, withdrawOnly: true });
  return purposes.every((purpose) => !stays(purpose) || !since.at(-1)?.[purpose]);
}

import { lockUser } from '../account/account';
import type { Tx } from '../db/queries';
import { endAccess } from '../endings/endAccess';
import { CONSENT_CHOICES } from '../endings/ending';
import type { Services } from '../services';
import { changeConsent } from './change';
import { currentConsent } from './records';

/** Changes consent so that whatever it withdraws survives a restore. Needs a system transaction. */
export async function changeConsentLastingly(
  services: Services,
  tx: Tx,
  userId: string,
  change: Parameters<typeof changeConsent>[2],
): Promise<void> {
  await lockUser(tx, userId);
  const before = await currentConsent(tx, userId);
  await changeConsent(tx, userId, change, services.now());
  const after = await currentConsent(tx, userId);
  const choices = CONSENT_CHOICES.filter((choice) => before?.[choice] && !after?.[choice]);
  if (choices.length > 0) await endAccess(services, tx, { kind: 'consentWithdrawn', userId, choices });
}

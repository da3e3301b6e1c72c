import { languageAmong } from '@ms-monitoring/core/locales/languages';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { deletionRequests, users } from '../db/schema';
import { endAccess } from '../endings/endAccess';
import { sealAddress } from '../endings/sealedAddress';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { lockUser } from './account';
import { addressChangedMail, type Recipient } from './addressMails';

/** Returns whom to tell. `endsSignIns` ends every token and passkey too. It comes last in a system transaction. */
export async function changeAddress(
  services: Services,
  tx: Tx,
  { userId, email, endsSignIns }: { userId: string; email: string; endsSignIns: boolean },
): Promise<Recipient> {
  const user = await lockUser(tx, userId);
  if (await tx.$count(deletionRequests, eq(deletionRequests.userId, userId))) throw new Refusal('accountDeleted');
  const [holder] = await tx.select().from(users).where(eq(users.authSubject, email)).for('no key update');
  // Someone who first tried to sign in with the new address has made an empty account there, which gives way.
  if (holder?.role && holder.id !== userId) throw new Refusal('addressTaken');
  const sealedAddress = await sealAddress(user, email);
  await endAccess(services, tx, { kind: 'addressChanged', userId, sealedAddress, endsSignIns });
  return { email: user.authSubject, language: languageAmong([user.language]) };
}

/** Call it after the commit. It rejects if the mail fails, as it will when the old mailbox is gone. */
export const announceAddressChange = ({ sendMail, publicUrl }: Services, oldAddress: Recipient): Promise<void> =>
  sendMail(addressChangedMail(oldAddress, publicUrl));

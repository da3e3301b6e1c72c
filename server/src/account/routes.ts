import { eq } from 'drizzle-orm';
import { users } from '../db/schema';
import { OK, type Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { withPasskeyNeed } from '../passkeys/rule';
import { renamePatient } from '../patients/names';
import { lockUser, readAccount } from './account';

export function accountRoutes(api: Api): void {
  api.handle('getAccount', async ({ caller, data }) =>
    withPasskeyNeed(await data.asCaller((tx) => readAccount(tx, caller.userId)), caller.passkeyRefusal),
  );

  api.handle('putLanguage', async ({ caller, data, body: { language } }) => {
    await data.asSystem((tx) => tx.update(users).set({ language }).where(eq(users.id, caller.userId)));
    return OK;
  });

  api.handle('rename', ({ caller: { userId }, data, body: { displayName } }) =>
    data.asSystem(async (tx) => {
      const { role } = await lockUser(tx, userId);
      if (role === 'patient' && !(await renamePatient(tx, userId, displayName))) {
        throw new Refusal('consentRequired', 'No name is stored before consent.');
      }
      await tx.update(users).set({ displayName }).where(eq(users.id, userId));
      return readAccount(tx, userId);
    }),
  );
}

import { and, eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { mailChoices } from '../db/schema';
import type { Api } from '../http/api';

const choiceOf = (userId: string) => and(eq(mailChoices.userId, userId), eq(mailChoices.kind, 'worklist'));

export function dailyMailRoutes(api: Api): void {
  const readChoice = async (tx: Tx, userId: string) => ({
    enabled: (await tx.$count(mailChoices, choiceOf(userId))) > 0,
    canSend: Boolean(api.services.settings.SMTP_URL),
  });

  api.handle('getDailyMail', ({ caller, data }) => data.asCaller((tx) => readChoice(tx, caller.userId)));

  api.handle('putDailyMail', ({ caller: { userId }, data, body }) =>
    data.asCaller(async (tx) => {
      if (body.enabled) await tx.insert(mailChoices).values({ userId, kind: 'worklist' }).onConflictDoNothing();
      else await tx.delete(mailChoices).where(choiceOf(userId));
      return readChoice(tx, userId);
    }),
  );
}

import { languageAmong, type Language } from '@ms-monitoring/core/locales/languages';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { users } from '../db/schema';

/** The language that their app last named, for a mail that no request of theirs causes. */
export async function languageOfUser(tx: Tx, userId: string): Promise<Language> {
  const [user] = await tx.select({ language: users.language }).from(users).where(eq(users.id, userId));
  return languageAmong([user?.language]);
}

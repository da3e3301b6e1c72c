import type { ReplyOf } from '@ms-monitoring/core/api/routes';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { passkeys } from '../db/schema';
import { isoOrNull } from '../time';

export type PasskeyRow = typeof passkeys.$inferSelect;

export const passkeysOf = (tx: Tx, userId: string): Promise<PasskeyRow[]> =>
  tx.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt, passkeys.id);

export const toPasskey = ({ id, createdAt, lastUsedAt }: PasskeyRow): ReplyOf<'addPasskey'> => ({
  id,
  createdAt: createdAt.toISOString(),
  lastUsedAt: isoOrNull(lastUsedAt),
});

import type { ServerExport } from '@ms-monitoring/core/api/privacy';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { accessEndings } from '../db/schema';

/** Oldest first. Needs a system transaction. */
export async function endingsOf(tx: Tx, userId: string): Promise<ServerExport['accessEndings']> {
  const { at, id } = accessEndings;
  const rows = await tx.select().from(accessEndings).where(eq(accessEndings.userId, userId)).orderBy(at, id);
  return rows.map((row) => ({ kind: row.ending.kind, at: row.at.toISOString() }));
}

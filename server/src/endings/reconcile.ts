import { DAY_MS } from '@ms-monitoring/core/calendar';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { accessEndings, deletionRequests, users } from '../db/schema';
import type { Services } from '../services';
import { plusMs } from '../time';
import { applyEnding } from './apply';
import { subjectOf, type Ending } from './ending';
import { endingReceipts, type EndingReceipt } from './receipts';

/** Tokens and codes expire in backups too, well within this time. */
const LAPSING_KINDS: Ending['kind'][] = ['signedOut', 'codeRevoked'];
const LAPSED_AFTER_MS = 180 * DAY_MS;

/** False if it is about someone who has been erased, whose receipts go too. */
async function endAgain(tx: Tx, receipt: EndingReceipt): Promise<boolean> {
  const subject = subjectOf(receipt.ending);
  if (subject && (await tx.$count(deletionRequests, eq(deletionRequests.userId, subject)))) return false;
  const [user] = subject ? await tx.select().from(users).where(eq(users.id, subject)).for('no key update') : [];
  // This waits for a request or another process that is just recording the same one.
  const [isNew] = await tx
    .insert(accessEndings)
    .values({ ...receipt, userId: user?.id })
    .onConflictDoNothing()
    .returning();
  if (isNew) await applyEnding(tx, receipt.ending, receipt.at);
  return true;
}

async function forgetLapsed({ db, settings, now }: Services): Promise<void> {
  const { ending, at } = accessEndings;
  const isLapsed = and(inArray(sql`${ending} ->> 'kind'`, LAPSING_KINDS), lt(at, plusMs(now(), -LAPSED_AFTER_MS)));
  const lapsed = await db.direct((tx) => tx.delete(accessEndings).where(isLapsed).returning());
  for (const { id } of lapsed) await endingReceipts(settings).remove(id);
}

/**
 * Applies the receipts that the database lacks, since it has been put back to an earlier time, and copies into the
 * folder those that other machines took.
 */
export async function reconcileEndings(services: Services): Promise<void> {
  const { db, settings } = services;
  const files = endingReceipts(settings);
  const onlyInFolder = new Set(await files.ids());
  const { id, at, ending } = accessEndings;
  for (const receipt of await db.direct((tx) => tx.select({ id, at, ending }).from(accessEndings))) {
    if (!onlyInFolder.delete(receipt.id)) await files.write(receipt.id, receipt);
  }
  const missed: EndingReceipt[] = [];
  for (const name of onlyInFolder) missed.push(await files.read(name));
  for (const receipt of missed.sort((a, b) => a.at.getTime() - b.at.getTime())) {
    if (!(await db.asSystem((tx) => endAgain(tx, receipt)))) await files.remove(receipt.id);
  }
  await forgetLapsed(services);
}

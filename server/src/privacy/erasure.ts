import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { deletionRequests, tokens, users } from '../db/schema';
import { reconcileEndings } from '../endings/reconcile';
import type { Job } from '../job';
import type { Services } from '../services';
import { MINUTE_MS } from '../time';
import { closeAccount, receiptOf } from './deletion';
import { markFolder, readReceipt, receiptsFolder, userIdsWithReceipt, writeReceipt, type Receipt } from './receipts';

/** Every row about a person hangs on their row in `users`, and goes with it. */
async function erase(services: Services, tx: Tx, request: typeof deletionRequests.$inferSelect): Promise<void> {
  await closeAccount(services, tx, request);
  await tx.delete(users).where(eq(users.id, request.userId));
  await tx.update(deletionRequests).set({ state: 'done' }).where(eq(deletionRequests.id, request.id));
}

/** The lock passes over what another process is erasing, and is let go if that process dies. */
async function eraseNext(services: Services, tx: Tx): Promise<boolean> {
  const [request] = await tx
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.state, 'processing'))
    .limit(1)
    .for('no key update', { skipLocked: true });
  if (request) await erase(services, tx, request);
  return request !== undefined;
}

export const erasureJob: Job = {
  name: 'erasure',
  everyMs: MINUTE_MS,
  async run(services) {
    await services.db.direct((tx) =>
      tx.update(deletionRequests).set({ state: 'processing' }).where(eq(deletionRequests.state, 'received')),
    );
    while (await services.db.asSystem((tx) => eraseNext(services, tx)));
  },
};

async function eraseAgain(services: Services, tx: Tx, { tokenHashes, ...receipt }: Receipt): Promise<void> {
  const [request] = await tx
    .insert(deletionRequests)
    .values({ ...receipt, requestedAt: new Date(receipt.requestedAt), state: 'processing' })
    .onConflictDoNothing()
    .returning();
  if (!request) return;
  await erase(services, tx, request);
  // The database may be older than some of their tokens, and those phones must still hear of the deletion.
  for (const hash of tokenHashes) {
    const revoked = { hash, expiresAt: request.requestedAt, slides: false, deletionId: request.id };
    await tx.insert(tokens).values(revoked).onConflictDoNothing();
  }
}

/** Names this database in its backups and in its folder of receipts. */
export const databaseMark = ({ keyedHash }: Services): string => keyedHash('erasure receipts');

/**
 * Erases whoever has a receipt in the folder but none in the database, which has then been put back to an earlier
 * time, and copies into the folder the receipts that other machines took. Needs a system transaction.
 */
async function reconcileReceipts(services: Services, tx: Tx): Promise<void> {
  const folder = receiptsFolder(services.settings);
  await markFolder(folder, databaseMark(services));
  const onlyInFolder = new Set(await userIdsWithReceipt(folder));
  for (const request of await tx.select().from(deletionRequests)) {
    if (!onlyInFolder.delete(request.userId)) await writeReceipt(folder, await receiptOf(tx, request));
  }
  // One order for all, so that two processes cannot each wait for the other.
  for (const userId of [...onlyInFolder].sort()) await eraseAgain(services, tx, await readReceipt(folder, userId));
}

export const receiptsJob: Job = {
  name: 'receipts',
  everyMs: 10 * MINUTE_MS,
  async run(services) {
    await services.db.asSystem((tx) => reconcileReceipts(services, tx));
    await reconcileEndings(services);
  },
};

import { randomUUID } from 'node:crypto';
import type { Tx } from '../db/queries';
import { accessEndings } from '../db/schema';
import type { Services } from '../services';
import { applyEnding } from './apply';
import { subjectOf, type Ending } from './ending';
import { endingReceipts } from './receipts';

/** Ends access so that no restore brings it back. Needs a system transaction, in which it should come last. */
export async function endAccess({ settings, now }: Services, tx: Tx, ending: Ending): Promise<void> {
  const receipt = { id: randomUUID(), at: now(), ending };
  await applyEnding(tx, ending, receipt.at);
  await tx.insert(accessEndings).values({ ...receipt, userId: subjectOf(ending) });
  // Access must end even if the folder cannot be written to. The job then reports that, and writes the receipt later.
  await endingReceipts(settings)
    .write(receipt.id, receipt)
    .catch(() => {});
}

import type { RecordStore } from '../../data/recordStore';
import { notSharedRecord } from '../../data/storedRecord';
import { isApiError } from '../api/ApiError';
import { afterFailure, waitLeftMs } from './backOff';
import { isCancelled, resumeTakeBacks } from './cancelled';
import { deliver } from './deliver';
import { downloadRecords } from './downloadRecords';
import type { SyncParts } from './parts';

interface Waiting {
  records: RecordStore;
  id: string;
}

async function postpone({ store, device }: SyncParts, waiting: Waiting[], wasOffline: boolean): Promise<void> {
  for (const records of store.everyKind) {
    await records.change(() =>
      waiting.flatMap((one) => {
        const record = one.records === records ? records.get(one.id) : undefined;
        if (!record?.ticket) return [];
        const ticket = afterFailure(record.ticket, device.clock.nowMs(), wasOffline);
        return JSON.stringify(ticket) === JSON.stringify(record.ticket) ? [] : [{ ...record, ticket }];
      }),
    );
  }
}

/** Resolves to whether the server's view of consent should be checked before going on. */
async function uploadOne(parts: SyncParts, { records, id }: Waiting): Promise<boolean> {
  const { link, consent } = parts;
  const seemsCancelled = await isCancelled(records, id);
  await consent.tellWithdrawal();
  const record = records.get(id);
  if (!record?.ticket || record.ticket.sharingPeriod !== consent.sharingPeriod(records.kind)) return false;
  if (!link.isSignedIn()) return false;
  const queuedUnder = record.ticket.sharingPeriod;
  try {
    if (seemsCancelled) {
      // Only the server knows whether an earlier try arrived and its reply was lost.
      await downloadRecords(parts, records);
      if (!(await isCancelled(records, id))) return uploadOne(parts, { records, id });
      await records.change(() => [{ ...notSharedRecord(record.item), queuedUnder }]);
      return false;
    }
    const outcome = await deliver(link.api, records.kind, record.item);
    await records.change(() => [outcome.item.sharing === 'refused' ? { ...outcome, queuedUnder } : outcome]);
    return outcome.item.sharing === 'notShared';
  } catch (error) {
    if (isApiError(error, 'tooManyRequests') || !link.isSignedIn()) throw error;
    await postpone(parts, [{ records, id }], false);
    return isApiError(error, 'unreachable');
  }
}

/**
 * One pass over the queue, oldest first. The server's word on consent comes before any result leaves.
 * Rejects when the server cannot be used at all.
 */
export async function uploadPending(parts: SyncParts, ignoreBackOff: boolean): Promise<void> {
  const { link, store, consent, device } = parts;
  await resumeTakeBacks(parts);
  const nowMs = device.clock.nowMs();
  const waiting = store.everyKind
    .flatMap((records) =>
      records
        .on('pending')
        .filter(({ ticket }) => ticket && (ignoreBackOff || ticket.wasOffline || waitLeftMs(ticket, nowMs) === 0))
        .map(({ item }) => ({ records, id: item.id, atMs: Date.parse(records.kind.datedAt(item)) })),
    )
    .sort((a, b) => a.atMs - b.atMs);
  let handled = 0;
  try {
    await consent.reconcile();
    await parts.time.settle();
    for (const one of waiting) {
      const checkAgain = await uploadOne(parts, one);
      handled += 1;
      if (checkAgain) await consent.reconcile();
    }
  } catch (error) {
    if (link.isSignedIn()) await postpone(parts, waiting.slice(handled), isApiError(error, 'unreachable'));
    throw error;
  }
}

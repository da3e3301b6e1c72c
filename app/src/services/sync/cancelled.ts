import type { RecordStore } from '../../data/recordStore';
import type { SyncParts } from './parts';

/** Of those in memory, each entry taken back with no sign that the server ever had it, and its take-back. */
export function cancelledIn(records: RecordStore): Set<string> {
  const ids = new Set<string>();
  if (!records.kind.takesBack) return ids;
  for (const item of records.items()) {
    const earlierId = records.kind.takesBack(item);
    const earlier = earlierId && records.get(earlierId);
    if (earlier && earlier.item.sharing !== 'synced' && !earlier.ticket?.wasReceived) ids.add(earlierId).add(item.id);
  }
  return ids;
}

export async function isCancelled(records: RecordStore, id: string): Promise<boolean> {
  if (records.kind.takesBack) await records.loadAll();
  return cancelledIn(records).has(id);
}

/** An upload that timed out can still arrive after the server was asked for it. Its take-back must then follow. */
export async function resumeTakeBacks({ store, consent }: SyncParts): Promise<void> {
  for (const records of store.everyKind) {
    const period = consent.sharingPeriod(records.kind);
    if (!period || !records.kind.takesBack || records.count('notShared') === 0) continue;
    const isDue = (id: string) => records.get(id)?.queuedUnder === period && !cancelledIn(records).has(id);
    // A full disk must not stop the uploads that follow, and the next pass tries again.
    await consent.requeue(records, 'notShared', isDue).catch(() => undefined);
  }
}

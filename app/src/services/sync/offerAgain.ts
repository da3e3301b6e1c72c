import type { RecordStore } from '../../data/recordStore';
import type { Entry, StoredRecord } from '../../data/storedRecord';
import { isCancelled } from './cancelled';
import { deliver } from './deliver';
import type { SyncParts } from './parts';

function isSharingUnbroken({ link, consent }: SyncParts, { kind }: RecordStore, record: StoredRecord<Entry>): boolean {
  if (record.queuedUnder) return record.queuedUnder === consent.sharingPeriod(kind);
  // Earlier releases did not store the period, but what was made during this one was queued in it.
  const { sharingSince } = link.account();
  return sharingSince === null || Date.parse(sharingSince) <= Date.parse(kind.datedAt(record.item));
}

/** For when the patient asks to send earlier entries: the refused ones come under the present consent too. */
export async function renewRefused({ store, consent }: SyncParts): Promise<void> {
  for (const records of store.everyKind) {
    const queuedUnder = consent.sharingPeriod(records.kind);
    if (!queuedUnder || records.count('refused') === 0) continue;
    await records.loadAll();
    await records.change(() => records.on('refused').map(({ item }) => ({ item, queuedUnder })));
    await store.offeredUnder.update(() => '');
  }
}

/**
 * Offers what the server refused, once for each pair of app and server versions. An entry stays on its shelf until it
 * is taken: it may clash with the server's of the same id, which a download would put in its place on any other.
 */
export async function offerRefusedAgain(parts: SyncParts): Promise<void> {
  const { device, link, store, consent } = parts;
  const versions = `${device.appVersion} ${link.server.known.version}`;
  await store.offeredUnder.reload();
  if (store.offeredUnder.value === versions) return;
  for (const records of store.everyKind.filter(({ count }) => count('refused') > 0)) {
    await records.loadAll();
    for (const record of records.on('refused')) {
      if (await isCancelled(records, record.item.id)) continue;
      await consent.tellWithdrawal();
      if (!consent.sharingPeriod(records.kind) || !link.isSignedIn()) return;
      if (!isSharingUnbroken(parts, records, record)) continue;
      const outcome = await deliver(link.api, records.kind, record.item);
      if (outcome.item.sharing === 'notShared') return;
      if (outcome.item.sharing === 'synced') await records.change(() => [outcome]);
    }
  }
  await store.offeredUnder.update(() => versions);
}

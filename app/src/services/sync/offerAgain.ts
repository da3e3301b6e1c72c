import { deliver } from './deliver';
import type { SyncParts } from './parts';

/**
 * Offers what the server refused, once for each pair of app and server versions. An entry stays on its shelf until it
 * is taken: it may clash with the server's of the same id, which a download would put in its place on any other.
 */
export async function offerRefusedAgain({ device, link, store, consent }: SyncParts): Promise<void> {
  const versions = `${device.appVersion} ${link.server.known.version}`;
  await store.offeredUnder.reload();
  if (store.offeredUnder.value === versions) return;
  for (const records of store.everyKind.filter(({ count }) => count('refused') > 0)) {
    await records.loadAll();
    for (const { item } of records.on('refused')) {
      await consent.tellWithdrawal();
      if (!consent.sharingPeriod(records.kind) || !link.isSignedIn()) return;
      const outcome = await deliver(link.api, records.kind, item);
      if (outcome.item.sharing === 'notShared') return;
      if (outcome.item.sharing === 'synced') await records.change(() => [outcome]);
    }
  }
  await store.offeredUnder.update(() => versions);
}

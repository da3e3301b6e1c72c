import { isPartial } from '@ms-monitoring/core/api/knownPart';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { RecordStore } from '../../data/recordStore';
import { syncedRecord, type Entry, type StoredRecord } from '../../data/storedRecord';
import type { SyncParts } from './parts';

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** The server's values hold, but an older server has dropped the fields that it does not know, and those stay. */
function overlay(local: unknown, served: unknown): unknown {
  if (!isObject(local) || !isObject(served)) return served;
  if (Array.isArray(served)) return served.map((item, index) => overlay(local[index], item));
  const fields = Object.entries(served).map(([key, value]) => [key, overlay(local[key], value)]);
  return { ...local, ...Object.fromEntries(fields) };
}

function newsIn(records: RecordStore, served: Entry): StoredRecord<Entry>[] {
  const local = records.get(served.id)?.item;
  // A refused entry differs from the server's of the same id, and this is its only copy.
  if (local?.sharing === 'refused') return [];
  const merged = syncedRecord(overlay(local, served) as Entry);
  return replaceEqualDeep(local, merged.item) === local ? [] : [merged];
}

/** Merges by id what the server received after the cursor. Returns those ids, and how many it holds in all. */
async function mergeAfter({ link, device }: SyncParts, records: RecordStore, after: string | undefined) {
  const ids = new Set<string>();
  for (;;) {
    const { page, items } = await records.kind.fetch(link.api, after);
    if (items.length > 0) await records.loadAll();
    await records.change(() => items.flatMap((item) => newsIn(records, item)));
    for (const { id } of items) ids.add(id);
    const goesOn = after !== undefined;
    await records.downloaded.update((mark) => ({
      ...mark,
      cursor: page.cursor,
      appVersion: device.appVersion,
      isPartial: isPartial(page) || (goesOn && mark.isPartial === true),
    }));
    if (!page.more) return { ids, total: page.countToCursor };
    after = page.cursor;
  }
}

/** Fetches what is new, from this phone or another. Each side makes good what the other has lost. */
export async function downloadRecords(parts: SyncParts, records: RecordStore): Promise<void> {
  const { downloaded } = records;
  await downloaded.reload();
  // An earlier version of the app left out whatever it did not know.
  const isSameVersion = downloaded.value.appVersion === parts.device.appVersion;
  const { total } = await mergeAfter(parts, records, isSameVersion ? downloaded.value.cursor : undefined);
  if (downloaded.value.isPartial) parts.link.server.learn({ isNewer: true });
  const phoneHasLostSome = records.unreadableCount() > downloaded.value.unreadableCount;
  // As after a restore from a backup.
  const serverHasLostSome = records.count('synced') > total;
  if (!phoneHasLostSome && !serverHasLostSome) return;

  const { ids } = await mergeAfter(parts, records, undefined);
  await downloaded.update((mark) => ({ ...mark, unreadableCount: records.unreadableCount() }));
  if (records.kind.send) return parts.consent.requeue(records, 'synced', (id) => !ids.has(id));
  await records.loadAll();
  await records.forgetSynced(records.items().flatMap(({ id }) => (ids.has(id) ? [] : [id])));
}

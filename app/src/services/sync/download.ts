import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import { syncedRecord } from '../../data/sessionRecord';
import type { SessionStore } from '../../data/sessionStore';
import type { SyncParts } from './upload';

function isNews(sessions: SessionStore, { id, flags }: ReceivedSession): boolean {
  const local = sessions.get(id)?.session;
  // A refused session differs from the server's of the same id, and this is its only copy.
  if (local?.sharing === 'refused') return false;
  return !local?.receivedAt || local.flags.length !== flags.length;
}

/** Merges by id what the server received after the cursor. Returns those ids, and how many it holds in all. */
async function mergeAfter({ link, store: { sessions, downloaded } }: SyncParts, cursor: string | undefined) {
  const ids = new Set<string>();
  let page;
  do {
    page = await link.api('listSessions', { query: { after: cursor } });
    const arrived = page.sessions;
    if (arrived.length > 0) await sessions.loadAll();
    await sessions.change(() =>
      arrived.filter((one) => isNews(sessions, one)).map((one) => syncedRecord(one, one.receivedAt)),
    );
    for (const { id } of arrived) ids.add(id);
    cursor = page.cursor;
    await downloaded.update((mark) => ({ ...mark, cursor }));
  } while (page.more);
  return { ids, total: page.countToCursor };
}

/** Fetches what is new, from this phone or another. Each side makes good what the other has lost. */
export async function downloadSessions(parts: SyncParts): Promise<void> {
  const { sessions, downloaded } = parts.store;
  await downloaded.reload();
  const { total } = await mergeAfter(parts, downloaded.value.cursor);
  const phoneHasLostSome = sessions.unreadableCount() > downloaded.value.unreadableCount;
  // As after a restore from a backup.
  const serverHasLostSome = sessions.count('synced') > total;
  if (!phoneHasLostSome && !serverHasLostSome) return;

  const { ids } = await mergeAfter(parts, undefined);
  await downloaded.update((mark) => ({ ...mark, unreadableCount: sessions.unreadableCount() }));
  await parts.consent.requeue('synced', parts.clock.nowMs(), (id) => !ids.has(id));
}

export async function downloadSchedule({ link, store }: SyncParts): Promise<void> {
  const { entries } = await link.api('getSchedule', { query: {} });
  await store.schedule.update(() =>
    entries.map(({ taskType, everyDays, paused, history }) => ({ taskType, everyDays, paused, history })),
  );
}

export async function downloadInstruments({ link, store }: SyncParts): Promise<void> {
  const { instruments } = await link.api('listInstruments');
  await store.instruments.update(() => instruments);
}

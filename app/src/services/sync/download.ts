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

/** Merges by id what the server has received since the last download, from this phone or another. */
export async function downloadSessions({ link, store: { sessions, downloaded } }: SyncParts): Promise<void> {
  await downloaded.reload();
  // The server may still hold what has become unreadable here, so the download starts over.
  const hasLostRecords = sessions.unreadableCount() > downloaded.value.unreadableCount;
  let after = hasLostRecords ? undefined : downloaded.value.cursor;
  for (let more = true; more;) {
    const page = await link.api('listSessions', { query: { after } });
    if (page.sessions.length > 0) await sessions.loadAll();
    await sessions.change(() =>
      page.sessions.filter((one) => isNews(sessions, one)).map((one) => syncedRecord(one, one.receivedAt)),
    );
    const cursor = page.cursor;
    const searchedAll = !page.more && hasLostRecords;
    await downloaded.update(({ unreadableCount }) => ({
      cursor,
      unreadableCount: searchedAll ? sessions.unreadableCount() : unreadableCount,
    }));
    ({ more, cursor: after } = page);
  }
}

export async function downloadSchedule({ link, store }: SyncParts): Promise<void> {
  const { entries } = await link.api('getSchedule', { query: {} });
  await store.schedule.update(() =>
    entries.map(({ taskType, everyDays, paused }) => ({ taskType, everyDays, paused })),
  );
}

export async function downloadInstruments({ link, store }: SyncParts): Promise<void> {
  const { instruments } = await link.api('listInstruments');
  await store.instruments.update(() => instruments);
}

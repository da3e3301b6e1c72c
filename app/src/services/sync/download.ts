import type { SyncParts } from './parts';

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

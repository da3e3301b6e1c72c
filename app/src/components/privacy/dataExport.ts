import { EXPORT_FORMAT, type ServerExport } from '@ms-monitoring/core/api/privacy';
import type { RecordStore } from '../../data/recordStore';
import { shareFile } from '../../services/device/files';
import type { PatientData } from '../../services/sync/patientData';

/** Offers one JSON file with the server's part, or null for none, and whatever only this phone holds. */
export async function shareExport(data: PatientData, server: ServerExport | null): Promise<void> {
  const { kinds, settings } = data.store;

  async function onlyHere([name, records]: [string, RecordStore]) {
    await records.loadAll();
    const onServer = new Set(server?.[name as keyof typeof kinds]?.map(({ id }) => id));
    // A refused entry may share its id with a different one on the server.
    return [name, records.all()?.filter(({ id, sharing }) => sharing === 'refused' || !onServer.has(id))] as const;
  }

  const entries = Object.fromEntries(await Promise.all(Object.entries(kinds).map(onlyHere)));
  const { account, consent, scheduleFacts, unreadableCount } = data.view;
  const phone = {
    user: account.user,
    consent,
    schedule: scheduleFacts.schedule,
    settings: settings.all(),
    ...entries,
    unreadableCount,
  };
  const exportedAt = new Date().toISOString();
  await shareFile({
    name: `my-data-${exportedAt.slice(0, 10)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify({ format: EXPORT_FORMAT, exportedAt, server, phone }, null, 2),
  });
}

import type { ServerExport } from '@ms-monitoring/core/api/privacy';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { shareFile } from '../../services/device/files';
import type { PatientData } from '../../services/sync/patientData';

const FORMAT = 'ms-monitoring export 1';

/** Offers one JSON file with the server's part, or null for none, and whatever only this phone holds. */
export async function shareExport(data: PatientData, server: ServerExport | null): Promise<void> {
  const { sessions, settings } = data.store;
  await sessions.loadAll();
  const { account, consent, scheduleFacts, unreadableCount } = data.view;
  const onServer = new Set(server?.sessions.map(({ id }) => id));
  const phone = {
    user: account.user,
    consent,
    schedule: scheduleFacts.schedule,
    settings: settings.all(),
    // A refused session may share its id with a different one on the server.
    sessions: TASK_TYPES.flatMap((taskType) => sessions.sessionsOf(taskType) ?? []).filter(
      ({ id, sharing }) => sharing === 'refused' || !onServer.has(id),
    ),
    unreadableCount,
  };
  const exportedAt = new Date().toISOString();
  await shareFile({
    name: `my-data-${exportedAt.slice(0, 10)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify({ format: FORMAT, exportedAt, server, phone }, null, 2),
  });
}

import { openOwnOrNamedRecord, openRecord } from '../clinic/openRecord';
import type { Api } from '../http/api';
import { editSchedule, readSchedule } from './schedule';

export function scheduleRoutes(api: Api): void {
  api.handle('getSchedule', ({ caller, data, query, now }) =>
    data.asCaller(async (tx) => readSchedule(tx, await openOwnOrNamedRecord(tx, caller, query.patientId, now))),
  );

  api.handle('putSchedule', ({ caller, data, body, now }) =>
    data.asCaller(async (tx) => {
      await openRecord(tx, body.patientId, now);
      await editSchedule(tx, body, caller.userId, now);
      return readSchedule(tx, body.patientId);
    }),
  );
}

import { openOwnOrNamedRecord, openRecord } from '../clinic/openRecord';
import { events, reports } from '../db/schema';
import { RawJson, type Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { entryPage, sharesNotes } from './ledger';
import { storeEvent } from './storeEvent';
import { storeReport } from './storeReport';

/** Entries were checked on their way in, and go out as stored, whatever today's schema would make of them. */
const asStored = (reply: object) => new RawJson(JSON.stringify(reply));

export function reportRoutes(api: Api): void {
  api.handle('uploadReport', async ({ caller, data, body, now }) => {
    if (body.patientId !== caller.userId) throw new Refusal('forbidden');
    return data.asCaller((tx) => storeReport(tx, body, now));
  });

  api.handle('listReports', ({ caller, data, query, now }) =>
    data.asCaller(async (tx) => {
      const patientId = await openOwnOrNamedRecord(tx, caller, query.patientId, now);
      const { entries, ...place } = await entryPage(tx, reports, patientId, query.after);
      return asStored({ reports: entries, ...place });
    }),
  );

  api.handle('addEvent', ({ caller, data, body, now }) =>
    data.asCaller(async (tx) => {
      await openRecord(tx, body.patientId, now);
      return asStored(await storeEvent(tx, body, caller.userId, now));
    }),
  );

  api.handle('listEvents', ({ caller, data, query, now }) =>
    data.asCaller(async (tx) => {
      const patientId = await openOwnOrNamedRecord(tx, caller, query.patientId, now);
      const { entries, ...place } = await entryPage(tx, events, patientId, query.after);
      return asStored({ events: entries, ...place, consented: await sharesNotes(tx, patientId) });
    }),
  );
}

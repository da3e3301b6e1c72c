import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isAboutErasedPatient } from '@ms-monitoring/core/api/audit';
import { stringify } from 'csv-stringify/sync';
import { csvDialect } from '../exports/csvDialect';
import { isoIn } from '../exports/localTime';
import type { DataAccess } from '../http/dataAccess';
import { auditPage } from './read';

export const ENTRIES_AT_A_TIME = 1000;

const DIALECT = csvDialect(['at', 'actor', 'actor_name', 'action', 'patient_reference', 'detail', 'role']);

/** Each page has a transaction of its own, so a slow reader holds no connection. */
export async function* auditAsCsv(data: DataAccess, timeZone: string): AsyncGenerator<string> {
  const local = isoIn(timeZone);
  yield stringify([], { ...DIALECT, header: true, bom: true });
  let after: string | undefined;
  do {
    const { entries, next } = await data.asCaller((tx) => auditPage(tx, ENTRIES_AT_A_TIME, after));
    const rows = entries.map((entry) => ({
      ...entry,
      at: local(entry.at),
      actor_name: entry.actorName,
      patient_reference: isAboutErasedPatient(entry) ? 'erased' : entry.patientReference,
    }));
    yield stringify(rows, DIALECT);
    after = next ?? undefined;
    // The embedded database answers without yielding.
    await letOthersRun();
  } while (after);
}

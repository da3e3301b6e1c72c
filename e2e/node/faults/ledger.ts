import { isDeepStrictEqual } from 'node:util';
import { redated } from '@ms-monitoring/core/session/clock';
import type { Entry } from '../../../app/src/data/storedRecord';
import type { Person } from '../../../server/test/support/people';

async function everyPage(patient: Pick<Person, 'ok'>, route: 'listSessions' | 'listReports', field: string) {
  const entries: Entry[] = [];
  for (let after: string | undefined, more = true; more;) {
    const page = await patient.ok(route, { query: { after } });
    entries.push(...page[field]);
    ({ more, cursor: after } = page);
  }
  return entries;
}

export const sessionsOnServer = (patient: Pick<Person, 'ok'>) => everyPage(patient, 'listSessions', 'sessions');

export const sessionsAndReportsOnServer = async (patient: Pick<Person, 'ok'>) => [
  ...(await sessionsOnServer(patient)),
  ...(await everyPage(patient, 'listReports', 'reports')),
];

/** How many of the saved entries are missing or altered in what was found, and how many were found twice. */
export function compare(saved: Entry[], found: Entry[]) {
  const byId = new Map(found.map((entry) => [entry.id, entry]));
  const isIntact = (entry: Entry) =>
    Object.entries(entry).every(([field, value]) => isDeepStrictEqual(byId.get(entry.id)?.[field], value));
  // The phones' clocks do not keep step with the server's.
  const asDated = (one, kept = byId.get(one.id)) =>
    kept?.flags?.includes('dateCorrected') ? redated(one, Date.parse(kept.endedAt)) : one;
  return { lost: saved.filter((entry) => !isIntact(asDated(entry))).length, twice: found.length - byId.size };
}

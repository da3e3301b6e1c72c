import { isDeepStrictEqual } from 'node:util';
import { redated } from '@ms-monitoring/core/session/clock';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { Person } from '../../../server/test/support/people';

export async function sessionsOnServer(patient: Pick<Person, 'ok'>) {
  const sessions: Session[] = [];
  for (let after: string | undefined, more = true; more;) {
    const page = await patient.ok('listSessions', { query: { after } });
    sessions.push(...page.sessions);
    ({ more, cursor: after } = page);
  }
  return sessions;
}

/** How many of the saved sessions are missing or altered in what was found, and how many were found twice. */
export function compare(saved: Session[], found: Session[]) {
  const byId = new Map(found.map((session) => [session.id, session]));
  const isIntact = (session: Session) =>
    Object.entries(session).every(([field, value]) => isDeepStrictEqual(byId.get(session.id)?.[field], value));
  // The phones' clocks do not keep step with the server's.
  const asDated = (one, kept = byId.get(one.id)) =>
    kept?.flags?.includes('dateCorrected') ? redated(one, Date.parse(kept.endedAt)) : one;
  return { lost: saved.filter((session) => !isIntact(asDated(session))).length, twice: found.length - byId.size };
}

import type { RequestOf } from '@ms-monitoring/core/api/routes';
import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { and, eq, gt, sql } from 'drizzle-orm';
import { prepared, type Tx } from '../db/queries';
import { facilities, patients, sessions } from '../db/schema';
import { RawJson } from '../http/api';
import { Refusal } from '../http/refusal';
import { assertUsableYear } from './dates';

export const SESSION_PAGE_SIZE = 500;

const { placeholder } = sql;

const ID_START_LENGTH = 8;

/**
 * A cursor counts the patient's sessions received so far. They are numbered in order of commit, so none is skipped.
 * It ends with the start of the last one's id, since a restored database gives the same numbers to other sessions.
 */
export function parseSessionCursor(field: string, cursor: string): { position: number; idStart: string } {
  const match = /^(\d{0,9})(?:\.([\da-f]+))?$/.exec(cursor);
  if (!match) throw new Refusal('badRequest', `${field}: must be the cursor of an earlier reply`);
  return { position: Number(match[1]), idStart: match[2] ?? '' };
}

const sessionAt = prepared((tx) =>
  tx
    .select({ id: sessions.id, position: sessions.position })
    .from(sessions)
    .where(and(eq(sessions.patientId, placeholder('patientId')), eq(sessions.position, placeholder('position'))))
    .prepare('sessionAt'),
);

const zoneOfPatient = prepared((tx) =>
  tx
    .select({ timezone: facilities.timezone })
    .from(patients)
    .innerJoin(facilities, eq(facilities.id, patients.facilityId))
    .where(eq(patients.userId, placeholder('patientId')))
    .prepare('zoneOfPatient'),
);

const page = prepared((tx) =>
  tx
    .select({ id: sessions.id, position: sessions.position, document: sessions.document })
    .from(sessions)
    .where(
      and(
        eq(sessions.patientId, placeholder('patientId')),
        gt(sessions.position, placeholder('after')),
        sql`${sessions.taskType} = coalesce(${placeholder('type')}, ${sessions.taskType})`,
        sql`${sessions.startedAt} >= ${placeholder('from')}`,
      ),
    )
    .orderBy(sessions.position)
    .limit(SESSION_PAGE_SIZE + 1)
    .prepare('sessionPage'),
);

/** A date without a time starts at midnight in the facility's zone. */
function startOf(from: string | undefined, timeZone: string): string {
  if (from === undefined) return '-infinity';
  assertUsableYear('from', from, 'badRequest');
  return (from.includes('T') ? new Date(from) : fromZonedTime(`${from}T00:00:00`, timeZone)).toISOString();
}

/** The reply of GET /sessions. Stored sessions were checked on their way in, and go out as the text that they are. */
export async function sessionPage(tx: Tx, patientId: string, query: RequestOf<'listSessions'>['query']) {
  const { position, idStart } = parseSessionCursor('after', query.after ?? '');
  const [marked] = position > 0 ? await sessionAt(tx).execute({ patientId, position }) : [];
  // A cursor that marks no session is from before a restore, so the caller starts afresh.
  const seen = marked?.id.startsWith(idStart) ? marked : undefined;
  const [zone] = query.from ? await zoneOfPatient(tx).execute({ patientId }) : [];
  const from = startOf(query.from, zone?.timezone ?? 'UTC');
  const found = await page(tx).execute({ patientId, after: seen?.position ?? 0, from, type: query.type ?? null });
  const rows = found.slice(0, SESSION_PAGE_SIZE);
  const last = rows.at(-1) ?? seen;
  const place = JSON.stringify({
    cursor: last ? `${last.position}.${last.id.slice(0, ID_START_LENGTH)}` : '0',
    countToCursor: last?.position ?? 0,
    more: found.length > rows.length,
  });
  return new RawJson(`{"sessions":[${rows.map(({ document }) => document).join()}],${place.slice(1)}`);
}

const everySession = prepared((tx) =>
  tx
    .select({ document: sessions.document })
    .from(sessions)
    .where(eq(sessions.patientId, placeholder('patientId')))
    .orderBy(sessions.position)
    .prepare('everySession'),
);

/** In order of receipt. */
export async function allSessionsOf(tx: Tx, patientId: string): Promise<ReceivedSession[]> {
  return (await everySession(tx).execute({ patientId })).map(({ document }) => JSON.parse(document));
}

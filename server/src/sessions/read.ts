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

/** A cursor counts the patient's sessions received so far. They are numbered in order of commit, so none is skipped. */
export function parseSessionCursor(field: string, cursor: string): number {
  if (!/^\d{0,9}$/.test(cursor)) throw new Refusal('badRequest', `${field}: must be the cursor of an earlier reply`);
  return Number(cursor);
}

const progress = prepared((tx) =>
  tx
    .select({ receivedCount: patients.receivedCount, timezone: facilities.timezone })
    .from(patients)
    .leftJoin(facilities, eq(facilities.id, patients.facilityId))
    .where(eq(patients.userId, placeholder('patientId')))
    .prepare('sessionProgress'),
);

const page = prepared((tx) =>
  tx
    .select({ position: sessions.position, document: sessions.document })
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
  const asked = parseSessionCursor('after', query.after ?? '');
  const [patient] = asked > 0 || query.from ? await progress(tx).execute({ patientId }) : [];
  // A cursor from beyond the end is from before a restore, so the caller starts afresh.
  const after = asked > (patient?.receivedCount ?? 0) ? 0 : asked;
  const from = startOf(query.from, patient?.timezone ?? 'UTC');
  const found = await page(tx).execute({ patientId, after, from, type: query.type ?? null });
  const rows = found.slice(0, SESSION_PAGE_SIZE);
  const documents = rows.map(({ document }) => document).join();
  const cursor = rows.at(-1)?.position ?? after;
  return new RawJson(`{"sessions":[${documents}],"cursor":"${cursor}","more":${found.length > rows.length}}`);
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

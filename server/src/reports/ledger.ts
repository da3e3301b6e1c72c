import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { and, between, desc, eq, gte, sql } from 'drizzle-orm';
import { one, type Tx } from '../db/queries';
import { patients, type events, type reports } from '../db/schema';
import { Refusal } from '../http/refusal';
import { parseSessionCursor } from '../sessions/read';
import { plusMs } from '../time';

/** A table whose rows are numbered for each patient, and only ever added. */
type Ledger = typeof reports | typeof events;
type DocumentOf<Table extends Ledger> = Table['$inferSelect']['document'];

export const LEDGER_PAGE_SIZE = 500;
/** For one patient, in each table. It stops a runaway client, far above any real backlog. */
export const MAX_ENTRIES_A_DAY = 1000;
/** In all, since a download and a phone hold them at once. One a day would take 27 years. */
const MAX_ENTRIES = 10_000;

/** Whether the patient shares under a consent text that covers reports, events and notes. */
export async function sharesNotes(tx: Tx, patientId: string): Promise<boolean> {
  const { rows } = await tx.execute<{ shares: boolean }>(sql`select shares_notes(${patientId}) as shares`);
  return one(rows).shares;
}

/** Holds the patient's row until the commit, so positions rise in order and nothing gets past a withdrawal. */
export async function lockForEntry(tx: Tx, patientId: string): Promise<void> {
  await tx.select({ id: patients.userId }).from(patients).where(eq(patients.userId, patientId)).for('no key update');
  if (await sharesNotes(tx, patientId)) return;
  throw new Refusal('consentRequired', 'The patient must share under version 2 of the consent text.');
}

export async function nextPosition(tx: Tx, table: Ledger, patientId: string, now: Date): Promise<number> {
  const ofPatient = eq(table.patientId, patientId);
  const [last] = await tx
    .select({ position: table.position })
    .from(table)
    .where(ofPatient)
    .orderBy(desc(table.position))
    .limit(1);
  const position = (last?.position ?? 0) + 1;
  if (position > MAX_ENTRIES) throw new Refusal('tooLarge', `A patient can have ${MAX_ENTRIES} of these.`);
  const lastDay = between(table.receivedAt, plusMs(now, -DAY_MS), now);
  if (await tx.$count(table, and(ofPatient, eq(table.position, position - MAX_ENTRIES_A_DAY), lastDay))) {
    throw new Refusal('tooManyRequests');
  }
  return position;
}

export async function findEntry<Table extends Ledger>(tx: Tx, ledger: Table, patientId: string, id: string) {
  const table: Ledger = ledger;
  const [row] = await tx
    .select({ document: table.document })
    .from(table)
    .where(and(eq(table.patientId, patientId), eq(table.id, id)));
  return row?.document as DocumentOf<Table> | undefined;
}

/** A stored document is what was sent, and what the server added to it. */
export const isRepeatOf = (stored: object, sent: object): boolean => isDeepStrictEqual(stored, { ...stored, ...sent });

const rowsFrom = (tx: Tx, table: Ledger, patientId: string, position: number) =>
  tx
    .select({ id: table.id, position: table.position, document: table.document })
    .from(table)
    .where(and(eq(table.patientId, patientId), gte(table.position, position)))
    .orderBy(table.position);

/** In order of receipt: all of them, or those after the first `skipped`. */
export async function entriesOf<Table extends Ledger>(tx: Tx, table: Table, patientId: string, skipped = 0) {
  const rows = await rowsFrom(tx, table, patientId, skipped + 1);
  return rows.map(({ document }) => document as DocumentOf<Table>);
}

/** A page after a cursor, which has the form and meaning of the sessions' cursor. */
export async function entryPage<Table extends Ledger>(tx: Tx, table: Table, patientId: string, after = '') {
  const { position, idStart } = parseSessionCursor('after', after);
  const [marked] = position > 0 ? await rowsFrom(tx, table, patientId, position).limit(1) : [];
  // A cursor that marks no row is from before a restore, so the caller starts afresh.
  const seen = marked?.id.startsWith(idStart) ? marked : undefined;
  const found = await rowsFrom(tx, table, patientId, (seen?.position ?? 0) + 1).limit(LEDGER_PAGE_SIZE + 1);
  const rows = found.slice(0, LEDGER_PAGE_SIZE);
  const last = rows.at(-1) ?? seen;
  return {
    entries: rows.map(({ document }) => document as DocumentOf<Table>),
    cursor: last ? `${last.position}.${last.id.slice(0, 8)}` : '0',
    countToCursor: last?.position ?? 0,
    more: found.length > rows.length,
  };
}

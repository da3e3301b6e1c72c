import type { AccessEntry } from '@ms-monitoring/core/api/privacy';
import { sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { one, prepared, type Tx } from '../db/queries';
import { Refusal } from '../http/refusal';

const { placeholder } = sql;

const opening = prepared((tx) =>
  tx
    .select({ opened: sql<boolean>`opened` })
    .from(sql`open_record(${placeholder('patientId')}, ${placeholder('action')}, ${placeholder('at')}) opened`)
    .prepare('openRecord'),
);

/**
 * The way in to a patient's record for a clinician, inside `asCaller`: without it the database shows no session.
 * Anyone who is not sharing with their facility is "not found". It logs the access, once for each viewer and visit.
 */
export async function openRecord(
  tx: Tx,
  patientId: string,
  now: Date,
  action: AccessEntry['action'] = 'viewed',
): Promise<void> {
  const { opened } = one(await opening(tx).execute({ patientId, action, at: now.toISOString() }));
  if (!opened) throw new Refusal('notFound', 'No such patient shares results with this facility.');
}

/** On routes that patients and clinicians share: whose record is meant. */
export async function openOwnOrNamedRecord(
  tx: Tx,
  caller: Caller,
  named: string | undefined,
  now: Date,
): Promise<string> {
  if (caller.role === 'patient') {
    if (named !== undefined && named.toLowerCase() !== caller.userId) throw new Refusal('notFound');
    return caller.userId;
  }
  if (named === undefined) throw new Refusal('badRequest', 'patientId: clinicians must name the patient');
  await openRecord(tx, named, now);
  return named;
}

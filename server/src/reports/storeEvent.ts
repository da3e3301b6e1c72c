import { dayIn } from '@ms-monitoring/core/calendar';
import type { EventEntry, ReceivedEvent } from '@ms-monitoring/core/reports/event';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { events, facilities, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { findEntry, isRepeatOf, lockForEntry, nextPosition } from './ledger';

async function assertCorrectable(tx: Tx, patientId: string, id: string): Promise<void> {
  const earlier = await findEntry(tx, events, patientId, id);
  if (!earlier) throw new Refusal('badRequest', "corrects: must be the id of one of this patient's events");
  if (earlier.kind === 'removed') throw new Refusal('badRequest', 'corrects: must name an event, not its removal');
  if (await tx.$count(events, eq(events.corrects, id))) throw new Refusal('editConflict');
}

/** For a clinician who has opened the patient's record. */
export async function storeEvent(tx: Tx, entry: EventEntry, authorId: string, now: Date): Promise<ReceivedEvent> {
  const { id, patientId, corrects } = entry;
  await lockForEntry(tx, patientId);
  const stored = await findEntry(tx, events, patientId, id);
  if (stored && isRepeatOf(stored, entry)) return stored;

  const [author] = await tx
    .select({ name: users.displayName, timeZone: facilities.timezone })
    .from(users)
    .innerJoin(facilities, eq(facilities.id, users.facilityId))
    .where(eq(users.id, authorId));
  if (!author) throw new Refusal('forbidden');
  if ('day' in entry && entry.day > dayIn(author.timeZone, now)) {
    throw new Refusal('badRequest', 'day: must not be in the future');
  }
  if (corrects) await assertCorrectable(tx, patientId, corrects);

  const position = await nextPosition(tx, events, patientId, now);
  const document = { ...entry, receivedAt: now.toISOString(), authorName: author.name };
  const { rowCount } = await tx
    .insert(events)
    .values({ id, patientId, position, receivedAt: now, document, authorId, corrects })
    .onConflictDoNothing({ target: events.id });
  if (!rowCount) throw new Refusal('eventClash');
  return document;
}
